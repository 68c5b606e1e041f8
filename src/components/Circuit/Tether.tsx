import type { ReactElement } from 'react';
import type { FlatPoint } from '../../../timing/circuit/layout';
import { Sprite } from './Sprite';
import type { Pose, SpriteProps } from './spriteTypes';

const LENGTH = 40;

/** Stretches a tether from a point, by `dx` and `dy`. */
export const tetherPose = ({ x, y }: FlatPoint, dx: number, dy: number, opacity: number): Pose => ({
  x: x + dx / 2,
  y: y + dy / 2,
  angle: Math.atan2(dy, dx),
  scaleX: Math.hypot(dx, dy) / LENGTH,
  opacity,
});

/** The line from a label to what it names. */
export function Tether({ ref, colour }: Pick<SpriteProps, 'ref'> & { colour: string }): ReactElement {
  return <Sprite ref={ref} width={LENGTH} height={1} style={{ backgroundColor: colour, pointerEvents: 'none' }} />;
}
