import { between, quantile, wrapSigned } from './geometry';
import type { LapTrace } from './lapTraces';
import { METRE } from './layout';
import type { Loop } from './Loop';

/** Where the timing says that laps end. Its messages are late by a varying amount, so the earliest count most. */
export function findStartLine(loop: Loop, traces: readonly LapTrace[]): number {
  const ends = traces.flatMap((trace) => distanceAt(loop, trace, trace.lap.offsetMs) ?? []);
  return quantile(ends.length > 0 ? ends.map((end) => wrapSigned(end, loop.length)) : [0], 0.25);
}

/** Counts each lap's sector times back from the moment that the car crossed the start of `loop`. */
export function findSectorLines(loop: Loop, traces: readonly LapTrace[]): number[] {
  const measured = traces.flatMap((trace) => {
    const [, second, third] = trace.lap.sectors;
    const crossedMs = finishCrossing(loop, trace);
    if (!second || !third || crossedMs === null) return [];
    const [from, to] = [crossedMs - third - second, crossedMs - third].map((ms) => distanceAt(loop, trace, ms));
    return from && to && from < to ? { from, to } : [];
  });
  if (measured.length === 0) return [];
  return (['from', 'to'] as const).map((line) =>
    quantile(
      measured.map((lines) => lines[line]),
      0.5,
    ),
  );
}

function distanceAt(loop: Loop, { samples }: LapTrace, offsetMs: number): number | null {
  const index = samples.findIndex((sample) => sample.offsetMs > offsetMs);
  const [before, after] = [samples[index - 1], samples[index]];
  if (!before || !after) return null;
  const point = between(before, after, (offsetMs - before.offsetMs) / (after.offsetMs - before.offsetMs));
  return loop.follow([...samples.slice(Math.max(0, index - 20), index), point]).at(-1)!.distance;
}

function finishCrossing(loop: Loop, { samples }: LapTrace): number | null {
  const past = (index: number) => wrapSigned(loop.locate(samples[index]!, 0, 500 * METRE).distance, loop.length);
  for (let index = samples.length - 1; index > samples.length / 2; index--) {
    const [before, after] = [past(index - 1), past(index)];
    if (before < 0 && after >= 0) {
      const [fromMs, toMs] = [samples[index - 1]!.offsetMs, samples[index]!.offsetMs];
      return fromMs + ((toMs - fromMs) * -before) / (after - before);
    }
  }
  return null;
}
