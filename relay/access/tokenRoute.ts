import { isLoopback } from '../../timing/live/loopback';
import { readToken } from '../../timing/live/token';
import { SPORT_ORIGIN } from './refusal';

/** A stand-in's token never goes to the sport, and any other goes only to the sport or to this machine. */
export function tokenMayGo(token: string, origin: string): boolean {
  const target = new URL(origin);
  if (isLoopback(target.hostname)) return true;
  // Read as of the beginning of time: expiry does not change who issued it.
  const reading = readToken(token, -Infinity).token;
  return reading !== undefined && reading.standIn !== (target.origin === SPORT_ORIGIN);
}
