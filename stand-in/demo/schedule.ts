import type { SessionType } from '../../timing/model/calendar';
import type { MeetingEntry, SessionInfo } from '../season';
import { DEMO_YEAR, FEATURED } from './identity';
import type { RaceScript } from './sessions/Race';
import { plainDate } from './wire/format';
import { LAYOUTS, type Layout } from './world/layouts';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const FIRST_KEY = 9001;
const LIVE_MEETING_KEY = 9900;

/** A session's kind and name, and the hours from the start of race day at which it begins, local time. */
type Slot = readonly [type: SessionType, name: string, hours: number];

const USUAL_WEEKEND: readonly Slot[] = [
  ['practice', 'Practice 1', -35.5],
  ['practice', 'Practice 2', -32],
  ['practice', 'Practice 3', -11.5],
  ['qualifying', 'Qualifying', -8],
  ['race', 'Race', 15],
];
const SPRINT_WEEKEND: readonly Slot[] = [
  ['practice', 'Practice 1', -35.5],
  ['sprint_qualifying', 'Sprint Qualifying', -31.5],
  ['sprint', 'Sprint', -12],
  ['qualifying', 'Qualifying', -8],
  ['race', 'Race', 15],
];
const FEED_TYPES: Record<SessionType, string> = {
  practice: 'Practice',
  sprint_qualifying: 'Qualifying',
  qualifying: 'Qualifying',
  sprint: 'Race',
  race: 'Race',
};

type Story = Omit<RaceScript, 'laps' | 'sprint'>;

interface Venue {
  country: string;
  town: string;
  gmtOffset: string;
}

interface Round extends Venue {
  raceDay: string;
  layout: Layout;
  story: Story;
}

/** Every place here is fiction. */
const FEATURED_ROUND: Round = {
  country: 'Montara',
  town: 'Corvo Ridge',
  gmtOffset: '01:00:00',
  raceDay: '11-08',
  layout: LAYOUTS.ridge,
  story: { safetyCarAt: 0.28, retirementAt: 0.52, rainAt: 0.72 },
};
// prettier-ignore
const ROUNDS: readonly Round[] = [
  { country: 'Azura', town: 'Port Selene', gmtOffset: '02:00:00', raceDay: '09-13', layout: LAYOUTS.harbour,
    story: { virtualSafetyCarAt: 0.45 } },
  { country: 'Verdania', town: 'Elderwald', gmtOffset: '-04:00:00', raceDay: '09-27', layout: LAYOUTS.forest,
    story: { retirementAt: 0.35 } },
  { country: 'Sarabat', town: 'Amber Dunes', gmtOffset: '04:00:00', raceDay: '10-18', layout: LAYOUTS.desert,
    story: { safetyCarAt: 0.62 } },
  FEATURED_ROUND,
];
const NEXT_VENUE: Venue = { country: 'Lumeria', town: 'Lantern Bay', gmtOffset: '08:00:00' };

/** A session that the demo can run. */
export interface Fixture {
  info: SessionInfo;
  type: SessionType;
  layout: Layout;
  story: Story;
}

function meetingAt({ country, town }: Venue, key: number, name = `${country} Demo Grand Prix`): MeetingEntry {
  return {
    Key: key,
    Name: name,
    OfficialName: `FORMULA 1 ${name.toUpperCase()} ${DEMO_YEAR}`,
    Location: town,
    Number: key - FIRST_KEY + 1,
    Country: { Key: key, Code: country.slice(0, 3).toUpperCase(), Name: country },
    Circuit: { Key: key, ShortName: town },
  };
}

/** `raceDayMs` is local midnight, read as if it were UTC. */
function sessionAt(Meeting: MeetingEntry, Key: number, GmtOffset: string, raceDayMs: number, slot: Slot): SessionInfo {
  const [type, Name, hours] = slot;
  const startMs = raceDayMs + hours * HOUR_MS;
  const folder = (ms: number, name: string): string => `${plainDate(ms).slice(0, 10)}_${name.replaceAll(' ', '_')}/`;
  return {
    Meeting,
    Key,
    Type: FEED_TYPES[type],
    Name,
    StartDate: plainDate(startMs),
    EndDate: plainDate(startMs + (type === 'race' ? 2 : 1) * HOUR_MS),
    GmtOffset,
    Path: `${DEMO_YEAR}/${folder(raceDayMs, Meeting.Name)}${folder(startMs, Name)}`,
  };
}

function weekend(venue: Venue, key: number, raceDayMs: number): { info: SessionInfo; type: SessionType }[] {
  return (key === FEATURED.meetingKey ? SPRINT_WEEKEND : USUAL_WEEKEND).map((slot, index) => ({
    info: sessionAt(meetingAt(venue, key), key * 10 + index + 1, venue.gmtOffset, raceDayMs, slot),
    type: slot[0],
  }));
}

/** The archived sessions, oldest first. */
export const FIXTURES: readonly Fixture[] = ROUNDS.flatMap((round, index) =>
  weekend(round, FIRST_KEY + index, Date.parse(`${DEMO_YEAR}-${round.raceDay}`)).map((session) => ({
    ...session,
    layout: round.layout,
    story: round.story,
  })),
);

/** The next meeting is always on the first weekend that is still a day or more away. */
export function upcomingSessions(nowMs: number): SessionInfo[] {
  const earliestMs = (Math.floor(nowMs / DAY_MS) + 4) * DAY_MS;
  const sundayMs = earliestMs + ((7 - new Date(earliestMs).getUTCDay()) % 7) * DAY_MS;
  return weekend(NEXT_VENUE, FIRST_KEY + ROUNDS.length, sundayMs).map(({ info }) => ({ ...info, Path: undefined }));
}

/** The live race, at the featured circuit so that the archive has its map. Each running has its own key. */
export function liveFixture(running: number, startUtcMs: number): Fixture {
  const { Circuit } = meetingAt(FEATURED_ROUND, FEATURED.circuitKey);
  const meeting = {
    ...meetingAt(FEATURED_ROUND, LIVE_MEETING_KEY, 'Live Demo Grand Prix'),
    Number: undefined,
    Circuit,
  };
  const info = sessionAt(meeting, LIVE_MEETING_KEY * 10 + running, '00:00:00', startUtcMs, ['race', 'Race', 0]);
  return { info, type: 'race', layout: FEATURED_ROUND.layout, story: { ...FEATURED_ROUND.story, safetyCarAt: 0.1 } };
}
