import { boundsOf, spanOf } from '../../../timing/circuit/geometry';
import type { CircuitLayout } from '../../../timing/circuit/layout';

const EXAGGERATIONS = [15, 10, 8, 5, 4, 3, 2];
/** The most that the hills may rise, as a share of the circuit's breadth. */
const STEEPEST = 0.11;

/** At true scale even Spa looks flat, so heights are multiplied by the largest round figure that fits. */
export function reliefExaggeration({ points }: CircuitLayout): number {
  const { x, y } = boundsOf(points);
  const rise = spanOf(points.map(({ z }) => z)).size / Math.max(x.size, y.size);
  return EXAGGERATIONS.find((times) => times * rise <= STEEPEST) ?? 1;
}
