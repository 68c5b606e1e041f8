import { useImperativeHandle, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { centredOnOrigin } from '../../styles/track.styles';
import { reused } from '../../utils/remembered';
import type { Pose, SpriteProps } from './spriteTypes';

/** A view that is moved by its centre, without a render. It is hidden until its first pose. */
export function Sprite({ ref, width, height, style, ...rest }: SpriteProps): ReactElement {
  const shared = useSharedValue<Pose | null>(null);
  useImperativeHandle(ref, () => {
    let shown: Pose | null = null;
    return {
      pose(wanted) {
        // Each pose crosses to the UI thread, so an unchanged one is not sent.
        const pose = wanted && reused(shown ?? undefined, wanted);
        if (pose !== shown) shared.set((shown = pose));
      },
    };
  }, [shared]);
  const posed = useAnimatedStyle(() => {
    const { x, y, opacity, scaleX = 1, scaleY = 1, angle = 0 } = shared.get() ?? { x: -width, y: -height, opacity: 0 };
    return {
      opacity,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle}rad` }, { scaleX }, { scaleY }],
    };
  });
  return <Animated.View {...rest} style={[centredOnOrigin(width, height), style, posed]} />;
}
