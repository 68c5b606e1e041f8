import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { parseInput } from '../relay/http/request';
import { Failure } from '../timing/model/failure';
import { choicePage, signedInPage } from './signInPages';
import { issueToken } from './tokens';

const COOKIE_LIFETIME_S = 300;

const querySchema = z.object({
  account: z.enum(['paid', 'free', 'short']).optional(),
  lifetimeS: z.coerce.number().int().positive().default(60),
  lang: z.enum(['en', 'fr']).catch('en'),
  redirect_uri: z
    .string()
    .regex(/^[!-~]+$/, 'The return address must be URL-encoded.')
    .optional(),
});

/** Cookies ignore ports, so the app can read this one from any address on the same host, and only there. */
function staysOnHost(address: string, request: FastifyRequest): boolean {
  const here = new URL(`http://${request.host}`);
  const there = URL.parse(address, here.href);
  return there?.hostname === here.hostname && /^https?:$/.test(there.protocol);
}

function readQuery(request: FastifyRequest): z.infer<typeof querySchema> {
  const query = parseInput(querySchema, request.query);
  if (query.redirect_uri !== undefined && !staysOnHost(query.redirect_uri, request)) {
    throw new Failure('badRequest', 'The return address must be on the same host as the sign-in page.');
  }
  return query;
}

/** The sign-in page. Like the sport's, it hands the token over in a `login-session` cookie, never in a URL. */
export async function signInRoutes(app: FastifyInstance): Promise<void> {
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async () => null);
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  app.get('/sign-in', async (request, reply) => {
    const { lifetimeS, lang, redirect_uri: returnTo } = readQuery(request);
    return reply.type('text/html; charset=utf-8').send(choicePage(lang, lifetimeS, returnTo));
  });

  app.post('/sign-in', async (request, reply) => {
    const { account, lifetimeS, lang, redirect_uri: returnTo } = readQuery(request);
    if (!account) throw new Failure('badRequest', 'Choose an account: paid, free or short.');
    const subscriptionToken = issueToken(account === 'short' ? { plan: 'paid', lifetimeS } : { plan: account });
    const cookie = encodeURIComponent(JSON.stringify({ data: { subscriptionToken } }));
    reply.header('set-cookie', `login-session=${cookie}; Path=/; Max-Age=${COOKIE_LIFETIME_S}; SameSite=Lax`);
    if (returnTo !== undefined) return reply.redirect(returnTo, 303);
    return reply.type('text/html; charset=utf-8').send(signedInPage(lang, cookie));
  });
}
