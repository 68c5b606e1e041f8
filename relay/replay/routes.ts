import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { SeasonId } from '../../timing/model/calendar';
import { keyOf, paramOf, parseInput, seasonOf, tokenOf } from '../http/request';
import { IMMUTABLE, sendGzipped, sendRange } from '../http/send';
import { digestOf } from '../store/files';
import type { RadioClips } from './RadioClips';
import type { ReplayLibrary } from './ReplayLibrary';
import { readTopicAt, topicQuerySchema, topicSchema } from './topics';

const SESSION = '/api/seasons/:year/sessions/:key';
const AS_STORED = { compress: false } as const;

const sessionOf = (request: FastifyRequest): [SeasonId, number] => [seasonOf(request), keyOf(request, 'key')];

export async function replayRoutes(
  app: FastifyInstance,
  { replays, radio }: { replays: ReplayLibrary; radio: RadioClips },
): Promise<void> {
  app.get(`${SESSION}/replay`, AS_STORED, async (request, reply) => {
    const session = await replays.open(...sessionOf(request), tokenOf(request));
    return sendGzipped(reply.type('application/json; charset=utf-8'), session.gzippedManifest, session.head.revision);
  });

  app.get(`${SESSION}/replay/:revision/chunks/:index`, AS_STORED, async (request, reply) => {
    const revision = paramOf(request, 'revision');
    const index = keyOf(request, 'index');
    const chunk = (await replays.revision(...sessionOf(request), revision, tokenOf(request))).gzippedChunk(index);
    reply.type('application/octet-stream').header('cache-control', IMMUTABLE);
    return sendGzipped(reply, chunk, `${revision}-${index}`);
  });

  app.get(`${SESSION}/topics/:topic`, async (request) => {
    const topic = parseInput(topicSchema, paramOf(request, 'topic'));
    const query = parseInput(topicQuerySchema, request.query);
    return readTopicAt(await replays.open(...sessionOf(request), tokenOf(request)), topic, query);
  });

  app.get(`${SESSION}/radio/*`, AS_STORED, async (request, reply) => {
    const { type, bytes } = await radio.read(...sessionOf(request), paramOf(request, '*'), tokenOf(request));
    return sendRange(reply.type(type), bytes, digestOf(bytes));
  });
}
