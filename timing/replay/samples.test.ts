import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { packed, scripted, utcAt, type Step } from '../testing/feedScript';
import { decodeChunk, emptyChunk, encodeChunk } from './chunk';
import { appendFrame } from './sampleTable';

const fix = (seconds: number, X: number, Y = 10, Z = 10): Step => [
  seconds,
  'Position.z',
  packed({ Position: [{ Timestamp: utcAt(seconds), Entries: { 1: { Status: 'OnTrack', X, Y, Z } } }] }),
];
const carAt = (steps: Step[]) => {
  const { timeline } = scripted('Race', steps);
  return (seconds: number) => timeline.positionAt('1', seconds * 1000);
};

describe('positions', () => {
  it('are linear between samples, across a chunk boundary too', () => {
    expect(carAt([fix(59.5, 100), fix(60.5, 300)])(60.25)).toMatchObject({ x: 250, presence: 1 });
  });

  it('never pass through 0,0,0', () => {
    expect(carAt([fix(20, 100), fix(21, 0, 0, 0), fix(22, 300)])(21)?.x).toBe(200);
  });

  it('glide over repeated points', () => {
    const at = carAt([fix(19, 50), fix(20, 100), fix(21, 100), fix(22, 100), fix(23, 400)]);
    expect([at(20)?.x, at(21)?.x, at(22.5)?.x]).toEqual([100, 200, 350]);
  });

  it('hold still on the grid', () => {
    const at = carAt([fix(19, 50), ...Array.from({ length: 10 }, (_, second) => fix(20 + second, 100)), fix(30, 400)]);
    expect([at(21)?.x, at(28.5)?.x, at(29.5)?.x]).toEqual([100, 100, 250]);
  });

  it('never pass through a point where the feed parks the cars that it has lost', () => {
    const lost = { Status: 'OnTrack', X: 700, Y: 700, Z: 10 };
    const Position = [{ Timestamp: utcAt(5), Entries: { 1: lost, 2: lost, 3: lost } }];
    const at = carAt([[5, 'Position.z', packed({ Position })], fix(20, 100), fix(21, 700, 700), fix(22, 300)]);
    expect([at(5), at(21)?.x]).toEqual([null, 200]);
  });

  it('do not follow a leap that no car could make', () => {
    expect(carAt([fix(20, 100), fix(20.3, 9000)])(20.15)?.x).toBe(100);
  });

  it('fade in place across a hole', () => {
    const at = carAt([fix(20, 100), fix(40, 9000)]);
    expect([at(21.5), at(30), at(40)]).toMatchObject([{ x: 100, presence: 0.5 }, null, { x: 9000, presence: 1 }]);
  });
});

describe('telemetry', () => {
  it('reads 104 as no data, and has no DRS without its channel', () => {
    const Cars = {
      1: { Channels: { 0: 0, 2: 0, 3: 0, 4: 104, 5: 104 } },
      2: { Channels: { 0: 11000, 2: 310, 3: 8, 4: 100, 5: 0, 45: 12 } },
    };
    const { timeline } = scripted('Race', [[20, 'CarData.z', packed({ Entries: [{ Utc: utcAt(20), Cars }] })]]);
    expect(timeline.carAt('1', 20_000)).toMatchObject({ throttle: null, brake: null, drs: null });
    expect(timeline.carAt('2', 20_000)).toMatchObject({
      speed: 310,
      gear: 8,
      rpm: 11000,
      throttle: 100,
      brake: false,
      drs: 12,
    });
    expect(timeline.carAt('2', 19_999)).toBeNull();
  });
});

it('a chunk keeps any 32-bit samples exactly', () => {
  const reading = fc.array(fc.oneof(fc.integer(), fc.nat(300)), { minLength: 4, maxLength: 4 });
  const frames = fc.array(fc.tuple(fc.integer({ min: 1, max: 2000 }), reading), { minLength: 1, maxLength: 25 });
  const property = fc.property(frames, (steps) => {
    const chunk = emptyChunk(0);
    let time = 0;
    for (const [step, values] of steps) appendFrame(chunk.positions, [(time += step), { 7: values }]);
    const { positions } = decodeChunk(encodeChunk(chunk));
    expect(positions.times).toEqual(chunk.positions.times);
    expect([...positions.cars.get('7')!]).toEqual(steps.flatMap(([, values]) => values));
  });
  fc.assert(property, { seed: 4 });
});
