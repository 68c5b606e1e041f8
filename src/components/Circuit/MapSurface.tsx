import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  MouseButton,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { FlatPoint } from '../../../timing/circuit/layout';
import { usePagerLock } from '../../hooks/usePagerLock';
import { useWheel } from './useWheel';

interface Props {
  testID: string;
  /** While false, a one-finger swipe belongs to the pager. */
  draggable: boolean;
  onDrag: (dx: number, dy: number) => void;
  /** Two fingers, or the right mouse button. */
  onSecondDrag: (dx: number, dy: number) => void;
  onZoom: (factor: number, at: FlatPoint) => void;
  onTap: (at: FlatPoint) => void;
  onDoubleTap: () => void;
  children: ReactNode;
}

const TAP_SLOP = 10;
/** Styled in index.html, since the detector forgets its `touchAction` whenever a gesture's options change. */
const SWIPE_THROUGH = 'swipe-through';

/** The touch and mouse gestures that both views share. */
export function MapSurface({ testID, draggable, children, ...on }: Props): ReactElement {
  const surface = useRef<ComponentRef<typeof View>>(null);
  usePagerLock(draggable);
  useWheel(surface, on.onZoom);
  // The views keep their state in JavaScript, so the callbacks run there and not on the UI thread.
  const gestures = useSimultaneousGestures(
    usePanGesture({
      disableReanimated: true,
      enabled: draggable,
      minDistance: TAP_SLOP / 2,
      onUpdate: ({ changeX, changeY, numberOfPointers }) => numberOfPointers === 1 && on.onDrag(changeX, changeY),
    }),
    usePanGesture({
      disableReanimated: true,
      minPointers: 2,
      averageTouches: true,
      onUpdate: ({ changeX, changeY, numberOfPointers }) => numberOfPointers > 1 && on.onSecondDrag(changeX, changeY),
    }),
    usePanGesture({
      disableReanimated: true,
      // Where there is no mouse, a finger would count as this button too.
      enabled: process.env.EXPO_OS === 'web',
      mouseButton: MouseButton.RIGHT,
      onUpdate: ({ changeX, changeY }) => on.onSecondDrag(changeX, changeY),
    }),
    usePinchGesture({
      disableReanimated: true,
      onUpdate: ({ scaleChange, focalX, focalY }) => on.onZoom(scaleChange, { x: focalX, y: focalY }),
    }),
    useTapGesture({ disableReanimated: true, maxDistance: TAP_SLOP, onActivate: on.onTap }),
    useTapGesture({
      disableReanimated: true,
      maxDistance: 2 * TAP_SLOP,
      numberOfTaps: 2,
      maxDelay: 300,
      onActivate: on.onDoubleTap,
    }),
  );
  return (
    <View ref={surface} testID={testID} style={styles.surface}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} id={draggable ? undefined : SWIPE_THROUGH} style={styles.surface}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { position: 'absolute', inset: 0, overflow: 'hidden' } });
