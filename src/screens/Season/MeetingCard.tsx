import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Meeting } from '../../../timing/model/calendar';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Glyph } from '../../components/Glyph';
import { OnAirMark } from '../../components/OnAirMark';
import { ResultCover } from '../../components/ResultCover';
import { TeamStripe } from '../../components/TeamStripe';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useCover } from '../../hooks/useCover';
import { useWording } from '../../hooks/useWording';
import { season as styles } from '../../styles/season.styles';
import { meetingDays } from '../../utils/calendarDays';

function Podium({ podium }: { podium: NonNullable<Meeting['podium']> }): ReactElement {
  const { t } = useTranslation();
  const wording = useWording();
  return (
    <View testID="podium" style={styles.cells}>
      {podium.drivers.map((driver, place) => (
        <View
          key={driver.number}
          role="img"
          aria-label={t('labelled', { label: wording.ordinal(place + 1), value: driver.fullName })}
          style={[styles.podiumCell, place > 0 && styles.ruledLeft]}
        >
          <Figure tone="ash">{place + 1}</Figure>
          <TeamStripe colour={driver.teamColour} style={styles.podiumStripe} />
          <Figure size="body" bold>
            {driver.code}
          </Figure>
        </View>
      ))}
    </View>
  );
}

interface Props {
  meeting: Meeting;
  /** The relay is still reading results. */
  pending: boolean;
  onOpen: (meetingKey: number) => void;
}

export function MeetingCard({ meeting, pending, onOpen }: Props): ReactElement {
  const { t } = useTranslation('season');
  const wording = useWording();
  const { covered, reveal } = useCover(meeting.key);
  const { podium, round, sessions } = meeting;
  const race = sessions.find(({ type }) => type === 'race');

  function state(): string | null {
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
        {podium && !covered && <Podium podium={podium} />}
      </Touch>
      {podium && covered && <ResultCover label={t('meeting.showPodium')} onReveal={reveal} />}
    </Card>
  );
}
