import { gapBetween } from './geometry';
import { METRE, type FlatPoint } from './layout';
import type { Loop, Place } from './Loop';

const ON_ITS_ROAD = 40 * METRE;
const SEARCH = 30 * METRE;

/** Finds how far round the lap each car is, cheaply enough to ask at every frame. */
export class CarLocator {
  private readonly last = new Map<string, { point: FlatPoint; place: Place }>();

  constructor(private readonly loop: Loop) {}

  locate(car: string, point: FlatPoint): Place {
    const last = this.last.get(car);
    const moved = last ? gapBetween(last.point, point) : Infinity;
    if (last && moved === 0) return last.place;
    const nearby = last && moved < SEARCH ? this.loop.locate(point, last.place.distance, SEARCH) : null;
    const place = nearby && nearby.offset < ON_ITS_ROAD ? nearby : this.loop.locate(point);
    this.last.set(car, { point, place });
    return place;
  }
}
