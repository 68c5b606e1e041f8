import { useMemo } from 'react';
import { findLandmarks, type Landmarks } from '../../timing/replay/landmarks';
import { useReplayStore } from '../store/useReplayStore';
import { useSessionSource } from './useSessionFrame';

const LIVE_REFRESH_MS = 5_000;

/** Live, only what the viewer may already have seen: a TV delay holds the marks back too. */
export function useLandmarks(): Landmarks {
  const { timeline, live, ceilingMs } = useSessionSource();
  const untilMs = useReplayStore(() => (live ? Math.floor(ceilingMs() / LIVE_REFRESH_MS) * LIVE_REFRESH_MS : Infinity));
  return useMemo(
    () => findLandmarks(timeline.journal.filter(([offsetMs]) => offsetMs <= untilMs)),
    [timeline, untilMs],
  );
}
