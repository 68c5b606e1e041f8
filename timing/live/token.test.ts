import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readPastedToken, STAND_IN_ISSUER } from './token';

const NOW = Date.UTC(2026, 5, 1);
const part = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const jwt = (claims) => `${part({ alg: 'RS256' })}.${part(claims)}.c2ln-_bmF0dXJl`;
const exp = NOW / 1000 + 3600;
const token = jwt({ exp, SubscriptionStatus: 'active', FirstName: 'Zoé' });
const cookieJson = JSON.stringify({ data: { subscriptionToken: token } });
const cookie = encodeURIComponent(cookieJson);

describe('a pasted token', () => {
  it.each([
    ['bare', token],
    ['in quotes and spaces', `  "${token}" \r\n`],
    ['in curly quotes', `“${token}”`],
    ['after a byte-order mark', `\uFEFF${token}`],
    ['wrapped over lines', token.replace(/.{40}/g, '$&\n')],
    ['after Bearer', `Bearer ${token}`],
    ['as a header', `authorization: bearer ${token}`],
    ['URL-encoded', encodeURIComponent(`"Bearer ${token}"`)],
    ['as the cookie value', cookie],
    ['as the decoded cookie', cookieJson],
    ['as the cookie, encoded twice', encodeURIComponent(cookie)],
    ['as a quoted JSON string', JSON.stringify(cookieJson)],
    ['among other cookies', `zoom=100%; login-session=${cookie}; consent=no`],
  ])('is read %s', (_, pasted) => {
    expect(readPastedToken(pasted, NOW)).toEqual({
      token: { value: token, expiresAt: exp * 1000, paid: true, standIn: false },
    });
  });

  it.each([
    ['empty', ' "" '],
    ['notAToken', 'hunter2'],
    ['notAToken', 'www.example.com'],
    ['cutShort', token.slice(0, 50)],
    ['cutShort', cookie.slice(0, 100)],
    ['cookieWithoutToken', encodeURIComponent('{"data":{}}')],
    ['cookieWithoutToken', '{"data":{"subscriptionToken":""}}'],
    ['noExpiry', jwt({ SubscriptionStatus: 'active' })],
    ['noExpiry', jwt({ exp: 1e300 })],
    ['expired', jwt({ exp: NOW / 1000 })],
    ['tooLong', 'a'.repeat(1_000_000)],
  ])('is refused as %s', (fault, pasted) => {
    expect(readPastedToken(pasted, NOW)).toEqual({ fault });
  });

  it('tells a free account and a stand-in token', () => {
    expect(readPastedToken(jwt({ exp, iss: STAND_IN_ISSUER }), NOW).token).toMatchObject({
      paid: false,
      standIn: true,
    });
  });

  it('gives a token or a fault for any damage', () => {
    const damaged = fc
      .tuple(fc.nat(cookie.length), fc.string({ unit: 'binary' }))
      .map(([at, noise]) => cookie.slice(0, at) + noise + cookie.slice(at + 1));
    fc.assert(
      fc.property(damaged, (pasted) => Object.keys(readPastedToken(pasted, NOW)).length === 1),
      { seed: 5, numRuns: 500 },
    );
  });
});
