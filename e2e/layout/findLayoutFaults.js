/** @import {LayoutNode} from './readLayout' */

const TOLERANCE_PX = 1;
/** Any overflow makes the browser replace the last letters with an ellipsis. */
const ELLIPSIS_TOLERANCE_PX = 0.1;

function isOutsideHorizontally(box, container, tolerance = TOLERANCE_PX) {
    return box.left < container.left - tolerance || box.right > container.right + tolerance;
}

function isOutsideVertically(box, container) {
    return box.top < container.top - TOLERANCE_PX || box.bottom > container.bottom + TOLERANCE_PX;
}

function intersectBoxes(box, otherBox) {
    return {
        left: Math.max(box.left, otherBox.left),
        top: Math.max(box.top, otherBox.top),
        right: Math.min(box.right, otherBox.right),
        bottom: Math.min(box.bottom, otherBox.bottom),
    };
}

function hasArea({left, top, right, bottom}) {
    return right - left > TOLERANCE_PX && bottom - top > TOLERANCE_PX;
}

/** Returns the boxes that a node paints: its letters, or its background as far as `clippingNodes` show it. */
function listPaintedBoxes(node, clippingNodes) {
    if (node.words.length > 0) {
        return node.words
            .flat()
            .map((box) => (node.isClipping ? intersectBoxes(box, node.box) : box))
            .filter(hasArea);
    }

    return node.isOpaque ? [clippingNodes.map(({box}) => box).reduce(intersectBoxes, node.box)] : [];
}

/**
 * Adds each node's ancestors, painted boxes and layer. A scrolling view and a toast each start a layer, since their
 * content passes under or over the rest on purpose.
 */
function linkNodes(layoutNodes) {
    const nodes = [];
    layoutNodes.forEach((node, index) => {
        const parent = nodes[node.parentIndex];
        const ancestors = parent ? [parent, ...parent.ancestors] : [];
        const inheritedLayerIndex = ancestors.find(({isScrollable, isToast}) => isScrollable || isToast)?.index ?? -1;
        const layerIndex = node.isToast ? index : inheritedLayerIndex;
        const clippingNodes = ancestors.filter((ancestor) => ancestor.isClipping && ancestor.index > layerIndex);
        nodes.push({...node, index, ancestors, layerIndex, paintedBoxes: listPaintedBoxes(node, clippingNodes)});
    });

    return nodes;
}

function isTruncated(node) {
    const isCutOff = (box) =>
        isOutsideHorizontally(box, node.box, ELLIPSIS_TOLERANCE_PX) || isOutsideVertically(box, node.box);

    return node.isClipping && !node.mayEllipsize && node.words.flat().some(isCutOff);
}

function hasBrokenWord(node) {
    return node.words.some((boxes) => boxes.some((box) => Math.abs(box.top - boxes[0].top) > TOLERANCE_PX));
}

function isOutsideContainer(node) {
    return node.ancestors
        .filter((ancestor) => ancestor.isContainer)
        .some((container) => {
            const canScrollIntoView = node.ancestors.some(
                ({isScrollable, index}) => isScrollable && index >= container.index,
            );

            return node.paintedBoxes.some(
                (box) =>
                    isOutsideHorizontally(box, container.box) ||
                    (!canScrollIntoView && isOutsideVertically(box, container.box)),
            );
        });
}

/** Text collides with whatever is painted after it, and with earlier letters that its own background does not hide. */
function isCoveredBy(node, otherNode) {
    const backgroundIndex = node.ancestors.find(({isOpaque}) => isOpaque)?.index ?? -1;
    const showsThrough = otherNode.words.length > 0 && otherNode.index > backgroundIndex && otherNode !== node;
    const canCover = otherNode.index > node.index || showsThrough;

    return (
        canCover &&
        otherNode.layerIndex === node.layerIndex &&
        node.paintedBoxes.some((box) =>
            otherNode.paintedBoxes.some((otherBox) => hasArea(intersectBoxes(box, otherBox))),
        )
    );
}

/**
 * Returns one message for each text that is truncated, broken inside a word, outside its container or covered.
 *
 * @param {LayoutNode[]} layoutNodes
 * @returns {string[]}
 */
export function findLayoutFaults(layoutNodes) {
    const nodes = linkNodes(layoutNodes);

    return nodes
        .filter((node) => node.text.trim() !== '')
        .flatMap((node) =>
            [
                isTruncated(node) && 'is truncated',
                hasBrokenWord(node) && 'breaks inside a word',
                isOutsideContainer(node) && 'is outside its container',
                nodes.some((otherNode) => isCoveredBy(node, otherNode)) && 'is covered',
            ]
                .filter(Boolean)
                .map((fault) => `"${node.text}" ${fault}`),
        );
}
