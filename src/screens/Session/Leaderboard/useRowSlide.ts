import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { useReplayStore } from '../../../store/useReplayStore';

const SLIDE_MS = 320;

/** Tells, when a row changes place, whether it should slide there: not after a seek, nor under reduced motion. */
export function useMaySlide(): () => boolean {
  const flags = useRef({ jumped: true, reducedMotion: true });
  useEffect(() => {
    const setReduced = (reduced: boolean): void => void (flags.current.reducedMotion = reduced);
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const setting = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    const unsubscribe = useReplayStore.subscribe((now, before) => {
      if (now.state !== before.state) flags.current.jumped = now.seeks !== before.seeks;
    });
    return () => {
      setting?.remove();
      unsubscribe();
    };
  }, []);
  return useState(() => () => !flags.current.jumped && !flags.current.reducedMotion)[0];
}

/** The row is laid out in its new place at once; this offset carries it there from the old one. */
export function useRowSlide(position: number, rowHeight: number, maySlide: () => boolean): Animated.Value {
  const [offset] = useState(() => new Animated.Value(0));
  const placed = useRef(position);
  useLayoutEffect(() => {
    const places = placed.current - position;
    placed.current = position;
    if (places === 0) return;
    if (!maySlide()) return offset.setValue(0);
    offset.setValue(places * rowHeight);
    const easing = Easing.out(Easing.cubic);
    Animated.timing(offset, { toValue: 0, duration: SLIDE_MS, easing, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [position, rowHeight, maySlide, offset]);
  return offset;
}
