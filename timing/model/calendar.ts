import { z } from 'zod';
import { failureSchema } from './failure';

/** A season as links and calls name it: a year, or `demo`. */
export type SeasonId = number | 'demo';

export const sessionTypeSchema = z.enum(['practice', 'qualifying', 'sprint_qualifying', 'sprint', 'race']);
export type SessionType = z.infer<typeof sessionTypeSchema>;

export const isRacing = (type: SessionType): boolean => type === 'race' || type === 'sprint';
export const isQualifying = (type: SessionType): boolean => type === 'qualifying' || type === 'sprint_qualifying';

/** What a session says of itself. Times are ISO 8601, in UTC. */
export const sessionHeaderSchema = z.object({
  key: z.number(),
  meetingKey: z.number(),
  meetingName: z.string(),
  country: z.string(),
  circuitKey: z.number(),
  circuitName: z.string(),
  type: sessionTypeSchema,
  name: z.string(),
  start: z.string(),
  end: z.string(),
  gmtOffset: z.string(),
  archivePath: z.string().nullable(),
});
export type SessionHeader = z.infer<typeof sessionHeaderSchema>;

/** The archive's first season. */
export const FIRST_YEAR = 2018;

export const driverSchema = z.object({
  number: z.string(),
  code: z.string(),
  fullName: z.string(),
  teamName: z.string(),
  teamColour: z.string(),
});

const sessionSchema = sessionHeaderSchema.extend({
  status: z.enum(['upcoming', 'live', 'finalising', 'archived', 'unavailable']),
});
export type Session = z.infer<typeof sessionSchema>;
export type SessionStatus = Session['status'];

export const meetingSchema = z.object({
  key: z.number(),
  name: z.string(),
  country: z.string(),
  circuitKey: z.number(),
  circuitName: z.string(),
  /** The first and last days at the circuit, as `YYYY-MM-DD`. */
  startDate: z.string(),
  endDate: z.string(),
  /** Null for a test, a cancelled race, or where meetings may be missing. Rounds get renumbered: key nothing by it. */
  round: z.number().nullable(),
  /** Its race is listed, but never ran. */
  cancelled: z.boolean(),
  /** Empty while only the race's date is announced. */
  sessions: z.array(sessionSchema),
  podium: z.object({ drivers: z.array(driverSchema), settled: z.boolean() }).nullable(),
});
export type Meeting = z.infer<typeof meetingSchema>;

export const seasonSchema = z.object({
  year: z.number(),
  meetings: z.array(meetingSchema),
  fetchedAt: z.string(),
  /** The session that the live feed is carrying, whichever season it belongs to. */
  onAir: sessionHeaderSchema.nullable(),
  /** What the list of meetings lacks: the sport's index or part of it, or the rounds after its last entry. */
  missing: z.enum(['index', 'laterRounds']).nullable(),
  /** More is on its way: ask again. */
  pending: z.boolean(),
  /** Why part of the season could not be read. */
  failure: failureSchema.nullable(),
});
export type Season = z.infer<typeof seasonSchema>;

export const isTesting = (meetingName: string): boolean => /\btest/i.test(meetingName);

/** Stands for a meeting until the sport gives it a key, and still finds it afterwards. */
export const meetingKeyByDate = (endDate: string): number => Number(endDate.replaceAll('-', ''));

export const findMeeting = <M extends Pick<Meeting, 'key' | 'endDate'>>(meetings: M[], key: number): M | undefined =>
  meetings.find((meeting) => meeting.key === key || meetingKeyByDate(meeting.endDate) === key);
