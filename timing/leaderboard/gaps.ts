import type { Lap, TimingLine } from '../model/session';

interface Distance {
  ms: number;
  laps: number;
}

/** A gap as the model writes it. The leader's own is no distance at all; an empty one is unknown. */
function distanceOf(gap: string): Distance | null {
  if (gap.startsWith('LAP')) return { ms: 0, laps: 0 };
  if (gap === '') return null;
  return gap.includes('LAP') ? { ms: 0, laps: parseInt(gap, 10) } : { ms: Math.round(Number(gap) * 1000), laps: 0 };
}

/** `+1.234`, or `-1.234`. */
export const signedSeconds = (ms: number): string => `${ms < 0 ? '-' : '+'}${(Math.abs(ms) / 1000).toFixed(3)}`;

/** Within a second of the car ahead, where a pass is on. */
export function isCloseBehind({ position, interval }: Pick<TimingLine, 'position' | 'interval'>): boolean {
  const distance = position > 1 ? distanceOf(interval) : null;
  return distance?.laps === 0 && distance.ms < 1000;
}

function raceDistance(lines: readonly TimingLine[], ahead: TimingLine, behind: TimingLine): Distance | null {
  const [first, second] = [distanceOf(ahead.gapToLeader), distanceOf(behind.gapToLeader)];
  if (first?.laps === 0 && second?.laps === 0) return { ms: second.ms - first.ms, laps: 0 };
  // Lapped cars have no timed gap to the leader, but can have timed intervals.
  const steps = lines.slice(ahead.position, behind.position).map((line) => distanceOf(line.interval));
  if (steps.every((step) => step?.laps === 0))
    return { ms: steps.reduce((sum, step) => sum + (step?.ms ?? 0), 0), laps: 0 };
  return first && second && second.laps > first.laps ? { ms: 0, laps: second.laps - first.laps } : null;
}

/** A car's gap counted from another: negative when it is ahead, empty for the car itself or when unknown. */
export function gapFrom(
  lines: readonly TimingLine[],
  reference: TimingLine,
  line: TimingLine,
  racing: boolean,
): string {
  if (line === reference) return '';
  if (!racing) {
    const comparable = line.bestLap !== null && reference.bestLap !== null && line.qualiPart === reference.qualiPart;
    return comparable ? signedSeconds((line.bestLap ?? 0) - (reference.bestLap ?? 0)) : '';
  }
  const isAhead = line.position < reference.position;
  const distance = isAhead ? raceDistance(lines, line, reference) : raceDistance(lines, reference, line);
  if (!distance) return '';
  if (distance.laps === 0) return signedSeconds(isAhead ? -distance.ms : distance.ms);
  return `${isAhead ? '-' : '+'}${distance.laps} ${distance.laps === 1 ? 'LAP' : 'LAPS'}`;
}

/** How far `rival` was behind `car` as each ended its latest laps, oldest first. */
export function gapHistory(
  laps: readonly Lap[],
  car: string,
  rival: string,
  count: number,
): { lap: number; ms: number }[] {
  const rivalLaps = new Map(laps.filter((lap) => lap.driverNumber === rival).map((lap) => [lap.lap, lap]));
  const history = laps.flatMap((own) => {
    const theirs = own.driverNumber === car ? rivalLaps.get(own.lap) : undefined;
    if (!theirs) return [];
    const [ownGap, theirGap] = [distanceOf(own.gapToLeader), distanceOf(theirs.gapToLeader)];
    // The feed's own gaps are exact; the times at which its messages came are good to a few tenths.
    const ms = ownGap?.laps === 0 && theirGap?.laps === 0 ? theirGap.ms - ownGap.ms : theirs.offsetMs - own.offsetMs;
    return { lap: own.lap, ms };
  });
  return history.slice(-count);
}
