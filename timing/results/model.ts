import { z } from 'zod';
import { driverSchema, sessionHeaderSchema, sessionTypeSchema } from '../model/calendar';
import { failureSchema } from '../model/failure';

const classifiedSchema = z.object({
  driver: driverSchema,
  /** Null outside the points once a penalty has put someone there: the feed never says how far they fell. */
  position: z.number().nullable(),
  /** The place at the flag, where it is not `position`. */
  flagPosition: z.number().nullable(),
  /** Lost a place in the points after the flag. */
  penalised: z.boolean(),
  laps: z.number().nullable(),
  /** `+1.234`, `+1 LAP`, or empty. */
  gap: z.string(),
  retired: z.boolean(),
  bestLap: z.number().nullable(),
  bestLapNumber: z.number().nullable(),
  partBests: z.array(z.number().nullable()),
  points: z.number().nullable(),
});
export type Classified = z.infer<typeof classifiedSchema>;

const figuresSchema = z.array(
  z.object({
    id: z.string(),
    teamName: z.string().nullable(),
    currentPosition: z.number().nullable(),
    currentPoints: z.number(),
    predictedPosition: z.number().nullable(),
    predictedPoints: z.number(),
  }),
);

/** What a session's last files say, before any later correction. */
export const flagRecordSchema = z.object({
  drivers: z.array(driverSchema),
  rows: z.array(classifiedSchema),
  /** False when only the first few places are published. */
  wholeField: z.boolean(),
  scheduledLaps: z.number().nullable(),
  championship: z.object({ drivers: figuresSchema, teams: figuresSchema }).nullable(),
});
export type FlagRecord = z.infer<typeof flagRecordSchema>;

export const classificationSchema = z.object({
  rows: z.array(classifiedSchema),
  wholeField: z.boolean(),
  /** The points later awarded have confirmed or corrected the points places. */
  settled: z.boolean(),
  fastestLap: z.object({ driver: driverSchema, timeMs: z.number(), lap: z.number().nullable() }).nullable(),
});
export type Classification = z.infer<typeof classificationSchema>;

const tallySchema = z.array(
  z.object({
    /** A driver's code or a team's name. */
    id: z.string(),
    points: z.number(),
    /** False for one to whom the feed gives no position. */
    ranked: z.boolean(),
  }),
);
/** A championship table, in order. */
export type Tally = z.infer<typeof tallySchema>;

const talliesSchema = z.object({ driver: tallySchema, constructor: tallySchema });
export type Tallies = z.infer<typeof talliesSchema>;
export type StandingKind = keyof Tallies;

const outingSchema = z.object({
  driverId: z.string(),
  teamId: z.string(),
  position: z.number().nullable(),
  points: z.number().nullable(),
  retired: z.boolean(),
});
/** One driver's race or sprint. */
export type Outing = z.infer<typeof outingSchema>;

/** A race or a sprint, and the championship after it. */
const stageSchema = z.object({
  sessionKey: z.number(),
  meetingKey: z.number(),
  meetingName: z.string(),
  circuitName: z.string(),
  round: z.number().nullable(),
  type: sessionTypeSchema,
  /** `provisional` is the feed's figures at the flag; `summed` is our own sum of classifications. */
  basis: z.enum(['settled', 'provisional', 'summed']),
  /** False for a sum that lacks a race. */
  complete: z.boolean(),
  /** False when wins and podiums are counted over some of the races only. */
  everyRaceKnown: z.boolean(),
  after: talliesSchema,
  /** The tables at the start of this weekend. */
  beforeRound: talliesSchema.nullable(),
  outings: z.array(outingSchema),
  /** The most that one driver or one team can still score; null when the remaining rounds are unknown. */
  toCome: z.object({ driver: z.number(), constructor: z.number(), races: z.number() }).nullable(),
});
export type Stage = z.infer<typeof stageSchema>;

export const historySchema = z.object({
  /** Oldest first. A session after which the tables are unknown has none. */
  stages: z.array(stageSchema),
  drivers: z.record(z.string(), driverSchema),
  teamColours: z.record(z.string(), z.string()),
});
export type History = z.infer<typeof historySchema>;

/** The app's part of the standings call: it works out each table from `history`. */
export const standingsReportSchema = z.object({
  history: historySchema,
  /** Races and sprints that have run, and whose results could not be read. */
  missing: z.array(sessionHeaderSchema),
  /** The latest tables hold every race that has run. */
  complete: z.boolean(),
  failure: failureSchema.nullable(),
});
export type StandingsReport = z.infer<typeof standingsReportSchema>;
