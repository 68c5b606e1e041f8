import type { FastifyReply } from 'fastify';
import { z } from 'zod';

const REFUSALS = ['401', '403', '404', '500', 'timeout'] as const;
export type Refusal = (typeof REFUSALS)[number];

export const faultsSchema = z.strictObject({
  archive: z.enum(['none', ...REFUSALS, 'cut']),
  /** The archive's fault strikes only the paths that contain this. */
  archivePath: z.string(),
  archiveNeedsToken: z.boolean(),
  hub: z.enum(['none', ...REFUSALS, 'cut', 'silence', 'staleSnapshot', 'garbage', 'ignoreTokens']),
});
export type Faults = z.infer<typeof faultsSchema>;

export const isRefusal = (fault: string): fault is Refusal => REFUSALS.some((refusal) => refusal === fault);

const BLOCKED_PAGE = '<!doctype html><title>403 ERROR</title><h1>403 ERROR</h1><p>Request blocked.</p>';

/** Answers as the sport's hosts do when they refuse. A 403 here is a blocked address, not a missing file. */
export function refuse(reply: FastifyReply, refusal: Refusal): FastifyReply {
  if (refusal === 'timeout') return reply.hijack();
  reply.code(Number(refusal));
  return refusal === '403' ? reply.type('text/html').send(BLOCKED_PAGE) : reply.send();
}
