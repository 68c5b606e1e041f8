import { useEffect, useState } from 'react';
import { usePaneVisible } from './usePaneVisible';

/** The device's time, read again on each whole second while the pane shows, so that it never drifts. */
export function useWallClock(): number {
  const visible = usePaneVisible();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (!visible) return;
    const tick = (): void => {
      setNowMs(Date.now());
      timer = setTimeout(tick, 1000 - (Date.now() % 1000));
    };
    let timer = setTimeout(tick);
    return () => clearTimeout(timer);
  }, [visible]);
  return nowMs;
}
