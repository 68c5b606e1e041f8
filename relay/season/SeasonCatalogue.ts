import { DEMO_YEAR } from '../../stand-in/demo/identity';
import { readSessionInfo, sessionTypeOf } from '../../timing/feed/sessionInfo';
import { isRacing, sessionHeaderSchema, type SeasonId, type SessionHeader } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';
import { readJson } from '../archive/readJson';
import { savedSessionInfo } from '../archive/savedSessionInfo';
import type { Catalogue, OnAir, Source, Sources, Store, ViewerToken } from '../ports';
import { messageOf, type Log } from '../runtime/log';
import { assembleMeetings, type ListedMeeting } from './assemble';
import { coverageOf, type Coverage } from './coverage';
import { DAY_MS, HOUR_MS, MINUTE_MS, sessionKeyByStart } from './dates';
import { combinedProgress, patient, Remembered, type Asker, type Progress, type Recalled } from './Remembered';
import { readSeasonIndex, seasonIndexSchema, type SeasonIndex } from './seasonIndex';
import { FINALISING_MS, type Broadcast } from './sessionStatus';
import { unlistedSessions } from './unlistedSessions';

export interface CatalogueOptions {
  sources: Sources;
  store: Store;
  onAir: OnAir;
  log: Log;
  /** The sessions of the owner's iCalendar, if one was given. */
  calendar?: () => SessionHeader[];
}

export interface Listing extends Progress, Coverage {
  year: number;
  source: Source;
  meetings: ListedMeeting[];
  broadcast: Broadcast;
  /** The archive has just refused or failed to give its index. */
  archiveShut: boolean;
  hasIndex: boolean;
}

const withoutArchive = (session: SessionHeader): SessionHeader => ({ ...session, archivePath: null });
const startsIn = (year: number, { start }: SessionHeader): boolean => start.startsWith(`${year}-`);
const sessionsOf = ({ meetings }: Listing): SessionHeader[] => meetings.flatMap(({ sessions }) => sessions);

/** Joins the sport's index, a folder's contents, the built-in tables, the calendar and the live feed. */
export class SeasonCatalogue implements Catalogue {
  private readonly indexes: Remembered<SeasonIndex>;
  private readonly headers: Remembered<SessionHeader>;
  /** The last warning about each path, which is read again and again. */
  private readonly warnings = new Map<string, string>();

  constructor(private readonly options: CatalogueOptions) {
    this.indexes = new Remembered(options.store, seasonIndexSchema);
    this.headers = new Remembered(options.store, sessionHeaderSchema);
  }

  async findSession(season: SeasonId, sessionKey: number, token: ViewerToken): Promise<SessionHeader> {
    const find = (listing: Listing): SessionHeader | undefined =>
      sessionsOf(listing).find(({ key, start }) => key === sessionKey || sessionKeyByStart(start) === sessionKey);
    // What is held answers at once, so that opening a replay never waits for the index.
    const held = find(await this.list(season, { ...patient(token), heldOnly: true }));
    if (held?.archivePath && held.key !== sessionKeyByStart(held.start)) return held;

    const listing = await this.list(season, patient(token));
    const session = find(listing);
    if (session && (session.archivePath || !listing.failure)) return session;
    throw listing.failure ?? new Failure('unknown', `The ${season} season has no session ${sessionKey}.`);
  }

  async archivedSessions(season: SeasonId, token: ViewerToken): Promise<SessionHeader[]> {
    const listing = await this.list(season, patient(token));
    if (listing.archiveShut && !listing.hasIndex) throw listing.failure;
    return sessionsOf(listing).filter(({ archivePath }) => archivePath !== null);
  }

