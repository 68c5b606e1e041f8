import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { realmOf } from '../../timing/live/realm';
import { useLiveStore } from '../store/useLiveStore';
import { useReplayStore } from '../store/useReplayStore';
import { openSignIn, useSubscriptionStore } from '../store/useSubscriptionStore';
import { frame } from '../styles/frame.styles';
import { lockCause } from '../utils/lockCause';
import { ActionButton } from './ActionButton';
import { NoticePanel } from './NoticePanel';
import { TrustRelayButton } from './SignIn/TrustRelayButton';

/** Stands where a sign-in would show something, and says what exactly is missing. */
export function LockPanel({ reason }: { reason: 'live' | 'archive' }): ReactElement {
  const { t } = useTranslation('live');
  // The demo's archive is always open.
  const realm = useReplayStore(({ source }) => (reason === 'live' && source ? realmOf(source.season) : 'real'));
  const access = useLiveStore((store) => store.access);
  const cause = useSubscriptionStore(({ tokens, expired, unprovenRelay }) =>
    lockCause({ reason, access, token: tokens[realm], expired: expired[realm], unprovenRelay: unprovenRelay !== null }),
  );
  const inDemo = realm === 'demo' && cause === 'signedOut';

  return (
    <ScrollView contentContainerStyle={frame.grow}>
      <NoticePanel
        testID={cause === 'checking' ? 'lock-checking' : 'lock-panel'}
        icon="lock-closed-outline"
        busy={cause === 'checking'}
        title={t(`lock.${cause}.title`)}
        message={inDemo ? t('lock.demoAdvice') : t(`lock.${cause}.advice`)}
      >
        {cause === 'unprovenRelay' ? (
          <TrustRelayButton />
        ) : (
          cause !== 'checking' &&
          cause !== 'tooManyAccounts' && (
            <ActionButton
              testID="lock-sign-in"
              icon="log-in-outline"
              label={t(cause === 'freeAccount' ? 'signInOther' : 'signIn')}
              onPress={() => openSignIn(realm)}
            />
          )
        )}
      </NoticePanel>
    </ScrollView>
  );
}
