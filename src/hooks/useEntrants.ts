import { useMemo } from 'react';
import type { Driver } from '../../timing/model/session';
import { useSessionFrame } from './useSessionFrame';

/** The session's drivers with team-mates side by side, in an order that overtaking does not change. */
export function useEntrants(): Driver[] {
  const drivers = useSessionFrame((state) => state.drivers);
  // A stable sort, of keys that come in numeric order.
  return useMemo(() => Object.values(drivers).sort((a, b) => a.teamName.localeCompare(b.teamName)), [drivers]);
}
