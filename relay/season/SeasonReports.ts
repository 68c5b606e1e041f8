import { isoTime } from '../../timing/feed/values';
import { findMeeting, isRacing, isTesting } from '../../timing/model/calendar';
import type { Meeting, Season, SeasonId, Session, SessionType } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';
import { calledOff } from '../../timing/results/calledOff';
import { classificationOf } from '../../timing/results/classification';
import type { Classification, StandingsReport } from '../../timing/results/model';
import { reckonSeason, type Reckoning, type ScoringSession } from '../../timing/results/reckon';
import { standingsAfter, type Standing } from '../../timing/results/standings';
import type { ViewerToken } from '../ports';
import { lacksRace } from './coverage';
import { dayOf } from './dates';
import type { FlagRecords } from './FlagRecords';
import { combinedProgress, patient, type Asker, type Progress } from './Remembered';
import type { Listing, SeasonCatalogue } from './SeasonCatalogue';
import { liveSession, sessionStatus } from './sessionStatus';

export interface Standings extends StandingsReport {
  drivers: Standing[];
  constructors: Standing[];
  provisional: boolean;
}

interface Survey extends Progress, Reckoning {
  listing: Listing;
  meetings: Meeting[];
  run: ScoringSession[];
}

const bodyOf = (failure: Failure | null): Season['failure'] =>
  failure && { code: failure.code, message: failure.message };

function withStatuses({ meetings, broadcast, fromStart }: Listing, cancelledKeys: number[] = []): Meeting[] {
  const rounds = meetings.filter(({ key, name }) => fromStart && !isTesting(name) && !cancelledKeys.includes(key));
  return meetings.map((meeting) => ({
    ...meeting,
    round: rounds.indexOf(meeting) + 1 || null,
    cancelled: cancelledKeys.includes(meeting.key),
    sessions: meeting.sessions.map((session) => ({
      ...session,
      status: sessionStatus(session, broadcast, Date.now()),
    })),
    podium: null,
  }));
}

/** A calendar of races alone hides the sprints. A weekend with more than one practice has none. */
function mayScoreMore(meeting: Meeting): boolean {
  const ofType = (wanted: SessionType): Session[] => meeting.sessions.filter(({ type }) => type === wanted);
  const timetabled = ofType('sprint').length > 0 || ofType('practice').length > 1;
  return lacksRace(meeting) || (ofType('race')[0]?.status === 'upcoming' && !timetabled);
}

function missingFrom({ listing, meetings }: Survey): Season['missing'] {
  if (!listing.fromStart) return 'index';
  const today = dayOf(Date.now());
  const stopsShort = !listing.toEnd && today > `${listing.year}-12-31`;
  const lastRun = meetings.findLast(({ endDate }) => endDate < today);
  return stopsShort || (lastRun && lacksRace(lastRun)) ? 'laterRounds' : null;
}

/** The answers to the season calls. */
export class SeasonReports {
  constructor(
    private readonly catalogue: SeasonCatalogue,
    private readonly records: FlagRecords,
  ) {}

  async season(season: SeasonId, asker: Asker): Promise<Season> {
    const survey = await this.survey(season, asker);
    const { listing, classifications } = survey;
    const meetings = survey.meetings.map((meeting) => {
      const race = meeting.sessions.find(({ type }) => type === 'race');
      const result = race && classifications.get(race.key);
      const drivers = result?.rows.slice(0, 3).map(({ driver }) => driver) ?? [];
      return { ...meeting, podium: result ? { drivers, settled: result.settled } : null };
    });
    return {
      year: listing.year,
      meetings,
      fetchedAt: isoTime(Date.now()),
      onAir: liveSession(listing.broadcast, Date.now()),
      missing: missingFrom(survey),
      pending: survey.pending,
      failure: bodyOf(survey.failure),
    };
  }

  async meeting(season: SeasonId, meetingKey: number, token: ViewerToken): Promise<Meeting> {
    const { meetings, missing, failure } = await this.season(season, patient(token));
    const meeting = findMeeting(meetings, meetingKey);
    if (meeting) return meeting;
    if (missing && failure) throw new Failure(failure.code, failure.message);
    throw new Failure('unknown', `The ${season} season has no meeting ${meetingKey}.`);
  }

  async standings(season: SeasonId, token: ViewerToken): Promise<Standings> {
    const survey = await this.survey(season, patient(token));
    const { history, run, classifications } = survey;
    const last = history.stages.at(-1);
    const upToDate = last?.sessionKey === run.at(-1)?.session.key && missingFrom(survey) === null;
    return {
      drivers: standingsAfter(history, history.stages.length - 1, 'driver'),
      constructors: standingsAfter(history, history.stages.length - 1, 'constructor'),
      provisional: last !== undefined && last.basis !== 'settled',
      complete: upToDate && (last?.complete ?? true),
      missing: run.map(({ session }) => session).filter(({ key }) => !classifications.has(key)),
      failure: bodyOf(survey.failure),
      history,
    };
  }

  async result(season: SeasonId, sessionKey: number, token: ViewerToken): Promise<Classification> {
    const session = await this.catalogue.findSession(season, sessionKey, token);
    const { source } = await this.catalogue.list(season, { ...patient(token), heldOnly: true });
    const { value: record, failure } = await this.records.of(source, session, patient(token));
    const corrected = isRacing(session.type)
      ? (await this.survey(season, patient(token))).classifications.get(session.key)
      : undefined;
    if (corrected) return corrected;
    if (record?.rows.length) return classificationOf(record.rows, record.wholeField, false);
    throw failure ?? new Failure('notPublished', `No result is published for session ${sessionKey}.`);
  }

  /** Throws only when a refusal leaves nothing to show. */
  private async survey(season: SeasonId, asker: Asker): Promise<Survey> {
    const listing = await this.catalogue.list(season, asker);
    if (listing.failure && listing.meetings.length === 0) throw listing.failure;
    const scoring = withStatuses(listing).flatMap(({ sessions }) => sessions.filter(({ type }) => isRacing(type)));
    const past = scoring.filter(({ status }) => status !== 'upcoming' && status !== 'live');
    const next = { ...asker, heldOnly: listing.archiveShut };
    const recalled = await Promise.all(past.map((session) => this.records.of(listing.source, session, next)));
    const read = past.map((session, at) => ({ session, record: recalled[at]?.value ?? null }));

    const neverRun = calledOff(read);
    const cancelledKeys = neverRun.flatMap(({ type, meetingKey }) => (type === 'race' ? meetingKey : []));
    const meetings = withStatuses(listing, cancelledKeys);
    const run = read
      .filter(({ session }) => !neverRun.includes(session))
      .map((entry) => ({ ...entry, round: findMeeting(meetings, entry.session.meetingKey)?.round ?? null }));
    const toRun = scoring.filter((session) => !past.includes(session)).map(({ type }) => type);
    const restKnown = listing.toEnd && !meetings.some(mayScoreMore);
    const { year, fromStart } = listing;
    const reckoning = reckonSeason({ year, run, fromStart, toRun: restKnown ? toRun : null });
    return { listing, meetings, run, ...reckoning, ...combinedProgress([listing, ...recalled]) };
  }
}
