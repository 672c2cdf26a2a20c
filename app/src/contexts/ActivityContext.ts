import {createContext} from 'react';

/** Puts off the idle lock. A phone's keyboard gives the app no touches, so text boxes call it. */
export const ActivityContext = createContext<(() => void) | undefined>(
  undefined,
);
