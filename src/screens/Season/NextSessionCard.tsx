import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Season, SeasonId } from '../../../timing/model/calendar';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { OnAirMark } from '../../components/OnAirMark';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useSeason } from '../../hooks/useSeason';
import { useWallClock } from '../../hooks/useWallClock';
import { useWatch } from '../../hooks/useWatch';
import { useWording } from '../../hooks/useWording';
import { season as styles } from '../../styles/season.styles';
import { formatCountdown, nextUp, whenNext, type NextUp } from '../../utils/calendarDays';

const LAST_HOUR_MS = 3_600_000;
const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

function Countdown({ leftMs }: { leftMs: number }): ReactElement {
  const { t } = useTranslation('season');
  const written = formatCountdown(leftMs);
  const figures = written.split(':');
  return (
    <View>
      <Figure
        role="timer"
        testID="countdown"
        size="hero"
        bold
        maxFontSizeMultiplier={1}
        tone={leftMs < LAST_HOUR_MS ? 'sky' : 'chalk'}
      >
        {written}
      </Figure>
      <View aria-hidden style={styles.units}>
        {UNITS.map((unit, at) => (
          // As wide as its figure and a colon.
          <Words key={unit} size="caption" tone="ash" style={[styles.centred, { flex: figures[at]!.length + 1 }]}>
            {t(`next.units.${unit}`)}
          </Words>
        ))}
      </View>
    </View>
  );
}

function StartsIn({ next, nowMs }: { next: NextUp; nowMs: number }): ReactElement {
  const { t } = useTranslation('season');
  const wording = useWording();
  const leftMs = next.startMs - nowMs;
  return (
    <>
      <Words size="caption" tone="ash" caps bold>
        {t('next.caption')}
      </Words>
      <Words size="heading" bold style={styles.centred}>
        {wording.meetingName(next.meeting.name)}
      </Words>
      {leftMs > 0 ? (
        <Countdown leftMs={leftMs} />
      ) : (
        <Words size="title" tone="sky" bold style={styles.centred}>
          {next.session ? t('next.due') : t('next.thisWeekend')}
        </Words>
      )}
      <Words tone="mist" style={styles.centred}>
        {whenNext(next, wording, t)}
      </Words>
    </>
  );
}

interface Props {
  year: SeasonId;
  season: Season;
  onMeeting: (meetingKey: number, year: SeasonId) => void;
}

/** The session on air, or else the countdown to the next. */
export function NextSessionCard({ year, season: { meetings, onAir }, onMeeting }: Props): ReactElement | null {
  const { t } = useTranslation('season');
  const wording = useWording();
  const watch = useWatch();
  const nowMs = useWallClock();
  const ownNext = nextUp(meetings, nowMs);
  // Once this year's last race is run, the next session is next year's.
  const following = useSeason(!ownNext && year === new Date(nowMs).getFullYear() ? year + 1 : null);
  const next = ownNext ?? nextUp(following.data?.meetings ?? [], nowMs);

  // The demo's race starts whenever someone follows it.
  const follow = (year === 'demo' || onAir) && (
    <ActionButton
      testID="follow-live"
      accent="lime"
      icon="radio-outline"
      label={year === 'demo' ? t('next.followDemo') : t('next.follow')}
      onPress={() => watch(year === 'demo' ? { mode: 'live', year } : { mode: 'live' })}
      style={styles.nextAction}
    />
  );
  if (onAir && year !== 'demo') {
    return (
      <Card testID="on-air" style={styles.nextCard}>
        <OnAirMark />
        <Words size="heading" bold style={styles.centred}>
          {wording.meetingName(onAir.meetingName)}
        </Words>
        <Words tone="mist">{wording.sessionName(onAir.name)}</Words>
        {follow}
      </Card>
    );
  }
  if (!next) return follow || null;
  return (
    <Card testID="next-session">
      <Touch onPress={() => onMeeting(next.meeting.key, following.data?.year ?? year)} style={styles.nextCard}>
        <StartsIn next={next} nowMs={nowMs} />
      </Touch>
      {follow}
    </Card>
  );
}
