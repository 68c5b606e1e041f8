/** Sample tables as bytes: column by column, each value as a varint of its distance from a prediction. */
import type { SampleTable } from './sampleTable';

const MAX_VARINT_BYTES = 5;

/** How far to carry on each row's last step: the feed's samples are unevenly spaced. */
function paces(times: readonly number[]): number[] {
  return times.map((time, row) => {
    const [previous, earlier] = [times[row - 1], times[row - 2]];
    if (previous === undefined || earlier === undefined) return 0;
    const pace = (time - previous) / (previous - earlier);
    return pace < 8 ? pace : 0;
  });
}

export const encodedSizeBound = ({ channels, times, cars }: SampleTable): number =>
  channels * times.length * cars.size * MAX_VARINT_BYTES;

/** The first `moving` channels are predicted to keep their speed, and the others to keep their value. */
export function writeColumns(table: SampleTable, moving: number, bytes: Uint8Array, start: number): number {
  const { channels, times, cars } = table;
  const pace = paces(times);
  let end = start;
  for (let channel = 0; channel < channels; channel++) {
    for (const rows of cars.values()) {
      let [last, step] = [0, 0];
      for (let row = 0; row < times.length; row++) {
        const value = rows[row * channels + channel] ?? 0;
        const miss = (value - last - Math.round(step * (pace[row] as number))) | 0;
        if (channel < moving) step = last === 0 || value === 0 ? 0 : value - last;
        last = value;
        let zigzag = ((miss << 1) ^ (miss >> 31)) >>> 0;
        for (; zigzag > 127; zigzag >>>= 7) bytes[end++] = zigzag | 128;
        bytes[end++] = zigzag;
      }
    }
  }
  return end;
}

/** Fills the table's rows. Returns where it stopped, which is past the end of `bytes` if they ran out. */
export function readColumns(table: SampleTable, moving: number, bytes: Uint8Array, start: number): number {
  const { channels, times, cars } = table;
  const pace = paces(times);
  let next = start;
  for (let channel = 0; channel < channels; channel++) {
    for (const rows of cars.values()) {
      let [last, step] = [0, 0];
      for (let row = 0; row < times.length; row++) {
        let byte = bytes[next++] as number;
        let zigzag = byte & 127;
        for (let shift = 7; byte > 127; shift += 7) {
          byte = bytes[next++] as number;
          zigzag |= (byte & 127) << shift;
        }
        const predicted = step === 0 ? last : last + Math.round(step * (pace[row] as number));
        const value = (predicted + ((zigzag >>> 1) ^ -(zigzag & 1))) | 0;
        if (channel < moving) step = last === 0 || value === 0 ? 0 : value - last;
        last = rows[row * channels + channel] = value;
      }
    }
  }
  return next;
}
