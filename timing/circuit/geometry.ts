import type { FlatPoint, Point } from './layout';

// Math.hypot guards against overflow that cannot happen here, at several times the cost.
export const gapBetween = (a: FlatPoint, b: FlatPoint): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const between = (a: Point, b: Point, share: number): Point => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
  z: a.z + (b.z - a.z) * share,
});

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** `value` brought into `[0, period)`. */
export const wrap = (value: number, period: number): number => ((value % period) + period) % period;

/** `value` brought into `[-period / 2, period / 2)`: the short way round. */
export const wrapSigned = (value: number, period: number): number => wrap(value + period / 2, period) - period / 2;

export const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** Degrees anticlockwise from the x axis. */
export const bearing = (from: FlatPoint, to: FlatPoint): number =>
  (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;

/** Degrees turned at `b` on the way from `a` to `c`; left is positive. */
export const turnAt = (a: FlatPoint, b: FlatPoint, c: FlatPoint): number =>
  wrapSigned(bearing(b, c) - bearing(a, b), 360);

export function rotate({ x, y }: FlatPoint, degrees: number): FlatPoint {
  const cos = Math.cos(toRadians(degrees));
  const sin = Math.sin(toRadians(degrees));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function pathLength(points: readonly FlatPoint[]): number {
  return points.reduce((sum, point, index) => sum + gapBetween(points[index - 1] ?? point, point), 0);
}

export interface Span {
  low: number;
  size: number;
  middle: number;
}

export function spanOf(values: readonly number[]): Span {
  const low = Math.min(...values);
  const size = Math.max(...values) - low;
  return { low, size, middle: low + size / 2 };
}

export function boundsOf(points: readonly FlatPoint[]): { x: Span; y: Span } {
  return { x: spanOf(points.map(({ x }) => x)), y: spanOf(points.map(({ y }) => y)) };
}

export function quantile(values: readonly number[], share: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) * share)] ?? NaN;
}

/**
 * A path without its noise: points are at least `step` apart, and none doubles back.
 * That drops a stray fix, and a car's detour into its garage.
 */
export function tidyPath<T extends FlatPoint>(points: readonly T[], step: number): T[] {
  const kept: T[] = [];
  for (const point of points) {
    while (kept.length > 1 && gapBetween(kept.at(-1)!, point) >= step && doublesBack(kept, point)) kept.pop();
    if (kept.length === 0 || gapBetween(kept.at(-1)!, point) >= step) kept.push(point);
  }
  return kept;
}

const doublesBack = (path: readonly FlatPoint[], next: FlatPoint): boolean =>
  Math.abs(turnAt(path.at(-2)!, path.at(-1)!, next)) > 115;
