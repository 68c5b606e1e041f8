import { scaleLinear } from 'd3-scale';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';
import type { CarSample } from '../../timing/model/session';
import { SAMPLE_REACH_MS } from '../../timing/replay/motion';

export const NO_READING = '–';

const DRS_OPEN_FROM = 10;
export const isDrsOpen = (drs: number): boolean => drs >= DRS_OPEN_FROM;

/** While neither pedal has a reading, the feed only repeats the last speed, gear and revs that it had. */
export const isStale = ({ throttle, brake }: CarSample): boolean => throttle === null && brake === null;

export interface Channel {
  name: 'speed' | 'throttle' | 'brake' | 'gear' | 'rpm' | 'drs';
  read: (sample: CarSample) => number | null;
  /** The scale is fixed, so that a trace never jumps and two cars compare at a glance. */
  top: number;
  /** The values that get a rule and a figure. */
  marks: number[];
  height: number;
  /** Holds each value until the next. */
  stepped?: boolean;
}

export const CHANNELS: readonly Channel[] = [
  { name: 'speed', read: ({ speed }) => speed, top: 370, marks: [100, 200, 300], height: 104 },
  { name: 'throttle', read: ({ throttle }) => throttle, top: 100, marks: [100], height: 44 },
  {
    name: 'brake',
    read: ({ brake }) => (brake === null ? null : +brake),
    top: 1,
    marks: [],
    height: 18,
    stepped: true,
  },
  { name: 'gear', read: ({ gear }) => gear, top: 8, marks: [4, 8], height: 48, stepped: true },
  { name: 'rpm', read: ({ rpm }) => rpm, top: 15_000, marks: [6_000, 12_000], height: 56 },
  {
    name: 'drs',
    read: ({ drs }) => (drs === null ? null : +isDrsOpen(drs)),
    top: 1,
    marks: [],
    height: 18,
    stepped: true,
  },
];

/** Leaves room for the stroke at both ends. */
export const heightScale = ({ top, height }: Channel): ((value: number) => number) =>
  scaleLinear([0, top], [height - 1, 1]).clamp(true);

/** A channel's outline and the area under it, broken wherever the car sent nothing. */
export function tracePaths(
  channel: Channel,
  samples: readonly CarSample[],
  x: (offsetMs: number) => number,
): { outline: string; fill: string } {
  const y = heightScale(channel);
  const points: [number, number][] = [];
  samples.forEach((sample, index) => {
    const value = isStale(sample) ? null : channel.read(sample);
    const silenceMs = sample.offsetMs - (samples[index - 1] ?? sample).offsetMs;
    if (silenceMs > SAMPLE_REACH_MS) points.push([NaN, NaN]);
    points.push([x(sample.offsetMs), value === null ? NaN : y(value)]);
  });
  // Pedals, gears and DRS mostly stand still, and a level stretch needs only its two ends.
  const turns = points.filter(([, level], at) => level !== points[at - 1]?.[1] || level !== points[at + 1]?.[1]);
  const curve = channel.stepped ? curveStepAfter : curveLinear;
  const known = ([, height]: [number, number]) => !Number.isNaN(height);
  return {
    outline: line().curve(curve).defined(known).digits(1)(turns) ?? '',
    fill: area().y0(y(0)).curve(curve).defined(known).digits(1)(turns) ?? '',
  };
}
