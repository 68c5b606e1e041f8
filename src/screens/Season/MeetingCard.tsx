import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Meeting } from '../../../timing/model/calendar';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { OnAirMark } from '../../components/OnAirMark';
import { ResultCover } from '../../components/ResultCover';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useCover } from '../../hooks/useCover';
import { useWording } from '../../hooks/useWording';
import { season as styles } from '../../styles/season.styles';
import { meetingDays } from '../../utils/calendarDays';
import { TopThree } from './TopThree';

interface Props {
  meeting: Meeting;
  /** The relay may still be reading its result. */
  pending: boolean;
  onOpen: (meetingKey: number) => void;
}

export const MeetingCard = memo(function MeetingCard({ meeting, pending, onOpen }: Props): ReactElement {
  const { t } = useTranslation('season');
  const wording = useWording();
  const { covered, reveal } = useCover(meeting.key);
  const { podium, round, sessions } = meeting;
  const race = sessions.find(({ type }) => type === 'race');

  function state(): string | null {
    if (meeting.cancelled) return t('meeting.cancelled');
    if (podium) return podium.settled || covered ? null : t('meeting.provisional');
    if (race?.status === 'archived' && pending) return t('meeting.loading');
    if (race?.status === 'finalising') return t('meeting.finalising');
    return race?.status === 'archived' || race?.status === 'unavailable' ? t('meeting.noResult') : null;
  }
  const caption = [round && t('round', { round }), wording.country(meeting.country)].filter(Boolean).join(' · ');

  return (
    <Card testID={`meeting-${meeting.key}`} style={styles.flushCard}>
      <Touch onPress={() => onOpen(meeting.key)} style={styles.cardBody}>
        <View style={styles.row}>
          <View style={[styles.grow, styles.tightStack]}>
            <Words size="caption" tone="ash" caps>
              {caption}
            </Words>
            <Words size="heading" bold>
              {wording.meetingName(meeting.name)}
            </Words>
            <View style={styles.row}>
              <Glyph name="calendar-outline" size={14} tone="ash" />
              <Words tone="mist" style={styles.shrink}>
                {[meetingDays(meeting, wording), state()].filter(Boolean).join(' · ')}
              </Words>
            </View>
          </View>
          {sessions.some(({ status }) => status === 'live') && <OnAirMark />}
          <Glyph name="chevron-forward" tone="lime" />
        </View>
        {podium && !covered && <TopThree testID="podium" drivers={podium.drivers} />}
      </Touch>
      {podium && covered && <ResultCover flush label={t('meeting.showPodium')} onReveal={reveal} />}
    </Card>
  );
});
