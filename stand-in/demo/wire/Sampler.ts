import { deflateRawSync } from 'node:zlib';
import type { Car } from '../world/Car';
import type { Vehicle } from '../world/Vehicle';
import type { Feed } from './Feed';

export const SAMPLE_TOPICS = ['Position.z', 'CarData.z'];

const BATCH_MS = 1000;
const SAFETY_CAR_NUMBER = 241;
const NO_READING = 104;
const DRS_CODES = { closed: 0, armed: 8, open: 12 };
/** The km/h at which each gear reaches the shift point. */
const GEAR_TOPS = [85, 120, 155, 190, 225, 260, 295, 340];
const SHIFT_RPM = 11_900;
const IDLE_RPM = 4200;

const tenths = (metres: number): number => Math.round(metres * 10) | 0;

/** Samples are written as text, which is several times quicker than building half a million objects. */
function positionEntry(number: string | number, vehicle: Vehicle | null): string {
  const [x, y, z] = vehicle?.point ?? [0, 0, 0];
  return `"${number}":{"Status":"OnTrack","X":${tenths(x)},"Y":${tenths(y)},"Z":${tenths(z)}}`;
}

function pedals({ engine, speed, acceleration }: Car): [throttle: number, brake: number] {
  if (engine === 'dead') return [NO_READING, NO_READING];
  if (speed === 0) return [0, 0];
  if (acceleration < -6) return [0, 100];
  // Holding a speed takes more throttle the faster it is; so does gaining it.
  const throttle = 100 * ((speed / 85) ** 2 + acceleration / 9);
  return [Math.round(Math.max(0, Math.min(100, throttle))), 0];
}

function channelsEntry(car: Car): string {
  const kmh = Math.round(car.speed * 3.6);
  const gear = kmh === 0 ? 0 : GEAR_TOPS.findIndex((top) => kmh <= top) + 1 || GEAR_TOPS.length;
  const revs = Math.max(IDLE_RPM, (SHIFT_RPM * car.speed * 3.6) / (GEAR_TOPS[gear - 1] ?? 1));
  const rpm = car.engine === 'running' ? Math.round(revs) : 0;
  const [throttle, brake] = pedals(car);
  const channels = `"0":${rpm},"2":${kmh},"3":${gear},"4":${throttle},"5":${brake},"45":${DRS_CODES[car.drs]}`;
  return `"${car.number}":{"Channels":{${channels}}}`;
}

/** A batch is a few kilobytes, for which setting up the default window costs more than compressing does. */
const QUICKLY = { level: 1, windowBits: 12, memLevel: 5 };
const compress = (json: string): string => deflateRawSync(json, QUICKLY).toString('base64');

/** Writes the position and telemetry topics: uneven samples, sent in compressed batches about once a second. */
export class Sampler {
  private readonly positions: string[] = [];
  private readonly readings: string[] = [];
  private sentMs = 0;

  constructor(private readonly feed: Feed) {}

  /** The Safety Car reads 0,0,0 while it is not out. */
  sample(cars: readonly Car[], safetyCar: Vehicle | null): void {
    const { feed } = this;
    const { utc } = feed;
    const entries = [...cars.map((car) => positionEntry(car.number, car)), positionEntry(SAFETY_CAR_NUMBER, safetyCar)];
    this.positions.push(`{"Timestamp":"${utc}","Entries":{${entries.join()}}}`);
    this.readings.push(`{"Utc":"${utc}","Cars":{${cars.map(channelsEntry).join()}}}`);
    if (feed.nowMs - this.sentMs < BATCH_MS) return;
    this.sentMs = feed.nowMs;
    feed.send('Position.z', compress(`{"Position":[${this.positions.splice(0).join()}]}`));
    feed.send('CarData.z', compress(`{"Entries":[${this.readings.splice(0).join()}]}`));
  }
}
