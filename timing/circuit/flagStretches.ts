import type { JournalEntry } from '../model/events';
import type { RaceControlMessage } from '../model/session';
import { yellowSectors, type YellowSector } from '../raceControl/trackFlags';
import type { CircuitLayout } from './layout';

export interface YellowStretch extends YellowSector {
  from: number;
  to: number;
}

/** When the track status last went clear, up to a moment. */
export function lastAllClearMs(journal: readonly JournalEntry[], untilMs: number): number {
  let clearMs = 0;
  for (const [offsetMs, kind, value] of journal) {
    if (kind === 'trackStatus' && offsetMs <= untilMs && value.label === 'AllClear') clearMs = offsetMs;
  }
  return clearMs;
}

/** The road under yellow flags. Race control does not always clear a sector by name, so older flags are dropped. */
export function yellowStretches(
  { marshalSectors }: CircuitLayout,
  messages: readonly RaceControlMessage[],
  allClearMs: number,
): YellowStretch[] {
  return yellowSectors(messages.filter(({ offsetMs }) => offsetMs >= allClearMs)).flatMap((yellow) => {
    // A sector beyond the known ones is taken for the last, since numbering ends at the start line.
    const index = Math.min(yellow.sector, marshalSectors.length) - 1;
    const [from, to] = [marshalSectors[index], marshalSectors[(index + 1) % marshalSectors.length]];
    return from === undefined || to === undefined ? [] : { ...yellow, from, to };
  });
}
