import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Glyph } from '../../../components/Glyph';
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

export const DriverCell = memo(function DriverCell(props: Props): ReactElement {
  const { code, dimmed, gained, dropZone, fastest, penalty, investigated } = props;
  const { styles, racing, layout } = useTable();
  const size = Math.round(12 * layout.scale);
  return (
    <View style={styles.driver}>
      <Text allowFontScaling={false} style={[styles.code, dimmed && styles.dimmed]}>
        {code}
      </Text>
      {dropZone && (
        <View testID="drop-zone">
          <Glyph name="caret-down" size={size} tone="stop" />
        </View>
      )}
      {racing && (
        <View testID="gained" style={styles.gained}>
          {gained !== 0 && (
            <>
              <Glyph name={gained > 0 ? 'caret-up' : 'caret-down'} size={size - 2} tone={gained > 0 ? 'sky' : 'ash'} />
              <Text allowFontScaling={false} style={[styles.note, gained > 0 && styles.accent]}>
                {Math.abs(gained)}
              </Text>
            </>
          )}
        </View>
      )}
      {fastest && (
        <View testID="fastest-lap">
          <Glyph name="stopwatch" size={size} tone="sessionBest" />
        </View>
      )}
      {racing && penalty !== '' && (
        <Text testID="penalty" allowFontScaling={false} style={styles.penalty}>
          {penalty}
        </Text>
      )}
      {racing && penalty === '' && investigated && (
        <View testID="investigation">
          <Glyph name="alert-circle-outline" size={size + 1} tone="mist" />
        </View>
      )}
    </View>
  );
});
