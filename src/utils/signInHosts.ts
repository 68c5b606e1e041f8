export const SPORT_SIGN_IN_URL = 'https://account.formula1.com/#/en/login';

// Matched as text, since phones and browsers do not parse odd addresses alike.
const SPORT_PAGE = /^https:\/\/([a-z\d-]+\.)*formula1\.com(\/|$)/i;

/** Whether the sign-in that began at `startUrl` may show `url`, and take a token from it. */
export function belongsToSignIn(url: string, startUrl: string): boolean {
  if (startUrl === SPORT_SIGN_IN_URL) return SPORT_PAGE.test(url);
  return `${url}/`.startsWith(`${new URL(startUrl).origin}/`);
}
