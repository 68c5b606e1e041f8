import { useCallback, useLayoutEffect, useRef } from 'react';
import { playhead } from '../services/playhead';
import { usePaneVisible } from './usePaneVisible';

/**
 * Draws now, when `draw` changes and at every move of the playhead, but never while the pane is hidden.
 * Returns a function that asks for one more frame.
 */
export function useFrames(draw: (offsetMs: number) => void): () => void {
  const visible = usePaneVisible();
  const current = useRef<typeof draw>(null);
  const requested = useRef(false);
  useLayoutEffect(() => {
    if (!visible) return;
    current.current = draw;
    draw(playhead.offsetMs);
    const stop = playhead.onFrame(draw);
    return () => {
      current.current = null;
      stop();
    };
  }, [draw, visible]);

  return useCallback(() => {
    if (requested.current) return;
    requested.current = true;
    requestAnimationFrame(() => {
      requested.current = false;
      current.current?.(playhead.offsetMs);
    });
  }, []);
}
