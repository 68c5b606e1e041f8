import { realmOf, REALMS, type Realm } from '../../timing/live/realm';
import { readToken, type SubscriptionToken } from '../../timing/live/token';
import type { SeasonId } from '../../timing/model/calendar';
import { useSubscriptionStore } from '../store/useSubscriptionStore';
import { mayReceiveToken } from './relayTrust';
import { subscriptionVault } from './subscriptionVault';

/** Timers stand still while a device sleeps, so a distant expiry is approached in short steps. */
const EXPIRY_CHECK_MS = 30_000;

let restoring: Promise<unknown> | null = null;
let expiryTimer: ReturnType<typeof setTimeout> | undefined;

const heldToken = (realm: Realm): SubscriptionToken | null => useSubscriptionStore.getState().tokens[realm];

function hold(realm: Realm, token: SubscriptionToken | null, hasExpired = false): void {
  useSubscriptionStore.setState(({ tokens, expired }) => ({
    tokens: { ...tokens, [realm]: token },
    expired: { ...expired, [realm]: hasExpired },
  }));
  watchExpiry();
}

function expire(realm: Realm): void {
  hold(realm, null, true);
  // A token that the keychain fails to erase is dead already, and is erased again at the next start.
  subscriptionVault.erase(realm).catch(() => {});
}

function watchExpiry(): void {
  clearTimeout(expiryTimer);
  const timeLeft = (realm: Realm): number => (heldToken(realm)?.expiresAt ?? Infinity) - Date.now();
  const overdue = REALMS.find((realm) => timeLeft(realm) <= 0);
  if (overdue) return expire(overdue);
  const soonest = Math.min(...REALMS.map(timeLeft));
  if (soonest < Infinity) expiryTimer = setTimeout(watchExpiry, Math.min(soonest, EXPIRY_CHECK_MS));
}

async function restore(realm: Realm): Promise<void> {
  // A locked or damaged keychain reads as signed out.
  const stored = await subscriptionVault.read(realm).catch(() => null);
  if (stored === null) return;
  const { token } = readToken(stored, Date.now());
  if (token) hold(realm, token);
  else expire(realm);
}

/** Reads the keychain, once. */
export async function restoreSubscription(): Promise<void> {
  await (restoring ??= Promise.all(REALMS.map(restore)));
}

/** Rejects, and changes nothing, if the keychain cannot take the token. */
export async function signIn(realm: Realm, token: SubscriptionToken): Promise<void> {
  await restoreSubscription();
  await subscriptionVault.write(realm, token.value);
  hold(realm, token);
}

/** Rejects, and stays signed in, if the keychain cannot erase the token. */
export async function signOut(realm: Realm): Promise<void> {
  await subscriptionVault.erase(realm);
  hold(realm, null);
}

/** Names the token, so that a late refusal of an old one cannot delete its successor. */
export function reportRefusal(token: string): void {
  REALMS.filter((realm) => heldToken(realm)?.value === token).forEach(expire);
}

/** The token to send to the relay at `origin` for this season, if there is one and it may go there. */
export async function tokenFor(season: SeasonId | Realm, origin: string): Promise<string | null> {
  const realm = realmOf(season);
  await restoreSubscription();
  watchExpiry();
  if (!heldToken(realm) || !(await mayReceiveToken(origin))) return null;
  return heldToken(realm)?.value ?? null;
}
