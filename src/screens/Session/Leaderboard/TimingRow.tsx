import { memo, useMemo, type ReactElement } from 'react';
import { Animated, Pressable, Text, View } from 'react-native';
import { rowCell } from './rowCell';
import { isOut, type RowFacts } from './rowFacts';
import { rowSentence } from './rowSentence';
import { useTable } from './tableContext';
import { useRowSlide } from './useRowSlide';

interface Props extends RowFacts {
  selected: boolean;
  onPress: (driverNumber: string) => void;
  maySlide: () => boolean;
}

export const TimingRow = memo(function TimingRow({ selected, onPress, maySlide, ...facts }: Props): ReactElement {
  const table = useTable();
  const { styles, layout, t } = table;
  const { line, driver, dropZone } = facts;
  const offset = useRowSlide(line.position, layout.rowHeight, maySlide);
  const sliding = useMemo(() => ({ transform: [{ translateY: offset }] }), [offset]);

  return (
    <Animated.View style={sliding}>
      <Pressable
        role="button"
        testID={`timing-row-${line.driverNumber}`}
        aria-label={rowSentence(facts, table)}
        aria-current={selected}
        accessibilityState={{ selected }}
        accessibilityHint={t(selected ? 'hint.details' : 'hint.select')}
        onPress={() => onPress(line.driverNumber)}
        style={({ pressed }) => [styles.row, (selected || pressed) && styles.selectedRow]}
      >
        <View style={[styles.stripe, { backgroundColor: driver.teamColour }]} />
        <Text
          testID="position"
          allowFontScaling={false}
          style={[
            styles.plate,
            isOut(facts) && styles.dimmed,
            selected && styles.selectedPlate,
            dropZone && styles.dropZonePlate,
          ]}
        >
          {line.position}
        </Text>
        <View style={styles.bands}>
          {layout.bands.map((band, index) => (
            <View key={index} style={styles.band}>
              {band.map(({ column }) => (
                <View key={column} style={styles.columns[column]}>
                  {rowCell(column, facts, table)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </Pressable>
    </Animated.View>
  );
});
