import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { NoticePanel } from '../../components/NoticePanel';
import { Words } from '../../components/Words';
import { useSeason } from '../../hooks/useSeason';
import { useWallClock } from '../../hooks/useWallClock';
import { useWatch } from '../../hooks/useWatch';
import { useWording } from '../../hooks/useWording';
import { LiveSession } from '../../services/LiveSession';
import { useLiveStore } from '../../store/useLiveStore';
import { offAir } from '../../styles/live.styles';
import { nextUp, whenNext } from '../../utils/calendarDays';

export function DemoButton(): ReactElement {
  const { t } = useTranslation('live');
  const watch = useWatch();
  return <ActionButton outlined label={t('waiting.tryDemo')} onPress={() => watch({ mode: 'live', year: 'demo' })} />;
}

interface BillingProps {
  testID: string;
  caption: string;
  meetingName: string;
  detail: string;
  children?: ReactNode;
}

function Billing({ testID, caption, meetingName, detail, children }: BillingProps): ReactElement {
  const wording = useWording();
  return (
    <Card testID={testID} style={offAir.card}>
      <View style={offAir.billing}>
        <Words size="caption" tone="ash" caps bold>
          {caption}
        </Words>
        <Words size="body" bold>
          {wording.meetingName(meetingName)}
        </Words>
        <Words tone="mist">{detail}</Words>
      </View>
      {children}
    </Card>
  );
}

function NextOnAir(): ReactNode {
  const { t } = useTranslation('season');
  const wording = useWording();
  const nowMs = useWallClock();
  const next = nextUp(useSeason(new Date(nowMs).getFullYear()).data?.meetings ?? [], nowMs);
  if (!next) return null;
  const when = whenNext(next, wording, t);
  return <Billing testID="next-on-air" caption={t('next.caption')} meetingName={next.meeting.name} detail={when} />;
}

/** Between sessions: when the next one is, and the last one's timing for as long as the hub carries it. */
export function OffAir(): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const wording = useWording();
  const navigation = useNavigation();
  const last = useLiveStore((store) => store.session);
  return (
    <NoticePanel testID="off-air" icon="moon-outline" title={t('waiting.offAir')} message={t('waiting.offAirAdvice')}>
      <View style={offAir.column}>
        <NextOnAir />
        {last && (
          <Billing
            testID="last-on-air"
            caption={t('waiting.last')}
            meetingName={last.meetingName}
            detail={wording.sessionName(last.name)}
          >
            <ActionButton
              outlined
              testID="show-last-session"
              label={t('waiting.showLast')}
              onPress={() => LiveSession.current?.showFinished()}
            />
          </Billing>
        )}
        <ActionButton label={t('common:browse')} onPress={() => navigation.navigate('Main', { screen: 'season' })} />
        <DemoButton />
      </View>
    </NoticePanel>
  );
}
