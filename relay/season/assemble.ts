import { isTesting, meetingKeyByDate, type Meeting, type SessionHeader } from '../../timing/model/calendar';
import { announcedRaces } from './announcedRaces';
import { addDays, DAY_MS, dayOf, localDayOf, MINUTE_MS } from './dates';
import { UNKNOWN_CIRCUIT, type Venue } from './venues';

/** A meeting before statuses and results are added. Only archived sessions have an `archivePath`. */
export type ListedMeeting = Omit<Meeting, 'sessions' | 'round' | 'cancelled' | 'podium'> & {
  sessions: SessionHeader[];
};

/** Two times this close are one session: nothing else runs within half an hour. */
const SAME_SESSION_MS = 30 * MINUTE_MS;
const WEEKEND_MS = 3.5 * DAY_MS;

function openMeeting(key: number, venue: Venue, startDate: string, endDate: string): ListedMeeting {
  const { meetingName: name, country, circuitKey, circuitName } = venue;
  return { key, name, country, circuitKey, circuitName, startDate, endDate, sessions: [] };
}

const venueOfMeeting = ({ name, country, circuitKey, circuitName }: ListedMeeting): Venue => ({
  meetingName: name,
  country,
  circuitKey,
  circuitName,
});

/** A path names the meeting's last day even while the index has only its first sessions. */
const lastDayOf = (session: SessionHeader): string =>
  /^\d{4}\/(\d{4}-\d\d-\d\d)_/.exec(session.archivePath ?? '')?.[1] ?? localDayOf(session);

function addSession(meeting: ListedMeeting, session: SessionHeader): void {
  const days = [meeting.startDate, meeting.endDate, localDayOf(session), lastDayOf(session)].sort();
  meeting.startDate = days[0] ?? meeting.startDate;
  meeting.endDate = days.at(-1) ?? meeting.endDate;
  meeting.sessions.push({ ...session, meetingKey: meeting.key, ...venueOfMeeting(meeting) });
}

const sameWeekend = (meeting: ListedMeeting, day: string): boolean =>
  Math.abs(Date.parse(day) - Date.parse(meeting.startDate)) <= WEEKEND_MS;

const sameSession = (a: SessionHeader, b: SessionHeader): boolean =>
  a.key === b.key ||
  (a.type === b.type && (a.type !== 'practice' || a.name === b.name)) ||
  Math.abs(Date.parse(a.start) - Date.parse(b.start)) < SAME_SESSION_MS;

/** Sessions join by key or by date, never by name or round: sponsors change and rounds get renumbered. */
function place(meetings: ListedMeeting[], session: SessionHeader, joinByDate: boolean): void {
  const day = localDayOf(session);
  let meeting =
    meetings.find(({ key }) => key === session.meetingKey) ??
    (joinByDate ? meetings.find((listed) => sameWeekend(listed, day)) : undefined);
  if (!meeting) meetings.push((meeting = openMeeting(session.meetingKey, session, day, day)));
  const isListed = meeting.sessions.some((listed) =>
    joinByDate ? sameSession(listed, session) : listed.key === session.key,
  );
  if (!isListed) addSession(meeting, session);
}

function moveTo(meeting: ListedMeeting, venue: Venue): void {
  const sessions = meeting.sessions.map((session) => ({ ...session, ...venue }));
  Object.assign(meeting, openMeeting(meeting.key, venue, meeting.startDate, meeting.endDate), { sessions });
}

/** Adds the weekends that nothing else lists, and names those that a calendar titles in words unknown to us. */
function addAnnounced(meetings: ListedMeeting[], year: number, nowMs: number): void {
  const archived = meetings.filter(({ sessions }) => sessions.some(({ archivePath }) => archivePath !== null));
  for (const { raceDay, venue } of announcedRaces(year)) {
    const firstDay = addDays(raceDay, -2);
    const listed = meetings.find((meeting) => sameWeekend(meeting, firstDay) && !isTesting(meeting.name));
    if (listed) {
      if (listed.circuitKey === UNKNOWN_CIRCUIT) moveTo(listed, venue);
      if (!listed.sessions.some(({ type }) => type === 'race') && listed.endDate < raceDay) listed.endDate = raceDay;
      continue;
    }
    const moved = meetings.some(({ name }) => name === venue.meetingName);
    const calledOff = raceDay < dayOf(nowMs) && archived.some(({ startDate }) => startDate > raceDay);
    if (!moved && !calledOff) meetings.push(openMeeting(meetingKeyByDate(raceDay), venue, firstDay, raceDay));
  }
}

export interface Schedule {
  /** Sessions with the sport's own keys. Of two with one key, the first counts. */
  keyed: SessionHeader[];
  /** Sessions known from elsewhere, which fill what `keyed` lacks. */
  planned: SessionHeader[];
  /** The year whose announced race dates fill what is still missing. */
  announcedYear: number | null;
}

export function assembleMeetings({ keyed, planned, announcedYear }: Schedule, nowMs: number): ListedMeeting[] {
  const meetings: ListedMeeting[] = [];
  for (const session of keyed) place(meetings, session, false);
  const keyedCount = meetings.length;
  for (const session of planned) place(meetings, session, true);
  for (const meeting of meetings.slice(keyedCount)) {
    meeting.key = meetingKeyByDate(meeting.endDate);
    for (const session of meeting.sessions) session.meetingKey = meeting.key;
  }
  if (announcedYear !== null) addAnnounced(meetings, announcedYear, nowMs);
  for (const { sessions } of meetings) sessions.sort((a, b) => a.start.localeCompare(b.start));
  return meetings.sort((a, b) => a.startDate.localeCompare(b.startDate));
}
