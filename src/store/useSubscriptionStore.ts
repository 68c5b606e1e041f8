import { create } from 'zustand';
import { realmOf, type Realm } from '../../timing/live/realm';
import type { SubscriptionToken } from '../../timing/live/token';
import type { SeasonId } from '../../timing/model/calendar';

interface SubscriptionState {
  /** Changed through `services/subscription` only, which keeps the keychain in step. */
  tokens: Record<Realm, SubscriptionToken | null>;
  /** The token ran out or was refused, and the viewer has not signed in since. */
  expired: Record<Realm, boolean>;
  /** Whose sign-in sheet is open. */
  signingIn: Realm | null;
  /** The relay from which a token is being kept, because it is not the one that was trusted. */
  unprovenRelay: string | null;
}

export const useSubscriptionStore = create<SubscriptionState>(() => ({
  tokens: { real: null, demo: null },
  expired: { real: false, demo: false },
  signingIn: null,
  unprovenRelay: null,
}));

export const openSignIn = (season: SeasonId | Realm): void =>
  useSubscriptionStore.setState({ signingIn: realmOf(season) });
export const closeSignIn = (): void => useSubscriptionStore.setState({ signingIn: null });
