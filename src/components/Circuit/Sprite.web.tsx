import { useImperativeHandle, useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { centredOnOrigin } from '../../styles/track.styles';
import type { SpriteHandle, SpriteProps } from './spriteTypes';

/** Writes to the element itself, and only what has changed. */
function handleOf({ style }: HTMLElement): SpriteHandle {
  let shown = { transform: '', opacity: 0 };
  return {
    pose(pose) {
      const opacity = pose?.opacity ?? 0;
      if (opacity !== shown.opacity) {
        style.opacity = String(opacity);
        style.visibility = opacity > 0 ? 'inherit' : 'hidden';
      }
      let { transform } = shown;
      if (pose) {
        const { x, y, scaleX = 1, scaleY = 1, angle } = pose;
        transform = `translate(${x.toFixed(2)}px,${y.toFixed(2)}px)`;
        if (angle) transform += `rotate(${angle.toFixed(3)}rad)`;
        if (scaleX !== 1 || scaleY !== 1) transform += `scale(${scaleX.toFixed(3)},${scaleY.toFixed(3)})`;
        if (transform !== shown.transform) style.transform = transform;
      }
      shown = { transform, opacity };
    },
  };
}

export function Sprite({ ref, width, height, style, ...rest }: SpriteProps): ReactElement {
  const view = useRef<ComponentRef<typeof View>>(null);
  const handle = useRef<SpriteHandle>(null);
  useImperativeHandle(ref, () => (handle.current ??= handleOf(view.current as unknown as HTMLElement)), []);
  return <View ref={view} {...rest} style={[styles.sprite, centredOnOrigin(width, height), style]} />;
}

const styles = StyleSheet.create({
  // A layer of its own, so that moving it repaints nothing.
  sprite: { visibility: 'hidden', willChange: 'transform' } as ViewStyle,
});
