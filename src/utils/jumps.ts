import { isRacing, type SessionType } from '../../timing/model/calendar';
import type { Landmarks } from '../../timing/replay/landmarks';

const BEFORE_START_MS = 10_000;
const BEFORE_STOP_MS = 5_000;
/** Cars go on finishing their laps for this long after the chequered flag. */
const LAST_LAPS_MS = 120_000;

export type Jump = { toMs: number } & (
  | { kind: 'start' | 'lights-out' | 'green-light' | 'final-lap' }
  | { kind: 'part'; part: number }
  | { kind: 'stop'; number: number; lap: number }
);

/** Offset 0 can be an hour before anything happens, so a replay opens just before the start. */
export const openingMs = ({ startMs }: Landmarks): number => Math.max(0, (startMs ?? 0) - BEFORE_START_MS);

/** When there is nothing more to see; never, for a session with no chequered flag. */
export const closingMs = ({ finishMs, parts }: Landmarks): number =>
  finishMs === null || parts.some(({ offsetMs }) => offsetMs > finishMs) ? Infinity : finishMs + LAST_LAPS_MS;

interface Viewer {
  type: SessionType;
  live: boolean;
  driverNumber: string | null;
  /** Stops after this moment are left out, so as not to give the race away. */
  stopsUntilMs: number;
}

/** The transport's chips. Those that every session has come first, so they hold still when a driver is picked. */
export function listJumps(landmarks: Landmarks, { type, live, driverNumber, stopsUntilMs }: Viewer): Jump[] {
  const { startMs, finalLapMs, finishMs, parts, pitStops } = landmarks;
  const jumps: Jump[] = [{ kind: 'start', toMs: 0 }];
  const joinedLate = live && startMs === 0;
  if (startMs !== null && !joinedLate)
    jumps.push({ kind: isRacing(type) ? 'lights-out' : 'green-light', toMs: openingMs(landmarks) });
  // While a race is running, its latest lap is not its last.
  if (isRacing(type) && finalLapMs !== null && (!live || finishMs !== null))
    jumps.push({ kind: 'final-lap', toMs: finalLapMs });
  for (const { part, offsetMs } of parts.slice(1)) jumps.push({ kind: 'part', part, toMs: offsetMs });
  for (const { number, lap, offsetMs, ...stop } of pitStops) {
    if (stop.driverNumber !== driverNumber || offsetMs > stopsUntilMs) continue;
    jumps.push({ kind: 'stop', number, lap, toMs: Math.max(0, offsetMs - BEFORE_STOP_MS) });
  }
  return jumps;
}
