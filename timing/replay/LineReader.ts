import type { TimingLine } from '../model/session';
import type { Chunk, LineHistory } from './chunk';
import { countUpTo } from './timeIndex';

interface Cursor {
  history: LineHistory;
  applied: number;
  line: TimingLine | null;
}

/** A line after its patches from `from` up to `to`. */
function patched(line: TimingLine | null, { patches }: LineHistory, from: number, to: number): TimingLine | null {
  if (from === to) return line;
  let result = line && { ...line };
  for (let at = from; at < to; at++) {
    const patch = patches[at];
    result = patch ? Object.assign(result ?? ({} as TimingLine), patch) : null;
  }
  return result;
}

/** Gives `next` the lines that `chunk` ends on, as its checkpoints. */
export function carryLines(chunk: Chunk, next: Chunk): Chunk {
  chunk.lines.forEach((history, car) => {
    const checkpoint = patched(history.checkpoint, history, 0, history.patches.length);
    if (checkpoint) next.lines.set(car, { checkpoint, times: [], patches: [] });
  });
  return next;
}

/** A checkpoint repeats the line that the chunk before ended on, in objects of its own. */
function isSameLine(a: TimingLine, b: TimingLine): boolean {
  for (const key in a) {
    const field = key as keyof TimingLine;
    if (a[field] !== b[field] && typeof a[field] !== 'object') return false;
  }
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Reads the lines at a moment. It carries on from the last read, so a line that has not changed keeps its identity. */
export class LineReader {
  private readonly cursors = new Map<string, Cursor>();
  private ordered: readonly TimingLine[] = [];

  read(chunk: Chunk | undefined, offsetMs: number): readonly TimingLine[] {
    const lines: TimingLine[] = [];
    chunk?.lines.forEach((history, car) => {
      const line = this.lineOf(car, history, countUpTo(history.times, offsetMs));
      if (line) lines.push(line);
    });
    lines.sort((a, b) => a.position - b.position);
    const { ordered } = this;
    if (lines.length !== ordered.length || lines.some((line, at) => line !== ordered[at])) this.ordered = lines;
    return this.ordered;
  }

  private lineOf(car: string, history: LineHistory, applied: number): TimingLine | null {
    const cursor = this.cursors.get(car);
    let line: TimingLine | null;
    if (cursor?.history === history && cursor.applied <= applied) {
      if (cursor.applied === applied) return cursor.line;
      line = patched(cursor.line, history, cursor.applied, applied);
    } else {
      line = patched(history.checkpoint, history, 0, applied);
      if (line && cursor?.line && isSameLine(line, cursor.line)) line = cursor.line;
    }
    this.cursors.set(car, { history, applied, line });
    return line;
  }
}
