import { bearing, between, clamp, gapBetween, pathLength, turnAt, wrap } from './geometry';
import { METRE, type FlatPoint, type Point } from './layout';

const SPACING = 5 * METRE;

export interface Place {
  /** How far round the lap. */
  distance: number;
  /** How far from the line. */
  offset: number;
}

/** A closed line of evenly spaced points, addressed by distance from its first. */
export class Loop {
  readonly spacing: number;

  constructor(
    readonly points: readonly Point[],
    readonly length: number,
  ) {
    this.spacing = length / points.length;
  }

  /** Spaces points evenly along any closed outline. */
  static through(outline: readonly Point[]): Loop {
    const closed = [...outline, outline[0]!];
    const length = pathLength(closed);
    const count = Math.max(3, Math.round(length / SPACING));
    const points: Point[] = [];
    let travelled = 0;
    outline.forEach((from, index) => {
      const to = closed[index + 1]!;
      const step = gapBetween(from, to);
      while (points.length < count && (points.length * length) / count < travelled + step) {
        points.push(between(from, to, ((points.length * length) / count - travelled) / step));
      }
      travelled += step;
    });
    return new Loop(points, length);
  }

  pointAt(distance: number): Point {
    const steps = distance / this.spacing;
    const index = Math.floor(steps);
    return between(this.point(index), this.point(index + 1), steps - index);
  }

  /** The direction of travel in degrees, taken over `reach` on either side. */
  headingAt(distance: number, reach = this.spacing): number {
    return bearing(this.pointAt(distance - reach), this.pointAt(distance + reach));
  }

  turnAt(distance: number, reach: number): number {
    return turnAt(this.pointAt(distance - reach), this.pointAt(distance), this.pointAt(distance + reach));
  }

  /** The line from one distance on to another, across the start if need be. */
  stretch(from: number, to: number): Point[] {
    const span = wrap(to - from, this.length);
    const steps = Math.max(1, Math.ceil(span / this.spacing));
    return Array.from({ length: steps + 1 }, (_, step) => this.pointAt(from + (span * step) / steps));
  }

  startingAt(distance: number): Loop {
    return new Loop(
      this.points.map((_, index) => this.pointAt(distance + index * this.spacing)),
      this.length,
    );
  }

  /** The nearest place within `reach` of `near`. A short reach keeps a car on its own road where two cross. */
  locate(target: FlatPoint, near = 0, reach = this.length / 2): Place {
    let nearest = 0;
    let least = Infinity;
    const { points } = this;
    const first = wrap(Math.floor((near - reach) / this.spacing), points.length);
    const last = first + Math.ceil((2 * reach) / this.spacing) + 1;
    // A seek searches the whole lap for every car, so this loop makes no calls.
    for (let index = first; index <= last; index++) {
      const { x, y } = points[index % points.length]!;
      const squared = (x - target.x) * (x - target.x) + (y - target.y) * (y - target.y);
      if (squared >= least) continue;
      nearest = index;
      least = squared;
    }
    const [before, here, after] = [this.point(nearest - 1), this.point(nearest), this.point(nearest + 1)];
    const ahead = (target.x - here.x) * (after.x - before.x) + (target.y - here.y) * (after.y - before.y);
    const along = clamp(ahead / (gapBetween(before, after) || 1), -this.spacing, this.spacing);
    const distance = wrap(nearest * this.spacing + along, this.length);
    return { distance, offset: gapBetween(this.pointAt(distance), target) };
  }

  /** Where each point of a car's path lies, following it round from the first. */
  follow(path: readonly FlatPoint[]): Place[] {
    let last: { point: FlatPoint; distance: number } | null = null;
    return path.map((point) => {
      const place = last
        ? this.locate(point, last.distance, Math.min(2 * gapBetween(last.point, point) + 20 * METRE, this.length / 2))
        : this.locate(point);
      if (place.offset < 30 * METRE) last = { point, distance: place.distance };
      return place;
    });
  }

  private point(index: number): Point {
    return this.points[wrap(index, this.points.length)]!;
  }
}
