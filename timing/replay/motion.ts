import type { CarPosition, PositionSample } from '../model/session';
import type { SampleReader } from './SampleReader';

/** How far either side of a moment its samples can lie. A point repeated for longer is a car at a standstill. */
export const SAMPLE_REACH_MS = 5000;
/** Samples further apart than this have a hole between them, over which a line could cut across the infield. */
const HOLE_MS = 3000;

/** Further than any car could go in the time, allowing 150 m for the feed's jitter. In tenths of a metre. */
const isLeap = (from: PositionSample, to: PositionSample): boolean =>
  Math.hypot(to.x - from.x, to.y - from.y) > 1500 + (to.offsetMs - from.offsetMs);

/** Where a car is, on the line between the samples either side of `offsetMs`. */
export function interpolatePosition(
  samples: SampleReader<PositionSample>,
  car: string,
  offsetMs: number,
): CarPosition | null {
  const last = samples.findBack(car, offsetMs, offsetMs - HOLE_MS);
  if (!last) return null;
  const next = samples.findForward(car, offsetMs, last.offsetMs + HOLE_MS);
  const fading = (): CarPosition => ({ ...last, offsetMs, presence: 1 - (offsetMs - last.offsetMs) / HOLE_MS });
  if (!next) return fading();

  // A poor feed repeats a point and then jumps: glide from the first of the repeats to the next new point.
  const hasMoved = (sample: PositionSample): boolean => sample.x !== last.x || sample.y !== last.y;
  const moved = hasMoved(next) ? next : samples.findForward(car, next.offsetMs, offsetMs + SAMPLE_REACH_MS, hasMoved);
  const arrivedFrom = moved && samples.findBack(car, last.offsetMs - 1, moved.offsetMs - SAMPLE_REACH_MS, hasMoved);
  const firstRepeat = arrivedFrom && samples.findForward(car, arrivedFrom.offsetMs, last.offsetMs);
  const [from, to] = moved && firstRepeat ? [firstRepeat, moved] : [last, next];
  if (isLeap(from, to)) return fading();

  const share = (offsetMs - from.offsetMs) / (to.offsetMs - from.offsetMs);
  return {
    offsetMs,
    driverNumber: car,
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
    z: from.z + (to.z - from.z) * share,
    status: last.status,
    presence: 1,
  };
}
