import type { SessionHeader, SessionType } from '../model/calendar';
import { classificationOf, withPointsPlaces } from './classification';
import type { Classification, FlagRecord, History, Outing, Stage, Tallies } from './model';
import { mostPoints, placesFromPoints, pointsByRules, sum } from './points';
import { Roster } from './Roster';
import { eachKind, NO_TALLIES, pointsGained, tallyFromFeed, tallyWith, totalOf, withEveryone } from './tallies';

export interface ScoringSession {
  session: SessionHeader;
  round: number | null;
  /** Null when nothing of it could be read. */
  record: FlagRecord | null;
}

export interface SeasonRecord {
  year: number;
  /** The races and sprints that have run, oldest first. */
  run: ScoringSession[];
  /** `run` has every one since the season began, read or not. */
  fromStart: boolean;
  /** Those still to run; null when that is unknown. */
  toRun: SessionType[] | null;
}

export interface Reckoning {
  history: History;
  /** By session key. */
  classifications: Map<number, Classification>;
}

/** The tables before a session, and how far they can be trusted. */
interface Opening {
  tallies: Tallies;
  official: boolean;
}

/** Goes through a season in order, settling each session by the figures with which the next one opens. */
class Reckoner {
  private readonly roster: Roster;
  private readonly stages: Stage[] = [];
  private readonly classifications = new Map<number, Classification>();
  private readonly raceOutings: Outing[] = [];
  private readonly roundOpenings = new Map<number, Tallies | null>();
  private everyRaceKnown: boolean;

  constructor(private readonly season: SeasonRecord) {
    this.roster = new Roster(season.run.map(({ record }) => record?.drivers ?? []));
    const opensWithPoints = season.run[0]?.record?.championship?.drivers.some((entry) => entry.currentPoints > 0);
    this.everyRaceKnown = season.fromStart && !opensWithPoints;
  }

  reckon(): Reckoning {
    this.season.run.forEach((scoring, at) => this.add(scoring, at));
    const { stages, roster, classifications } = this;
    const [drivers, teamColours] = [Object.fromEntries(roster.drivers), Object.fromEntries(roster.teamColours)];
    return { history: { stages, drivers, teamColours }, classifications };
  }

  private get latest(): Tallies {
    return this.stages.at(-1)?.after ?? NO_TALLIES;
  }

  private add(scoring: ScoringSession, at: number): void {
    const { session, round, record } = scoring;
    const opening = this.opening(at);
    if (!this.roundOpenings.has(session.meetingKey)) {
      this.roundOpenings.set(session.meetingKey, opening?.tallies ?? null);
    }
    const settled = this.settledTallies(scoring, at, opening);
    const predicted = this.feedTallies(at, 'predicted');
    const fromFeed = settled ?? predicted;

    const confirmed = opening && settled && pointsGained(opening.tallies.driver, settled.driver);
    const atFlag = opening && predicted && pointsGained(opening.tallies.driver, predicted.driver);
    const { classification, points } = this.classify(scoring, at, confirmed, atFlag, opening?.official ?? false);
    const outings = this.outings(at, classification, points);
    if (classification.rows.length > 0) this.classifications.set(session.key, classification);
    if (session.type === 'race') {
      this.raceOutings.push(...outings);
      this.everyRaceKnown &&= classification.rows.length > 0;
    }
    if (!fromFeed && !record?.wholeField) return;

    this.stages.push({
      sessionKey: session.key,
      meetingKey: session.meetingKey,
      meetingName: session.meetingName,
      circuitName: session.circuitName,
      round,
      type: session.type,
      basis: settled ? 'settled' : predicted ? 'provisional' : 'summed',
      // Without the whole list of sessions, one may be missing between this and the last.
      complete: fromFeed !== null || (opening !== null && this.season.fromStart),
      everyRaceKnown: this.everyRaceKnown,
      after: fromFeed
        ? this.withEntrants(fromFeed, at)
        : eachKind((kind) => tallyWith(this.latest[kind], kind, outings, this.raceOutings)),
      beforeRound: this.roundOpenings.get(session.meetingKey) ?? null,
      outings,
      toCome: this.toCome(at),
    });
  }

  private feedTallies(at: number, when: 'current' | 'predicted'): Tallies | null {
    const figures = this.season.run[at]?.record?.championship;
    if (!figures) return null;
    const teams = this.roster.teamsOf(figures.teams);
    const drivers = tallyFromFeed(figures.drivers, when, ({ id }) => this.roster.driverAt(at, id).code);
    return {
      // The feed may drop a driver who has left. It drops no team, so one that is gone only has another name.
      driver: withEveryone(drivers, this.latest.driver, []),
      constructor: tallyFromFeed(figures.teams, when, ({ id }) => teams.get(id) ?? id),
    };
  }

