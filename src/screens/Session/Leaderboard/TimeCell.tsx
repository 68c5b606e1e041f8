import { memo, type ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import type { TimeStatus } from '../../../../timing/model/session';
import { timeColours } from '../../../styles/leaderboard.styles';
import { formatLapTime, formatSectorTime } from '../../../utils/lapTime';
import type { Column } from './arrangements';
import { useTable } from './tableContext';

interface Props {
  column: Column;
  timeMs: number | null;
  status?: TimeStatus;
  look: TextStyle;
  testID: string;
}

/** A lap that includes a long wait in the garage gives up its last decimals. */
const LAP_CHARACTERS = 8;

export const TimeCell = memo(function TimeCell({ column, timeMs, status, look, testID }: Props): ReactElement {
  const { styles } = useTable();
  const sector = column.startsWith('sector');
  const colours = timeMs !== null && status && timeColours[status];
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[sector ? styles.figure : styles.lapTime, styles.boxes[column], look, colours]}
    >
      {sector ? formatSectorTime(timeMs) : formatLapTime(timeMs).slice(0, LAP_CHARACTERS).replace(/\.$/, '')}
    </Text>
  );
});
