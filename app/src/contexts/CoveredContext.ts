import {createContext} from 'react';

/** Something lies over every screen. A dialog has a window of its own, so it must step aside. */
export const CoveredContext = createContext(false);