  private opening(at: number): Opening | null {
    const own = this.feedTallies(at, 'current');
    if (own) return { tallies: own, official: true };
    if (!this.season.run[at - 1]) return this.season.fromStart ? { tallies: NO_TALLIES, official: true } : null;
    const last = this.stages.at(-1);
    const adjoins = last?.complete && last.sessionKey === this.season.run[at - 1]?.session.key;
    return last && adjoins && last.after.constructor.length > 0 ? { tallies: last.after, official: false } : null;
  }

  /** The next session's opening figures, unless they hold more than this session could have paid. */
  private settledTallies({ session }: ScoringSession, at: number, opening: Opening | null): Tallies | null {
    const next = this.feedTallies(at + 1, 'current');
    if (!next) return null;
    if (!opening) return this.season.fromStart ? next : null;
    const paid = totalOf(next.driver) - totalOf(opening.tallies.driver);
    return paid > 0 && paid <= mostPoints(this.season.year, session.type, 'field') ? next : null;
  }

  /** Adds this session's pointless entrants, and drops those who first appear in the next one. */
  private withEntrants(tallies: Tallies, at: number): Tallies {
    const record = this.season.run[at]?.record;
    const drivers = (record?.drivers ?? []).map(({ number }) => this.roster.driverAt(at, number));
    const entrants = { driver: drivers.map(({ code }) => code), constructor: drivers.map(({ teamName }) => teamName) };
    const known = this.feedTallies(at, 'predicted') ?? this.latest;
    return eachKind((kind) => {
      // A table that is not published must not pass for one in which nobody has scored.
      if (tallies[kind].length === 0) return [];
      const seen = new Set([...known[kind].map(({ id }) => id), ...entrants[kind]]);
      const rows = tallies[kind].filter(({ id, points }) => points > 0 || drivers.length === 0 || seen.has(id));
      return withEveryone(rows, [], entrants[kind]);
    });
  }

  private classify(
    { session: { type }, record }: ScoringSession,
    at: number,
    confirmed: Map<string, number> | null,
    atFlag: Map<string, number> | null,
    officialOpening: boolean,
  ): { classification: Classification; points: Map<string, number> | null } {
    const { year } = this.season;
    const wholeField = record?.wholeField ?? false;
    const flagRows = (record?.rows ?? []).map((row) => ({
      ...row,
      driver: this.roster.driverAt(at, row.driver.number),
    }));
    const confirmedOrder = confirmed && placesFromPoints(year, type, confirmed);
    const order = confirmedOrder ?? (atFlag && !wholeField ? placesFromPoints(year, type, atFlag) : null);
    const entered = new Map(flagRows.map(({ driver }) => [driver.code, driver]));
    const scorers = order?.flatMap((id) => entered.get(id) ?? this.roster.drivers.get(id) ?? []);
    const rows = scorers ? withPointsPlaces(flagRows, scorers) : flagRows;

    const byRules = pointsByRules(year, type, flagRows, record?.scheduledLaps ?? null);
    const summed = wholeField ? new Map(flagRows.map(({ driver }, row) => [driver.code, byRules[row] ?? 0])) : null;
    const points = confirmedOrder ? confirmed : (atFlag ?? summed);
    const scored = rows.map((row) => ({ ...row, points: points && (points.get(row.driver.code) ?? 0) }));
    const classification = classificationOf(scored, wholeField, confirmedOrder !== null && officialOpening);
    // Points that fit no order may include an appeal over an earlier race, so they count only for want of others.
    return { classification, points: atFlag || !officialOpening ? points : (confirmed ?? points) };
  }

  private outings(at: number, { rows }: Classification, points: Map<string, number> | null): Outing[] {
    const entered = (this.season.run[at]?.record?.drivers ?? []).map(({ number }) => this.roster.driverAt(at, number));
    const drivers = new Map([...rows.map(({ driver }) => driver), ...entered].map((driver) => [driver.code, driver]));
    return [...drivers.values()].map(({ code, teamName }) => {
      const row = rows.find(({ driver }) => driver.code === code);
      return {
        driverId: code,
        teamId: teamName,
        position: row?.position ?? null,
        points: points && (points.get(code) ?? 0),
        retired: row?.retired ?? false,
      };
    });
  }

  private toCome(at: number): Stage['toCome'] {
    const { year, run, toRun, fromStart } = this.season;
    if (!toRun || !fromStart) return null;
    const types = [...run.slice(at + 1).map(({ session }) => session.type), ...toRun];
    return {
      driver: sum(types.map((type) => mostPoints(year, type, 'driver'))),
      constructor: sum(types.map((type) => mostPoints(year, type, 'constructor'))),
      races: types.filter((type) => type === 'race').length,
    };
  }
}

/** The championship after every race and sprint, and each one's corrected classification. */
export const reckonSeason = (season: SeasonRecord): Reckoning => new Reckoner(season).reckon();
