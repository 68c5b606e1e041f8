import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircuitPane } from '../../components/Circuit/CircuitPane';
import { FailureNotice } from '../../components/FailureNotice';
import { LockPanel } from '../../components/LockPanel';
import { NoticePanel } from '../../components/NoticePanel';
import { TopicGate } from '../../components/TopicGate';
import { useCircuit } from '../../hooks/useCircuit';
import { useSessionSource } from '../../hooks/useSessionFrame';

export function TrackPage(): ReactElement {
  const { t } = useTranslation('track');
  const { live, lockedTopics } = useSessionSource();
  const { circuit, failure, fetching, refresh } = useCircuit();

  if (lockedTopics?.includes('positions')) return <LockPanel reason="live" />;
  if (circuit) return <CircuitPane circuit={circuit} />;
  if (fetching) return <NoticePanel busy title={t('drawing')} />;
  return (
    <TopicGate topic="positions">
      {live ? (
        <NoticePanel
          testID="map-awaiting-lap"
          icon="map-outline"
          title={t('awaitingLap.title')}
          message={t('awaitingLap.advice')}
        />
      ) : failure && failure !== 'notPublished' ? (
        <FailureNotice code={failure} onRetry={refresh} />
      ) : (
        <NoticePanel
          testID="map-undrawable"
          icon="map-outline"
          title={t('undrawable.title')}
          message={t('undrawable.advice')}
        />
      )}
    </TopicGate>
  );
}
