import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { FlatPoint } from '../../../timing/circuit/layout';

/** React's own wheel listener is passive, so it could not stop a trackpad's pinch from zooming the whole page. */
export function useWheel(view: RefObject<unknown>, onZoom: (factor: number, at: FlatPoint) => void): void {
  const zoom = useEffectEvent(onZoom);
  useEffect(() => {
    const element = view.current as HTMLElement;
    const onWheel = (event: WheelEvent) => {
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) return;
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      zoom(Math.exp(-event.deltaY * (event.ctrlKey ? 0.01 : 0.002)), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [view]);
}
