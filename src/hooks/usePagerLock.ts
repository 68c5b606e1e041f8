import { createContext, use, useEffect } from 'react';
import { usePaneVisible } from './usePaneVisible';

export const PagerLock = createContext<(locked: boolean) => void>(() => {});

/** Stops the pager's swipe while a page that takes sideways drags itself is showing. Its tabs still work. */
export function usePagerLock(wanted: boolean): void {
  const setLocked = use(PagerLock);
  const locked = usePaneVisible() && wanted;
  useEffect(() => {
    if (!locked) return;
    setLocked(true);
    return () => setLocked(false);
  }, [locked, setLocked]);
}
