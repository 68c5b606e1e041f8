import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';

/** The sport's tokens are about 2 KB, and the cookie that holds one is at most 4 KB. */
export const MAX_TOKEN_LENGTH = 8192;
export const SIGN_IN_COOKIE = 'login-session';
/** The `iss` claim of the tokens that the demo and the stand-in issue. */
export const STAND_IN_ISSUER = 'stand-in';

const MAX_PASTE_LENGTH = 65_536;
const LATEST_DATE_S = 8.64e12;
const JWT = /^[\w-]+\.[\w-]+\.[\w-]+$/;
const TOKEN_IN_COOKIE = /subscriptionToken\\?"\s*:\s*\\?"([^"\\]*)/;

const claimsSchema = z.object({
  exp: z.number().max(LATEST_DATE_S),
  iss: z.unknown().optional(),
  SubscriptionStatus: z.unknown().optional(),
});

/** What a token says of itself. Only the sport can tell whether it is true. */
export interface SubscriptionToken {
  value: string;
  /** Milliseconds since 1970. */
  expiresAt: number;
  paid: boolean;
  /** Issued by the demo or another stand-in, and worthless to the sport. */
  standIn: boolean;
}

export type TokenFault = 'empty' | 'tooLong' | 'cookieWithoutToken' | 'notAToken' | 'cutShort' | 'noExpiry' | 'expired';
export type TokenReading = { token: SubscriptionToken; fault?: never } | { token?: never; fault: TokenFault };

/** Reads a bare token. */
export function readToken(value: string, nowMs: number): TokenReading {
  if (value.length > MAX_TOKEN_LENGTH) return { fault: 'tooLong' };
  // Every JWT starts with `eyJ`, which is `{"` in base64.
  const malformed = value.startsWith('eyJ') ? 'cutShort' : 'notAToken';
  if (!JWT.test(value)) return { fault: malformed };

  let payload: unknown;
  try {
    jwtDecode(value, { header: true });
    payload = jwtDecode(value);
  } catch {
    return { fault: malformed };
  }
  const claims = claimsSchema.safeParse(payload).data;
  if (!claims) return { fault: 'noExpiry' };
  const expiresAt = claims.exp * 1000;
  if (expiresAt <= nowMs) return { fault: 'expired' };
  const paid = String(claims.SubscriptionStatus).toLowerCase() === 'active';
  return { token: { value, expiresAt, paid, standIn: claims.iss === STAND_IN_ISSUER } };
}

/** Reads a token or the sign-in cookie, as people copy them from a browser's tools. */
export function readPastedToken(pasted: string, nowMs: number): TokenReading {
  if (pasted.length > MAX_PASTE_LENGTH) return { fault: 'tooLong' };
  const text = percentDecode(percentDecode(pasted));
  const inCookie = TOKEN_IN_COOKIE.exec(text)?.[1];
  const bare = (inCookie ?? text).replace(/[\s"'`‘’“”«»]/g, '').replace(/^(authorization:)?(bearer\+?)?|[;,]$/gi, '');

  if (inCookie === '' || (inCookie === undefined && (bare.startsWith('{') || bare.includes(SIGN_IN_COOKIE)))) {
    return { fault: 'cookieWithoutToken' };
  }
  return bare === '' ? { fault: 'empty' } : readToken(bare, nowMs);
}

/** Unlike `decodeURIComponent`, it gets past a stray `%` in a neighbouring cookie. Tokens are ASCII. */
const percentDecode = (text: string): string =>
  text.replace(/%([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
