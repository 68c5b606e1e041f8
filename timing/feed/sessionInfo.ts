import { z } from 'zod';
import type { SessionHeader, SessionType } from '../model/calendar';
import { mergeOrSkip } from './merge';
import { readStream, type StreamText } from './streamLines';
import { duration, instant, isoTime } from './values';

/** By name, since the feed's `Type` is not dependable for sprints. */
export function sessionTypeOf(name: string, year: number): SessionType {
  if (/^sprint (qualif|shootout)/i.test(name)) return year === 2021 ? 'sprint' : 'sprint_qualifying';
  if (/^sprint/i.test(name)) return 'sprint';
  if (/^qualifying/i.test(name)) return 'qualifying';
  return /^race/i.test(name) ? 'race' : 'practice';
}

/** A circuit's local time as ISO 8601 in UTC. `gmtOffset` is like `08:00:00`, `-04:00:00` or `+03:00`. */
export function localToUtc(local: string, gmtOffset: string): string {
  const localMs = instant(local);
  const zoneMs = duration(`${gmtOffset.replace(/^[+-]/, '')}:00`.slice(0, 8));
  if (localMs === null || zoneMs === null) throw new RangeError(`"${local}" at "${gmtOffset}" is not a date and zone`);
  return isoTime(localMs + (gmtOffset.startsWith('-') ? zoneMs : -zoneMs));
}

const sessionInfoSchema = z.object({
  Meeting: z.object({
    Key: z.number(),
    Name: z.string(),
    Country: z.object({ Name: z.string() }).optional(),
    Circuit: z.object({ Key: z.number(), ShortName: z.string().optional() }).optional(),
  }),
  Key: z.number(),
  Name: z.string(),
  StartDate: z.string(),
  EndDate: z.string(),
  GmtOffset: z.string(),
  Path: z.string().nullish(),
});

/** A stream's state as soon as it is whole, since the stream can run on into the next session. */
export function firstSessionInfo(stream: StreamText): unknown {
  let merged: unknown;
  for (const { data } of readStream(stream)) {
    merged = mergeOrSkip(merged, data);
    if (sessionInfoSchema.safeParse(merged).success) break;
  }
  return merged;
}

/** Throws when `raw` is not a whole `SessionInfo`. */
export function readSessionInfo(raw: unknown): SessionHeader {
  const checked = sessionInfoSchema.safeParse(raw);
  if (!checked.success) {
    const faulty = checked.error.issues.map(({ path }) => path.join('.') || 'SessionInfo');
    throw new TypeError(`The session has no readable ${faulty.join(', ')}`);
  }
  const info = checked.data;
  return {
    key: info.Key,
    meetingKey: info.Meeting.Key,
    meetingName: info.Meeting.Name,
    country: info.Meeting.Country?.Name ?? '',
    circuitKey: info.Meeting.Circuit?.Key ?? 0,
    circuitName: info.Meeting.Circuit?.ShortName ?? '',
    type: sessionTypeOf(info.Name, Number(info.StartDate.slice(0, 4))),
    name: info.Name,
    start: localToUtc(info.StartDate, info.GmtOffset),
    end: localToUtc(info.EndDate, info.GmtOffset),
    gmtOffset: info.GmtOffset,
    archivePath: info.Path ?? null,
  };
}
