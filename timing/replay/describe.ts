import { isoTime } from '../feed/values';
import type { Session } from '../model/calendar';
import type { CarPosition, CarSample, Driver, SessionState } from '../model/session';
import type { ReplayManifest } from './manifest';
import type { Timeline } from './Timeline';

type Dated<T> = T & { at: string };

type Listed = 'lines' | 'stints' | 'pitStops' | 'lapPositions' | 'overtakes' | 'messages';

export interface Moment extends Pick<SessionState, 'clock' | 'trackStatus' | 'weather' | Listed> {
  session: Session & Pick<ReplayManifest, 'topics' | 'skippedLines' | 'durationMs'>;
  drivers: Driver[];
  positions: Dated<CarPosition>[];
  cars: Dated<CarSample>[];
}

/** Everything known at one moment, as plain data. The timeline must hold the chunks around it. */
export function describeMoment(
  timeline: Timeline,
  manifest: Omit<ReplayManifest, 'revision'>,
  offsetMs: number,
): Moment {
  const { session, topics, skippedLines, durationMs, zeroUtcMs } = manifest;
  const state = timeline.at(offsetMs);
  const { clock, trackStatus, lines, stints, pitStops, lapPositions, overtakes, messages, weather } = state;
  const drivers = Object.values(state.drivers);
  const perDriver = <T extends { offsetMs: number }>(read: (car: string) => T | null): Dated<T>[] =>
    drivers.flatMap(({ number }) => {
      const sample = read(number);
      return sample ? { at: isoTime(zeroUtcMs + sample.offsetMs), ...sample } : [];
    });
  return {
    session: { ...session, status: 'archived', topics, skippedLines, durationMs },
    clock,
    trackStatus,
    drivers,
    lines,
    stints,
    pitStops,
    lapPositions,
    overtakes,
    messages,
    weather,
    positions: perDriver((car) => timeline.positionAt(car, offsetMs)),
    cars: perDriver((car) => timeline.carAt(car, offsetMs)),
  };
}
