import { activityOf, type Activity } from '../../../../timing/leaderboard/activity';
import { gapFrom } from '../../../../timing/leaderboard/gaps';
import { fastestLapHolder, isInDropZone, lapDelta } from '../../../../timing/leaderboard/timedLaps';
import type { Driver, SessionState, TimingLine } from '../../../../timing/model/session';
import type { StewardMark } from '../../../../timing/raceControl/stewardMarks';

/** Everything that one row shows. A row is drawn again only when one of these changes. */
export interface RowFacts {
  line: TimingLine;
  driver: Driver;
  gap: string;
  activity: Activity | null;
  delta: number | 'slow' | null;
  dropZone: boolean;
  fastest: boolean;
  penalty: 'disqualified' | 'stopGo' | 'driveThrough' | number | null;
  investigated: boolean;
}

function penaltyOf(mark: StewardMark | undefined): RowFacts['penalty'] {
  return (['disqualified', 'stopGo', 'driveThrough'] as const).find((kind) => mark?.[kind]) ?? (mark?.penaltyS || null);
}

export function rowFacts(
  state: Pick<SessionState, 'lines' | 'drivers' | 'qualifying' | 'phase' | 'laps'>,
  racing: boolean,
  marks: Record<string, StewardMark>,
  gapsFrom: string | null,
): RowFacts[] {
  const { lines, drivers, qualifying, phase } = state;
  const reference = lines.find(({ driverNumber }) => driverNumber === gapsFrom);
  const fastest = fastestLapHolder(lines);
  return lines.flatMap((line) => {
    const driver = drivers[line.driverNumber];
    const mark = marks[line.driverNumber];
    if (!driver) return [];
    return {
      line,
      driver,
      gap: reference ? gapFrom(lines, reference, line, racing) : line.gapToLeader,
      activity: activityOf(line, racing, phase),
      delta: racing ? null : lapDelta(state, line),
      dropZone: isInDropZone(line, qualifying),
      fastest: fastest === line.driverNumber,
      penalty: penaltyOf(mark),
      investigated: mark?.inquiry === 'investigating' || mark?.inquiry === 'investigatingLater',
    };
  });
}

export const isOut = ({ activity }: RowFacts): boolean =>
  activity === 'knockedOut' || activity === 'retired' || activity === 'stopped';

export const placesGained = ({ gridPosition, position }: TimingLine): number => (gridPosition ?? position) - position;

/** A knocked-out driver is ranked by the part that they left in. */
export const rankingLap = ({ bestLap, partBests, qualiPart, knockedOut }: TimingLine): number | null =>
  knockedOut ? (partBests[(qualiPart ?? 1) - 1] ?? bestLap) : bestLap;
