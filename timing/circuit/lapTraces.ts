import type { Lap, PositionSample } from '../model/session';
import { gapBetween, pathLength, tidyPath, turnAt } from './geometry';
import type { LapSource } from './lapSource';
import { METRE, type Point } from './layout';

export interface LapTrace {
  lap: Lap;
  /** The lap and a moment on either side. */
  samples: readonly PositionSample[];
  /** Once round, without stray fixes. */
  outline: Point[];
}

const ENOUGH_LAPS = 12;
const MARGIN_MS = 3000;
const SHORTEST_LAP = 1000 * METRE;
const LONGEST_LAP = 15_000 * METRE;
const LONGEST_LAP_MS = 300_000;
const LONGEST_STEP = 150 * METRE;
const LONGEST_MEAN_STEP = 50 * METRE;
/** The twistiest circuits turn about 800 degrees a kilometre. */
const MOST_TURNING_PER_KM = 1600;

/** The quickest laps that have a whole, smooth trail of positions. */
export async function traceCleanLaps(source: LapSource): Promise<LapTrace[]> {
  const timed = source.laps
    .flatMap((lap) => (lap.timeMs && lap.timeMs < LONGEST_LAP_MS && !lap.pitted ? [{ lap, timeMs: lap.timeMs }] : []))
    .sort((a, b) => a.timeMs - b.timeMs);
  const traces: LapTrace[] = [];
  for (const { lap, timeMs } of timed) {
    const startMs = lap.offsetMs - timeMs;
    const sent = await source.samples(lap.driverNumber, startMs - MARGIN_MS, lap.offsetMs + MARGIN_MS);
    const samples = sent.filter((sample, index) => index === 0 || gapBetween(sent[index - 1]!, sample) > 0);
    const outline = closeOutline(samples.filter(({ offsetMs }) => offsetMs >= startMs && offsetMs < lap.offsetMs));
    if (isDrivable(outline)) traces.push({ lap, samples, outline });
    if (traces.length === ENOUGH_LAPS) break;
  }
  return traces;
}

/** A lap's two ends never meet exactly: where they overlap, the tail is cut. */
function closeOutline(samples: readonly Point[]): Point[] {
  const outline = tidyPath(samples, 15 * METRE);
  while (outline.length > 3 && Math.abs(turnAt(outline.at(-1)!, outline[0]!, outline[1]!)) > 60) outline.pop();
  return outline;
}

function isDrivable(outline: readonly Point[]): boolean {
  const length = pathLength(outline);
  if (length < SHORTEST_LAP || length > LONGEST_LAP || length / outline.length > LONGEST_MEAN_STEP) return false;
  const behind = (index: number, steps: number) => outline.at(index - steps)!;
  if (outline.some((point, index) => gapBetween(behind(index, 1), point) > LONGEST_STEP)) return false;
  // Every other point, so that a metre or two of noise does not count as steering.
  const turning = outline.reduce(
    (sum, point, index) => sum + Math.abs(turnAt(behind(index, 4), behind(index, 2), point)) / 2,
    0,
  );
  return turning / (length / METRE / 1000) < MOST_TURNING_PER_KM;
}
