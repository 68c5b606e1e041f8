import { useShallow } from 'zustand/react/shallow';
import type { Driver, LapPosition, SessionState } from '../../timing/model/session';
import { useSessionFrame } from './useSessionFrame';

/** For a session without timing: by laps done, then by place at the line. */
function byLastLap({ drivers, lapPositions }: SessionState): Driver[] {
  const last = new Map<string, LapPosition>(lapPositions.map((place) => [place.driverNumber, place]));
  const lapsOf = ({ number }: Driver) => last.get(number)?.lap ?? -1;
  const placeOf = ({ number }: Driver) => last.get(number)?.position ?? 0;
  return Object.values(drivers).sort((one, other) => lapsOf(other) - lapsOf(one) || placeOf(one) - placeOf(other));
}

/** The drivers from first to last. Changes only when the order does. */
export function useRunningOrder(): Driver[] {
  return useSessionFrame(
    useShallow((state) =>
      state.lines.length > 0
        ? state.lines.flatMap(({ driverNumber }) => state.drivers[driverNumber] ?? [])
        : byLastLap(state),
    ),
  );
}
