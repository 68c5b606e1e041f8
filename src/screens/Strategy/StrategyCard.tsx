import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionTopic } from '../../../timing/model/events';
import { Card } from '../../components/Card';
import { NoticePanel } from '../../components/NoticePanel';
import { TopicGate } from '../../components/TopicGate';
import { strategy as styles } from '../../styles/strategy.styles';

interface Props {
  name: 'stints' | 'stops' | 'positions' | 'laps' | 'sectors' | 'overtakes';
  /** Explains an empty card. Lap positions and sectors can also come from other topics. */
  topic: SessionTopic;
  empty: boolean;
  /** Shown beside the title. */
  total?: number;
  children: ReactNode;
}

export function StrategyCard({ name, topic, empty, total, children }: Props): ReactElement {
  const { t } = useTranslation('strategy');
  const title = t(`title.${name}`);
  return (
    <Card testID={`strategy-${name}`} caption={total ? t('counted', { title, total }) : title} style={styles.card}>
      {empty ? (
        <TopicGate topic={topic} compact>
          <NoticePanel compact title={t(`empty.${name}`)} />
        </TopicGate>
      ) : (
        children
      )}
    </Card>
  );
}
