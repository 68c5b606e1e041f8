import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Season } from '../../../timing/model/calendar';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { FailureNotice } from '../../components/FailureNotice';
import { NoticePanel } from '../../components/NoticePanel';
import { Remark } from '../../components/Remark';
import type { RelayQuery } from '../../hooks/useRelayQuery';
import type { RelayFailureCode } from '../../services/relayHttp';
import { season as styles } from '../../styles/season.styles';
import { MeetingCard } from './MeetingCard';

/** The relay itself answers, so its demo still works. */
const UPSTREAM_FAILURES: RelayFailureCode[] = ['signInNeeded', 'addressBlocked', 'upstreamFailed', 'upstreamTimeout'];

interface Props {
  query: RelayQuery<Season>;
  onMeeting: (meetingKey: number) => void;
  onDemo: () => void;
}

export function MeetingList({ query: { data, failure, refresh }, onMeeting, onDemo }: Props): ReactElement {
  const { t } = useTranslation('season');
  if (!data && failure) {
    return (
      <>
        <FailureNotice code={failure} accent="lime" onRetry={refresh} />
        {UPSTREAM_FAILURES.includes(failure) && (
          <ActionButton accent="lime" outlined label={t('empty.tryDemo')} onPress={onDemo} />
        )}
      </>
    );
  }
  if (!data || (data.pending && data.meetings.length === 0)) return <NoticePanel busy title={t('loading')} />;
  if (data.meetings.length === 0) {
    return (
      <NoticePanel icon="calendar-outline" title={t('empty.title', { year: data.year })} message={t('empty.advice')}>
        <ActionButton accent="lime" label={t('empty.tryDemo')} onPress={onDemo} />
      </NoticePanel>
    );
  }

  // The offline banner already tells of a lost connection, and a season yet to begin needs nothing from the archive.
  const begun = (data.meetings[0]?.startDate ?? '') <= data.fetchedAt;
  const trouble = failure && failure !== 'noConnection' ? failure : begun && data.failure?.code;
  return (
    <View style={styles.stack}>
      {trouble && (
        <Card style={styles.flushCard}>
          <FailureNotice compact code={trouble} accent="lime" onRetry={refresh} />
        </Card>
      )}
      {data.missing && <Remark testID="season-missing" text={t(`missing.${data.missing}`)} />}
      {data.meetings.map((meeting) => (
        <MeetingCard key={meeting.key} meeting={meeting} pending={data.pending && !meeting.podium} onOpen={onMeeting} />
      ))}
    </View>
  );
}
