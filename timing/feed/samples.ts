import type { SampleFrame } from '../model/events';
import { carReading, positionReading } from '../replay/readings';
import { fields, instant, isCarNumber, items, numeric, type Fields } from './values';

/** Turns a `.z` payload's base64 into JSON text. The caller supplies it, with its own limit on size. */
export type Inflate = (base64: string) => string;

interface SampleTopic {
  list: string;
  time: string;
  cars: string;
  read: (entry: Fields) => number[] | null;
}

/** Throttle and brake read 104 when the car sends nothing. */
const pedal = (value: unknown): number | null => (value === 104 ? null : numeric(value));

const SAMPLE_TOPICS = {
  'Position.z': {
    list: 'Position',
    time: 'Timestamp',
    cars: 'Entries',
    read(entry) {
      const [x, y, z] = [numeric(entry.X) ?? 0, numeric(entry.Y) ?? 0, numeric(entry.Z) ?? 0];
      // Files from before 2020 write the status as a number.
      const offTrack = entry.Status === 'OffTrack' || entry.Status === 1 || entry.Status === '1';
      return x === 0 && y === 0 && z === 0 ? null : positionReading(x, y, z, offTrack);
    },
  },
  'CarData.z': {
    list: 'Entries',
    time: 'Utc',
    cars: 'Cars',
    read(entry) {
      const channels = fields(entry.Channels);
      const speed = numeric(channels[2]);
      if (speed === null) return null;
      const brake = pedal(channels[5]);
      return carReading({
        speed,
        gear: numeric(channels[3]) ?? 0,
        rpm: numeric(channels[0]) ?? 0,
        throttle: pedal(channels[4]),
        brake: brake === null ? null : brake > 0,
        drs: numeric(channels[45]),
      });
    },
  },
} satisfies Record<string, SampleTopic>;

export type SampleTopicName = keyof typeof SAMPLE_TOPICS;

/** The samples of one `.z` payload, placed by their own timestamps. */
export function readSamples(name: SampleTopicName, data: unknown, inflate: Inflate, zeroUtcMs: number): SampleFrame[] {
  const topic: SampleTopic = SAMPLE_TOPICS[name];
  const payload = fields(typeof data === 'string' ? JSON.parse(inflate(data)) : data);
  const frames: SampleFrame[] = [];
  for (const sample of items(payload[topic.list])) {
    const utcMs = instant(sample[topic.time]);
    if (utcMs === null) continue;
    const cars = fields(sample[topic.cars]);
    const readings: Record<string, number[]> = {};
    for (const car of Object.keys(cars)) {
      const reading = isCarNumber(car) ? topic.read(fields(cars[car])) : null;
      if (reading) readings[car] = reading;
    }
    frames.push([utcMs - zeroUtcMs, readings]);
  }
  return frames;
}
