import type { RaceControlMessage } from '../model/session';
import { carsOf, readMessage, valueOf, type StatementForm } from './parseMessage';

export interface DeletedLap {
  driverNumber: string;
  /** Null for a lap that set no time. */
  timeMs: number | null;
  /** As race control counts, which can be one off the timing screen outside races: prefer the time. */
  lap: number | null;
  /** When it was announced. */
  offsetMs: number;
}

const DELETIONS: readonly StatementForm[] = ['timeDeleted', 'lapDeleted', 'numberedLapDeleted'];
const REINSTATEMENTS: readonly StatementForm[] = ['timeReinstated', 'lapReinstated', 'numberedLapReinstated'];

const toMs = (lapTime: string): number =>
  Math.round(lapTime.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) * 1000);

/** The laps that stand deleted, oldest first. */
export function deletedLaps(messages: readonly RaceControlMessage[]): DeletedLap[] {
  const deleted: DeletedLap[] = [];
  for (const message of messages) {
    const [verdict, reason = verdict] = readMessage(message).statements;
    if (!verdict || !reason || ![...DELETIONS, ...REINSTATEMENTS].includes(verdict.form)) continue;
    const [driverNumber = ''] = carsOf(verdict);
    const timeMs = verdict.values.lapTime ? toMs(verdict.values.lapTime) : null;
    const lap = Number(valueOf(verdict, 'lap') ?? valueOf(reason, 'lap')) || null;
    if (DELETIONS.includes(verdict.form)) {
      deleted.push({ driverNumber, timeMs, lap, offsetMs: message.offsetMs });
      continue;
    }
    const index = deleted.findLastIndex(
      (it) => it.driverNumber === driverNumber && (timeMs ? it.timeMs === timeMs : !lap || it.lap === lap),
    );
    if (index >= 0) deleted.splice(index, 1);
  }
  return deleted;
}
