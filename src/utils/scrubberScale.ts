import { scaleLinear, type ScaleLinear } from 'd3-scale';

/** The most that the wait before the start, or the time after the finish, may take of the track. */
const IDLE_SHARE = 0.06;

/** From a session's time to a share of the scrubber, and back. */
export type ScrubberScale = ScaleLinear<number, number>;

/** The feed can begin an hour early and run on long after, so those parts are squeezed to leave the track to the action. */
export function scrubberScale(actionFromMs: number, actionToMs: number, endMs: number): ScrubberScale {
  const [fromMs, toMs] = [actionFromMs, Math.min(actionToMs, endMs)];
  if (fromMs >= toMs) return scaleLinear([0, endMs], [0, 1]).clamp(true);
  const share = (idleMs: number) => Math.min(IDLE_SHARE, idleMs / endMs);
  const stops = new Map([
    [0, 0],
    [fromMs, share(fromMs)],
    [toMs, 1 - share(endMs - toMs)],
    [endMs, 1],
  ]);
  return scaleLinear(stops.keys(), stops.values()).clamp(true);
}
