import type { Lap, PositionSample } from '../model/session';
import { between, gapBetween, pathLength, tidyPath, wrap } from './geometry';
import type { LapSource } from './lapTraces';
import { METRE, type Point } from './layout';
import type { Loop } from './Loop';

const ENOUGH_VISITS = 3;
const MOST_TRIES = 40;
const APPROACH_MS = 45_000;
const LONGEST_VISIT_MS = 20 * 60_000;
const OFF_THE_ROAD = 5 * METRE;
const SHORTEST_LANE = 200 * METRE;
const LONGEST_LANE = 1500 * METRE;
const LONGEST_STEP = 100 * METRE;
/** A lane meets the road at a shallow angle, about this far from where it is clearly apart. */
const MERGE = 25 * METRE;

/** The path that cars take beside the start of `loop` between an in-lap and an out-lap; empty if none did. */
export async function tracePitLane(loop: Loop, source: LapSource): Promise<Point[]> {
  const lanes: Point[][] = [];
  for (const { driverNumber, fromMs, toMs } of briefestVisits(source.laps).slice(0, MOST_TRIES)) {
    const lane = findDetour(loop, await source.samples(driverNumber, fromMs, toMs));
    if (lane) lanes.push(lane);
    if (lanes.length === ENOUGH_VISITS) break;
  }
  const typical = lanes.sort((a, b) => pathLength(a) - pathLength(b))[Math.floor((lanes.length - 1) / 2)];
  return typical ? roundOff(roundOff(typical)) : [];
}

function briefestVisits(laps: readonly Lap[]): { driverNumber: string; fromMs: number; toMs: number }[] {
  const previous = new Map<string, Lap>();
  return laps
    .flatMap((lap) => {
      const inLap = previous.get(lap.driverNumber);
      previous.set(lap.driverNumber, lap);
      if (!lap.pitted || !inLap?.pitted || lap.offsetMs - inLap.offsetMs > LONGEST_VISIT_MS) return [];
      return { driverNumber: lap.driverNumber, fromMs: inLap.offsetMs - APPROACH_MS, toMs: lap.offsetMs };
    })
    .sort((a, b) => a.toMs - a.fromMs - (b.toMs - b.fromMs));
}

function findDetour(loop: Loop, samples: readonly PositionSample[]): Point[] | null {
  const path = tidyPath(samples, 20 * METRE);
  const places = loop.follow(path);
  let left = -1;
  for (const [index, place] of places.entries()) {
    if (place.offset > OFF_THE_ROAD) continue;
    const detour = path.slice(left + 1, index);
    if (left >= 0 && detour.length > 0) {
      const [entry, exit] = [places[left]!.distance, place.distance];
      const lane = [loop.pointAt(entry - MERGE), ...detour, loop.pointAt(exit + MERGE)];
      const passesTheStart = exit < entry && wrap(exit - entry, loop.length) < LONGEST_LANE;
      const unbroken = detour.every((point, step) => gapBetween(path[left + step]!, point) < LONGEST_STEP);
      if (passesTheStart && unbroken && pathLength(detour) > SHORTEST_LANE) return lane;
    }
    left = index;
  }
  return null;
}

/** Chaikin's corner cutting, with both ends held. */
function roundOff(path: readonly Point[]): Point[] {
  const cut = path.slice(1).flatMap((to, index) => [0.25, 0.75].map((share) => between(path[index]!, to, share)));
  return [path[0]!, ...cut, path.at(-1)!];
}
