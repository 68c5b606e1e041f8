import { Fragment, memo, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { TeamStripe } from '../../../components/TeamStripe';
import { useSessionFrame } from '../../../hooks/useSessionFrame';
import { usePreferencesStore } from '../../../store/usePreferencesStore';
import { looks } from '../../../styles/leaderboard.styles';
import { rowCell } from './rowCell';
import { useTable } from './tableContext';

interface ButtonProps {
  car: string;
  sentence: string;
  selected: boolean;
}

/** Lies over the figures, and is all that a screen reader meets of the row. */
const RowButton = memo(function RowButton({ car, sentence, selected }: ButtonProps): ReactElement {
  const { t, onPressRow } = useTable();
  return (
    <Pressable
      role="button"
      aria-label={sentence}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      accessibilityHint={t(selected ? 'hint.details' : 'hint.select')}
      onPress={() => onPressRow(car)}
      style={({ pressed }) => [looks.rowButton, selected && looks.selectedButton, pressed && looks.pressedButton]}
    />
  );
});

/** Reads its own facts, so that a change in one row renders no other. */
export const TimingRow = memo(function TimingRow({ car }: { car: string }): ReactElement | null {
  const table = useTable();
  const { styles, layout } = table;
  const facts = useSessionFrame((state) => table.factsAt(state).get(car));
  const selected = usePreferencesStore(({ selectedDriver }) => selectedDriver === car);
  if (!facts) return null;

  const plate = [facts.out && looks.quiet, selected && looks.selectedPlate, facts.dropZone && looks.dropZonePlate];
  return (
    <View testID={`timing-row-${car}`} aria-current={selected} style={[styles.row, selected && looks.selectedRow]}>
      <View aria-hidden style={looks.figures}>
        <TeamStripe colour={facts.driver.teamColour} style={styles.stripe} />
        <Text testID="position" allowFontScaling={false} style={[styles.plate, plate]}>
          {facts.line.position}
        </Text>
        {layout.cells.map(({ column }) => (
          <Fragment key={column}>{rowCell(column, facts, table)}</Fragment>
        ))}
      </View>
      <RowButton car={car} sentence={table.sentenceOf(facts)} selected={selected} />
    </View>
  );
});
