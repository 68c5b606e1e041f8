import { createContext, use } from 'react';

export const PaneVisibility = createContext(true);

/** False while the pane is mounted but swiped away, behind another tab or under Settings. */
export const usePaneVisible = (): boolean => use(PaneVisibility);
