import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readSeasonIndex } from '../../relay/season/seasonIndex';
import { ENTRANTS } from '../../stand-in/demo/world/entryList';
import { readFlagRecord } from './classification';
import type { StandingKind } from './model';
import { reckonSeason, type SeasonRecord } from './reckon';
import { driverShares, standingsAfter } from './standings';
import { madeUpSeason, NO_FIGURES, UNPUBLISHED, type Files, type RaceScript } from './testing/madeUpSeason';

function reckon(year: number, scripts: RaceScript[], more: Partial<SeasonRecord> = {}, edit?: (race: Files) => void) {
  const files = madeUpSeason(year, scripts);
  const run = readSeasonIndex(files[`${year}/Index.json`], '').sessions.map((session) => {
    const topics = UNPUBLISHED.without.map((topic) => [topic, files[`${session.archivePath}${topic}.json`]]);
    const keyframes = Object.fromEntries(topics);
    if (session.key === scripts.length) edit?.(keyframes);
    return { session, round: session.meetingKey - 100, record: readFlagRecord(session.type, keyframes) };
  });
  const { history, classifications } = reckonSeason({ year, run, fromStart: true, toRun: null, ...more });
  const table = (kind: StandingKind = 'driver', stage = history.stages.length - 1) =>
    standingsAfter(history, stage, kind);
  return {
    stages: history.stages,
    table,
    top: (count: number, kind?: StandingKind, stage?: number) =>
      table(kind, stage)
        .slice(0, count)
        .map(({ id, points }) => `${id} ${points}`)
        .join(', '),
    row: (id: string) => [...table(), ...table('constructor')].find((row) => row.id === id)!,
    result: (sessionKey: number) => classifications.get(sessionKey)!,
  };
}

const changed = (changes: Record<string, object>) => ENTRANTS.map((it) => ({ ...it, ...changes[it.code] }));
const teamOf = (code: string) => ENTRANTS.find((it) => it.code === code)!.team;
const codes = ({ rows }: { rows: any[] }, count: number) =>
  rows
    .slice(0, count)
    .map(({ driver }) => driver.code)
    .join(' ');

