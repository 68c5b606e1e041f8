import type { JournalEntry } from '../model/events';
import type { PitStop, TrackStatus } from '../model/session';

/** A stretch of time under a flag or Safety Car; `toMs` is null while it lasts. */
export interface FlagPeriod {
  kind: 'yellow' | 'safetyCar' | 'virtualSafetyCar' | 'red';
  fromMs: number;
  toMs: number | null;
}

/** The moments that a fan may want to jump to. */
export interface Landmarks {
  /** Lights out, or the green light. */
  startMs: number | null;
  /** When the leader began the last lap that was run. */
  finalLapMs: number | null;
  /** The last chequered flag. */
  finishMs: number | null;
  lapStarts: { lap: number; offsetMs: number }[];
  /** The green light of each qualifying part. */
  parts: { part: number; offsetMs: number }[];
  /** Only those that reach into the session. */
  flags: FlagPeriod[];
  pitStops: PitStop[];
}

const FLAG_KINDS: Record<TrackStatus['label'], FlagPeriod['kind'] | null> = {
  AllClear: null,
  Yellow: 'yellow',
  SCDeployed: 'safetyCar',
  VSCDeployed: 'virtualSafetyCar',
  VSCEnding: 'virtualSafetyCar',
  Red: 'red',
};

export function findLandmarks(journal: readonly JournalEntry[]): Landmarks {
  const lapStarts: Landmarks['lapStarts'] = [];
  const parts: Landmarks['parts'] = [];
  const flags: FlagPeriod[] = [];
  const pitStops = new Map<string, PitStop>();
  let startMs: number | null = null;
  let finishMs: number | null = null;
  let part: number | null = null;
  let [lap, totalLaps] = [0, Infinity];
  let running = false;

  for (const [offsetMs, kind, value] of journal) {
    if (kind === 'phase') {
      running = value === 'Started';
      if (running) startMs ??= offsetMs;
      if (value === 'Finished') finishMs = offsetMs;
    } else if (kind === 'qualifying') {
      part = value.part;
    } else if (kind === 'lapCount') {
      [lap, totalLaps] = [value.lap, value.totalLaps ?? Infinity];
    } else if (kind === 'pitStop') {
      pitStops.set(`${value.driverNumber} ${value.number}`, value);
    } else if (kind === 'trackStatus') {
      const flag = FLAG_KINDS[value.label];
      const open = flags.at(-1)?.toMs === null ? flags.at(-1) : undefined;
      if (open?.kind === flag) continue;
      if (open) open.toMs = offsetMs;
      if (flag) flags.push({ kind: flag, fromMs: offsetMs, toMs: null });
    }
    if (!running) continue;
    if (part !== null && part > (parts.at(-1)?.part ?? 0)) parts.push({ part, offsetMs });
    if (lap > (lapStarts.at(-1)?.lap ?? 0) && lap <= totalLaps) lapStarts.push({ lap, offsetMs });
  }

  const sessionStartMs = startMs ?? 0;
  return {
    startMs,
    finalLapMs: lapStarts.at(-1)?.offsetMs ?? null,
    finishMs,
    lapStarts,
    parts,
    flags: flags.filter(({ toMs }) => toMs === null || toMs > sessionStartMs),
    pitStops: [...pitStops.values()],
  };
}
