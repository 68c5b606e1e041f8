import { realpath, stat } from 'node:fs/promises';
import type { StandInOptions } from '../stand-in/server';
import { Failure } from '../timing/model/failure';
import { SPORT_ORIGIN } from './access/refusal';
import { FolderArchive } from './archive/FolderArchive';
import { HttpArchive } from './archive/HttpArchive';
import type { Limits } from './limits';
import type { Archive, Source, Sources } from './ports';
import { openDemoHost } from './runtime/demoHost';
import type { Log } from './runtime/log';
import { BUILD_ID } from './runtime/packageFiles';

export interface SourceOptions {
  /** A folder in the official layout, in place of the sport's host. */
  archive?: string;
  /** An origin that imitates the sport's host. */
  upstream?: string;
  /** Open on the demo season, and leave the sport's host alone. */
  demo?: boolean;
  demoSeason?: StandInOptions['demo'];
  ownerToken?: string;
}

export interface Surroundings {
  limits: Limits;
  log: Log;
  /** Aborted at shutdown. */
  stop: AbortSignal;
}

/** The demo's first answer for a session waits for its simulation. */
const DEMO_SILENCE_MS = 120_000;

const EMPTY_ARCHIVE: Archive = { read: async () => null, sessionPaths: async () => [] };

async function realSource(options: SourceOptions, { limits, log, stop }: Surroundings): Promise<Source> {
  const { archive: folder, upstream, demo, ownerToken } = options;
  if (folder !== undefined) {
    const facts = await stat(folder).catch(() => null);
    if (!facts?.isDirectory()) throw new Failure('badRequest', `The archive "${folder}" is not a folder.`);
    const archive = new FolderArchive(folder, limits, log);
    return { id: 'real', scope: await realpath(folder), archive, hubOrigin: null };
  }
  if (demo && upstream === undefined) return { id: 'real', scope: 'none', archive: EMPTY_ARCHIVE, hubOrigin: null };
  const { origin } = new URL(upstream ?? SPORT_ORIGIN);
  const archive = new HttpArchive(origin, { ownerToken, limits, stop });
  return { id: 'real', scope: origin, archive, hubOrigin: origin };
}

async function demoSource({ demoSeason }: SourceOptions, { limits, log, stop }: Surroundings): Promise<Source> {
  const origin = await openDemoHost(demoSeason, log, stop);
  const archive = new HttpArchive(origin, { limits: { ...limits, upstreamSilenceMs: DEMO_SILENCE_MS }, stop });
  // Another build may simulate another season.
  return { id: 'demo', scope: `demo ${BUILD_ID} ${JSON.stringify(demoSeason ?? {})}`, archive, hubOrigin: origin };
}

export async function openSources(options: SourceOptions, surroundings: Surroundings): Promise<Sources> {
  const real = await realSource(options, surroundings);
  const demo = await demoSource(options, surroundings);
  return { real, demo, of: (season) => (season === 'demo' ? demo : real) };
}
