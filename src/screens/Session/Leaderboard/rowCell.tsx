import { memo, type ReactElement } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import { isCloseBehind } from '../../../../timing/leaderboard/gaps';
import { MINI_SECTOR, type Compound } from '../../../../timing/model/session';
import { TyreMark } from '../../../components/TyreMark';
import { looks } from '../../../styles/leaderboard.styles';
import { ActivityCell } from './ActivityCell';
import { SECTORS, type Column } from './arrangements';
import { DriverCell } from './DriverCell';
import { MiniSectors } from './MiniSectors';
import { placesGained, rankingLap, type RowFacts } from './rowFacts';
import { useTable, type Table } from './tableContext';
import { TimeCell } from './TimeCell';

interface PlainProps {
  column: Column;
  text: string;
  look: TextStyle;
  testID?: string;
}

const Plain = memo(function Plain({ column, text, look, testID = column }: PlainProps): ReactElement {
  const { styles } = useTable();
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={[styles.figure, styles.boxes[column], styles.squeezed(column, text), look]}
    >
      {text}
    </Text>
  );
});

const Tyre = memo(function Tyre({ compound, age }: { compound: Compound; age: number | null }): ReactElement {
  const { styles, layout } = useTable();
  return (
    <View testID="tyre" style={[styles.parts, styles.boxes.tyre]}>
      {(age !== null || compound !== 'UNKNOWN') && (
        <TyreMark compound={compound} size={Math.round(17 * layout.scale)} />
      )}
      <Text allowFontScaling={false} style={styles.note}>
        {age}
      </Text>
    </View>
  );
});

function sectorCell({ line }: RowFacts, index: 0 | 1 | 2): ReactElement {
  const { timeMs, status } = line.sectors[index];
  const column = SECTORS[index];
  const look = line.sectors[2].timeMs === null ? looks.strong : looks.quiet;
  return (
    <>
      <TimeCell column={column} testID={`sector-${index + 1}`} timeMs={timeMs} status={status} look={look} />
      <MiniSectors column={column} letters={line.miniSectors.split(MINI_SECTOR.divider)[index] ?? ''} />
    </>
  );
}

const rankingCell = ({ line, fastest, out }: RowFacts, column: Column): ReactElement => (
  <TimeCell
    column={column}
    testID="best-lap"
    timeMs={rankingLap(line)}
    status={fastest ? 'overallBest' : 'normal'}
    look={out ? looks.quiet : looks.strong}
  />
);

function partCell(facts: RowFacts, part: 1 | 2 | 3): ReactElement {
  const { qualiPart, partBests } = facts.line;
  const column = `part${part}` as const;
  if (part === (qualiPart ?? 1)) return rankingCell(facts, column);
  return <TimeCell column={column} testID={`part-${part}`} timeMs={partBests[part - 1] ?? null} look={looks.quiet} />;
}

/** What goes in one column of a row. Each part takes plain values, so it is drawn again only when they change. */
export function rowCell(column: Column, facts: RowFacts, table: Table): ReactElement {
  const { t, wording, racing } = table;
  const { line, penalty, out } = facts;
  const look = out ? looks.quiet : looks.plain;
  switch (column) {
    case 'driver':
      return (
        <DriverCell
          code={facts.driver.code}
          dimmed={out}
          gained={out ? 0 : placesGained(line)}
          dropZone={facts.dropZone}
          fastest={racing && facts.fastest}
          penalty={typeof penalty === 'number' ? `+${penalty}` : penalty ? t(`penalty.${penalty}`) : ''}
          investigated={facts.investigated}
        />
      );
    case 'activity':
      return (
        <ActivityCell
          activity={facts.activity}
          pitEntryMs={line.pitEntryMs}
          delta={facts.delta}
          leftIn={line.knockedOut ? wording.part(table.type, line.qualiPart) : ''}
        />
      );
    case 'gap':
      return <Plain column={column} text={wording.gap(facts.gap)} look={racing && !out ? looks.strong : look} />;
    case 'interval': {
      const close = racing && !out && !line.finished && isCloseBehind(line);
      return (
        <Plain
          column={column}
          text={line.position === 1 ? '' : wording.gap(line.interval)}
          look={close ? looks.close : look}
        />
      );
    }
    case 'lastLap':
      return (
        <TimeCell column={column} testID="last-lap" timeMs={line.lastLap} status={line.lastLapStatus} look={look} />
      );
    case 'bestLap':
      return rankingCell(facts, column);
    case 'bestLapNumber':
      return <Plain column={column} testID="best-lap-number" text={`${line.bestLapNumber ?? ''}`} look={looks.quiet} />;
    case 'sector1':
      return sectorCell(facts, 0);
    case 'sector2':
      return sectorCell(facts, 1);
    case 'sector3':
      return sectorCell(facts, 2);
    case 'part1':
      return partCell(facts, 1);
    case 'part2':
      return partCell(facts, 2);
    case 'part3':
      return partCell(facts, 3);
    case 'tyre':
      return <Tyre compound={line.compound} age={line.tyreAge} />;
    case 'stops':
      return <Plain column={column} text={`${line.stops}`} look={line.stops > 0 && racing ? look : looks.quiet} />;
    case 'laps':
      return <Plain column={column} text={`${line.laps}`} look={look} />;
  }
}
