import { createHmac, randomUUID } from 'node:crypto';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import { STAND_IN_ISSUER } from '../timing/live/token';

/** These tokens open nothing but a stand-in, so the key is public and any stand-in accepts them. */
const SIGNING_KEY = 'live-f1-timing stand-in';
const FOUR_DAYS_S = 4 * 24 * 3600;

export const tokenOrderSchema = z.strictObject({
  plan: z.enum(['free', 'paid']),
  /** Negative for a token that has already expired. */
  lifetimeS: z.number().optional(),
});
export type TokenOrder = z.infer<typeof tokenOrderSchema>;

export interface Account {
  plan: TokenOrder['plan'];
  expiresAtMs: number;
}

const encodePart = (value: object): string => Buffer.from(JSON.stringify(value)).toString('base64url');
const withSignature = (body: string): string =>
  `${body}.${createHmac('sha256', SIGNING_KEY).update(body).digest('base64url')}`;

/** A token with the claims of the sport's `subscriptionToken`. */
export function issueToken({ plan, lifetimeS = FOUR_DAYS_S }: TokenOrder): string {
  const nowS = Math.floor(Date.now() / 1000);
  const claims = {
    iss: STAND_IN_ISSUER,
    iat: nowS,
    exp: nowS + lifetimeS,
    SessionId: randomUUID(),
    SubscriptionStatus: plan === 'paid' ? 'active' : 'inactive',
    SubscribedProduct: plan === 'paid' ? 'Demo subscription' : '',
  };
  return withSignature(`${encodePart({ alg: 'HS256', typ: 'JWT' })}.${encodePart(claims)}`);
}

/** The account behind a token, or null when it is missing, foreign or expired. */
export function accountOf(token: string | null): Account | null {
  if (!token || token !== withSignature(token.slice(0, token.lastIndexOf('.')))) return null;
  const claims = jwtDecode<{ exp: number; SubscriptionStatus: string }>(token);
  const expiresAtMs = claims.exp * 1000;
  if (expiresAtMs <= Date.now()) return null;
  return { plan: claims.SubscriptionStatus === 'active' ? 'paid' : 'free', expiresAtMs };
}
