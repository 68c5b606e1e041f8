import type { Socket } from 'node:net';
import websocket from '@fastify/websocket';
import type { FastifyPluginAsync } from 'fastify';
import { signInRoutes } from '../../stand-in/signIn';
import { LIVE_OFFER_PATH, livePath, STAND_IN_SIGN_IN_PREFIX, type LiveOffer } from '../../timing/live/protocol';
import { REALMS } from '../../timing/live/realm';
import { Failure } from '../../timing/model/failure';
import { SPORT_ORIGIN } from '../access/refusal';
import { keyOf, paramOf, tokenOf } from '../http/request';
import type { OnAir, Sources } from '../ports';
import type { Log } from '../runtime/log';
import { Channels } from './Channels';
import { Gate } from './Gate';
import { identityRoutes } from './identityRoutes';
import { LIVE_LIMITS, MAX_HELLO_BYTES, type LiveLimits } from './limits';

/** The WebSocket library lifts this limit from the sockets that it takes over. */
const REFUSED_UPGRADE_MS = 1000;

interface LiveOptions {
  sources: Sources;
  dataDir: string;
  log: Log;
  limits?: Partial<LiveLimits>;
}

/** Everything live: following the hubs, the viewers' sockets, their rewinds and their sign-in. */
export function createLiveRelay({ sources, dataDir, log, limits: overrides }: LiveOptions): {
  onAir: OnAir;
  routes: FastifyPluginAsync;
} {
  const limits = { ...LIVE_LIMITS, ...overrides };
  const channels = new Channels(sources, limits, log);
  const gate = new Gate(limits);
  const { hubOrigin } = sources.real;
  const offer: LiveOffer = { hub: hubOrigin === null ? 'none' : hubOrigin === SPORT_ORIGIN ? 'sport' : 'standIn' };

  const routes: FastifyPluginAsync = async (app) => {
    await app.register(websocket, {
      options: { maxPayload: MAX_HELLO_BYTES },
      // A socket's faults are its viewer's own; they are not worth a line in the log.
      errorHandler: (_error, socket) => socket.terminate(),
      preClose: async () => gate.close(),
    });
    // An upgrade that is refused, here or at any other path, is no longer the HTTP server's to close.
    app.server.on('upgrade', (_request, socket: Socket) =>
      socket.setTimeout(REFUSED_UPGRADE_MS, () => socket.destroy()),
    );
    await app.register(identityRoutes, { dataDir, log });
    await app.register(async (page) => {
      // Under the relay's usual `no-referrer`, a browser posts the page's form with no origin, which is refused.
      page.addHook('onRequest', async (_request, reply) => void reply.header('referrer-policy', 'same-origin'));
      await page.register(signInRoutes, { prefix: STAND_IN_SIGN_IN_PREFIX });
    });
    app.addHook('onReady', async () => void channels.open('real'));
    app.addHook('onClose', async () => channels.close());

    app.get(LIVE_OFFER_PATH, async () => offer);

    for (const realm of REALMS) {
      app.route({
        method: 'GET',
        url: livePath(realm),
        wsHandler: (socket) => gate.admit(socket, () => channels.open(realm)),
        handler: () => {
          throw new Failure('badRequest', 'This address takes WebSocket connections only.');
        },
      });
      app.get(`${livePath(realm)}/recordings/:recording/chunks/:index`, async (request, reply) => {
        const chunk = channels
          .get(realm)
          ?.chunk(paramOf(request, 'recording'), keyOf(request, 'index'), tokenOf(request));
        if (!chunk) throw new Failure('unknown', 'The relay does not hold that minute of a live session.');
        // What it holds depends on the viewer's token.
        return reply.header('cache-control', 'no-store').type('application/octet-stream').send(Buffer.from(chunk));
      });
    }
  };

  return { onAir: channels, routes };
}
