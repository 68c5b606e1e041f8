import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Failure } from '../../timing/model/failure';
import { IMMUTABLE } from './send';

const HAS_CONTENT_HASH = /[.-][\da-f]{32}\./;

const hasWebApp = (folder: string): boolean => existsSync(join(folder, 'index.html'));

/** Serves the exported web app. Any address that is neither a file nor a call is one of its links. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(serveFiles, { root: folder, serve: false, preCompressed: true, cacheControl: false });

  app.get<{ Params: { '*': string } }>('/*', { compress: false }, async (request, reply) => {
    const path = request.params['*'];
    if (/^api(\/|$)/.test(path)) return reply.callNotFound();
    if (!hasWebApp(folder)) throw new Failure('unknown', 'The web app is not built. Run "npm start" to build it.');
    if (HAS_CONTENT_HASH.test(path)) reply.header('cache-control', IMMUTABLE);
    return reply.sendFile(extname(path) === '' ? 'index.html' : path);
  });

  app.setNotFoundHandler(async ({ method, url }) => {
    throw new Failure('unknown', `The relay has no ${method} ${url.split('?')[0]}.`);
  });
}
