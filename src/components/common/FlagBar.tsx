import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { trackConditionOf, type TrackCondition } from '../../../timing/leaderboard/activity';
import { timeToBeat } from '../../../timing/leaderboard/timedLaps';
import { isRacing } from '../../../timing/model/calendar';
import { safetyCarComingIn } from '../../../timing/raceControl/trackFlags';
import type { SessionPhase } from '../../../timing/model/session';
import { useSessionFrame, useSessionSource } from '../../hooks/useSessionFrame';
import { useWording } from '../../hooks/useWording';
import { palette, radii, space, type Tone } from '../../styles/tokens';
import { formatDuration, formatLapTime } from '../../utils/lapTime';
import { Figure } from '../Figure';
import { Glyph, type GlyphName } from '../Glyph';
import { Words } from '../Words';

/** What needs a fan's attention is filled; the rest is only lettered in its colour. */
const LOOKS: Record<TrackCondition, { tone: Tone; icon: GlyphName; filled?: true }> = {
  waiting: { tone: 'mist', icon: 'hourglass-outline' },
  green: { tone: 'personalBest', icon: 'flag' },
  yellow: { tone: 'caution', icon: 'warning', filled: true },
  safetyCar: { tone: 'safetyCar', icon: 'car-sport', filled: true },
  safetyCarEnding: { tone: 'safetyCar', icon: 'car-sport' },
  virtualSafetyCar: { tone: 'safetyCar', icon: 'speedometer', filled: true },
  virtualSafetyCarEnding: { tone: 'safetyCar', icon: 'speedometer' },
  red: { tone: 'stop', icon: 'flag', filled: true },
  chequered: { tone: 'chalk', icon: 'flag', filled: true },
  ended: { tone: 'mist', icon: 'stop' },
};

function TrackFlag(): ReactElement {
  const { t } = useTranslation('leaderboard');
  const racing = isRacing(useSessionSource().header.type);
  const messages = useSessionFrame((state) => state.messages);
  const comingIn = useMemo(() => safetyCarComingIn(messages), [messages]);
  const condition = useSessionFrame((state) => trackConditionOf(state, racing, comingIn));
  const { tone, icon, filled } = LOOKS[condition];
  const label = t(`flag.${condition}`);
  // iOS has no live regions.
  useEffect(() => void (Platform.OS === 'ios' && AccessibilityInfo.announceForAccessibility(label)), [label]);
  return (
    <View style={[styles.flag, { borderColor: palette[tone] }, filled && { backgroundColor: palette[tone] }]}>
      <Glyph name={icon} size={16} tone={filled ? 'night' : tone} />
      <Words
        testID="status-flag"
        accessibilityLiveRegion="polite"
        bold
        tone={filled ? 'night' : tone}
        numberOfLines={2}
        style={styles.flagLabel}
      >
        {label}
      </Words>
    </View>
  );
}

function Progress(): ReactElement | null {
  const { t } = useTranslation('leaderboard');
  const wording = useWording();
  const { type } = useSessionSource().header;
  const part = useSessionFrame(({ qualifying }) => qualifying?.part);
  const lap = useSessionFrame(({ clock }) => clock.lap);
  const totalLaps = useSessionFrame(({ clock }) => clock.totalLaps);
  const written = part ? wording.part(type, part) : lap && t(totalLaps ? 'lapOf' : 'lap', { lap, totalLaps });
  return written ? (
    <Figure testID="status-lap" size="body" bold style={styles.whole}>
      {written}
    </Figure>
  ) : null;
}

const LAPS_COUNT: readonly SessionPhase[] = ['Started', 'Aborted', 'Finished'];

function TimeToBeat(): ReactElement | null {
  const { t } = useTranslation('leaderboard');
  const timeMs = useSessionFrame((state) =>
    state.qualifying && LAPS_COUNT.includes(state.phase) ? timeToBeat(state) : null,
  );
  return timeMs === null ? null : (
    <View accessible style={styles.toBeat}>
      <Words size="caption" tone="ash" style={styles.tight}>
        {t('timeToBeat')}
      </Words>
      <Figure testID="time-to-beat" bold style={styles.tight}>
        {formatLapTime(timeMs)}
      </Figure>
    </View>
  );
}

function TimeLeft(): ReactElement {
  const { t } = useTranslation('leaderboard');
  const remaining = useSessionFrame(({ clock }) => clock.remaining);
  const time = remaining === null ? '–:––' : formatDuration(remaining);
  return (
    <View accessible role="timer" aria-label={remaining === null ? t('noClock') : t('remaining', { time })}>
      <Figure testID="status-remaining" size="body" tone="mist">
        {time}
      </Figure>
    </View>
  );
}

export function FlagBar(): ReactElement {
  return (
    <View style={styles.bar}>
      <TrackFlag />
      <View style={styles.spacer} />
      <TimeToBeat />
      <Progress />
      <TimeLeft />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 36,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm + 2,
    paddingHorizontal: space.sm,
    backgroundColor: palette.panel,
  },
  flag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  flagLabel: { flexShrink: 1, lineHeight: 16 },
  spacer: { flexGrow: 1, marginHorizontal: -space.xs },
  whole: { flexShrink: 0 },
  toBeat: { alignItems: 'flex-end' },
  tight: { lineHeight: 15 },
});
