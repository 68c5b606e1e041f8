import type { SampleFrame } from '../model/events';

/** Two cars may touch, but three never stand on the same tenth of a metre. */
const CARS_ON_A_PLACEHOLDER = 3;
const MAX_PLACEHOLDERS = 1000;

const pointOf = (reading: number[]): number => (reading[0] ?? 0) * 1e7 + (reading[1] ?? 0);

/** Since 2026 the feed parks every car that it has lost at one made-up point, as it used to at 0,0,0. */
export class Placeholders {
  private readonly points = new Set<number>();

  /** Removes such readings from the frame. */
  strip([, readings]: SampleFrame): void {
    const points = Object.values(readings).map(pointOf);
    const sorted = new Float64Array(points).sort();
    for (let at = CARS_ON_A_PLACEHOLDER - 1; at < sorted.length && this.points.size < MAX_PLACEHOLDERS; at++) {
      if (sorted[at] === sorted[at - CARS_ON_A_PLACEHOLDER + 1]) this.points.add(sorted[at] as number);
    }
    if (!points.some((point) => this.points.has(point))) return;
    Object.keys(readings).forEach((car, index) => this.points.has(points[index] as number) && delete readings[car]);
  }
}
