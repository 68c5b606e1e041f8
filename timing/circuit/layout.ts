import { z } from 'zod';

/** The feed measures in tenths of a metre, and so does every length and distance in this folder. */
export const METRE = 10;

const pointSchema = z.object({ x: z.number(), y: z.number(), z: z.number() });
export type Point = z.infer<typeof pointSchema>;
export type FlatPoint = Pick<Point, 'x' | 'y'>;

const cornerSchema = z.object({
  number: z.number(),
  /** The `A` of turn 1A; usually empty. */
  letter: z.string(),
  x: z.number(),
  y: z.number(),
  distance: z.number(),
});
export type Corner = z.infer<typeof cornerSchema>;

/** A circuit in the feed's own frame. A `distance` is how far round the lap something lies. */
export const circuitLayoutSchema = z.object({
  circuitKey: z.number(),
  /** A closed line, evenly spaced, in the direction of travel from the start line. */
  points: z.array(pointSchema).min(3),
  corners: z.array(cornerSchema),
  /** Degrees anticlockwise, with y up, to the way that the circuit is usually shown. */
  rotation: z.number(),
  length: z.number().positive(),
  /** The corners and marshal sectors come from the shape of the lap, and are not the official ones. */
  estimated: z.boolean(),
  /** The distances at which timing sectors 2 and 3 begin; empty where no lap had sector times. */
  sectorLines: z.array(z.number()),
  /** The distance at which each marshal sector begins, from sector 1. */
  marshalSectors: z.array(z.number()),
  /** From pit entry to pit exit; empty where no car drove through. */
  pitLane: z.array(pointSchema),
  /** False for a lane sketched between the places where cars left the feed and came back. */
  pitLaneMeasured: z.boolean(),
  /** Drawn from another year's laps. */
  borrowed: z.boolean(),
});
export type CircuitLayout = z.infer<typeof circuitLayoutSchema>;

export const cornerName = (corner: Corner): string => `${corner.number}${corner.letter}`;
