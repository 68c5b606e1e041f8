import { useMemo, useState, type ComponentRef, type RefCallback } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import type { Size } from '../types/map';
import { reused } from '../utils/remembered';

interface Measuring {
  ref: RefCallback<ComponentRef<typeof View>>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that is given the props: 0 by 0 until it is laid out, and unchanged while it is hidden. */
export function useSize(): [Size, Measuring] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const measuring = useMemo((): Measuring => {
    const take = (width = 0, height = 0) => width > 0 && setSize((known) => reused(known, { width, height }));
    return {
      // Measuring as it mounts spares the empty frame that `onLayout` alone would leave.
      ref: (view) => void take(view?.offsetWidth, view?.offsetHeight),
      onLayout: ({ nativeEvent: { layout } }) => take(layout.width, layout.height),
    };
  }, []);
  return [size, measuring];
}
