import type { SampleFrame } from '../model/events';

/** Two cars may touch, but three never stand on the same tenth of a metre. */
const CARS_ON_A_PLACEHOLDER = 3;
const MAX_PLACEHOLDERS = 1000;

/** Since 2026 the feed parks every car that it has lost at one made-up point, as it used to at 0,0,0. */
export class Placeholders {
  private readonly points = new Set<number>();

  /** Removes such readings from the frame. */
  strip([, readings]: SampleFrame): void {
    const cars = Object.keys(readings);
    const points = cars.map((car) => (readings[car]?.[0] ?? 0) * 1e7 + (readings[car]?.[1] ?? 0));
    const sharing = new Map<number, number>();
    for (const point of points) {
      const count = (sharing.get(point) ?? 0) + 1;
      sharing.set(point, count);
      if (count === CARS_ON_A_PLACEHOLDER && this.points.size < MAX_PLACEHOLDERS) this.points.add(point);
    }
    cars.forEach((car, index) => this.points.has(points[index] as number) && delete readings[car]);
  }
}
