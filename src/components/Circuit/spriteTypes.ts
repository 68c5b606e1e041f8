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
  ref: (handle: SpriteHandle | null) => void;
  width: number;
  height: number;
  /** It moves at every frame, so a browser should draw it once and then only shift it. */
  restless?: boolean;
}
