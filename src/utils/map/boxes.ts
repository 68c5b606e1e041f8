import type { FlatPoint } from '../../../timing/circuit/layout';
import type { Box, Size } from '../../types/map';

export const contains = (box: Box, { x, y }: FlatPoint, margin = 0): boolean =>
  Math.abs(box.x - x) < box.width / 2 + margin && Math.abs(box.y - y) < box.height / 2 + margin;

export const isWithin = ({ width, height }: Size, { x, y }: FlatPoint, margin = 0): boolean =>
  x >= margin && y >= margin && x <= width - margin && y <= height - margin;

export const svgPath = (points: readonly FlatPoint[]): string =>
  `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

/** Evenly chosen points, for work that needs only the rough shape of a line. */
export function thinned<T>(points: readonly T[], most: number): T[] {
  const stride = Math.ceil(points.length / most);
  return points.filter((_, index) => index % stride === 0);
}
