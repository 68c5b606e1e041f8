import type { Ref } from 'react';
import type { ViewProps } from 'react-native';

export interface Pose {
  x: number;
  y: number;
  opacity: number;
  scaleX?: number;
  scaleY?: number;
  /** Radians, clockwise. */
  angle?: number;
}

export interface SpriteHandle {
  /** Null hides it. */
  pose(pose: Pose | null): void;
}

export interface SpriteProps extends ViewProps {
  ref: Ref<SpriteHandle>;
  width: number;
  height: number;
}
