import { deflateRawSync } from 'node:zlib';
import { formatOffset } from '../feed/streamLines';
import { timelineOf } from './sharedData';

const ZERO_UTC = Date.parse('2026-05-03T12:00:00Z');
export const utcAt = (seconds: number) => new Date(ZERO_UTC + seconds * 1000).toISOString();
export const packed = (payload: unknown) => deflateRawSync(JSON.stringify(payload)).toString('base64');

export type Step = [seconds: number, topic: string, data: unknown];

/** The stream files of a small session. Cars 1, 2 and 3 are listed in that order at 0 s, and it starts at 10 s. */
export function scriptedStreams(name: string, steps: Step[]): Record<string, string> {
  const info = {
    Meeting: { Key: 1, Name: 'Test Grand Prix' },
    Key: 2,
    Name: name,
    StartDate: '2026-05-03T12:00:00',
    EndDate: '2026-05-03T14:00:00',
    GmtOffset: '00:00:00',
  };
  const line = (place: number) => ({ Position: `${place}`, Line: place, InPit: false });
  const opening: Step[] = [
    [0, 'SessionInfo', info],
    [0, 'TimingData', { Lines: { 1: line(1), 2: line(2), 3: line(3) } }],
    [10, 'SessionStatus', { Status: 'Started' }],
  ];
  const streams: Record<string, string> = {};
  for (const [seconds, topic, data] of [...opening, ...steps].sort((a, b) => a[0] - b[0])) {
    streams[topic] = `${streams[topic] ?? ''}${formatOffset(seconds * 1000)}${JSON.stringify(data)}\r\n`;
  }
  return streams;
}

export function scripted(name: string, steps: Step[]) {
  const lastSecond = Math.max(0, ...steps.map(([seconds]) => seconds)) + 30;
  const { timeline, manifest } = timelineOf(scriptedStreams(name, [...steps, [lastSecond, 'WeatherData', {}]]));
  const at = (seconds = lastSecond) => timeline.at(seconds * 1000);
  const line = (car: number, seconds?: number) => at(seconds).lines.find((row) => row.driverNumber === `${car}`)!;
  return { timeline, manifest, at, line };
}

export const timing = (seconds: number, car: number, change: object): Step => [
  seconds,
  'TimingData',
  { Lines: { [car]: change } },
];
export const tyres = (seconds: number, car: number, Stints: object): Step => [
  seconds,
  'TimingAppData',
  { Lines: { [car]: { Stints } } },
];
export const phase = (seconds: number, Status: string): Step => [seconds, 'SessionStatus', { Status }];
