import { between, gapBetween, pathLength, rotate, tidyPath, wrap } from './geometry';
import type { LapSource } from './lapSource';
import { METRE, type CircuitLayout, type Point } from './layout';
import type { Loop, Place } from './Loop';

const ENOUGH_VISITS = 3;
const MOST_TRIES = 20;
const APPROACH_MS = 20_000;
const LONGEST_VISIT_S = 15 * 60;
const OFF_THE_ROAD = 5 * METRE;
const FURTHEST_FROM_ROAD = 150 * METRE;
const SHORTEST_LANE = 200 * METRE;
const LONGEST_LANE = 1500 * METRE;
const LONGEST_STEP = 100 * METRE;
/** A lane meets the road at a shallow angle, about this far from where it is clearly apart. */
const MERGE = 25 * METRE;
const SKETCH_OFFSET = 25 * METRE;

/** Where a car left the road and rejoined it, and its path in between if the feed gave one. */
interface Visit {
  entry: number;
  exit: number;
  path: Point[] | null;
}

/** The pit lane as cars drove it. Some feeds hide cars in the lane, which is then sketched between its two ends. */
export async function tracePitLane(
  loop: Loop,
  source: LapSource,
): Promise<Pick<CircuitLayout, 'pitLane' | 'pitLaneMeasured'>> {
  const stops = source.pitStops.filter(({ durationS }) => durationS < LONGEST_VISIT_S);
  const visits: Visit[] = [];
  for (const stop of stops.sort((a, b) => a.durationS - b.durationS).slice(0, MOST_TRIES)) {
    const exitMs = stop.offsetMs + stop.durationS * 1000;
    const visit = findVisit(
      loop,
      await source.samples(stop.driverNumber, stop.offsetMs - APPROACH_MS, exitMs + APPROACH_MS),
    );
    if (visit) visits.push(visit);
    if (visits.filter(({ path }) => path).length === ENOUGH_VISITS) break;
  }
  const driven = visits.filter(({ path }) => path);
  const spanOf = ({ entry, exit }: Visit) => wrap(exit - entry, loop.length);
  const candidates = (driven.length > 0 ? driven : visits).sort((a, b) => spanOf(a) - spanOf(b));
  const typical = candidates[Math.floor(candidates.length / 2)];
  if (!typical) return { pitLane: [], pitLaneMeasured: false };
  const lane = [
    loop.pointAt(typical.entry - MERGE),
    ...(typical.path ?? sketchLane(loop, typical)),
    loop.pointAt(typical.exit + MERGE),
  ];
  return { pitLane: roundOff(roundOff(lane)), pitLaneMeasured: typical.path !== null };
}

function findVisit(loop: Loop, samples: readonly Point[]): Visit | null {
  const nearRoad = loop
    .follow(samples)
    .flatMap(({ offset }, index) => (offset < FURTHEST_FROM_ROAD ? samples[index]! : []));
  const path = tidyPath(nearRoad, 20 * METRE);
  let left: { place: Place; index: number } | null = null;
  for (const [index, place] of loop.follow(path).entries()) {
    if (place.offset > OFF_THE_ROAD) continue;
    const span = left ? wrap(place.distance - left.place.distance, loop.length) : 0;
    if (left && place.distance < left.place.distance && span > SHORTEST_LANE && span < LONGEST_LANE) {
      const driven = path.slice(left.index, index + 1);
      const isUnbroken = driven.slice(1).every((point, step) => gapBetween(driven[step]!, point) < LONGEST_STEP);
      const isWhole = isUnbroken && pathLength(driven) < LONGEST_LANE;
      return { entry: left.place.distance, exit: place.distance, path: isWhole ? driven.slice(1, -1) : null };
    }
    left = { place, index };
  }
  return null;
}

/** Beside the road on the infield, where nearly all circuits have their pits. */
function sketchLane(loop: Loop, { entry, exit }: Visit): Point[] {
  const area = loop.points.reduce((sum, to, index) => {
    const from = loop.points.at(index - 1)!;
    return sum + from.x * to.y - to.x * from.y;
  }, 0);
  const span = wrap(exit - entry, loop.length) - 2 * MERGE;
  const steps = Math.round(span / MERGE);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const distance = entry + MERGE + (span * step) / steps;
    const road = loop.pointAt(distance);
    const aside = rotate({ x: 0, y: Math.sign(area) * SKETCH_OFFSET }, loop.headingAt(distance, MERGE));
    return { x: road.x + aside.x, y: road.y + aside.y, z: road.z };
  });
}

/** Chaikin's corner cutting, with both ends held. */
function roundOff(path: readonly Point[]): Point[] {
  const cut = path.slice(1).flatMap((to, index) => [0.25, 0.75].map((share) => between(path[index]!, to, share)));
  return [path[0]!, ...cut, path.at(-1)!];
}
