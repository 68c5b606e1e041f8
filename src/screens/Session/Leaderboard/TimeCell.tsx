import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { TimeStatus } from '../../../../timing/model/session';
import { timeColours } from '../../../styles/leaderboard.styles';
import { formatLapTime, formatSectorTime } from '../../../utils/lapTime';
import { useTable } from './tableContext';

interface Props {
  timeMs: number | null;
  status?: TimeStatus;
  /** `quiet` is for what is past or out of the running; `strong` for the lap being driven and the ranking time. */
  weight?: 'quiet' | 'plain' | 'strong';
  sector?: boolean;
  testID?: string;
}

export const TimeCell = memo(function TimeCell({
  timeMs,
  status = 'normal',
  weight = 'plain',
  sector,
  testID,
}: Props): ReactElement {
  const { styles } = useTable();
  const written = sector ? formatSectorTime(timeMs) : formatLapTime(timeMs).slice(0, 8);
  const colours = timeMs === null ? null : timeColours[status];
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[sector ? styles.sectorTime : styles.lapTime, styles[weight], colours]}
    >
      {written}
    </Text>
  );
});
