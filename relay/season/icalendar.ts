import ICAL from 'ical.js';
import { sessionTypeOf } from '../../timing/feed/sessionInfo';
import { isoTime } from '../../timing/feed/values';
import { isTesting, meetingKeyByDate, type SessionHeader } from '../../timing/model/calendar';
import { messageOf } from '../runtime/log';
import { plannedEnd, sessionKeyByStart } from './dates';
import { UNKNOWN_CIRCUIT, venueByTitle } from './venues';

const OUR_SPORT = /formul[ae] ?(1|one)\b|\bF1\b|grand prix/i;
const OTHER_SERIES = /formul[ae] ?[2-4e]\b|\bF[2-4]\b|academy|moto ?(gp|[23])|supercup|indycar/i;
const MAX_SUMMARY_LENGTH = 300;

/** English and French, with the name that the archive uses. Spaces are left out, as a folded line can gain one. */
const SESSION_NAMES: [RegExp, string][] = [
  [/^(?:(?:free)?practice|fp|essaislibres|el)([1-3])$/i, 'Practice $1'],
  [/^(?:sprint(?:qualif\w+|shootout)|qualif\w+sprint)$/i, 'Sprint Qualifying'],
  [/^(?:course)?sprint(?:race)?$/i, 'Sprint'],
  [/^qualif(?:ying|ications?)$/i, 'Qualifying'],
  [/^(?:race|course|grandprix)$/i, 'Race'],
  [/^(?:day|jour)([1-9])$/i, 'Day $1'],
];

/** `FORMULA 1 … GRAND PRIX 2027 - Race`, as the sport writes it, and `F1: Race (… Grand Prix)`, as fans' sites do. */
const SUMMARY_FORMS = [/^(?<title>.*) [-–—] (?<kind>.*)$/, /^[^:]*: (?<kind>[^(]*) \((?<title>.*)\)$/];
const UNCONFIRMED = /\bTB[CD]\b/;

/** Calendars often name a zone without defining it. */
function inNamedZone(time: ICAL.Time, timeZone: string): number {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  const aheadMs = (utcMs: number): number => Date.parse(`${format.format(utcMs).replace(' ', 'T')}Z`) - utcMs;
  const wallMs = Date.parse(`${time.toString()}Z`);
  return wallMs - aheadMs(wallMs - aheadMs(wallMs));
}

function instantOf(event: ICAL.Component, name: 'dtstart' | 'dtend'): string | null {
  const property = event.getFirstProperty(name);
  const time = property?.getFirstValue();
  if (!property || !(time instanceof ICAL.Time) || time.isDate) return null;
  const zone = property.getFirstParameter('tzid');
  const undefinedZone = zone && time.zone === ICAL.Timezone.localTimezone;
  return isoTime(undefinedZone ? inNamedZone(time, zone) : time.toJSDate().getTime());
}

function sessionOf(event: ICAL.Component): SessionHeader | null {
  const read = (name: string): string => String(event.getFirstPropertyValue(name) ?? '').trim();
  const summary = read('summary').slice(0, MAX_SUMMARY_LENGTH).replace(/\s+/g, ' ');
  if (!OUR_SPORT.test(summary) || OTHER_SERIES.test(summary) || /^cancelled$/i.test(read('status'))) return null;
  if (UNCONFIRMED.test(summary)) return null;
  const { title = '', kind = '' } = SUMMARY_FORMS.map((form) => form.exec(summary)).find(Boolean)?.groups ?? {};
  const letters = kind.replace(/\W/g, '');
  const known = SESSION_NAMES.find(([pattern]) => pattern.test(letters));
  const start = known && instantOf(event, 'dtstart');
  if (!start) return null;

  const year = Number(start.slice(0, 4));
  const name = letters.replace(...known);
  const type = sessionTypeOf(name, year);
  const country = read('location');
  const testing = isTesting(title);
  const meetingName = testing ? 'Pre-Season Testing' : country ? `${country} Grand Prix` : title;
  const venue = testing ? null : venueByTitle(title, year);
  return {
    key: sessionKeyByStart(start),
    meetingKey: meetingKeyByDate(start.slice(0, 10)),
    ...(venue ?? { meetingName, country, circuitKey: UNKNOWN_CIRCUIT, circuitName: '' }),
    type,
    name,
    start,
    end: instantOf(event, 'dtend') ?? plannedEnd(type, start),
    gmtOffset: '00:00:00',
    archivePath: null,
  };
}

/** The timed Formula 1 sessions in an iCalendar, oldest first. Throws when `text` is not one. */
export function readCalendar(text: string): SessionHeader[] {
  if (!/^\s*BEGIN:VCALENDAR/i.test(text)) throw new Error('it does not begin with BEGIN:VCALENDAR');
  try {
    // Editors leave spaces at the ends of lines, which would hide every event.
    const lines = text
      .replace(/\r\n?/g, '\n')
      .replace(/\n[ \t]/g, '')
      .split('\n');
    const tidied = lines.map((line) => line.trim()).join('\n');
    const events = new ICAL.Component(ICAL.parse(tidied.trim())).getAllSubcomponents('vevent');
    return events.flatMap((event) => sessionOf(event) ?? []).sort((a, b) => a.start.localeCompare(b.start));
  } catch (error) {
    throw new Error(`it is damaged (${messageOf(error)})`);
  }
}
