import { Vector3 } from 'three';
import { boundsOf, gapBetween, spanOf } from '../../../../timing/circuit/geometry';
import type { CircuitLayout, FlatPoint, Point } from '../../../../timing/circuit/layout';
import { reliefExaggeration } from '../../../utils/map/relief';

/** The lowest road stands this far above the ground, so that even it has a wall to show its height. */
const PLINTH = 0.04;

/** The scene's frame: y is up, the ground is at 0, and the circuit has a radius of 1 about the origin. */
export class ReliefFrame {
  /** In the feed's units. */
  readonly radius: number;
  private readonly origin: Point;
  private readonly exaggeration: number;

  constructor(layout: CircuitLayout) {
    const { x, y } = boundsOf(layout.points);
    this.origin = { x: x.middle, y: y.middle, z: spanOf(layout.points.map(({ z }) => z)).low };
    this.radius = Math.max(...layout.points.map((point: FlatPoint) => gapBetween(point, this.origin)));
    this.exaggeration = reliefExaggeration(layout);
  }

  place({ x, y, z }: Point, into = new Vector3()): Vector3 {
    const { origin, radius, exaggeration } = this;
    return into.set(
      (x - origin.x) / radius,
      PLINTH + ((z - origin.z) * exaggeration) / radius,
      (origin.y - y) / radius,
    );
  }
}
