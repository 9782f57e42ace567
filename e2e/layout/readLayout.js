/**
 * @typedef {{left: number, top: number, right: number, bottom: number}} Box
 *
 * @typedef {object} LayoutNode
 * @property {number} parentIndex -1 for the root.
 * @property {Box} box
 * @property {boolean} isOpaque It has a solid background or an image.
 * @property {boolean} isClipping
 * @property {boolean} isContainer It has a background or a border, or clips its children.
 * @property {boolean} isScrollable Its content is taller than its box.
 * @property {boolean} isToast
 * @property {boolean} isIcon
 * @property {boolean} mayEllipsize
 * @property {string} text
 * @property {Box[][]} words The boxes of each word's letters: one box, or one per line if the word is broken.
 */

/**
 * Runs in the page, so it uses nothing outside its own body. Returns the visible elements under `root`, in paint order.
 *
 * @param {Element} root
 * @returns {LayoutNode[]}
 */
export function readLayout(root) {
    const CAPITAL_HEIGHT_IN_EMS = 0.7;
    const nodes = [];

    function readWordBoxes(textNode, match, fontSize) {
        const range = document.createRange();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);

        return Array.from(range.getClientRects())
            .filter(({width}) => width > 0)
            .map(({left, right, top, bottom}) => {
                const margin = (bottom - top - fontSize * CAPITAL_HEIGHT_IN_EMS) / 2;

                return {left, right, top: top + margin, bottom: bottom - margin};
            });
    }

    function readWords(node) {
        if (node.nodeType !== Node.TEXT_NODE) {
            return Array.from(node.childNodes).flatMap(readWords);
        }
        const fontSize = parseFloat(getComputedStyle(node.parentElement).fontSize);

        return Array.from(node.data.matchAll(/[^\s\-–/]+/g), (match) => readWordBoxes(node, match, fontSize));
    }

    function visitElement(element, parentIndex, parentOpacity) {
        const style = getComputedStyle(element);
        const opacity = parentOpacity * Number(style.opacity);
        if (style.display === 'none' || opacity === 0) {
            return;
        }

        const {left, top, right, bottom} = element.getBoundingClientRect();
        const backgroundAlpha = Number(style.backgroundColor.match(/[\d.]+/g)[3] ?? 1);
        const hasImage = style.backgroundImage !== 'none' && !style.filter.includes('tint');
        const isClipping = style.overflow !== 'visible';
        // react-native-web marks an outermost Text in this way.
        const isText = element.dir === 'auto';
        const isIcon = isText && style.fontFamily.includes('MaterialDesignIcons');
        nodes.push({
            parentIndex,
            box: {left, top, right, bottom},
            isOpaque: opacity * (hasImage ? 1 : backgroundAlpha) > 0.4,
            isClipping,
            isContainer: backgroundAlpha > 0 || style.borderWidth !== '0px' || isClipping,
            isScrollable: /auto|scroll/.test(style.overflowY) && element.scrollHeight > element.clientHeight + 1,
            isToast: style.position === 'absolute' && element.querySelector(':scope > [aria-live]') !== null,
            isIcon,
            mayEllipsize: element.dataset.testid === 'fitted-name',
            text: isText && !isIcon ? element.textContent : '',
            words: isText ? readWords(element) : [],
        });

        const nodeIndex = nodes.length - 1;
        if (!isText) {
            Array.from(element.children).forEach((child) => visitElement(child, nodeIndex, opacity));
        }
    }

    visitElement(root, -1, 1);

    return nodes;
}
