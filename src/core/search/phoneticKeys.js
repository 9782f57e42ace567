/** Applied in order. Each rule merges spellings that sound alike to an English or an Indonesian speaker. */
const PHONETIC_RULES = [
    [/([cdgkprstz])h/g, '$1'],
    [/ee|ie|ey|y/g, 'i'],
    [/oo|w/g, 'u'],
    [/c+(?=[ei])|z|^x(?=[aeiou])/g, 's'],
    [/x/g, 'ks'],
    [/qu(?=[aeio])|[cq]/g, 'k'],
    [/g+u?(?=[ei])/g, 'j'],
    [/[pv]/g, 'f'],
    [/(.)\1+/g, '$1'],
    // A final "e" after another syllable is silent.
    [/([aeiou][^aeiou]+)e$/, '$1'],
];

/** Returns the same key for spellings that sound alike, such as "lesley" and "leslie". `term` is normalized text. */
export function getPhoneticKey(term) {
    return PHONETIC_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), term);
}

/** Replaces each run of vowels with "a", because the two languages spell one vowel differently: "klaud", "klod". */
export function getConsonantKey(phoneticKey) {
    return phoneticKey.replace(/[aeiou]+/g, 'a');
}
