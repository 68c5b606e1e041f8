import type { JournalEntry, JournalKind, JournalValues } from '../model/events';
import { countUpTo } from './timeIndex';

/** For the kinds whose entries revise earlier ones: what an entry is about. */
const SUBJECTS: { [K in JournalKind]?: (value: JournalValues[K]) => string } = {
  stints: ({ driverNumber }) => driverNumber,
  bestSectors: ({ driverNumber }) => driverNumber,
  pitStop: ({ driverNumber, number }) => `${driverNumber} ${number}`,
  lapPosition: ({ driverNumber, lap }) => `${driverNumber} ${lap}`,
};

class Series<T> {
  readonly times: number[] = [];
  readonly values: T[] = [];
  /** Each entry's place in the list: that of the entry which it revises, or the end. */
  private readonly slots: number[] = [];
  private readonly slotOfSubject = new Map<string, number>();
  private listed: { count: number; list: readonly T[] } = { count: 0, list: [] };

  constructor(private readonly subjectOf?: (value: T) => string) {}

  add(offsetMs: number, value: T): void {
    this.times.push(Math.max(offsetMs, this.times.at(-1) ?? 0));
    this.values.push(value);
    if (!this.subjectOf) return;
    const subject = this.subjectOf(value);
    if (!this.slotOfSubject.has(subject)) this.slotOfSubject.set(subject, this.slotOfSubject.size);
    this.slots.push(this.slotOfSubject.get(subject) as number);
  }

  listAt(offsetMs: number): readonly T[] {
    const count = countUpTo(this.times, offsetMs);
    if (count !== this.listed.count) {
      const list = this.subjectOf ? [] : this.values.slice(0, count);
      if (this.subjectOf) for (let at = 0; at < count; at++) list[this.slots[at] as number] = this.values[at] as T;
      this.listed = { count, list };
    }
    return this.listed.list;
  }
}

/** A session's slow-moving history, indexed by kind and time. */
export class Journal {
  readonly entries: JournalEntry[] = [];
  private readonly byKind = new Map<JournalKind, unknown>();

  add(entry: JournalEntry): void {
    this.entries.push(entry);
    this.series(entry[1]).add(entry[0], entry[2]);
  }

  latest<K extends JournalKind>(kind: K, offsetMs: number): JournalValues[K] | null {
    const { times, values } = this.series(kind);
    return values[countUpTo(times, offsetMs) - 1] ?? null;
  }

  /**
   * Gives everything of a kind so far, with revisions applied. It keeps each list, whatever other moment is read
   * meanwhile, and shares it with the moment read before if nothing was added since.
   */
  listsAt(offsetMs: number): <K extends JournalKind>(kind: K) => readonly JournalValues[K][] {
    const lists: Partial<Record<JournalKind, unknown>> = {};
    return <K extends JournalKind>(kind: K) =>
      (lists[kind] ??= this.series(kind).listAt(offsetMs)) as readonly JournalValues[K][];
  }

  private series<K extends JournalKind>(kind: K): Series<JournalValues[K]> {
    if (!this.byKind.has(kind)) this.byKind.set(kind, new Series<JournalValues[K]>(SUBJECTS[kind]));
    return this.byKind.get(kind) as Series<JournalValues[K]>;
  }
}
