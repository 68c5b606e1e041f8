import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { keyOf, parseInput, parseSeason, tokenOf } from '../http/request';
import { CircuitAtlas, type CircuitPorts } from './CircuitAtlas';

const querySchema = z.object({
  year: z.string().default(() => String(new Date().getUTCFullYear())),
  session: z.coerce.number().int().optional(),
});

export const circuitRoutes: FastifyPluginAsync<CircuitPorts> = async (app, ports) => {
  const atlas = new CircuitAtlas(ports);
  app.get('/api/circuits/:circuit', (request) => {
    const { year, session } = parseInput(querySchema, request.query);
    return atlas.layout({
      season: parseSeason(year),
      circuitKey: keyOf(request, 'circuit'),
      sessionKey: session,
      token: tokenOf(request),
    });
  });
};
