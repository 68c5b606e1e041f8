import type { SessionState, TimingLine } from '../model/session';

/** A lap this much slower than the one to beat is a cool-down lap. */
const COOLING_DOWN = 1.07;

type Standings = Pick<SessionState, 'lines' | 'qualifying'>;

export function isInDropZone({ position, knockedOut }: TimingLine, qualifying: Standings['qualifying']): boolean {
  const zone = qualifying?.dropZone;
  return !!zone && !knockedOut && position >= zone.from && position <= zone.to;
}

/** The last car that would go through, or the fastest where nobody goes out. */
function carToBeat({ lines, qualifying }: Standings): TimingLine | undefined {
  return lines[qualifying?.dropZone ? qualifying.dropZone.from - 2 : 0];
}

export const timeToBeat = (state: Standings): number | null => carToBeat(state)?.bestLap ?? null;

/** The lap that a driver is chasing: the cut while in the drop zone, and otherwise the fastest. */
function targetOf(state: Standings, line: TimingLine): TimingLine | undefined {
  const cut = isInDropZone(line, state.qualifying) ? carToBeat(state) : undefined;
  return cut?.bestLap ? cut : state.lines[0];
}

/** How far the lap under way is up (negative) or down on its target, as of the last sector; null with nothing to compare. */
export function lapDelta(state: Standings & Pick<SessionState, 'laps'>, line: TimingLine): number | 'slow' | null {
  if (line.inPit || line.outLap || line.sectors[0].timeMs === null || line.sectors[2].timeMs !== null) return null;
  const target = targetOf(state, line);
  if (!target?.bestLap) return null;
  const lap = state.laps.findLast(
    ({ driverNumber, timeMs }) => timeMs === target.bestLap && driverNumber === target.driverNumber,
  );
  let [ownMs, targetMs] = [0, 0];
  for (const [index, { timeMs }] of line.sectors.entries()) {
    if (timeMs === null) break;
    const sectorMs = lap?.sectors[index];
    if (!sectorMs) return null;
    [ownMs, targetMs] = [ownMs + timeMs, targetMs + sectorMs];
  }
  return ownMs > targetMs * COOLING_DOWN ? 'slow' : ownMs - targetMs;
}

/** Who holds the session's fastest lap, by the feed's best laps and never by a lap's raw time. */
export function fastestLapHolder(lines: readonly TimingLine[]): string | null {
  let holder: TimingLine | undefined;
  for (const line of lines) {
    if (!line.knockedOut && line.bestLap !== null && line.bestLap < (holder?.bestLap ?? Infinity)) holder = line;
  }
  return holder?.driverNumber ?? null;
}
