import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { isQualifying, isRacing } from '../../../../timing/model/calendar';
import { stewardMarks } from '../../../../timing/raceControl/stewardMarks';
import { useSessionFrame, useSessionSource } from '../../../hooks/useSessionFrame';
import { useWording } from '../../../hooks/useWording';
import { usePreferencesStore } from '../../../store/usePreferencesStore';
import { tableStyles } from '../../../styles/leaderboard.styles';
import { Captions } from './Captions';
import { rowFacts } from './rowFacts';
import { TableContext, useTable, type Table } from './tableContext';
import { tableLayout, type TableLayout } from './tableLayout';
import { TimingRow } from './TimingRow';
import { useMaySlide } from './useRowSlide';

export function useTableLayout(width: number, height: number): TableLayout {
  const { type } = useSessionSource().header;
  const rows = useSessionFrame(({ lines }) => lines.length);
  const compact = usePreferencesStore(({ compactRows }) => compactRows);
  const { fontScale } = useWindowDimensions();
  const kind = isRacing(type) ? 'race' : isQualifying(type) ? 'qualifying' : 'practice';
  return useMemo(
    () => tableLayout({ kind, width, height, rows, compact, fontScale }),
    [kind, width, height, rows, compact, fontScale],
  );
}

interface RowsProps {
  /** The car that gaps are counted from, in place of the leader. */
  gapsFrom: string | null;
  onPressRow: (driverNumber: string) => void;
}

function Rows({ gapsFrom, onPressRow }: RowsProps): ReactElement[] {
  const { racing } = useTable();
  const selected = usePreferencesStore(({ selectedDriver }) => selectedDriver);
  const state = useSessionFrame(
    useShallow(({ lines, drivers, qualifying, phase, laps, messages, pitStops }) => ({
      lines,
      drivers,
      qualifying,
      phase,
      laps,
      messages,
      pitStops,
    })),
  );
  const { messages, pitStops } = state;
  const marks = useMemo(() => stewardMarks(messages, racing ? pitStops : []), [messages, pitStops, racing]);
  const maySlide = useMaySlide();
  return rowFacts(state, racing, marks, gapsFrom).map((facts) => (
    <TimingRow
      key={facts.line.driverNumber}
      {...facts}
      selected={facts.line.driverNumber === selected}
      onPress={onPressRow}
      maySlide={maySlide}
    />
  ));
}

export function TimingTable({ layout, ...rows }: RowsProps & { layout: TableLayout }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const wording = useWording();
  const { type } = useSessionSource().header;
  const gapsFromCode = useSessionFrame(({ drivers }) => drivers[rows.gapsFrom ?? '']?.code);
  const table = useMemo<Table>(
    () => ({ type, racing: isRacing(type), layout, styles: tableStyles(layout), t, wording }),
    [type, layout, t, wording],
  );
  return (
    <TableContext value={table}>
      <Captions gapsFromCode={gapsFromCode} />
      <ScrollView testID="timing-rows" showsVerticalScrollIndicator={false}>
        <Rows {...rows} />
      </ScrollView>
    </TableContext>
  );
}
