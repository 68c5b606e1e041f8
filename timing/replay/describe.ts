import { isoTime } from '../feed/values';
import type { Session } from '../model/calendar';
import type { CarPosition, CarSample, Driver, SessionState } from '../model/session';
import type { ReplayManifest } from './manifest';
import type { Timeline } from './Timeline';

type Dated<T> = T & { at: string };

type Pedal = 'throttle' | 'brake';
type DescribedCar = Omit<CarSample, Pedal> & { throttle: number; brake: boolean; noReading: Pedal[] };

export const dated = <T extends { offsetMs: number }>(sample: T, zeroUtcMs: number): Dated<T> => ({
  at: isoTime(zeroUtcMs + sample.offsetMs),
  ...sample,
});

/** Outside the app a pedal is never null: one that sent nothing reads as released, and `noReading` names it. */
export const describeCar = (car: CarSample): DescribedCar => ({
  ...car,
  throttle: car.throttle ?? 0,
  brake: car.brake ?? false,
  noReading: (['throttle', 'brake'] as const).filter((pedal) => car[pedal] === null),
});

type Listed = 'lines' | 'stints' | 'pitStops' | 'lapPositions' | 'overtakes' | 'messages';

export interface Moment extends Pick<SessionState, 'clock' | 'trackStatus' | 'weather' | Listed> {
  session: Session & Pick<ReplayManifest, 'topics' | 'skippedLines' | 'durationMs'>;
  drivers: Driver[];
  positions: Dated<CarPosition>[];
  cars: Dated<DescribedCar>[];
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
  const positions = drivers.flatMap(({ number }) => timeline.positionAt(number, offsetMs) ?? []);
  const cars = drivers.flatMap(({ number }) => timeline.carAt(number, offsetMs) ?? []);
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
    positions: positions.map((position) => dated(position, zeroUtcMs)),
    cars: cars.map((car) => dated(describeCar(car), zeroUtcMs)),
  };
}
