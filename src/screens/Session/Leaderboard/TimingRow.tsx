import { Fragment, memo, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { TeamStripe } from '../../../components/TeamStripe';
import { useSessionFrame } from '../../../hooks/useSessionFrame';
import { usePreferencesStore } from '../../../store/usePreferencesStore';
import { looks } from '../../../styles/leaderboard.styles';
import { rowCell } from './rowCell';
import { useTable } from './tableContext';

interface PlaceProps {
  position: number;
  colour: string;
  out: boolean;
  dropZone: boolean;
  selected: boolean;
}

const Place = memo(function Place({ position, colour, out, dropZone, selected }: PlaceProps): ReactElement {
  const { styles } = useTable();
  const plate = [out && looks.quiet, selected && looks.selectedPlate, dropZone && looks.dropZonePlate];
  return (
    <>
      <TeamStripe colour={colour} style={styles.stripe} />
      <Text testID="position" allowFontScaling={false} style={[styles.plate, plate]}>
        {position}
      </Text>
    </>
  );
});

interface PartProps {
  car: string;
  selected: boolean;
}

/** Reads its own facts, so that a change in one row renders no other. */
function RowCells({ car, selected }: PartProps): ReactElement | null {
  const table = useTable();
  const facts = useSessionFrame((state) => table.factsAt(state).get(car));
  if (!facts) return null;
  const { line, driver, out, dropZone } = facts;
  return (
    <>
      <Place position={line.position} colour={driver.teamColour} out={out} dropZone={dropZone} selected={selected} />
      {table.layout.cells.map(({ column }) => (
        <Fragment key={column}>{rowCell(column, facts, table)}</Fragment>
      ))}
    </>
  );
}

/** Lies over the figures, and is all that a screen reader meets of the row. */
function RowButton({ car, selected }: PartProps): ReactElement {
  const { t, factsAt, sentenceOf, onPressRow } = useTable();
  const sentence = useSessionFrame((state) => {
    const facts = factsAt(state).get(car);
    return facts && sentenceOf(facts);
  });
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
}

export const TimingRow = memo(function TimingRow({ car }: { car: string }): ReactElement {
  const { styles } = useTable();
  const selected = usePreferencesStore(({ selectedDriver }) => selectedDriver === car);
  return (
    <View testID={`timing-row-${car}`} aria-current={selected} style={[styles.row, selected && looks.selectedRow]}>
      <View aria-hidden style={looks.figures}>
        <RowCells car={car} selected={selected} />
      </View>
      <RowButton car={car} selected={selected} />
    </View>
  );
});
