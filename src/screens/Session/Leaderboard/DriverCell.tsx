import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { looks } from '../../../styles/leaderboard.styles';
import { useTable } from './tableContext';

interface Props {
  code: string;
  dimmed: boolean;
  /** Places gained from the grid; negative for places lost. */
  gained: number;
  dropZone: boolean;
  fastest: boolean;
  /** A penalty still to serve, as it is written on the row. */
  penalty: string;
  investigated: boolean;
}

const [UP, DOWN] = ['▲', '▼'];

export const DriverCell = memo(function DriverCell(props: Props): ReactElement {
  const { code, dimmed, gained, dropZone, fastest, penalty, investigated } = props;
  const { styles, racing, layout } = useTable();
  const size = Math.round(12 * layout.scale);
  return (
    <View style={[styles.parts, styles.boxes.driver]}>
      <Text allowFontScaling={false} style={[styles.code, dimmed && looks.quiet]}>
        {code}
      </Text>
      {dropZone && (
        <Text testID="drop-zone" allowFontScaling={false} style={[styles.note, looks.dropZone]}>
          {DOWN}
        </Text>
      )}
      {racing && (
        <Text testID="gained" allowFontScaling={false} style={[styles.gained, gained > 0 && looks.accent]}>
          {gained !== 0 && `${gained > 0 ? UP : DOWN}${Math.abs(gained)}`}
        </Text>
      )}
      {fastest && <Glyph testID="fastest-lap" name="stopwatch" size={size} tone="sessionBest" />}
      {racing && penalty !== '' && (
        <Text testID="penalty" allowFontScaling={false} style={styles.penalty}>
          {penalty}
        </Text>
      )}
      {racing && penalty === '' && investigated && (
        <Glyph testID="investigation" name="alert-circle-outline" size={size + 1} tone="mist" />
      )}
    </View>
  );
});
