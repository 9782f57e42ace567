/** Returns a list of `names` in ever shorter wordings: "A, B, C", then "A, B +1", then "A +2". */
export function abbreviateNames(names) {
    return names.map((_, omittedCount) => {
        const shownNames = names.slice(0, names.length - omittedCount).join(', ');

        return omittedCount === 0 ? shownNames : `${shownNames} +${omittedCount}`;
    });
}
