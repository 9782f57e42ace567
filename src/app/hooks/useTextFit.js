import {useTextMeasure} from './useTextMeasure';

/**
 * Returns a function that chooses the first of `texts` that fits on one line of `width` dp, trying each of `variants`
 * in turn. When none fits, it chooses the last text in the last variant.
 */
export function useTextFit() {
    const measureText = useTextMeasure();

    return ({texts, variants, width}) => {
        const candidates = variants.flatMap((variant) => texts.map((text) => ({text, variant})));

        return candidates.find(({text, variant}) => measureText(text, variant) <= width) ?? candidates.at(-1);
    };
}
