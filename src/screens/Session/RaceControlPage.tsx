import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';
import { realmOf } from '../../../timing/live/realm';
import { ActionButton } from '../../components/ActionButton';
import { NoticePanel } from '../../components/NoticePanel';
import { Segmented } from '../../components/Segmented';
import { TopicGate } from '../../components/TopicGate';
import { FEEDS, useRaceControl, type Feed, type FeedEntry } from '../../hooks/useRaceControl';
import { useSessionSource } from '../../hooks/useSessionFrame';
import { openSignIn, useSubscriptionStore } from '../../store/useSubscriptionStore';
import { raceControl as styles } from '../../styles/raceControl.styles';
import { MessageRow } from './MessageRow';
import { RadioClipRow } from './RadioClipRow';

/** A new message pushes the list down only for a reader who is at its top. */
const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 20 };

const renderEntry: ListRenderItem<FeedEntry> = ({ item: { item } }) =>
  'text' in item ? <MessageRow message={item} /> : <RadioClipRow clip={item} />;

function NothingYet({ feed }: { feed: Feed }): ReactElement {
  const { t } = useTranslation('raceControl');
  const { live, season } = useSessionSource();
  const signedIn = useSubscriptionStore(({ tokens }) => Boolean(tokens[realmOf(season)]));
  const signedOut = feed === 'radio' && live && !signedIn;
  return (
    <NoticePanel
      icon={feed === 'radio' ? 'headset-outline' : 'flag-outline'}
      title={t(feed === 'radio' ? 'empty.radio' : 'empty.messages')}
      message={t(signedOut ? 'empty.signedOut' : 'empty.advice')}
    >
      {signedOut && <ActionButton label={t('empty.signIn')} outlined onPress={() => openSignIn(season)} />}
    </NoticePanel>
  );
}

export function RaceControlPage(): ReactElement {
  const { t } = useTranslation('raceControl');
  const [feed, setFeed] = useState<Feed>('all');
  const entries = useRaceControl(feed);
  const { topics } = useSessionSource();
  const byRadio = feed === 'radio' || (feed === 'all' && topics.includes('radio'));

  return (
    <View style={styles.page}>
      <View style={styles.filter}>
        <Segmented
          label={t('show')}
          options={FEEDS.map((value) => ({ value, label: t(`feed.${value}`), testID: `feed-${value}` }))}
          value={feed}
          onChange={setFeed}
        />
      </View>
      <TopicGate topic={byRadio ? 'radio' : 'raceControl'}>
        <FlatList
          key={feed}
          testID="race-control-list"
          tabIndex={0}
          data={entries}
          renderItem={renderEntry}
          initialNumToRender={12}
          windowSize={7}
          maintainVisibleContentPosition={HOLD_PLACE}
          ListEmptyComponent={<NothingYet feed={feed} />}
          contentContainerStyle={styles.list}
        />
      </TopicGate>
    </View>
  );
}
