import type { JournalEntry } from '../model/events';
import { LONGEST_DELAY_S } from './LiveEdge';

/** A moment that is easy to spot on TV. */
export type SyncCue = { offsetMs: number } & (
  { kind: 'lightsOut' | 'greenLight' } | { kind: 'lap'; lap: number } | { kind: 'clock'; remainingMs: number }
);

const MINUTE_MS = 60_000;

/** The cues that a TV may still be about to show when the feed is at `edgeMs`, oldest first. */
export function findSyncCues(journal: readonly JournalEntry[], racing: boolean, edgeMs: number): SyncCue[] {
  const cues = [...startCues(journal, racing), ...(racing ? lapCues(journal) : clockCues(journal, edgeMs))];
  // Offset 0 is when the relay joined, not when anything happened.
  const sinceMs = Math.max(0, edgeMs - LONGEST_DELAY_S * 1000);
  return cues
    .filter(({ offsetMs }) => offsetMs > sinceMs && offsetMs <= edgeMs)
    .sort((one, other) => one.offsetMs - other.offsetMs);
}

/** The delay, in whole seconds, that puts `cue` on screen now. */
export const delayForCue = (cue: SyncCue, edgeMs: number): number => clampDelay((edgeMs - cue.offsetMs) / 1000);

export const clampDelay = (seconds: number): number => Math.max(0, Math.min(LONGEST_DELAY_S, Math.round(seconds)));

/** A race's later `Started`s are restarts behind the Safety Car, with no lights to see. */
function startCues(journal: readonly JournalEntry[], racing: boolean): SyncCue[] {
  const starts = journal.filter(([, kind, value]) => kind === 'phase' && value === 'Started');
  return racing
    ? starts.slice(0, 1).map(([offsetMs]) => ({ kind: 'lightsOut', offsetMs }))
    : starts.map(([offsetMs]) => ({ kind: 'greenLight', offsetMs }));
}

function lapCues(journal: readonly JournalEntry[]): SyncCue[] {
  const cues: SyncCue[] = [];
  let lap = 1;
  for (const [offsetMs, kind, value] of journal) {
    if (kind !== 'lapCount' || value.lap <= lap) continue;
    lap = value.lap;
    cues.push({ kind: 'lap', lap, offsetMs });
  }
  return cues;
}

/** Each whole minute that the session clock has run through. */
function clockCues(journal: readonly JournalEntry[], edgeMs: number): SyncCue[] {
  const countdowns = journal.flatMap(([offsetMs, kind, value]) =>
    kind === 'countdown' ? [{ offsetMs, ...value }] : [],
  );
  return countdowns.flatMap((countdown, index) => {
    const cues: SyncCue[] = [];
    const untilMs = Math.min(countdowns[index + 1]?.offsetMs ?? Infinity, edgeMs);
    const zeroAtMs = countdown.sinceMs + countdown.remainingMs;
    const lastMinute = Math.max(0, Math.ceil((zeroAtMs - untilMs) / MINUTE_MS));
    for (let minute = lastMinute; countdown.running && zeroAtMs - minute * MINUTE_MS > countdown.offsetMs; minute++) {
      cues.push({ kind: 'clock', remainingMs: minute * MINUTE_MS, offsetMs: zeroAtMs - minute * MINUTE_MS });
    }
    return cues;
  });
}
