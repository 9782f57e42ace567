/**
 * Returns a copy of `records` in code-unit order of their keys. That order is the same in every locale, and avoids
 * localeCompare, where each call crosses into Java on Hermes.
 *
 * @template Entry
 * @param {Entry[]} records
 * @param {(record: Entry) => string} getKey
 * @returns {Entry[]}
 */
export function sortByKey(records, getKey) {
    return records
        .map((record) => ({record, key: getKey(record)}))
        .sort((first, second) => (first.key < second.key ? -1 : 1))
        .map(({record}) => record);
}
