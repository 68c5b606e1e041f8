import { gunzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

export const IMMUTABLE = 'public, max-age=31536000, immutable';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Sends stored gzip as it is, for the client's platform to inflate. */
export function sendGzipped(reply: FastifyReply, gzipped: Buffer, tag: string): FastifyReply {
  const vary = [reply.getHeader('vary') ?? [], 'accept-encoding'].flat().join(', ');
  reply.headers({ vary, etag: `W/"${tag}"` });
  if (!ACCEPTS_GZIP.test(reply.request.headers['accept-encoding'] ?? '')) return reply.send(gunzipSync(gzipped));
  return reply.header('content-encoding', 'gzip').send(gzipped);
}

/** Safari plays no audio from a server without byte ranges. A request for several ranges gets the whole file. */
export function sendRange(reply: FastifyReply, bytes: Buffer, tag: string): FastifyReply {
  const etag = `"${tag}"`;
  reply.headers({ 'accept-ranges': 'bytes', etag });
  const { range, 'if-range': expected = etag } = reply.request.headers;
  if (!range?.startsWith('bytes=') || expected !== etag) return reply.send(bytes);

  const ranges = parseRange(bytes.length, range, { combine: true });
  if (ranges === -1) return reply.code(416).header('content-range', `bytes */${bytes.length}`).send();
  const [only, another] = ranges === -2 ? [] : ranges;
  if (!only || another) return reply.send(bytes);
  reply.code(206).header('content-range', `bytes ${only.start}-${only.end}/${bytes.length}`);
  return reply.send(bytes.subarray(only.start, only.end + 1));
}
