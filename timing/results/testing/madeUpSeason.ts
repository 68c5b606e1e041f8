import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { announcedRaces } from '../../../relay/season/announcedRaces';
import { addDays } from '../../../relay/season/dates';
import { ENTRANTS, type Entrant } from '../../../stand-in/demo/world/entryList';

/** A race of the demo's drivers. Left alone, they finish MAR QUI DAH YUM FEN OKE WIN BEL TAR ESC, then UJV RAV… */
export interface RaceScript {
  /** It shares a weekend with the race that follows. */
  sprint?: boolean;
  /** The codes of the first over the line. */
  flag?: string;
  /** What each place pays, if not the usual. */
  scale?: number[];
  /** After the flag, so only the next race's figures show it. */
  disqualified?: string;
  /** Further points that the next race's figures show, by code. */
  adjusted?: Record<string, number>;
  fastest?: string;
  /** Of a scheduled 60. */
  laps?: number;
  /** The laps run, by code. */
  retired?: Record<string, number>;
  entrants?: readonly Entrant[];
  /** The topics that are not published. */
  without?: string[];
}

export type Files = Record<string, any>;

export const NO_FIGURES = { without: ['ChampionshipPrediction'] };
export const UNPUBLISHED = { without: ['DriverList', 'TimingData', 'LapCount', 'ChampionshipPrediction'] };

const byNumber = (order: readonly Entrant[], value: (entrant: Entrant, place: number) => object) =>
  Object.fromEntries(order.map((entrant, place) => [entrant.number, value(entrant, place)]));

class Table {
  private points = new Map<string, number>();

  constructor(private readonly idOf: (entrant: Entrant) => string) {}

  /** The figures at the flag. The table then moves on to what was awarded. */
  run(atFlag: [Entrant, number][], awarded: [Entrant, number][]) {
    const before = this.points;
    const plus = (scores: [Entrant, number][]) =>
      scores.reduce(
        (sum, [who, more]) => sum.set(this.idOf(who), (sum.get(this.idOf(who)) ?? 0) + more),
        new Map(before),
      );
    const place = (table: Map<string, number>, id: string) =>
      [...table].sort((a, b) => b[1] - a[1]).findIndex(([other]) => other === id) + 1;
    const predicted = plus(atFlag);
    this.points = plus(awarded);
    return Object.fromEntries(
      [...predicted].map(([id, PredictedPoints]) => [
        id,
        {
          CurrentPosition: place(before, id),
          CurrentPoints: before.get(id) ?? 0,
          PredictedPosition: place(predicted, id),
          PredictedPoints,
        },
      ]),
    );
  }
}

/** A season's index and keyframe files, by path, with a race every week from 1 March. Round 24 is in Abu Dhabi. */
export function madeUpSeason(year: number, scripts: RaceScript[]): Files {
  const files: Files = {};
  const Meetings: any[] = [];
  const venues = announcedRaces(2027).map(({ venue }) => venue);
  const [drivers, teams] = [new Table(({ number }) => number), new Table(({ team }) => String(team.garage))];

  scripts.forEach((script, at) => {
    const { sprint, entrants = ENTRANTS, laps = 60, retired = {}, adjusted = {} } = script;
    const round = scripts.slice(0, at).filter((earlier) => !earlier.sprint).length + 1;
    const venue = venues[round - 1]!;
    const Meeting = {
      Key: 100 + round,
      Name: venue.meetingName,
      Country: { Name: venue.country },
      Circuit: { Key: venue.circuitKey, ShortName: venue.circuitName },
    };
    const raceDay = addDays(`${year}-03-01`, 7 * (round - 1));
    const day = addDays(raceDay, sprint ? -1 : 0);
    const Name = !sprint ? 'Race' : year === 2021 ? 'Sprint Qualifying' : 'Sprint';
    const Path = `${year}/${raceDay}_${Meeting.Name}/${day}_${Name}/`.replaceAll(' ', '_');
    const times = { StartDate: `${day}T15:00:00`, EndDate: `${day}T17:00:00`, GmtOffset: '00:00:00' };
    const session = { Key: at + 1, Name, ...times, Path };
    (Meetings[round - 1] ??= { ...Meeting, Sessions: [] }).Sessions.push(session);

    const leading = (script.flag?.split(' ') ?? []).map((code) => entrants.find((it) => it.code === code)!);
    const order = [...new Set([...leading, ...entrants])];
    const scale = script.scale ?? (sprint ? [8, 7, 6, 5, 4, 3, 2, 1] : [25, 18, 15, 12, 10, 8, 6, 4, 2, 1]);
    const atFlag = order.map((entrant, place): [Entrant, number] => [entrant, scale[place] ?? 0]);
    const awarded = order
      .filter(({ code }) => code !== script.disqualified)
      .map((entrant, place): [Entrant, number] => [entrant, (scale[place] ?? 0) + (adjusted[entrant.code] ?? 0)]);
    const teamFigures = teams.run(atFlag, awarded);
    const topics = {
      SessionInfo: { ...session, Meeting },
      DriverList: byNumber(order, ({ code, firstName, lastName, team }) => ({
        Tla: code,
        FirstName: firstName,
        LastName: lastName,
        TeamName: team.name,
        TeamColour: team.colour,
      })),
      TimingData: {
        Lines: byNumber(order, ({ code }, place) => ({
          Position: String(place + 1),
          NumberOfLaps: retired[code] ?? laps,
          Retired: code in retired,
          GapToLeader: place === 0 ? '' : `+${place}.000`,
          BestLapTime: { Value: code === (script.fastest ?? order.at(-1)!.code) ? '1:29.000' : '1:30.000', Lap: 2 },
        })),
      },
      LapCount: { CurrentLap: laps, TotalLaps: 60 },
      ChampionshipPrediction: {
        Drivers: drivers.run(atFlag, awarded),
        // Entrants are named with their engine, which here is another team's.
        Teams: Object.fromEntries(order.map(({ team }) => [`${team.name} Vermiglio`, teamFigures[team.garage]])),
      },
    };
    for (const [topic, keyframe] of Object.entries(topics)) {
      if (!script.without?.includes(topic)) files[`${Path}${topic}.json`] = keyframe;
    }
  });
  return { ...files, [`${year}/Index.json`]: { Year: year, Meetings } };
}

/** 24 rounds, six of them with a sprint. MAR clinches the title before the end. */
export const LONG_SEASON: RaceScript[] = Array.from({ length: 24 }, (_, round) => [
  ...(round % 4 === 1 ? [{ sprint: true, flag: 'FEN DAH' }] : []),
  { flag: ['MAR DAH FEN', 'DAH MAR YUM BEL', 'MAR FEN OKE RAV'][round % 3] },
]).flat();

/** Writes the files into a new temporary folder, for `--archive`. */
export function saveArchive(files: Files): string {
  const folder = mkdtempSync(join(tmpdir(), 'season-'));
  for (const [path, value] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), JSON.stringify(value));
  }
  return folder;
}
