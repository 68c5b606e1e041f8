import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionTopic } from '../../timing/model/events';
import { useReplayStore } from '../store/useReplayStore';
import { LockPanel } from './LockPanel';
import { NoticePanel } from './NoticePanel';

interface Props {
  topic: SessionTopic;
  compact?: boolean;
  children: ReactNode;
}

/** Shows its children only where the open session has the topic, and otherwise says why it has not. */
export function TopicGate({ topic, compact, children }: Props): ReactNode {
  const { t } = useTranslation();
  const locked = useReplayStore(({ source }) => source?.lockedTopics?.includes(topic));
  const published = useReplayStore(({ source }) => source?.topics.includes(topic));
  if (locked) return <LockPanel reason="live" />;
  if (published) return children;
  return <NoticePanel testID="not-published" icon="eye-off-outline" compact={compact} title={t('notPublished')} />;
}
