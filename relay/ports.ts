import type { ZodType } from 'zod';
import type { SeasonId, SessionHeader } from '../timing/model/calendar';
import type { ReplayManifest } from '../timing/replay/manifest';
import type { Chunk } from '../timing/replay/chunk';

/** The bearer token that a viewer sent with this request, if any. Never log or store it. */
export type ViewerToken = string | null;

/** The sport's static archive, or a folder laid out like it. Refusals are thrown as `Failure`s. */
export interface Archive {
  /** The file at a path under `static/`, or null when it is not published. */
  read(path: string, token: ViewerToken): Promise<Buffer | null>;
  /** Folders only: the paths of the sessions that are there for a year. */
  sessionPaths?(year: number): Promise<string[]>;
  /** Folders only: a text that changes when any of a session's files does. */
  stamp?(sessionPath: string): Promise<string>;
}

/** Where a season's data comes from. The demo has its own, so that it never mixes with real data. */
export interface Source {
  id: 'real' | 'demo';
  /** Names the host or folder behind it. Every stored key holds it, so that one's data is never served as another's. */
  scope: string;
  archive: Archive;
  /** The origin that serves `/signalrcore`; null with `--archive`. */
  hubOrigin: string | null;
}

export interface Sources {
  real: Source;
  demo: Source;
  of(season: SeasonId): Source;
}

/** Small values that outlive the relay. */
export interface Store {
  /** Null when the value is absent, damaged, of another format version or not what the schema describes. */
  read<T>(key: string, schema: ZodType<T>): Promise<T | null>;
  /** Never rejects: a value that cannot be kept is worked out again next time. */
  write(key: string, value: unknown): Promise<void>;
}

/** Knows which sessions exist. */
export interface Catalogue {
  /** Throws an `unknown` failure for a key that the season does not have. */
  findSession(season: SeasonId, sessionKey: number, token: ViewerToken): Promise<SessionHeader>;
  /** The archived sessions of a season, oldest first. Throws the archive's refusal when no index is held. */
  archivedSessions(season: SeasonId, token: ViewerToken): Promise<SessionHeader[]>;
}

/** Sessions turned into chunks, prepared on first use. */
export interface Replays {
  manifest(season: SeasonId, sessionKey: number, token: ViewerToken): Promise<ReplayManifest>;
  chunk(season: SeasonId, sessionKey: number, index: number, token: ViewerToken): Promise<Chunk>;
}

/** What the live hub is carrying, for the calendar's statuses. */
export interface OnAir {
  /** `streaming` is false for the leftover state that the hub serves between sessions. */
  current(source: Source): { session: SessionHeader; streaming: boolean } | null;
}
