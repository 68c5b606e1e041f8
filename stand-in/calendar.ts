import ICAL from 'ical.js';
import { localToUtc } from '../timing/feed/sessionInfo';
import type { SessionInfo } from './season';

/** Where the sport's calendar names a session otherwise than its archive does. */
const CALENDAR_NAMES: Record<string, string> = { Sprint: 'Sprint Race', 'Sprint Qualifying': 'Sprint Qualification' };
const EMOJI: Record<string, string> = { Practice: '🏎', Qualifying: '⏱️', Race: '🏁' };

/** The iCalendar file that the sport's site gives a fan: one event a session. */
export function calendarFile(sessions: SessionInfo[]): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//live-f1-timing//stand-in//EN');
  for (const { Meeting, Key, Type, Name, StartDate, EndDate, GmtOffset } of sessions) {
    const utc = (local: string) => ICAL.Time.fromJSDate(new Date(localToUtc(local, GmtOffset)), true);
    const meeting = Meeting.OfficialName ?? `FORMULA 1 ${Meeting.Name.toUpperCase()} ${StartDate.slice(0, 4)}`;
    const event = calendar.addSubcomponent(new ICAL.Component('vevent'));
    event.addPropertyWithValue('uid', `session-${Key}@stand-in.invalid`);
    event.addPropertyWithValue('dtstamp', utc(StartDate));
    event.addPropertyWithValue('dtstart', utc(StartDate));
    event.addPropertyWithValue('dtend', utc(EndDate));
    event.addPropertyWithValue('summary', `${EMOJI[Type]} ${meeting} - ${CALENDAR_NAMES[Name] ?? Name}`);
    event.addPropertyWithValue('location', Meeting.Country.Name);
  }
  return `${calendar.toString()}\r\n`;
}
