import { describe, expect, it } from 'vitest';
import { EDGE_LAG_MS, LiveEdge } from './LiveEdge';
import { delayForCue, findSyncCues } from './syncCues';

describe('the live edge', () => {
  it('runs smoothly through late messages, and on after the last', () => {
    const edge = new LiveEdge();
    edge.observe(100_000, 5000);
    edge.observe(101_000, 6800);
    expect(edge.at(7000)).toBeCloseTo(102_000 - EDGE_LAG_MS, -2);
    expect(edge.at(67_000) - edge.at(7000)).toBe(60_000);
  });

  it('jumps ahead with the feed, and yields to a lasting lag', () => {
    const edge = new LiveEdge();
    edge.observe(0, 0);
    edge.observe(50_000, 1000);
    expect(edge.at(1000)).toBe(50_000 - EDGE_LAG_MS);
    for (let now = 2000; now <= 400_000; now += 1000) edge.observe(now + 46_000, now);
    expect(edge.at(400_000)).toBe(446_000 - EDGE_LAG_MS);
  });
});

describe('cues for setting the TV delay', () => {
  const lap = (offsetMs, lap) => [offsetMs, 'lapCount', { lap, totalLaps: 50 }];
  const race = [
    lap(0, 1),
    [60_000, 'phase', 'Started'],
    lap(150_000, 2),
    lap(240_000, 3),
    lap(250_000, 3),
    lap(330_000, 4),
  ];

  it('are the start and the laps that the feed has had in the last five minutes', () => {
    expect(findSyncCues(race, true, 59_000)).toEqual([]);
    expect(findSyncCues(race, true, 200_000).map(({ kind }) => kind)).toEqual(['lightsOut', 'lap']);
    expect(findSyncCues(race, true, 400_000).map(({ lap }) => lap)).toEqual([2, 3, 4]);
  });

  it('leave out what had happened before the relay joined', () => {
    expect(findSyncCues([[0, 'phase', 'Started'], lap(0, 9)], true, 10_000)).toEqual([]);
  });

  it('are whole minutes of a running clock outside races', () => {
    const practice = [
      [10_000, 'phase', 'Started'],
      [10_000, 'countdown', { remainingMs: 1_080_000, sinceMs: 10_000, running: true }],
      [140_000, 'countdown', { remainingMs: 950_000, sinceMs: 140_000, running: false }],
    ];
    expect(findSyncCues(practice, false, 300_000)).toEqual([
      { kind: 'greenLight', offsetMs: 10_000 },
      { kind: 'clock', remainingMs: 1_020_000, offsetMs: 70_000 },
      { kind: 'clock', remainingMs: 960_000, offsetMs: 130_000 },
    ]);
  });

  it('give the delay that puts the cue on screen now', () => {
    const [lightsOut] = findSyncCues(race, true, 100_000);
    expect(delayForCue(lightsOut, 102_400)).toBe(42);
    expect(delayForCue(lightsOut, 900_000)).toBe(300);
  });
});
