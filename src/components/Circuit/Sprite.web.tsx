import { useCallback, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { centredOnOrigin } from '../../styles/track.styles';
import type { SpriteHandle, SpriteProps } from './spriteTypes';

const rounded = (value: number, steps: number): number => Math.round(value * steps) / steps;

/** Writes to the element itself, and only what has changed by enough to be seen. */
function handleOf({ style }: HTMLElement): SpriteHandle {
  let [shownOpacity, shownTransform] = [0, ''];
  return {
    pose(pose) {
      const opacity = pose?.opacity ?? 0;
      if (opacity !== shownOpacity) {
        style.opacity = String((shownOpacity = opacity));
        style.visibility = opacity > 0 ? 'inherit' : 'hidden';
      }
      if (!pose) return;
      const { x, y, scaleX = 1, scaleY = 1, angle } = pose;
      let transform = `translate(${rounded(x, 8)}px,${rounded(y, 8)}px)`;
      if (angle) transform += `rotate(${rounded(angle, 64)}rad)`;
      if (scaleX !== 1 || scaleY !== 1) transform += `scale(${rounded(scaleX, 32)},${rounded(scaleY, 32)})`;
      if (transform !== shownTransform) style.transform = shownTransform = transform;
    },
  };
}

export function Sprite({ ref, width, height, restless, style, ...rest }: SpriteProps): ReactElement {
  const attach = useCallback(
    (view: ComponentRef<typeof View> | null) => ref(view && handleOf(view as unknown as HTMLElement)),
    [ref],
  );
  const look = [styles.hidden, restless && styles.ownLayer, centredOnOrigin(width, height), style];
  return <View ref={attach} {...rest} style={look} />;
}

const styles = StyleSheet.create({
  hidden: { visibility: 'hidden' } as ViewStyle,
  ownLayer: { willChange: 'transform' } as ViewStyle,
});
