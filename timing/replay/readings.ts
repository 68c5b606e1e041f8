/** How a sample is held as a row of integers. The last one is never 0, so that 0 can mean "no sample". */
import type { CarSample, PositionSample } from '../model/session';

export const POSITION_CHANNELS = 4;
export const CAR_CHANNELS = 6;

const [ON_TRACK, OFF_TRACK] = [1, 2];
const NO_PEDAL = -1;
const NO_DRS = -1;

export function positionReading(x: number, y: number, z: number, offTrack: boolean): number[] {
  return [x, y, z, offTrack ? OFF_TRACK : ON_TRACK];
}

export function positionFrom(driverNumber: string, offsetMs: number, rows: Int32Array, at: number): PositionSample {
  return {
    offsetMs,
    driverNumber,
    x: rows[at] as number,
    y: rows[at + 1] as number,
    z: rows[at + 2] as number,
    status: rows[at + 3] === OFF_TRACK ? 'OffTrack' : 'OnTrack',
  };
}

export function carReading(car: Omit<CarSample, 'offsetMs' | 'driverNumber'>): number[] {
  const brake = car.brake === null ? NO_PEDAL : Number(car.brake);
  return [car.speed, car.rpm, car.gear, car.throttle ?? NO_PEDAL, brake, car.drs === null ? NO_DRS : car.drs + 1];
}

export function carFrom(driverNumber: string, offsetMs: number, rows: Int32Array, at: number): CarSample {
  const throttle = rows[at + 3] as number;
  const brake = rows[at + 4];
  const drs = rows[at + 5] as number;
  return {
    offsetMs,
    driverNumber,
    speed: rows[at] as number,
    rpm: rows[at + 1] as number,
    gear: rows[at + 2] as number,
    throttle: throttle === NO_PEDAL ? null : throttle,
    brake: brake === NO_PEDAL ? null : brake === 1,
    drs: drs === NO_DRS ? null : drs - 1,
  };
}
