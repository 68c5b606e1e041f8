import { z } from 'zod';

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
