import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIVE_OFFER_PATH, liveOfferSchema } from '../../../timing/live/protocol';
import { REALMS, type Realm } from '../../../timing/live/realm';
import { ActionButton } from '../../components/ActionButton';
import { TrustRelayButton } from '../../components/SignIn/TrustRelayButton';
import { Words } from '../../components/Words';
import { useRelayQuery } from '../../hooks/useRelayQuery';
import { useWording } from '../../hooks/useWording';
import { signOut } from '../../services/subscription';
import { useReplayStore } from '../../store/useReplayStore';
import { openSignIn, useSubscriptionStore } from '../../store/useSubscriptionStore';
import { account } from '../../styles/live.styles';
import { settings } from '../../styles/settings.styles';
import { SettingsCard } from './SettingsCard';

function Account({ realm, ruled }: { realm: Realm; ruled: boolean }): ReactElement {
  const { t } = useTranslation('live');
  const wording = useWording();
  const token = useSubscriptionStore(({ tokens }) => tokens[realm]);
  const expired = useSubscriptionStore((store) => store.expired[realm]);
  const leaving = useMutation({ mutationFn: () => signOut(realm), networkMode: 'always' });
  const status = token ? (token.paid ? 'paid' : 'free') : 'signedOut';

  return (
    <View testID={`account-${realm}`} style={[settings.line, ruled && account.second]}>
      <View style={account.status}>
        <Words size="caption" tone="ash" caps>
          {t(`account.${realm}`)}
        </Words>
        <Words testID="subscription-status" size="body" bold>
          {expired ? t('lock.expired.title') : t(`account.${status}`)}
        </Words>
        {token && (
          <Words testID="subscription-expiry" tone="mist">
            {t('account.expires', { when: wording.date(token.expiresAt, { dateStyle: 'medium', timeStyle: 'short' }) })}
          </Words>
        )}
        {status === 'free' && <Words tone="ash">{t('account.freeHint')}</Words>}
        {leaving.isError && (
          <Words role="alert" tone="stop">
            {t('account.notErased')}
          </Words>
        )}
      </View>
      {token ? (
        <ActionButton testID="sign-out" accent="lime" outlined label={t('signOut')} onPress={() => leaving.mutate()} />
      ) : (
        <ActionButton testID="sign-in" accent="lime" label={t('signIn')} onPress={() => openSignIn(realm)} />
      )}
    </View>
  );
}

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation('live');
  const { tokens, expired, unprovenRelay } = useSubscriptionStore();
  const offer = useRelayQuery(LIVE_OFFER_PATH, liveOfferSchema);
  const watchingDemo = useReplayStore(({ source }) => source?.live === true && source.season === 'demo');
  const demoOnly = offer.data?.hub === 'none';
  const useful: Record<Realm, boolean> = {
    real: !demoOnly && (!!offer.data || !offer.fetching),
    demo: demoOnly || watchingDemo,
  };

  return (
    <SettingsCard testID="subscription-card" icon="key-outline" title={t('account.title')} hint={t('account.hint')}>
      {REALMS.filter((realm) => useful[realm] || tokens[realm] || expired[realm]).map((realm, index) => (
        <Account key={realm} realm={realm} ruled={index > 0} />
      ))}
      {unprovenRelay !== null && REALMS.some((realm) => tokens[realm]) && (
        <>
          <Words tone="mist">{t('lock.unprovenRelay.advice')}</Words>
          <TrustRelayButton accent="lime" />
        </>
      )}
    </SettingsCard>
  );
}
