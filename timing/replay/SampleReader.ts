import { chunkIndexAt } from './chunk';
import type { SampleTable } from './sampleTable';
import { countUpTo } from './timeIndex';

type ReadRow<T> = (driverNumber: string, offsetMs: number, rows: Int32Array, at: number) => T;

/** Walks one car's samples through the loaded chunks. */
export class SampleReader<T> {
  constructor(
    private readonly tableAt: (index: number) => SampleTable | undefined,
    private readonly readRow: ReadRow<T>,
  ) {}

  /** The newest sample from `offsetMs` back to `earliestMs` that passes `test`. */
  findBack(car: string, offsetMs: number, earliestMs: number, test?: (sample: T) => boolean): T | null {
    for (let index = chunkIndexAt(offsetMs); index >= chunkIndexAt(earliestMs); index--) {
      const table = this.tableAt(index);
      const rows = table?.cars.get(car);
      if (!table || !rows) continue;
      for (
        let row = countUpTo(table.times, offsetMs) - 1;
        row >= 0 && (table.times[row] as number) >= earliestMs;
        row--
      ) {
        const sample = this.sampleAt(car, table, rows, row);
        if (sample && (!test || test(sample))) return sample;
      }
    }
    return null;
  }

  /** The oldest sample after `offsetMs`, up to `latestMs`, that passes `test`. */
  findForward(car: string, offsetMs: number, latestMs: number, test?: (sample: T) => boolean): T | null {
    for (let index = chunkIndexAt(offsetMs); index <= chunkIndexAt(latestMs); index++) {
      const table = this.tableAt(index);
      const rows = table?.cars.get(car);
      if (!table || !rows) continue;
      for (let row = countUpTo(table.times, offsetMs); (table.times[row] ?? Infinity) <= latestMs; row++) {
        const sample = this.sampleAt(car, table, rows, row);
        if (sample && (!test || test(sample))) return sample;
      }
    }
    return null;
  }

  between(car: string, fromMs: number, toMs: number): T[] {
    const samples: T[] = [];
    this.findForward(car, Math.ceil(fromMs) - 1, toMs, (sample) => {
      samples.push(sample);
      return false;
    });
    return samples;
  }

  private sampleAt(car: string, { channels, times }: SampleTable, rows: Int32Array, row: number): T | null {
    const at = row * channels;
    return rows[at + channels - 1] ? this.readRow(car, times[row] as number, rows, at) : null;
  }
}
