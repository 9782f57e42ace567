import {createContext, useContext} from 'react';

export const LandscapeContext = createContext(true);

export function useIsLandscape() {
    return useContext(LandscapeContext);
}
