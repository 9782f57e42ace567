import {useState} from 'react';

/** State that follows `defaultValue`. A value set by the player holds until `defaultValue` changes. */
export function useOverridableValue(defaultValue) {
    const [value, setValue] = useState(defaultValue);
    const [previousDefault, setPreviousDefault] = useState(defaultValue);

    if (defaultValue !== previousDefault) {
        setPreviousDefault(defaultValue);
        setValue(defaultValue);
    }

    return [value, setValue];
}