describe('with the feed’s figures', () => {
  it('settles each race by the next, and counts a weekend’s movement and gains with its sprint', () => {
    const season = reckon(2025, [{}, { sprint: true, flag: 'DAH' }, { flag: 'DAH FEN QUI YUM' }]);
    expect(season.stages.map(({ basis }) => basis)).toEqual(['settled', 'settled', 'provisional']);
    expect([1, 2, 3].map((key) => season.result(key).settled)).toEqual([true, true, false]);
    expect(season.row('DAH')).toMatchObject({ position: 1, points: 48, movement: 2, gained: 33, wins: 1, podiums: 2 });
    expect(season.row('MAR')).toMatchObject({ position: 2, movement: -1, gapToLeader: 6, afterMeetingKey: 102 });
    expect(season.row('Kestrel')).toMatchObject({ points: 81, podiums: 3, teamColour: '#FF7A1A' });
    expect(season.top(2, 'driver', 1)).toBe('MAR 32, QUI 24');
  });

  it('keeps a disqualified winner in the result, and hands on the win', () => {
    const atFlag = reckon(2025, [{ disqualified: 'MAR' }]).result(1);
    expect([codes(atFlag, 3), atFlag.settled]).toEqual(['MAR QUI DAH', false]);

    const season = reckon(2025, [{ disqualified: 'MAR' }, {}]);
    const { rows, settled } = season.result(1);
    expect([codes({ rows }, 11), settled]).toEqual(['QUI DAH YUM FEN OKE WIN BEL TAR ESC UJV MAR', true]);
    expect(rows[1]).toMatchObject({ position: 2, flagPosition: 3, gap: '+1.000', points: 18 });
    expect(rows[10]).toMatchObject({ position: null, flagPosition: 1, penalised: true, points: 0 });
    expect([season.row('MAR').wins, season.row('QUI').wins]).toEqual([1, 1]);
  });

  it('takes a late appeal into the tables, without rewriting the race that it follows', () => {
    const season = reckon(2025, [{}, { flag: 'FEN', adjusted: { FEN: 5, DAH: -3, YUM: -2 } }, {}]);
    expect(season.top(2, 'driver', 1)).toBe('MAR 43, FEN 40');
    expect([codes(season.result(2), 5), season.result(2).settled]).toEqual(['FEN MAR QUI DAH YUM', false]);
    expect(season.stages[1].outings.find(({ driverId }) => driverId === 'FEN')?.points).toBe(25);
  });

  it.each([
    ['a fastest-lap point', 2023, [25, 19, 15, 12, 10, 8, 6, 4, 2, 1], true],
    ['that point for tenth, which reads as ninth', 2023, [25, 18, 15, 12, 10, 8, 6, 4, 2, 2], false],
    ['points on no scale', 2025, [25, 19, 14, 12, 10, 8, 6, 4, 2, 1], false],
    ['half points', 2021, [12.5, 9, 7.5, 6, 5, 4, 3, 2, 1, 0.5], true],
    ['a shortened race', 2026, [13, 10, 8, 6, 5, 4, 3, 2, 1], true],
  ])('corrects a race only when the points fit in one way: %s', (_, year, scale, fits) => {
    const season = reckon(year, [{ scale, disqualified: 'MAR' }, {}]);
    expect([codes(season.result(1), 1), season.result(1).settled]).toEqual([fits ? 'QUI' : 'MAR', fits]);
    expect(season.top(1, 'driver', 0)).toBe(`QUI ${scale[0]}`);
  });

  it('keeps the feed’s order in a tie, and lists those whom it leaves out or does not rank', () => {
    const { table } = reckon(2025, [{}, { flag: 'QUI' }], {}, ({ ChampionshipPrediction: { Drivers } }) => {
      [Drivers[7].PredictedPosition, Drivers[21].PredictedPosition] = [2, 1];
      Drivers[8].PredictedPosition = '-';
      delete Drivers[86];
    });
    expect(table().slice(0, 2)).toMatchObject([
      { id: 'QUI', points: 43 },
      { id: 'MAR', points: 43 },
    ]);
    expect(table().slice(20)).toMatchObject([
      { id: 'UJV', ranked: false, movement: null },
      { id: 'VAU', points: 0 },
    ]);
  });

  it('shows no constructors’ table where the figures have none', () => {
    const season = reckon(2025, [{}, {}], {}, (race) => delete race.ChampionshipPrediction.Teams);
    expect([season.top(1), season.table('constructor')]).toEqual(['MAR 50', []]);
  });

  it('works out an unpublished race from the figures around it, and confirms neither it nor the one before', () => {
    const season = reckon(2025, [{}, { ...UNPUBLISHED, flag: 'OKE BEL' }, {}]);
    expect(codes(season.result(2), 3)).toBe('OKE BEL MAR');
    expect([season.result(1).settled, season.result(2).settled, season.result(2).wholeField]).toEqual([
      false,
      false,
      false,
    ]);
  });

  it('says that wins are undercounted after a gap, or when the first race listed opens with points', () => {
    const gap = reckon(2025, [{}, UNPUBLISHED, UNPUBLISHED, {}]);
    expect([gap.top(1), gap.row('MAR').wins, gap.stages.at(-1)?.everyRaceKnown]).toEqual(['MAR 100', 2, false]);
    const late = reckon(2025, [{}], {}, (race) => (race.ChampionshipPrediction.Drivers[7].CurrentPoints = 10));
    expect(late.stages[0].everyRaceKnown).toBe(false);
  });

  it('recovers the points places after any disqualification', () => {
    const order = fc.shuffledSubarray(
      ENTRANTS.map(({ code }) => code),
      { minLength: 22 },
    );
    const race = fc.property(order, fc.nat(21), fc.boolean(), (flag, out, sprint) => {
      const scorers = flag.filter((_, place) => place !== out).slice(0, sprint ? 8 : 10);
      const result = reckon(2025, [{ flag: flag.join(' '), disqualified: flag[out], sprint }, {}]).result(1);
      expect([codes(result, scorers.length), result.rows.length]).toEqual([scorers.join(' '), 22]);
    });
    fc.assert(race, { seed: 6, numRuns: 40 });
  });
});

describe('added up by the year’s rules', () => {
  it.each([
    [2018, { fastest: 'QUI' }, 'MAR 25, QUI 18, DAH 15, YUM 12'],
    [2019, { fastest: 'QUI' }, 'MAR 25, QUI 19, DAH 15, YUM 12'],
    [2025, { fastest: 'QUI' }, 'MAR 25, QUI 18, DAH 15, YUM 12'],
    [2021, { laps: 3, fastest: 'QUI' }, 'MAR 12.5, QUI 9, DAH 7.5, YUM 6'],
    [2021, { sprint: true }, 'MAR 3, QUI 2, DAH 1, YUM 0'],
    [2022, { sprint: true, fastest: 'QUI' }, 'MAR 8, QUI 7, DAH 6, YUM 5'],
    [2022, { laps: 31 }, 'MAR 25, QUI 18, DAH 15, YUM 12'],
    [2023, { laps: 31 }, 'MAR 19, QUI 14, DAH 12, YUM 10'],
    [2023, { laps: 5 }, 'MAR 6, QUI 4, DAH 3, YUM 2'],
    [2025, { retired: { QUI: 54, DAH: 53 } }, 'MAR 25, QUI 18, YUM 12, FEN 10'],
  ])('%i, %j', (year, script, expected) => {
    const season = reckon(year, [{ ...script, ...NO_FIGURES }]);
    expect(season.top(4)).toBe(expected);
    expect(season.stages[0]).toMatchObject({ basis: 'summed', complete: true });
  });

  it('pays no fastest lap outside the points, and breaks ties by best finishes', () => {
    const season = reckon(2024, [NO_FIGURES, { ...NO_FIGURES, flag: 'OKE MAR QUI' }]);
    expect([season.top(3), season.row('VAU').points]).toEqual(['MAR 43, OKE 33, QUI 33', 0]);
  });

  it('is incomplete from a gap on, and names no champion, until the feed’s figures take over', () => {
    const season = reckon(2019, [NO_FIGURES, UNPUBLISHED, NO_FIGURES, NO_FIGURES, {}], { toRun: [] });
    expect(season.stages.map(({ complete }) => complete)).toEqual([true, false, true, true]);
    expect([season.table('driver', 1)[0].title, season.top(1)]).toEqual([null, 'MAR 125']);
    expect(reckon(2018, [{}, NO_FIGURES], { fromStart: false }).stages[1].complete).toBe(false);
  });
});

