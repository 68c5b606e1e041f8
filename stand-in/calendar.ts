import ICAL from 'ical.js';
import { readSessionInfo } from '../timing/feed/sessionInfo';
import type { SessionInfo } from './season';

/** Where the sport's calendar names a session otherwise than its archive does. */
const CALENDAR_NAMES: Record<string, string> = { Sprint: 'Sprint Race', 'Sprint Qualifying': 'Sprint Qualification' };
const EMOJI: Record<string, string> = { Practice: '🏎', Qualifying: '⏱️', Race: '🏁' };

/** The iCalendar file that the sport's site gives a fan: one event a session. */
export function calendarFile(sessions: SessionInfo[]): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//live-f1-timing//stand-in//EN');
  const utc = (time: string): ICAL.Time => ICAL.Time.fromJSDate(new Date(time), true);
  for (const session of sessions) {
    const { Meeting, Key, Type, Name, StartDate } = session;
    const { start, end, country } = readSessionInfo(session);
    const meeting = Meeting.OfficialName ?? `FORMULA 1 ${Meeting.Name.toUpperCase()} ${StartDate.slice(0, 4)}`;
    const event = calendar.addSubcomponent(new ICAL.Component('vevent'));
    event.addPropertyWithValue('uid', `session-${Key}@stand-in.invalid`);
    event.addPropertyWithValue('dtstamp', utc(start));
    event.addPropertyWithValue('dtstart', utc(start));
    event.addPropertyWithValue('dtend', utc(end));
    event.addPropertyWithValue('summary', `${EMOJI[Type] ?? ''} ${meeting} - ${CALENDAR_NAMES[Name] ?? Name}`);
    event.addPropertyWithValue('location', country);
  }
  return `${calendar.toString()}\r\n`;
}
