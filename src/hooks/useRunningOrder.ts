import { useShallow } from 'zustand/react/shallow';
import type { Driver } from '../../timing/model/session';
import { useSessionFrame } from './useSessionFrame';

/** The drivers from first to last; by number in a session without timing. Changes only when the order does. */
export function useRunningOrder(): Driver[] {
  return useSessionFrame(
    useShallow(({ lines, drivers }) =>
      lines.length > 0 ? lines.flatMap(({ driverNumber }) => drivers[driverNumber] ?? []) : Object.values(drivers),
    ),
  );
}
