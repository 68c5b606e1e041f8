import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FailureNotice } from '../../components/FailureNotice';
import { NoticePanel } from '../../components/NoticePanel';
import { retryCalls } from '../../services/connection';
import { useRelayUrl } from '../../services/relayAddress';
import { useLiveStore } from '../../store/useLiveStore';
import { setPreferences } from '../../store/usePreferencesStore';
import { formatDuration } from '../../utils/lapTime';
import { DemoButton, OffAir } from './OffAir';

/** Says why a live link has nothing to show yet. */
export function LiveWaiting(): ReactElement {
  const { t } = useTranslation('live');
  const origin = useRelayUrl();
  const { link, hub, streaming, waitS } = useLiveStore();

  if (!origin) return <FailureNotice code="noRelay" onRetry={retryCalls} />;
  if (link === 'noHub') {
    return (
      <NoticePanel icon="moon-outline" title={t('link.noHub.title')} message={t('link.noHub.advice')}>
        <DemoButton />
      </NoticePanel>
    );
  }
  if (link !== 'open' && link !== 'connecting') {
    return (
      <NoticePanel icon="cloud-offline-outline" title={t(`link.${link}.title`)} message={t(`link.${link}.advice`)}>
        <ActionButton icon="refresh" label={t('retryNow')} onPress={retryCalls} />
      </NoticePanel>
    );
  }
  if (waitS > 0) {
    const message = t('waiting.tvAdvice', { time: formatDuration(waitS * 1000) });
    return (
      <NoticePanel testID="waiting-for-tv" icon="tv-outline" title={t('waiting.tv')} message={message}>
        <ActionButton outlined label={t('delay.remove')} onPress={() => setPreferences({ tvDelayS: 0 })} />
      </NoticePanel>
    );
  }
  if (hub !== 'connecting' && hub !== 'connected') return <FailureNotice code={hub} onRetry={retryCalls} />;
  if (hub === 'connected' && !streaming) return <OffAir />;
  return <NoticePanel busy title={t('waiting.connecting')} />;
}
