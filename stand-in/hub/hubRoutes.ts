import { randomUUID } from 'node:crypto';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { tokenOf } from '../../relay/http/request';
import { isRefusal, refuse, type Faults } from '../faults';
import { accountOf } from '../tokens';
import type { Broadcast } from './Broadcast';
import { Connection } from './Connection';

const MAX_CLIENT_MESSAGE_BYTES = 32 * 1024;

interface Hub {
  broadcast: Broadcast;
  faults: Faults;
  connections: Set<Connection>;
}

export async function hubRoutes(app: FastifyInstance, { broadcast, faults, connections }: Hub): Promise<void> {
  /** Each negotiated connection, with the load balancer's cookie that leads back to it. */
  const negotiated = new LRUCache<string, string>({ max: 10_000, ttl: 60_000 });

  await app.register(websocket, { options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES } });

  app.addHook('onRequest', async (request, reply) => {
    if (isRefusal(faults.hub) && faults.hub !== '401') return refuse(reply, faults.hub);
    const token = tokenOf(request);
    if (token && faults.hub !== 'ignoreTokens' && (faults.hub === '401' || !accountOf(token))) {
      return refuse(reply, '401');
    }
  });

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, async () => null);

  app.all('/signalrcore/negotiate', async (request, reply) => {
    const server = /AWSALB=([\w-]+)/.exec(request.headers.cookie ?? '')?.[1] ?? randomUUID();
    reply.header('set-cookie', [`AWSALB=${server}; Path=/`, `AWSALBCORS=${server}; Path=/`]);
    if (request.method !== 'POST') return reply.code(405).send();
    const connectionToken = randomUUID();
    negotiated.set(connectionToken, server);
    return {
      negotiateVersion: 1,
      connectionId: randomUUID(),
      connectionToken,
      availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text', 'Binary'] }],
    };
  });

  app.get<{ Querystring: { id?: string } }>(
    '/signalrcore',
    {
      websocket: true,
      // Without the cookie, the real load balancer picks a server that never heard of the connection.
      preHandler: async (request, reply) => {
        const id = String(request.query.id);
        const server = negotiated.get(id);
        if (!server || !request.headers.cookie?.includes(server)) {
          return reply.code(404).send('No Connection with that ID');
        }
        negotiated.delete(id);
      },
    },
    (socket, request) => {
      const account = faults.hub === 'ignoreTokens' ? null : accountOf(tokenOf(request));
      const connection = new Connection(socket, account, broadcast, faults);
      connections.add(connection);
      socket.on('close', () => connections.delete(connection));
    },
  );
}
