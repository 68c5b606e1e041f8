import { pathLength, quantile } from './geometry';
import type { LapTrace } from './lapTraces';
import { METRE, type Point } from './layout';
import { Loop } from './Loop';

/** Further than this from the line, a car has left the road or its fix is wrong. */
const STRAY = 15 * METRE;
const STRAY_SHARE = 0.02;
const PASSES = 2;
/** Each point is fitted to about a second of driving on either side: long on a straight, short in a hairpin. */
const NEIGHBOURS_PER_LAP = 4;
const PLAN_REACH = 20 * METRE;
const HEIGHT_REACH = 70 * METRE;

interface Reading {
  distance: number;
  point: Point;
}

/** Lets other requests, or the next frame, run between the steps of a fit. */
const giveWay = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** One smooth line through the laps that agree with each other, or null where most do not. */
export async function fitLine(traces: readonly LapTrace[]): Promise<{ loop: Loop; traces: LapTrace[] } | null> {
  for (const seed of mostTypicalFirst(traces)) {
    await giveWay();
    let loop = Loop.through(seed.outline);
    const agreeing = traces.filter(({ outline }) => {
      const strays = loop.follow(outline).filter(({ offset }) => offset > STRAY);
      return strays.length <= outline.length * STRAY_SHARE;
    });
    if (agreeing.length * 2 < traces.length) continue;
    for (let pass = 0; pass < PASSES; pass++) loop = await refit(loop, agreeing);
    return { loop, traces: agreeing };
  }
  return null;
}

function mostTypicalFirst(traces: readonly LapTrace[]): LapTrace[] {
  const measured = traces.map((trace) => ({ trace, length: pathLength([...trace.outline, trace.outline[0]!]) }));
  const typical = quantile(
    measured.map(({ length }) => length),
    0.5,
  );
  return measured.sort((a, b) => Math.abs(a.length - typical) - Math.abs(b.length - typical)).map(({ trace }) => trace);
}

async function refit(loop: Loop, traces: readonly LapTrace[]): Promise<Loop> {
  await giveWay();
  const readings = traces
    .flatMap(({ samples }) =>
      loop
        .follow(samples)
        .flatMap(({ distance, offset }, index) => (offset > STRAY ? [] : { distance, point: samples[index]! })),
    )
    .sort((a, b) => a.distance - b.distance);
  // Three laps end to end, so that a window can run across the start line.
  const unrolled = [-loop.length, 0, loop.length].flatMap((shift) =>
    readings.map(({ distance, point }) => ({ distance: distance + shift, point })),
  );
  await giveWay();
  const neighbours = NEIGHBOURS_PER_LAP * traces.length + 1;
  let next = readings.length;
  return Loop.through(
    loop.points.map((_, index) => {
      const distance = index * loop.spacing;
      while (unrolled[next]!.distance < distance) next++;
      const sparse = Math.max(
        distance - unrolled[next - neighbours]!.distance,
        unrolled[next + neighbours - 1]!.distance - distance,
      );
      const { x, y } = localFit(unrolled, next, distance, Math.max(PLAN_REACH, sparse));
      const { z } = localFit(unrolled, next, distance, Math.max(HEIGHT_REACH, sparse));
      return { x, y, z };
    }),
  );
}

/** Local quadratic regression, which smooths without cutting corners as an average would. */
function localFit(readings: readonly Reading[], next: number, distance: number, reach: number): Point {
  let [first, end] = [next, next];
  while (readings[first - 1]!.distance > distance - reach) first--;
  while (readings[end]!.distance < distance + reach) end++;
  const kernel = (u: number) => (1 - u * u) ** 2;

  // The ridge on the slope and bend keeps the fit defined where the samples bunch in one or two spots.
  const ridge = 1e-3;
  let [m0, m1, m2, m3, m4] = [0, 0, ridge, 0, ridge];
  for (let index = first; index < end; index++) {
    const u = (readings[index]!.distance - distance) / reach;
    const weight = kernel(u);
    m0 += weight;
    m1 += weight * u;
    m2 += weight * u * u;
    m3 += weight * u * u * u;
    m4 += weight * u * u * u * u;
  }
  const [c0, c1, c2] = [m2 * m4 - m3 * m3, m2 * m3 - m1 * m4, m1 * m3 - m2 * m2];
  const determinant = m0 * c0 + m1 * c1 + m2 * c2;
  if (!(determinant > 0)) return readings[next]!.point;

  const fitted = { x: 0, y: 0, z: 0 };
  for (let index = first; index < end; index++) {
    const { distance: at, point } = readings[index]!;
    const u = (at - distance) / reach;
    const share = (kernel(u) * (c0 + c1 * u + c2 * u * u)) / determinant;
    fitted.x += share * point.x;
    fitted.y += share * point.y;
    fitted.z += share * point.z;
  }
  return fitted;
}
