import { venueOf, type GrandPrix, type Venue } from './venues';

/** The archive lists no meeting before it runs. These dates are from F1DB (CC BY 4.0). */
const RACE_DAYS: Record<string, GrandPrix> = {
  '2027-03-14': 'Bahrain',
  '2027-03-21': 'Saudi Arabian',
  '2027-04-04': 'Australian',
  '2027-04-11': 'Japanese',
  '2027-04-18': 'Chinese',
  '2027-05-02': 'Miami',
  '2027-05-23': 'Canadian',
  '2027-06-06': 'Monaco',
  '2027-06-20': 'Portuguese',
  '2027-07-04': 'British',
  '2027-07-11': 'Austrian',
  '2027-07-25': 'Belgian',
  '2027-08-01': 'Hungarian',
  '2027-09-05': 'Italian',
  '2027-09-12': 'Spanish',
  '2027-09-26': 'Azerbaijan',
  '2027-10-03': 'Turkish',
  '2027-10-10': 'Singapore',
  '2027-10-24': 'United States',
  '2027-10-31': 'Mexico City',
  '2027-11-07': 'São Paulo',
  '2027-11-21': 'Las Vegas',
  '2027-12-05': 'Qatar',
  '2027-12-12': 'Abu Dhabi',
};

export function announcedRaces(year: number): { raceDay: string; venue: Venue }[] {
  return Object.entries(RACE_DAYS)
    .filter(([raceDay]) => raceDay.startsWith(`${year}-`))
    .map(([raceDay, grandPrix]) => ({ raceDay, venue: venueOf(grandPrix, year) }));
}
