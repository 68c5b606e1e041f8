import { stat } from 'node:fs/promises';
import fastify from 'fastify';
import { parseInput, tokenOf } from '../relay/http/request';
import { Failure, FAILURE_STATUS } from '../timing/model/failure';
import { archiveRoutes } from './archive/archiveRoutes';
import { FolderSeason } from './archive/FolderSeason';
import { calendarFile } from './calendar';
import { DemoSeason, type DemoOptions } from './demo/DemoSeason';
import { faultsSchema, type Faults } from './faults';
import { Broadcast, type Programme } from './hub/Broadcast';
import type { Connection } from './hub/Connection';
import { hubRoutes } from './hub/hubRoutes';
import { demoLoopOf, leftoverOf, liveOrderSchema, replayOf, type LiveOrder } from './hub/programmes';
import type { Season } from './season';
import { signInRoutes } from './signIn';
import { issueToken, tokenOrderSchema } from './tokens';

export interface StandInOptions {
  /** 0, the default, takes a free port. */
  port?: number;
  /** A folder in the official layout. Without one, the demo season is served. */
  archive?: string;
  archiveNeedsToken?: boolean;
  /** The archived session that the hub plays, from its first subscription on. */
  live?: LiveOrder;
  demo?: DemoOptions;
  onRequest?(request: { url: string; token: string | null }): void;
}

export interface HubStatus {
  /** Null until someone subscribes. */
  key: number | null;
  offsetMs: number | null;
  ended: boolean;
  connections: Record<Connection['plan'], number>;
}

export interface StandIn {
  origin: string;
  /** Changes the switches that are named, and leaves the others. */
  setFaults(faults: Partial<Faults>): Promise<void>;
  /** Moves the hub to a session, on the connections that are open. */
  play(order: LiveOrder): Promise<void>;
  status(): HubStatus;
  close(): Promise<void>;
}

async function openSeason({ archive, demo }: StandInOptions): Promise<{ season: Season; programme: Programme }> {
  if (archive === undefined) {
    const season = new DemoSeason(demo);
    return { season, programme: demoLoopOf(season) };
  }
  const folder = await stat(archive).catch(() => null);
  if (!folder?.isDirectory()) throw new Failure('badRequest', `The archive "${archive}" is not a folder.`);
  const season = new FolderSeason(archive);
  return { season, programme: leftoverOf(season) };
}

/** Imitates the sport's archive, live hub, sign-in page and calendar, on loopback. */
export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  const { season, programme } = await openSeason(options);
  const archiveNeedsToken = options.archiveNeedsToken ?? false;
  const faults: Faults = { archive: 'none', archivePath: '', archiveNeedsToken, hub: 'none' };
  const connections = new Set<Connection>();
  const cutConnections = (): void => connections.forEach((connection) => connection.cut());
  const broadcast = new Broadcast(options.live ? await replayOf(season, options.live) : programme, (error) => {
    console.error('The stand-in could not go on with its live session:', error);
    cutConnections();
  });

  async function setFaults(change: Partial<Faults>): Promise<void> {
    const checked = parseInput(faultsSchema.partial(), change);
    if (checked.hub === 'cut') {
      cutConnections();
      delete checked.hub;
    }
    Object.assign(faults, checked);
    await broadcast.setStale(faults.hub === 'staleSnapshot');
  }

  const play = async (order: LiveOrder): Promise<void> => broadcast.switchTo(await replayOf(season, order));

  function status(): HubStatus {
    const counts = { anonymous: 0, free: 0, paid: 0 };
    for (const { plan } of connections) counts[plan]++;
    const { recording, offsetMs = null, ended = false } = broadcast.current ?? {};
    return { key: recording?.key ?? null, offsetMs, ended, connections: counts };
  }

  const app = fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async (request) => options.onRequest?.({ url: request.url, token: tokenOf(request) }));
  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof Failure)) return reply.send(error);
    return reply.code(FAILURE_STATUS[error.code]).send({ code: error.code, message: error.message });
  });

  app.register(archiveRoutes, { season, faults, isStreaming: () => broadcast.current?.ended === false });
  app.register(hubRoutes, { broadcast, faults, connections });
  app.register(signInRoutes);
  app.get('/calendar.ics', async (_request, reply) =>
    reply.type('text/calendar; charset=utf-8').send(calendarFile(await season.sessions())),
  );
  app.get('/control/status', async () => ({ ...status(), faults }));
  app.post<{ Body: Partial<Faults> }>('/control/faults', ({ body }) => setFaults(body).then(() => faults));
  app.post('/control/live', ({ body }) => play(parseInput(liveOrderSchema, body)).then(status));
  app.post('/control/tokens', async ({ body }) => ({ token: issueToken(parseInput(tokenOrderSchema, body)) }));

  const origin = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });
  return {
    origin,
    setFaults,
    play,
    status,
    close() {
      cutConnections();
      return app.close();
    },
  };
}
