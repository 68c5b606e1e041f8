import { localToUtc, sessionTypeOf } from '../../timing/feed/sessionInfo';
import { meetingKeyByDate, type SessionHeader } from '../../timing/model/calendar';
import { addDays, plannedEnd, sessionKeyByStart } from './dates';
import { venueOf, type GrandPrix } from './venues';

const SESSION_NAMES: Record<string, string> = {
  P1: 'Practice 1',
  P2: 'Practice 2',
  P3: 'Practice 3',
  SQ: 'Sprint Qualifying',
  S: 'Sprint',
  Q: 'Qualifying',
  R: 'Race',
};

/**
 * The meetings that the sport's indexes leave out. A timetable has three days of local start times,
 * and a figure after a time is a change of the clocks.
 */
const UNLISTED: [raceDay: string, grandPrix: GrandPrix, gmtHours: number, timetable: string][] = [
  ['2022-03-20', 'Bahrain', 3, 'P1 15:00, P2 18:00 | P3 15:00, Q 18:00 | R 18:00'],
  ['2022-03-27', 'Saudi Arabian', 3, 'P1 17:00, P2 20:00 | P3 17:00, Q 20:00 | R 20:00'],
  ['2022-04-10', 'Australian', 10, 'P1 13:00, P2 16:00 | P3 13:00, Q 16:00 | R 15:00'],
  ['2022-04-24', 'Emilia Romagna', 2, 'P1 13:30, Q 17:00 | P2 12:30, S 16:30 | R 15:00'],
  ['2022-05-08', 'Miami', -4, 'P1 14:30, P2 17:30 | P3 13:00, Q 16:00 | R 15:30'],
  ['2022-05-22', 'Spanish', 2, 'P1 14:00, P2 17:00 | P3 13:00, Q 16:00 | R 15:00'],
  ['2022-05-29', 'Monaco', 2, 'P1 14:00, P2 17:00 | P3 13:00, Q 16:00 | R 15:00'],
  ['2022-06-12', 'Azerbaijan', 4, 'P1 15:00, P2 18:00 | P3 15:00, Q 18:00 | R 15:00'],
  ['2022-06-19', 'Canadian', -4, 'P1 14:00, P2 17:00 | P3 13:00, Q 16:00 | R 14:00'],
  ['2022-07-03', 'British', 1, 'P1 13:00, P2 16:00 | P3 12:00, Q 15:00 | R 15:00'],
  ['2022-07-10', 'Austrian', 2, 'P1 13:30, Q 17:00 | P2 12:30, S 16:30 | R 15:00'],
  ['2022-07-24', 'French', 2, 'P1 14:00, P2 17:00 | P3 13:00, Q 16:00 | R 15:00'],
  ['2022-07-31', 'Hungarian', 2, 'P1 14:00, P2 17:00 | P3 13:00, Q 16:00 | R 15:00'],
  ['2022-08-28', 'Belgian', 2, 'P1 14:00, P2 17:00 | P3 13:00, Q 16:00 | R 15:00'],
  ['2022-09-04', 'Dutch', 2, 'P1 12:30, P2 16:00 | P3 12:00, Q 15:00 | R 15:00'],
  ['2022-09-11', 'Italian', 2, 'P1 14:00, P2 17:00 | P3 13:00, Q 16:00 | R 15:00'],
  ['2022-10-02', 'Singapore', 8, 'P1 18:00, P2 21:00 | P3 18:00, Q 21:00 | R 20:00'],
  ['2022-10-09', 'Japanese', 9, 'P1 12:00, P2 15:00 | P3 12:00, Q 15:00 | R 14:00'],
  ['2022-10-23', 'United States', -5, 'P1 14:00, P2 17:00 | P3 14:00, Q 17:00 | R 14:00'],
  ['2022-10-30', 'Mexico City', -5, 'P1 13:00, P2 16:00 | P3 12:00, Q 15:00 | R 14:00 -6'],
  ['2022-11-13', 'São Paulo', -3, 'P1 12:30, Q 16:00 | P2 12:30, S 16:30 | R 15:00'],
  ['2022-11-20', 'Abu Dhabi', 4, 'P1 14:00, P2 17:00 | P3 14:30, Q 18:00 | R 17:00'],
  ['2024-03-02', 'Bahrain', 3, 'P1 14:30, P2 18:00 | P3 15:30, Q 19:00 | R 18:00'],
  ['2024-03-09', 'Saudi Arabian', 3, 'P1 16:30, P2 20:10 | P3 16:30, Q 20:00 | R 20:00'],
  ['2024-03-24', 'Australian', 11, 'P1 12:30, P2 16:00 | P3 12:30, Q 16:00 | R 15:00'],
  ['2024-04-07', 'Japanese', 9, 'P1 11:30, P2 15:00 | P3 11:30, Q 15:00 | R 14:00'],
  ['2024-04-21', 'Chinese', 8, 'P1 11:30, SQ 15:30 | S 11:00, Q 15:00 | R 15:00'],
  ['2024-05-05', 'Miami', -4, 'P1 12:30, SQ 16:30 | S 12:00, Q 16:00 | R 16:00'],
  ['2024-05-19', 'Emilia Romagna', 2, 'P1 13:30, P2 17:00 | P3 12:30, Q 16:00 | R 15:00'],
  ['2024-05-26', 'Monaco', 2, 'P1 13:30, P2 17:00 | P3 12:30, Q 16:00 | R 15:00'],
  ['2024-06-09', 'Canadian', -4, 'P1 13:30, P2 17:00 | P3 12:30, Q 16:00 | R 14:00'],
];

const gmtOffsetOf = (hours: number): string =>
  `${hours < 0 ? '-' : ''}${String(Math.abs(hours)).padStart(2, '0')}:00:00`;

/** Their keys are made from dates, until each session's own file gives the real ones. */
export function unlistedSessions(year: number): SessionHeader[] {
  return UNLISTED.filter(([raceDay]) => raceDay.startsWith(`${year}-`)).flatMap(
    ([raceDay, grandPrix, gmtHours, timetable]) =>
      timetable.split(' | ').flatMap((slots, day) =>
        slots.split(', ').map((slot) => {
          const [code = '', time, hours = gmtHours] = slot.split(' ');
          const venue = venueOf(grandPrix, year);
          const name = SESSION_NAMES[code] ?? code;
          const date = addDays(raceDay, day - 2);
          const gmtOffset = gmtOffsetOf(Number(hours));
          const start = localToUtc(`${date}T${time}:00`, gmtOffset);
          const type = sessionTypeOf(name, year);
          return {
            key: sessionKeyByStart(start),
            meetingKey: meetingKeyByDate(raceDay),
            ...venue,
            type,
            name,
            start,
            end: plannedEnd(type, start),
            gmtOffset,
            archivePath: `${year}/${raceDay}_${venue.meetingName}/${date}_${name}/`.replaceAll(' ', '_'),
          };
        }),
      ),
  );
}
