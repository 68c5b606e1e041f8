import { clamp, wrap } from '../../../timing/circuit/geometry';
import { METRE, type Point } from '../../../timing/circuit/layout';
import type { Loop, Place } from '../../../timing/circuit/Loop';
import type { Circuit } from '../../types/map';

/** The road is drawn several times its true width, so a lane any nearer than this would lie under it. */
const VISIBLE_OFFSET = 38 * METRE;
const ON_THE_ROAD = 5 * METRE;
/** The share of the lane, at each end, over which it eases back to where it really joins the road. */
const EASE = 0.2;

/** The pit lane as the map draws it, and a function that moves a car in the true lane onto the drawn one. */
export function spreadPitLane(loop: Loop, pitLane: readonly Point[]): Circuit['pits'] {
  const places = loop.follow(pitLane);
  const halfway = Math.floor(places.length / 2);
  const [entry, middle, exit] = [places[0], places[halfway], places.at(-1)];
  if (!entry || !middle || !exit) return { lane: [], spread: (point) => point };
  const span = wrap(exit.distance - entry.distance, loop.length);
  const [road, lane] = [loop.pointAt(middle.distance), pitLane[halfway]!];
  const stretch = Math.max(0, VISIBLE_OFFSET / Math.max(middle.offset, ON_THE_ROAD) - 1);

  const moved = ({ x, y }: Point, { distance }: Place, weight: number): Point => {
    const along = wrap(distance - entry.distance, loop.length) / span;
    const ramp = clamp(Math.min(along, 1 - along) / EASE, 0, 1);
    const share = weight * stretch * ramp * ramp * (3 - 2 * ramp);
    return { x: x + (lane.x - road.x) * share, y: y + (lane.y - road.y) * share, z: loop.pointAt(distance).z };
  };
  return {
    lane: pitLane.map((point, index) => moved(point, places[index]!, 1)),
    spread: (point, place) =>
      place.offset > ON_THE_ROAD ? moved(point, place, Math.min(1, place.offset / ON_THE_ROAD - 1)) : point,
  };
}
