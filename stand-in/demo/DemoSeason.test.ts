import { beforeAll, describe, expect, it } from 'vitest';
import { findLandmarks } from '../../timing/replay/landmarks';
import { mergedOverTime, plainMerge } from '../../timing/testing/plainMerge';
import { timelineOf } from '../../timing/testing/sharedData';
import {
  expectPlainMerge,
  expectRawTelemetry,
  expectSeekEqualsPlay,
  expectWholeStints,
} from '../../timing/testing/timelineChecks';
import { DemoSeason } from './DemoSeason';
import { FEATURED } from './identity';

const RACE_LAPS = 16;
const season = new DemoSeason({ raceLaps: RACE_LAPS });

async function read(key: number, file: string, from = season) {
  const { Path } = (await from.sessions()).find(({ Key }) => Key === key)!;
  return (await from.read(Path + file))!;
}
const keyframe = async (key: number, topic: string, from = season) =>
  JSON.parse(new TextDecoder().decode(await read(key, `${topic}.json`, from)));

async function open(key: number) {
  const streams: Record<string, string> = {};
  const info = (await season.sessions()).find(({ Key }) => Key === key)!;
  for (const topic of await season.topics(info)) streams[topic] = `${await read(key, `${topic}.jsonStream`)}`;
  const { timeline, manifest } = timelineOf(streams);
  return { streams, timeline, manifest, landmarks: findLandmarks(manifest.journal), end: timeline.at(Infinity) };
}

const sessions = {} as Record<'race' | 'qualifying', Awaited<ReturnType<typeof open>>>;
beforeAll(async () => {
  sessions.race = await open(FEATURED.race);
  sessions.qualifying = await open(FEATURED.sprintQualifying);
});

it.each(['race', 'qualifying'] as const)('%s: seeking equals playing, and both equal a plain merge', async (name) => {
  const session = sessions[name];
  expect(session.manifest.skippedLines).toBe(0);
  expectPlainMerge(session);
  expectSeekEqualsPlay(session);
  expectRawTelemetry(session);
  expectWholeStints(session.end);
  const merged = mergedOverTime(session.streams.TimingData)(Infinity);
  expect(plainMerge({}, await keyframe(session.manifest.session.key, 'TimingData'))).toEqual(merged);
});

it('is in the official wire format, and says that it is a demo', async () => {
  for (const stream of Object.values(sessions.race.streams))
    expect(stream).toMatch(/^\uFEFF\d\d:\d\d:\d\d\.\d{3}[{"].*\r\n/);
  expect((await season.sessions()).filter(({ Meeting }) => !Meeting.Name.includes('Demo'))).toEqual([]);
});

it('is the same for one seed, and another for another', async () => {
  const result = (from: DemoSeason) => keyframe(FEATURED.sprintQualifying, 'TimingData', from);
  expect(await result(new DemoSeason())).toEqual(await result(season));
  expect(await result(new DemoSeason({ seed: 2 }))).not.toEqual(await result(season));
});

it('has a practice, a sprint and races of full length', async () => {
  const practice = Object.values<any>((await keyframe(FEATURED.practice, 'TimingData')).Lines);
  expect(practice.filter(({ BestLapTime }) => /^1:\d\d\.\d{3}$/.test(BestLapTime.Value)).length).toBeGreaterThan(20);
  expect((await keyframe(FEATURED.sprint, 'LapCount')).CurrentLap).toBeGreaterThan(15);
  expect((await keyframe(90015, 'LapCount')).CurrentLap).toBeGreaterThan(44);
});

it('has a qualifying in three parts', () => {
  const { end, landmarks } = sessions.qualifying;
  expect(landmarks.parts.map(({ part }) => part)).toEqual([1, 2, 3]);
  expect(end.lines.map(({ qualiPart }) => qualiPart).join('')).toBe('3333333333222222111111');
});

describe('the race', () => {
  it('has 22 cars, stops, passes, a retirement, a Safety Car, rain and radio', async () => {
    const { end, landmarks } = sessions.race;
    expect([end.lines.length, end.clock.lap, end.clock.totalLaps]).toEqual([22, RACE_LAPS, RACE_LAPS]);
    expect(Math.min(end.pitStops.length, end.overtakes.length, end.radio.length)).toBeGreaterThan(3);
    expect(end.lines.some(({ retired }) => retired)).toBe(true);
    expect(landmarks.flags.map(({ kind }) => kind)).toContain('safetyCar');
    expect([end.weather?.rainfall, end.stints.some(({ compound }) => compound === 'INTERMEDIATE')]).toEqual([
      true,
      true,
    ]);
    expect((await read(FEATURED.race, end.radio[0]!.audioPath)).toString('latin1')).toMatch(/^RIFF....WAVE/s);
  });

  it('is run over hills, with speeds that follow the corners', () => {
    const { timeline, landmarks, end } = sessions.race;
    const car = end.lines[0]!.driverNumber;
    const lap = timeline.positionSamples(car, landmarks.lapStarts[1]!.offsetMs, landmarks.lapStarts[2]!.offsetMs);
    const heights = lap.map(({ z }) => z / 10);
    expect(Math.max(...heights) - Math.min(...heights)).toBeGreaterThan(20);

    const steps = lap.slice(1).map(({ x, y, offsetMs }, at) => ({ x: x - lap[at]!.x, y: y - lap[at]!.y, offsetMs }));
    const bends = steps.slice(1).map(({ x, y, offsetMs }, at) => ({
      curvature:
        Math.abs(x * steps[at]!.y - y * steps[at]!.x) / (x ** 2 + y ** 2) / Math.hypot(steps[at]!.x, steps[at]!.y),
      speed: timeline.carAt(car, offsetMs)!.speed,
    }));
    const speeds = bends.sort((a, b) => b.curvature - a.curvature).map(({ speed }) => speed);
    expect(Math.max(...speeds.slice(0, 20))).toBeLessThan(140);
    expect(Math.max(...speeds.slice(-100))).toBeGreaterThan(280);
  });
});
