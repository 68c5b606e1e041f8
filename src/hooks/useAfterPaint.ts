import { useEffect, useState } from 'react';

const FRAMES_FIRST = 5;

/** False for a view's first frames, so that what matters more is on screen before the rest is built. */
export function useAfterPaint(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    let framesLeft = FRAMES_FIRST;
    let request = requestAnimationFrame(function count() {
      if (--framesLeft > 0) request = requestAnimationFrame(count);
      else setPainted(true);
    });
    return () => cancelAnimationFrame(request);
  }, []);
  return painted;
}
