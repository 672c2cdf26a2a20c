import {createContext} from 'react';
import {createStore, type Watched} from '../../../api/store';

/** How far down the form's page is scrolled. */
export const PageOffset = createContext<Watched<number>>(createStore(0));
