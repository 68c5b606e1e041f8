import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import { SLIDE_MS, type SlideProps } from './slideTypes';

const SLIDE = { toValue: 0, duration: SLIDE_MS, easing: Easing.out(Easing.cubic), useNativeDriver: true };

/** A view that can glide into its place, off the JavaScript thread. */
export function Slide({ ref, children }: SlideProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(0));
  useImperativeHandle(
    ref,
    () => ({
      slideFrom(y) {
        offset.setValue(y);
        Animated.timing(offset, SLIDE).start();
      },
    }),
    [offset],
  );
  return <Animated.View style={{ transform: [{ translateY: offset }] }}>{children}</Animated.View>;
}
