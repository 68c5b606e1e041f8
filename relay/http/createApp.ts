import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { Failure } from '../../timing/model/failure';
import type { Limits } from '../limits';
import type { Log } from '../runtime/log';
import { Callers } from './callers';
import { sendFailure } from './failures';

const SELF = "'self'";

const CONTENT_POLICY = {
  defaultSrc: [SELF],
  scriptSrc: [SELF],
  // React Native for Web writes its style sheets at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  // Radio clips play from the device's cache.
  mediaSrc: [SELF, 'blob:'],
  connectSrc: [SELF],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: [SELF],
  frameAncestors: ["'none'"],
};

/** A server with the guards, limits and encodings that every route shares. */
export async function createApp(allowedHosts: readonly string[], limits: Limits, log: Log): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: limits.bodyBytes,
    requestTimeout: limits.requestMs,
    http: { headersTimeout: limits.requestMs, connectionsCheckingInterval: limits.requestMs / 3 },
    forceCloseConnections: true,
    frameworkErrors: (error, _request, reply) => sendFailure(reply, error, log),
  });
  app.server.maxConnections = limits.connections;
  app.setErrorHandler((error, _request, reply) => sendFailure(reply, error, log));

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    frameguard: { action: 'deny' },
    // The development server's audio has no Origin, and is known by its referrer.
    crossOriginResourcePolicy: false,
    // It would cut the sign-in window off from the app.
    crossOriginOpenerPolicy: false,
    // Both are for HTTPS, and a home relay is plain HTTP.
    strictTransportSecurity: false,
    originAgentCluster: false,
  });

  const callers = new Callers(allowedHosts);
  app.addHook('onRequest', async (request, reply) => {
    callers.check(request.headers);
    reply.header('cache-control', 'no-cache');
  });
  // A phone's HTTP cache would keep the request, token and all, beside the answer.
  app.addHook('onSend', async (request, reply) => {
    if (request.headers.authorization) reply.header('cache-control', 'no-store');
  });
  // Only the origins that passed the check above get this far.
  await app.register(cors, { origin: true, allowedHeaders: ['authorization', 'content-type', 'range'], maxAge: 600 });

  const { requests, rateWindowMs } = limits;
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () =>
      new Failure('tooManyRequests', `Over the limit of ${requests} requests in ${rateWindowMs / 1000} s.`),
  });
  app.addHook('onRequest', app.rateLimit({ max: requests, timeWindow: rateWindowMs }));

  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  return app;
}
