import { setMaxListeners } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { Failure } from '../timing/model/failure';
import { CIRCUIT_STORE_VERSION } from './circuit/CircuitAtlas';
import { circuitRoutes } from './circuit/circuitRoutes';
import { createApp } from './http/createApp';
import { serveWebApp } from './http/webApp';
import { LIMITS, type Limits } from './limits';
import type { LiveLimits } from './live/limits';
import { createLiveRelay } from './live/liveRelay';
import { Preparer } from './replay/Preparer';
import { RadioClips } from './replay/RadioClips';
import { ReplayLibrary } from './replay/ReplayLibrary';
import { replayRoutes } from './replay/routes';
import { SILENT, type Log } from './runtime/log';
import { VERSION, WEB_APP_DIR } from './runtime/packageFiles';
import { openSeasons } from './season/seasons';
import { openSources, type SourceOptions, type Surroundings } from './sources';
import { DiskCache } from './store/DiskCache';
import { JsonStore } from './store/JsonStore';

export interface RelayOptions extends SourceOptions {
  dataDir: string;
  /** 0, the default, takes a free port. */
  port?: number;
  host?: string;
  /** Names, beyond this machine's own, under which the relay is reached. */
  allowedHosts?: string[];
  /** An iCalendar file or address with the times of future sessions. */
  calendar?: string;
  webDir?: string;
  limits?: Partial<Limits>;
  liveLimits?: Partial<LiveLimits>;
  log?: Log;
}

export interface Relay {
  /** Where this machine reaches it. */
  origin: string;
  close(): Promise<void>;
}

async function addRoutes(app: FastifyInstance, options: RelayOptions, surroundings: Surroundings): Promise<void> {
  const { limits, log, stop } = surroundings;
  const { dataDir, calendar } = options;
  const sources = await openSources(options, surroundings);
  const disk = new DiskCache(join(dataDir, 'sessions'), limits.cacheBytes, log);
  await disk.tidy();

  const { onAir, routes: liveRoutes } = createLiveRelay({ sources, dataDir, log, limits: options.liveLimits });
  const { catalogue, routes: seasonRoutes } = await openSeasons({ sources, onAir, dataDir, calendar, log });
  const preparer = new Preparer(limits, log, stop);
  const replays = new ReplayLibrary({ sources, catalogue, preparer, disk, limits, log });
  const radio = new RadioClips({ sources, catalogue, onAir, replays, disk });
  const circuits = new JsonStore(dataDir, 'circuits', CIRCUIT_STORE_VERSION, log);

  app.get('/healthz', async () => ({ status: 'ok', version: VERSION, demo: options.demo ?? false }));
  app.register(seasonRoutes);
  app.register(replayRoutes, { replays, radio });
  app.register(circuitRoutes, { sources, catalogue, replays, store: circuits });
  app.register(liveRoutes);
  await serveWebApp(app, options.webDir ?? WEB_APP_DIR);
}

function originOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Serves the API and the web app on one port. */
export async function startRelay(options: RelayOptions): Promise<Relay> {
  const { host = '127.0.0.1', port = 0, allowedHosts = [], log = SILENT } = options;
  const limits = { ...LIMITS, ...options.limits };
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const app = await createApp([host, ...allowedHosts], limits, log);
  async function close(): Promise<void> {
    const closed = app.close();
    stopping.abort(new Failure('internal', 'The relay is shutting down.'));
    await closed;
  }

  try {
    await addRoutes(app, options, { limits, log, stop: stopping.signal });
    await app.listen({ host, port });
  } catch (error) {
    await close();
    throw error;
  }
  return { origin: originOf(app.server.address() as AddressInfo), close };
}
