import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Figure } from '../../components/Figure';
import { Words } from '../../components/Words';
import { usePreferencesStore } from '../../store/usePreferencesStore';
import { strategy as styles } from '../../styles/strategy.styles';
import { DriverTag } from './DriverTag';

/** A figure, a session best, or a car. Null where there is no value. */
type Cell = string | null | { best: string } | { car: string };

interface Column {
  title: string;
  /** Its share of the width, in about as many characters. */
  share: number;
  /** Figures line up on the right; ranks and cars on the left. */
  left?: boolean;
}

interface Props {
  columns: Column[];
  rows: { key: string; cells: Cell[] }[];
}

/** A full grid; longer lists unfold on demand. */
const FIRST_ROWS = 22;

function CellContent({ cell }: { cell: Cell }): ReactElement {
  if (cell === null || typeof cell === 'string') return <Figure tone={cell ? 'mist' : 'ash'}>{cell ?? '–'}</Figure>;
  return 'car' in cell ? <DriverTag car={cell.car} /> : <SessionBest time={cell.best} />;
}

function SessionBest({ time }: { time: string }): ReactElement {
  const { t } = useTranslation('strategy');
  return (
    <View testID="session-best" accessible role="img" aria-label={t('sessionBest', { time })} style={styles.best}>
      <Figure bold tone="night">
        {time}
      </Figure>
    </View>
  );
}

const cellStyle = ({ share, left }: Column) => [left ? styles.leftCell : styles.rightCell, { flex: share }];

/** A card builds all its rows anew when one figure changes, so they are compared by what they say. */
const Row = memo(
  function Row({ columns, cells }: { columns: Column[]; cells: Cell[] }) {
    const selected = usePreferencesStore(({ selectedDriver }) =>
      cells.some((cell) => typeof cell === 'object' && cell && 'car' in cell && cell.car === selectedDriver),
    );
    return (
      <View role="row" style={[styles.tableRow, styles.ruled, selected && styles.selected]}>
        {columns.map((column, index) => (
          <View key={index} role="cell" style={cellStyle(column)}>
            <CellContent cell={cells[index] ?? null} />
          </View>
        ))}
      </View>
    );
  },
  (before, now) => JSON.stringify(before) === JSON.stringify(now),
);

export function FigureTable({ columns, rows }: Props): ReactElement {
  const { t } = useTranslation('strategy');
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? rows : rows.slice(0, FIRST_ROWS);

  return (
    <>
      <View role="table">
        <View role="row" style={styles.tableRow}>
          {columns.map((column) => (
            <View key={column.title} role="columnheader" style={cellStyle(column)}>
              <Words size="caption" tone="ash">
                {column.title}
              </Words>
            </View>
          ))}
        </View>
        {shown.map(({ key, cells }) => (
          <Row key={key} columns={columns} cells={cells} />
        ))}
      </View>
      {shown.length < rows.length && (
        <ActionButton label={t('showAll', { total: rows.length })} outlined onPress={() => setUnfolded(true)} />
      )}
    </>
  );
}
