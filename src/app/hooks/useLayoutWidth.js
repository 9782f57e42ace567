import {useState} from 'react';

/** Returns a view's width, which is Infinity until its first layout, and the `onLayout` handler for that view. */
export function useLayoutWidth() {
    const [width, setWidth] = useState(Infinity);

    // A hidden view reports a width of 0.
    return [width, (event) => setWidth(event.nativeEvent.layout.width || width)];
}
