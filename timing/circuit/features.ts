import { CIRCUIT_FIGURES, type CircuitFigures } from './circuitFigures';
import { boundsOf, rotate, wrapSigned } from './geometry';
import { METRE } from './layout';
import type { Loop } from './Loop';

/** What the feed does not say about a circuit. Distances count from `start`. */
export interface Features {
  start: number;
  corners: { number: number; letter: string; distance: number }[];
  marshalSectors: number[];
  rotation: number;
  estimated: boolean;
}

const HEADING_REACH = 30 * METRE;
const LENGTH_TOLERANCE = 0.015;
const START_SEARCH = 200 * METRE;
const MEAN_HEADING_TOLERANCE = 10;
const WORST_HEADING_TOLERANCE = 35;

const BEND_REACH = 25 * METRE;
/** Degrees over `BEND_REACH`: a radius of about 300 m. */
const GENTLEST_BEND = 4.5;
/** A radius of about 30 m: where no corner is listed, a chicane has been added. */
const SHARP_BEND = 45;
const CORNER_EXTENT = 80 * METRE;
const SMALLEST_CORNER = 20;
const TYPICAL_MARSHAL_SECTOR = 280 * METRE;

/** The official features where the lap fits the circuit's figures, and otherwise estimates from its shape. */
export function findFeatures(circuitKey: number, loop: Loop, timedStart: number): Features {
  const figures = CIRCUIT_FIGURES[circuitKey];
  const official = figures && placeFigures(figures, loop, timedStart);
  if (official) return official;
  const sectors = Math.round(loop.length / TYPICAL_MARSHAL_SECTOR);
  return {
    start: timedStart,
    corners: findBends(loop.startingAt(timedStart)).map((distance, index) => ({
      number: index + 1,
      letter: '',
      distance,
    })),
    marshalSectors: Array.from({ length: sectors }, (_, index) => (index * loop.length) / sectors),
    rotation: figures?.rotation ?? flattestRotation(loop),
    estimated: true,
  };
}

/** Slides the figures round the lap until the road points the listed way at every corner. */
function placeFigures(figures: CircuitFigures, loop: Loop, timedStart: number): Features | null {
  const scale = loop.length / figures.lengthM;
  if (Math.abs(scale / METRE - 1) > LENGTH_TOLERANCE) return null;

  let best = { start: timedStart, mean: Infinity, worst: Infinity };
  for (let start = timedStart - START_SEARCH; start <= timedStart + START_SEARCH; start += 2 * METRE) {
    const errors = figures.cornersM.map((metres, index) =>
      Math.abs(wrapSigned(loop.headingAt(start + metres * scale, HEADING_REACH) - figures.headings[index]!, 360)),
    );
    const mean = errors.reduce((sum, error) => sum + error) / errors.length;
    if (mean < best.mean) best = { start, mean, worst: Math.max(...errors) };
  }
  if (best.mean > MEAN_HEADING_TOLERANCE || best.worst > WORST_HEADING_TOLERANCE) return null;

  const listed = figures.cornersM.map((metres) => best.start + metres * scale);
  const isUnlistedCorner = (distance: number) =>
    Math.abs(loop.turnAt(distance, BEND_REACH)) > SHARP_BEND &&
    listed.every((corner) => Math.abs(wrapSigned(distance - corner, loop.length)) > CORNER_EXTENT);
  if (loop.points.some((_, index) => isUnlistedCorner(index * loop.spacing))) return null;

  let number = 0;
  return {
    start: best.start,
    corners: figures.cornersM.map((metres, index) => {
      const letter = figures.letters?.[index] ?? '';
      return { number: letter ? number : ++number, letter, distance: metres * scale };
    }),
    marshalSectors: figures.marshalSectorsM.map((metres) => metres * scale),
    rotation: figures.rotation,
    estimated: false,
  };
}

/** The tightest point of each stretch that turns one way by enough to be called a corner. */
function findBends(loop: Loop): number[] {
  const apexes: number[] = [];
  let bend = { turned: 0, apex: 0, tightest: 0 };
  for (let index = 0; index <= loop.points.length; index++) {
    const distance = index * loop.spacing;
    const turn = index < loop.points.length ? loop.turnAt(distance, BEND_REACH) : 0;
    const isStraight = Math.abs(turn) < GENTLEST_BEND;
    if (isStraight || turn * bend.turned < 0) {
      if (Math.abs(bend.turned) >= SMALLEST_CORNER) apexes.push(bend.apex);
      bend = { turned: 0, apex: 0, tightest: 0 };
    }
    if (isStraight) continue;
    bend.turned += (turn * loop.spacing) / BEND_REACH;
    if (Math.abs(turn) > bend.tightest) bend = { ...bend, apex: distance, tightest: Math.abs(turn) };
  }
  return apexes;
}

function flattestRotation(loop: Loop): number {
  const heights = Array.from(
    { length: 36 },
    (_, step) => boundsOf(loop.points.map((point) => rotate(point, step * 5))).y.size,
  );
  return heights.indexOf(Math.min(...heights)) * 5;
}
