import { useMemo } from 'react';
import type { CarSample } from '../../timing/model/session';
import type { Timeline } from '../../timing/replay/Timeline';
import { useReplayStore } from '../store/useReplayStore';
import { useSessionFrame, useSessionSource } from './useSessionFrame';

/** Traces are drawn this far ahead, out of sight, and slide into view until the next drawing is due. */
const STRIDE_MS = 5_000;
/** Covers the frames between two states of the store, at the highest speed. */
const LEAD_MS = 1_000;
const LIVE_STRIDE_MS = 250;

/** A car's newest sample at the playhead; null while it sends none. */
export function useCarSample(car: string): CarSample | null {
  const { timeline } = useSessionSource();
  const sampledAtMs = useSessionFrame(({ offsetMs }) => timeline.carAt(car, offsetMs)?.offsetMs);
  return sampledAtMs === undefined ? null : timeline.carAt(car, sampledAtMs);
}

/** Remembered, so that a hole in the feed does not take the DRS trace away. */
const withDrs = new WeakSet<Timeline>();

/** Whether the cars of this session report DRS, which they have not since 2026. */
export function useHasDrs(): boolean {
  const { timeline } = useSessionSource();
  return useSessionFrame(({ drivers, offsetMs }) => {
    const reports = (car: string): boolean => typeof timeline.carAt(car, offsetMs)?.drs === 'number';
    if (!withDrs.has(timeline) && Object.keys(drivers).some(reports)) withDrs.add(timeline);
    return withDrs.has(timeline);
  });
}

interface TraceSpan {
  fromMs: number;
  toMs: number;
  samples: CarSample[];
}

/** The samples to draw so that the window can slide for a while with no new render. */
export function useTraceSpan(car: string, windowMs: number): TraceSpan {
  const { timeline } = useSessionSource();
  const toMs = useSessionFrame(({ offsetMs }) => Math.ceil((offsetMs + LEAD_MS) / STRIDE_MS) * STRIDE_MS);
  // A timeline is filled in place: by chunks as they load, and by the feed near the live edge.
  const filled = useReplayStore(
    ({ chunksLoaded }) => `${chunksLoaded} ${Math.floor(Math.min(timeline.endMs, toMs + STRIDE_MS) / LIVE_STRIDE_MS)}`,
  );
  return useMemo(() => {
    const fromMs = toMs - windowMs - STRIDE_MS - 2 * LEAD_MS;
    return { fromMs, toMs, samples: timeline.carSamples(car, fromMs, toMs), filled };
  }, [timeline, car, windowMs, toMs, filled]);
}
