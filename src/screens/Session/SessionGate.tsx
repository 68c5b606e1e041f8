import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FailureNotice } from '../../components/FailureNotice';
import { NoticePanel } from '../../components/NoticePanel';
import { useHomeSeason } from '../../hooks/useHomeSeason';
import { useWatch } from '../../hooks/useWatch';
import { useWording } from '../../hooks/useWording';
import { WatchContext } from '../../navigation/WatchContext';
import { retryCalls } from '../../services/connection';
import { usePreferencesStore } from '../../store/usePreferencesStore';
import { useReplayStore } from '../../store/useReplayStore';
import { frame } from '../../styles/frame.styles';
import { LiveWaiting } from './LiveWaiting';

function NoSession(): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const wording = useWording();
  const navigation = useNavigation();
  const watch = useWatch();
  const demo = useHomeSeason() === 'demo';
  const last = usePreferencesStore(({ bookmarks }) => bookmarks[0]);
  return (
    <NoticePanel icon="stopwatch-outline" title={t('empty.title')} message={t('empty.advice')}>
      {last && (
        <ActionButton
          icon="play"
          testID="resume-replay"
          label={t('empty.resume', {
            meeting: wording.meetingName(last.meetingName),
            session: wording.sessionName(last.sessionName),
          })}
          onPress={() => watch({ mode: 'replay', year: last.year, sessionKey: last.sessionKey })}
        />
      )}
      <ActionButton
        outlined={last !== undefined}
        label={t('common:browse')}
        onPress={() => navigation.navigate('Main', { screen: 'season' })}
      />
      <ActionButton
        outlined
        label={t('empty.live')}
        onPress={() => watch({ mode: 'live', year: demo ? 'demo' : undefined })}
      />
    </NoticePanel>
  );
}

function Notice(): ReactElement {
  const { t } = useTranslation('session');
  const target = use(WatchContext);
  const failure = useReplayStore((store) => store.failure);
  if (!target) return <NoSession />;
  if (target.mode === 'live') return <LiveWaiting />;
  if (failure) return <FailureNotice code={failure} onRetry={retryCalls} />;
  return <NoticePanel busy title={t('opening.title')} message={t('opening.advice')} />;
}

/** Mounts its panes once there is a session to show, and until then says why there is none. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const open = useReplayStore(({ state }) => state !== null);
  if (open) return children;
  return (
    <ScrollView style={frame.fill} contentContainerStyle={frame.grow}>
      <Notice />
    </ScrollView>
  );
}
