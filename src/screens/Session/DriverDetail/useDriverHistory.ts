import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fastestLapHolder } from '../../../../timing/leaderboard/timedLaps';
import type { Compound, Lap, SessionState, Stint } from '../../../../timing/model/session';
import { deletedLaps } from '../../../../timing/raceControl/deletedLaps';
import { useSessionFrame } from '../../../hooks/useSessionFrame';
import type { Bests } from './LapRow';

interface DriverHistory {
  /** Newest first. */
  laps: { lap: Lap; compound: Compound; deleted: boolean }[];
  stints: Stint[];
  personal: Bests;
  overall: Bests;
}

/** One driver's bests, or the session's when `car` is null. */
function bestsOf({ lines, bestSectors }: SessionState, car: string | null): Bests {
  const holder = car ?? fastestLapHolder(lines);
  const counted = bestSectors.filter(({ driverNumber }) => car === null || driverNumber === car);
  return [
    lines.find(({ driverNumber }) => driverNumber === holder)?.bestLap ?? null,
    ...[0, 1, 2].map((sector) => Math.min(...counted.map(({ sectors }) => sectors[sector] ?? Infinity))),
  ];
}

/** A driver's session up to the playhead. */
export function useDriverHistory(car: string): DriverHistory {
  const own = ({ driverNumber }: { driverNumber: string }): boolean => driverNumber === car;
  const ownLaps = useSessionFrame(useShallow((state) => state.laps.filter(own)));
  const stints = useSessionFrame(useShallow((state) => state.stints.filter(own)));
  const messages = useSessionFrame((state) => state.messages);
  const personal = useSessionFrame(useShallow((state) => bestsOf(state, car)));
  const overall = useSessionFrame(useShallow((state) => bestsOf(state, null)));
  const laps = useMemo(() => {
    const deleted = deletedLaps(messages).filter(({ driverNumber }) => driverNumber === car);
    const rows = ownLaps.map((lap) => ({
      lap,
      compound: stints.findLast(({ startLap }) => startLap <= lap.lap)?.compound ?? 'UNKNOWN',
      deleted: deleted.some(({ timeMs }) => timeMs !== null && timeMs === lap.timeMs),
    }));
    return rows.reverse();
  }, [ownLaps, stints, messages, car]);
  return { laps, stints, personal, overall };
}
