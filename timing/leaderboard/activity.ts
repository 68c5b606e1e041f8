import { isFinalised, type SessionPhase, type SessionState, type TimingLine } from '../model/session';

export type Activity = 'retired' | 'stopped' | 'knockedOut' | 'finished' | 'inPit' | 'pitOut' | 'outLap' | 'timedLap';

/** What a car is doing, or null when it is simply racing. */
export function activityOf(line: TimingLine, racing: boolean, phase: SessionPhase): Activity | null {
  if (line.knockedOut) return 'knockedOut';
  if (racing && line.finished) return 'finished';
  if (line.retired) return 'retired';
  if (line.stopped) return 'stopped';
  if (line.inPit) return 'inPit';
  if (line.finished) return 'finished';
  if (line.pitOut) return 'pitOut';
  if (racing || (phase !== 'Started' && phase !== 'Finished')) return null;
  return line.outLap ? 'outLap' : 'timedLap';
}

export type TrackCondition =
  | 'waiting'
  | 'green'
  | 'yellow'
  | 'safetyCar'
  | 'safetyCarEnding'
  | 'virtualSafetyCar'
  | 'virtualSafetyCarEnding'
  | 'red'
  | 'chequered'
  | 'ended';

/** The one flag to show. The feed has no track status for the chequered flag or for the Safety Car coming in. */
export function trackConditionOf(
  { phase, trackStatus }: Pick<SessionState, 'phase' | 'trackStatus'>,
  racing: boolean,
  safetyCarComingIn: boolean,
): TrackCondition {
  const label = trackStatus?.label;
  // A session that ends under a red flag never sees the chequered one.
  if (isFinalised(phase)) return label === 'Red' ? 'ended' : 'chequered';
  // Outside races, laps still count after the flag, so a yellow or red one still matters.
  if (phase === 'Finished' && (racing || (label !== 'Yellow' && label !== 'Red'))) return 'chequered';
  if (phase === 'Aborted' || label === 'Red') return 'red';
  if (label === 'SCDeployed') return safetyCarComingIn ? 'safetyCarEnding' : 'safetyCar';
  if (label === 'VSCDeployed') return 'virtualSafetyCar';
  if (label === 'VSCEnding') return 'virtualSafetyCarEnding';
  if (label === 'Yellow') return 'yellow';
  return phase === 'Started' ? 'green' : 'waiting';
}
