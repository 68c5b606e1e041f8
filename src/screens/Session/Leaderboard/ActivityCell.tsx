import { memo, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import type { Activity } from '../../../../timing/leaderboard/activity';
import { signedSeconds } from '../../../../timing/leaderboard/gaps';
import { Glyph } from '../../../components/Glyph';
import { useSessionFrame } from '../../../hooks/useSessionFrame';
import { looks } from '../../../styles/leaderboard.styles';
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
  let look: TextStyle = activity === 'timedLap' ? looks.strong : looks.quiet;
  if (activity === 'inPit' && racing) {
    look = looks.inLane;
    if (pitEntryMs !== null) content = <InTheLane entryMs={pitEntryMs} />;
  } else if (activity === 'pitOut') {
    look = looks.accent;
  } else if (activity === 'timedLap' && delta === 'slow') {
    [content, look] = [t('activity.slowLap'), looks.quiet];
  } else if (activity === 'timedLap' && typeof delta === 'number') {
    [content, look] = [signedSeconds(delta), delta < 0 ? looks.up : looks.down];
  }
  return (
    <Text testID="pit" allowFontScaling={false} style={[styles.tag, styles.boxes.activity, looks.hugging, look]}>
      {activity === 'finished' && <Glyph name="flag" size={Math.round(10 * layout.scale)} tone="mist" />}
      {content}
    </Text>
  );
});
