import { activityOf, type Activity } from '../../../../timing/leaderboard/activity';
import { gapFrom } from '../../../../timing/leaderboard/gaps';
import { fastestLapHolder, isInDropZone, lapDelta } from '../../../../timing/leaderboard/timedLaps';
import type { Driver, SessionState, TimingLine } from '../../../../timing/model/session';
import { stewardMarks, type StewardMark } from '../../../../timing/raceControl/stewardMarks';
import { lastAnswerOf, reused } from '../../../utils/remembered';

/** Everything that one row shows. A row is drawn again only when one of these changes. */
export interface RowFacts {
  line: TimingLine;
  driver: Driver;
  gap: string;
  activity: Activity | null;
  /** No longer in the running. */
  out: boolean;
  delta: number | 'slow' | null;
  dropZone: boolean;
  fastest: boolean;
  penalty: 'disqualified' | 'stopGo' | 'driveThrough' | number | null;
  investigated: boolean;
}

function penaltyOf(mark: StewardMark | undefined): RowFacts['penalty'] {
  return (['disqualified', 'stopGo', 'driveThrough'] as const).find((kind) => mark?.[kind]) ?? (mark?.penaltyS || null);
}

const OUT: readonly (Activity | null)[] = ['knockedOut', 'retired', 'stopped'];

/** Gives each car's facts at a moment, by car number. Facts that have not changed keep their identity. */
export type RowFactsReader = (state: SessionState) => ReadonlyMap<string, RowFacts>;

/** `gapsFrom` is the car that gaps are counted from, in place of the leader. */
export function rowFactsReader(racing: boolean, gapsFrom: string | null): RowFactsReader {
  const marksOf = lastAnswerOf(stewardMarks);
  let rows = new Map<string, RowFacts>();
  return lastAnswerOf((state: SessionState) => {
    const { lines, drivers, qualifying, phase } = state;
    const marks = marksOf(state.messages, state.pitStops);
    const reference = lines.find(({ driverNumber }) => driverNumber === gapsFrom);
    const fastest = fastestLapHolder(lines);
    const before = rows;
    rows = new Map();
    for (const line of lines) {
      const car = line.driverNumber;
      const [driver, mark, activity] = [drivers[car], marks[car], activityOf(line, racing, phase)];
      if (!driver) continue;
      const facts: RowFacts = {
        line,
        driver,
        gap: reference ? gapFrom(lines, reference, line, racing) : line.gapToLeader,
        activity,
        out: OUT.includes(activity),
        delta: racing ? null : lapDelta(state, line),
        dropZone: isInDropZone(line, qualifying),
        fastest: fastest === car,
        penalty: penaltyOf(mark),
        investigated: mark?.inquiry === 'investigating' || mark?.inquiry === 'investigatingLater',
      };
      rows.set(car, reused(before.get(car), facts));
    }
    return rows;
  });
}

export const placesGained = ({ gridPosition, position }: TimingLine): number => (gridPosition ?? position) - position;

/** A knocked-out driver is ranked by the part that they left in. */
export const rankingLap = ({ bestLap, partBests, qualiPart, knockedOut }: TimingLine): number | null =>
  knockedOut ? (partBests[(qualiPart ?? 1) - 1] ?? bestLap) : bestLap;
