import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { Activity } from '../../../../timing/leaderboard/activity';
import { signedSeconds } from '../../../../timing/leaderboard/gaps';
import { Glyph } from '../../../components/Glyph';
import { useSessionFrame } from '../../../hooks/useSessionFrame';
import { useTable } from './tableContext';

/** Longer than this is a red flag or a repair, where a running timer would only be noise. */
const LANE_TIMER_LIMIT_MS = 99_900;

function InTheLane({ entryMs }: { entryMs: number }): string {
  const { t } = useTable();
  const laneMs = useSessionFrame(({ offsetMs }) => Math.min(offsetMs - entryMs, LANE_TIMER_LIMIT_MS));
  const label = t('activity.inPit');
  return laneMs < LANE_TIMER_LIMIT_MS ? `${label} ${(laneMs / 1000).toFixed(1)}` : label;
}

interface Props {
  activity: Activity | null;
  pitEntryMs: number | null;
  delta: number | 'slow' | null;
  /** The part that a knocked-out driver left in, such as `Q1`. */
  leftIn: string;
}

export const ActivityCell = memo(function ActivityCell({ activity, pitEntryMs, delta, leftIn }: Props): ReactElement {
  const { styles, t, racing, layout } = useTable();
  let content: ReactElement | string = activity ? t(`activity.${activity}`, { part: leftIn }) : '';
  let look = activity === 'timedLap' ? styles.strong : styles.quiet;
  if (activity === 'inPit' && racing) {
    look = styles.inLane;
    if (pitEntryMs !== null) content = <InTheLane entryMs={pitEntryMs} />;
  } else if (activity === 'pitOut') {
    look = styles.accent;
  } else if (activity === 'timedLap' && delta === 'slow') {
    [content, look] = [t('activity.slowLap'), styles.quiet];
  } else if (activity === 'timedLap' && typeof delta === 'number') {
    [content, look] = [signedSeconds(delta), delta < 0 ? styles.up : styles.down];
  }
  return (
    <View style={styles.activity}>
      {activity === 'finished' && <Glyph name="flag" size={Math.round(11 * layout.scale)} tone="mist" />}
      <Text testID="pit" allowFontScaling={false} numberOfLines={1} style={[styles.tag, look]}>
        {content}
      </Text>
    </View>
  );
});
