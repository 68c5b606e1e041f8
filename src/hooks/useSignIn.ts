import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LIVE_OFFER_PATH, liveOfferSchema, STAND_IN_SIGN_IN_PREFIX } from '../../timing/live/protocol';
import type { Realm } from '../../timing/live/realm';
import { readPastedToken, type TokenFault } from '../../timing/live/token';
import { useRelayUrl } from '../services/relayAddress';
import { trustRelay } from '../services/relayTrust';
import { signIn } from '../services/subscription';
import { closeSignIn } from '../store/useSubscriptionStore';
import { SPORT_SIGN_IN_URL } from '../utils/signInHosts';
import { useRelayQuery } from './useRelayQuery';

export type SignInFault = TokenFault | 'demoToken' | 'realToken' | 'notStored';

interface SignIn {
  /** Null until the relay has said whose sign-in it needs. */
  pageUrl: string | null;
  standIn: boolean;
  fault: SignInFault | null;
  /** Takes a cookie or a token. On success it is stored and the sheet closes. */
  submit(text: string): Promise<void>;
  clearFault(): void;
}

export function useSignIn(realm: Realm): SignIn {
  const { i18n } = useTranslation();
  const origin = useRelayUrl();
  const offer = useRelayQuery(realm === 'real' ? LIVE_OFFER_PATH : null, liveOfferSchema);
  const [fault, setFault] = useState<SignInFault | null>(null);
  const standIn = realm === 'demo' || offer.data?.hub === 'standIn';
  const standInUrl = `${origin}${STAND_IN_SIGN_IN_PREFIX}/sign-in?lang=${i18n.resolvedLanguage}`;

  async function submit(text: string): Promise<void> {
    const { token, fault: unreadable } = readPastedToken(text, Date.now());
    if (!token) return setFault(unreadable);
    if (token.standIn && !standIn) return setFault('demoToken');
    if (!token.standIn && realm === 'demo') return setFault('realToken');
    try {
      // The page that has just been handed the token came from this very relay.
      if (Platform.OS === 'web' && origin === location.origin) await trustRelay(origin);
      await signIn(realm, token);
      closeSignIn();
    } catch {
      setFault('notStored');
    }
  }

  return {
    pageUrl: standIn ? standInUrl : offer.fetching && !offer.data ? null : SPORT_SIGN_IN_URL,
    standIn,
    fault,
    submit,
    clearFault: () => setFault(null),
  };
}
