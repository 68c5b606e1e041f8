import type { SampleFrame } from '../model/events';

/** Eight times the feed's rate, for a minute. */
export const MAX_TABLE_ROWS = 2000;
export const MAX_TABLE_CARS = 80;
const USUAL_ROWS = 256;

/** A minute of samples: the instants, which all cars share, and each car's row of `channels` integers for each. */
export interface SampleTable {
  readonly channels: number;
  readonly times: number[];
  readonly cars: Map<string, Int32Array>;
}

export const emptyTable = (channels: number): SampleTable => ({ channels, times: [], cars: new Map() });

/** Frames that are not later than the last one are repeats, and are dropped. */
export function appendFrame({ channels, times, cars }: SampleTable, [offsetMs, readings]: SampleFrame): void {
  if (offsetMs <= (times.at(-1) ?? -1) || times.length >= MAX_TABLE_ROWS) return;
  const at = (times.push(offsetMs) - 1) * channels;
  for (const car of Object.keys(readings)) {
    let rows = cars.get(car);
    if (!rows && cars.size >= MAX_TABLE_CARS) continue;
    if (!rows || rows.length < at + channels) {
      const grown = new Int32Array(Math.max(USUAL_ROWS * channels, at + 32 * channels));
      if (rows) grown.set(rows);
      cars.set(car, (rows = grown));
    }
    const reading = readings[car] as number[];
    for (let channel = 0; channel < channels; channel++) rows[at + channel] = reading[channel] ?? 0;
  }
}
