import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRacing, type Session } from '../../../timing/model/calendar';
import type { Classification } from '../../../timing/results/model';
import { Card } from '../../components/Card';
import { FailureNotice } from '../../components/FailureNotice';
import { Figure } from '../../components/Figure';
import { NoticePanel } from '../../components/NoticePanel';
import { Remark } from '../../components/Remark';
import { ResultCover } from '../../components/ResultCover';
import { TeamStripe } from '../../components/TeamStripe';
import { Words } from '../../components/Words';
import { useCover } from '../../hooks/useCover';
import type { RelayQuery } from '../../hooks/useRelayQuery';
import { useWording } from '../../hooks/useWording';
import { season as styles } from '../../styles/season.styles';
import { formatLapTime } from '../../utils/lapTime';
import { ClassificationTable } from './ClassificationTable';
import { STATUS_ICONS } from './SessionSlot';

function FastestLapCard({ driver, timeMs, lap }: NonNullable<Classification['fastestLap']>): ReactElement {
  const { t } = useTranslation('grandPrix');
  return (
    <Card testID="fastest-lap" caption={t('fastestLap')}>
      <View style={styles.row}>
        <TeamStripe colour={driver.teamColour} />
        <View style={styles.grow}>
          <Words bold>{driver.fullName}</Words>
          <Words size="caption" tone="ash">
            {[driver.teamName, lap && t('onLap', { lap })].filter(Boolean).join(' · ')}
          </Words>
        </View>
        <Figure size="large" bold tone="sessionBest">
          {formatLapTime(timeMs)}
        </Figure>
      </View>
    </Card>
  );
}

interface Props {
  session: Session;
  query: RelayQuery<Classification>;
}

export function SessionResult({ session, query: { data, failure, refresh } }: Props): ReactElement {
  const { t } = useTranslation('grandPrix');
  const wording = useWording();
  const { covered, reveal } = useCover(session.key);
  const { status, type } = session;

  if (status !== 'archived') {
    return (
      <NoticePanel compact icon={STATUS_ICONS[status]} title={t(`status.${status}`)} message={t(`why.${status}`)} />
    );
  }
  if (covered) return <ResultCover label={t('show')} onReveal={reveal} />;
  if (!data && failure) return <FailureNotice compact code={failure} accent="lime" onRetry={refresh} />;
  if (!data) return <NoticePanel busy compact title={t('loading')} />;

  const corrected = data.rows.some(({ penalised }) => penalised);
  const standing = !data.settled ? 'provisional' : corrected ? 'corrected' : 'settled';
  return (
    <>
      <Words role="heading" size="body" bold>
        {t('classification', { session: wording.sessionName(session.name) })}
      </Words>
      <Remark testID="result-standing" text={isRacing(type) ? t(`standing.${standing}`) : t('standing.timed')} />
      {!data.wholeField && <Remark text={t('standing.partial')} />}
      {data.fastestLap && <FastestLapCard {...data.fastestLap} />}
      <ClassificationTable rows={data.rows} type={type} />
    </>
  );
}