  async list(season: SeasonId, asker: Asker): Promise<Listing> {
    const nowMs = Date.now();
    const source = this.options.sources.of(season);
    const demo = season === 'demo';
    const year = demo ? DEMO_YEAR : season;

    let index = await this.index(source, year, asker);
    // An old index will do for an asker in a hurry, but with none there is nothing to show.
    if (index.pending && index.value === undefined) index = await this.index(source, year, patient(asker.token));
    const { sessions: indexed = [], unread = [] } = index.value ?? {};
    const indexedPaths = new Set(indexed.map(({ archivePath }) => archivePath));
    const unlisted = demo ? [] : unlistedSessions(year).filter(({ archivePath }) => !indexedPaths.has(archivePath));
    const savedPaths = await source.archive.sessionPaths?.(year);
    const paths = savedPaths ?? unlisted.flatMap(({ archivePath }) => archivePath ?? []);
    const archiveShut = index.failure !== null && !savedPaths;
    const next = { ...asker, heldOnly: asker.heldOnly || archiveShut };
    const found = await Promise.all(paths.map((path) => this.header(source, path, next)));

    // A folder has only what was saved; the sport's host has what its index lists, and what has not been denied.
    const denied = new Set(paths.filter((_, at) => found[at]?.value === null));
    const checked = (session: SessionHeader): SessionHeader => {
      const path = session.archivePath ?? '';
      return (savedPaths ? savedPaths.includes(path) : !denied.has(path)) ? session : withoutArchive(session);
    };
    const broadcast = this.options.onAir.current(source);
    const keyed = [...found.flatMap(({ value }) => value ?? []), ...indexed.map(checked)];
    if (broadcast && !demo && startsIn(year, broadcast.session)) {
      const justEnded = nowMs < Date.parse(broadcast.session.end) + FINALISING_MS;
      if (broadcast.streaming || justEnded) keyed.push(withoutArchive(broadcast.session));
    }
    const calendar = demo ? [] : (this.options.calendar?.() ?? []).filter((session) => startsIn(year, session));
    const planned = [...unlisted.map(checked), ...calendar];
    const meetings = assembleMeetings({ keyed, planned, announcedYear: demo ? null : year }, nowMs);
    const hasIndex = Boolean(index.value);
    const coverage = demo ? { fromStart: true, toEnd: true } : coverageOf(year, meetings, hasIndex, nowMs);
    if (unread.some(({ name }) => isRacing(sessionTypeOf(name, year)))) coverage.fromStart = false;
    return {
      year,
      source,
      meetings,
      broadcast,
      archiveShut,
      hasIndex,
      ...coverage,
      ...combinedProgress([index, ...found]),
    };
  }

  private index(source: Source, year: number, asker: Asker): Promise<Recalled<SeasonIndex>> {
    const path = `${year}/Index.json`;
    const stillGrows = source.id === 'demo' || year >= new Date().getUTCFullYear();
    const load = async (): Promise<SeasonIndex | null> => {
      const file = await readJson(source.archive, path, asker.token);
      if (file === null) return null;
      const index = readSeasonIndex(file, path);
      const [first, ...others] = index.unread;
      const more = others.length > 0 ? `, and ${others.length} more` : '';
      if (first) this.warn(path, `Skipped ${first.meetingName} ${first.name} in ${path}${more}. ${first.cause}.`);
      return index;
    };
    const maxAgeMs = (value: SeasonIndex | null): number => (stillGrows || !value ? MINUTE_MS : HOUR_MS);
    // The demo's next meeting moves with the date.
    return this.indexes.recall({ source, path, maxAgeMs, load, fleeting: source.id === 'demo' }, asker);
  }

  private header(source: Source, sessionPath: string, asker: Asker): Promise<Recalled<SessionHeader>> {
    const path = `${sessionPath}SessionInfo.json`;
    const load = async (): Promise<SessionHeader | null> => {
      const { archive } = source;
      const info = await (archive.sessionPaths
        ? savedSessionInfo(archive, sessionPath)
        : readJson(archive, path, asker.token));
      if (info === null && !archive.sessionPaths) return null;
      try {
        return { ...readSessionInfo(info), archivePath: sessionPath };
      } catch (error) {
        this.warn(path, `${sessionPath} is listed only if the index has it. ${messageOf(error)}.`);
        return null;
      }
    };
    const maxAgeMs = (value: SessionHeader | null): number => (value ? 30 * DAY_MS : HOUR_MS);
    return this.headers.recall({ source, path, maxAgeMs, load }, asker);
  }

  private warn(path: string, warning: string): void {
    if (this.warnings.get(path) !== warning) this.options.log.warn(warning);
    this.warnings.set(path, warning);
  }
}
