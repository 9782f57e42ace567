/** Returns `options` with those of `leadingIds` first, in that order. An id that `options` lacks is ignored. */
export function orderOptions(options, leadingIds) {
    const leadingOptions = leadingIds.flatMap((leadingId) => options.filter((option) => option.id === leadingId));

    return Array.from(new Set([...leadingOptions, ...options]));
}
