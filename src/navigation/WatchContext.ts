import { createContext } from 'react';
import type { WatchTarget } from '../types/routes';

/** What the Session tab's link asks for, whether or not it has opened yet. */
export const WatchContext = createContext<WatchTarget | undefined>(undefined);
