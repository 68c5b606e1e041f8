import type { Lap, PitStop, PositionSample } from '../../model/session';
import { clamp, tidyPath } from '../geometry';
import type { LapSource } from '../lapSource';
import { METRE, type Point } from '../layout';
import { Loop } from '../Loop';

/** A made-up circuit of 4.7 km, with 30 m between its lowest and highest points. */
export const PEANUT: Point[] = Array.from({ length: 900 }, (_, index) => {
  const angle = (index / 900) * 2 * Math.PI;
  const radius = (500 + 200 * Math.cos(2 * angle) + 90 * Math.sin(5 * angle)) * METRE;
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle), z: 15 * METRE * Math.sin(angle) };
});

/** One car lapping an outline, as the feed would report it: uneven samples, noise, and late timing messages. */
export function simulateLaps(outline: Point[], { laps: lapCount = 8, noiseM = 2, seed = 1, stepMs = 260 } = {}) {
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const noise = () => (random() + random() + random() - 1.5) * 2 * noiseM * METRE;
  const loop = Loop.through(tidyPath(outline, 2 * METRE));
  const samples: PositionSample[] = [];
  const thirdsMs: number[] = [];
  for (let distance = -300 * METRE, offsetMs = 0; distance < (lapCount + 0.1) * loop.length;) {
    const { x, y, z } = loop.pointAt(distance);
    samples.push({
      offsetMs,
      driverNumber: '1',
      x: x + noise(),
      y: y + noise(),
      z: z + noise() / 4,
      status: 'OnTrack',
    });
    const perMs = (clamp(85 - 1.3 * Math.abs(loop.turnAt(distance, 40 * METRE)), 17, 85) * METRE) / 1000;
    const waitMs = Math.round(stepMs * (0.5 + random()));
    const nextThird = (thirdsMs.length * loop.length) / 3;
    if (distance + perMs * waitMs >= nextThird) thirdsMs.push(offsetMs + (nextThird - distance) / perMs);
    distance += perMs * waitMs;
    offsetMs += waitMs;
  }
  const laps = Array.from({ length: lapCount }, (_, index): Lap => {
    const [start, first, second, end] = thirdsMs.slice(index * 3).map(Math.round);
    return {
      driverNumber: '1',
      lap: index + 1,
      offsetMs: end + Math.round(random() * 400),
      timeMs: end - start,
      sectors: [first - start, second - first, end - second],
      position: 1,
      gapToLeader: '',
      pitted: false,
      qualiPart: null,
    };
  });
  return { laps, samples };
}

export const sourceOf = ({
  laps,
  samples,
  pitStops = [],
}: {
  laps: Lap[];
  samples: PositionSample[];
  pitStops?: PitStop[];
}): LapSource => ({
  laps,
  pitStops,
  samples: async (_car, fromMs, toMs) => samples.filter(({ offsetMs }) => offsetMs >= fromMs && offsetMs <= toMs),
});