describe.each([
  ['the feed’s figures', {}],
  ['our own sums', NO_FIGURES],
])('changes of seat, by %s', (_, basis) => {
  const seasonOf = (...scripts: RaceScript[]) =>
    reckon(
      2025,
      scripts.map((script) => ({ ...script, ...basis })),
    );

  it('gives one row to a substitute who races under two numbers, and keeps the driver replaced', () => {
    const substitute = { code: 'SUB', firstName: 'Sam', lastName: 'Subb' };
    const season = seasonOf(
      {},
      { entrants: changed({ QUI: { ...substitute, number: '38' } }) },
      { entrants: changed({ ESC: { ...substitute, number: '50' } }) },
    );
    expect(season.table('driver', 0)).toHaveLength(22);
    expect(season.table()).toHaveLength(23);
    expect(season.row('SUB')).toMatchObject({ name: 'Sam Subb', points: 19, teamName: 'Ironbark' });
    expect(season.row('ESC')).toMatchObject({ name: 'Nilo Escavar', points: 2, gained: 0 });
    expect(driverShares(season.stages, 'Kestrel').map(Object.values).join(' ')).toBe('MAR,75 QUI,36 SUB,18');
  });

  it('leaves a team the points of a driver who moves', () => {
    const season = seasonOf({}, { entrants: changed({ QUI: { team: teamOf('ESC') }, ESC: { team: teamOf('QUI') } }) });
    expect(season.table('driver', 0)[1].teamName).toBe('Kestrel');
    expect(season.row('QUI')).toMatchObject({ points: 36, teamName: 'Ironbark', teamColour: '#3FAE5A' });
    expect([season.row('Kestrel').points, season.row('Ironbark').points]).toEqual([69, 23]);
  });

  it('keeps one row for a team that is renamed', () => {
    const team = { ...teamOf('MAR'), name: 'Merlin' };
    const season = seasonOf({}, { entrants: changed({ MAR: { team }, QUI: { team } }) });
    expect(season.table('constructor')).toHaveLength(11);
    expect(season.row('Merlin')).toMatchObject({ points: 86, gained: 43, wins: 2 });
  });

  it('fills a bare entry from the race before', () => {
    const season = reckon(2025, [basis, basis], {}, (race) => (race.DriverList[7] = { RacingNumber: '7' }));
    expect([season.top(1), season.top(1, 'constructor')]).toEqual(['MAR 50', 'Kestrel 86']);
  });
});

describe('the title', () => {
  const titles = (scripts: RaceScript[], toRun: SeasonRecord['toRun'], kind?: StandingKind) =>
    reckon(2025, scripts, { toRun })
      .table(kind)
      .slice(0, 4)
      .map(({ title }) => title);

  it('is open to those whom the points left can lift to the top', () => {
    expect(titles([{}, {}, {}], ['race'])).toEqual(['contender', 'contender', 'out', 'out']);
    expect(titles([{}, {}, {}], ['sprint', 'race'])).toEqual(['contender', 'contender', 'contender', 'out']);
    expect(titles([{}, {}, {}], ['race'], 'constructor')).toEqual(['champion', 'out', 'out', 'out']);
    expect(reckon(2024, [{}], { toRun: ['sprint', 'race'] }).stages[0].toCome).toEqual({
      driver: 34,
      constructor: 59,
      races: 1,
    });
  });

  it('is clinched when a rival can only draw level, with fewer wins', () => {
    expect(titles([{ scale: [15] }, { scale: [10] }], ['race'])[0]).toBe('champion');
    expect(titles([{ scale: [25] }], ['race'])[1]).toBe('contender');
  });

  it('goes unsaid when the rounds left are unknown', () =>
    expect(titles([{}], null)).toEqual([null, null, null, null]));
});
