import { memo, type ReactElement } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import { isCloseBehind } from '../../../../timing/leaderboard/gaps';
import { MINI_SECTOR, type Compound } from '../../../../timing/model/session';
import { TyreMark } from '../../../components/TyreMark';
import { ActivityCell } from './ActivityCell';
import { DriverCell } from './DriverCell';
import { MiniSectors } from './MiniSectors';
import { isOut, placesGained, rankingLap, type RowFacts } from './rowFacts';
import { partName } from './rowSentence';
import { useTable, type Table } from './tableContext';
import type { Column } from './tableLayout';
import { TimeCell } from './TimeCell';

const Plain = memo(function Plain({
  text,
  look,
  testID,
}: {
  text: string;
  look: TextStyle;
  testID: string;
}): ReactElement {
  const { styles } = useTable();
  return (
    <Text testID={testID} allowFontScaling={false} numberOfLines={1} style={[styles.figure, look]}>
      {text}
    </Text>
  );
});

const Tyre = memo(function Tyre({ compound, age }: { compound: Compound; age: number | null }): ReactElement {
  const { styles, layout } = useTable();
  return (
    <View testID="tyre" style={styles.tyre}>
      {(age !== null || compound !== 'UNKNOWN') && (
        <TyreMark compound={compound} size={Math.round(18 * layout.scale)} />
      )}
      <Text allowFontScaling={false} style={styles.note}>
        {age}
      </Text>
    </View>
  );
});

function sectorCell({ line }: RowFacts, index: 0 | 1 | 2): ReactElement {
  const { timeMs, status } = line.sectors[index];
  const fromLastLap = line.sectors[2].timeMs !== null;
  return (
    <>
      <TimeCell
        sector
        testID={`sector-${index + 1}`}
        timeMs={timeMs}
        status={status}
        weight={fromLastLap ? 'quiet' : 'strong'}
      />
      <MiniSectors letters={line.miniSectors.split(MINI_SECTOR.divider)[index] ?? ''} />
    </>
  );
}

function rankingCell(facts: RowFacts): ReactElement {
  const status = facts.fastest ? 'overallBest' : 'normal';
  return (
    <TimeCell
      testID="best-lap"
      timeMs={rankingLap(facts.line)}
      status={status}
      weight={isOut(facts) ? 'quiet' : 'strong'}
    />
  );
}

function partCell(facts: RowFacts, part: number): ReactElement {
  if (part === (facts.line.qualiPart ?? 1)) return rankingCell(facts);
  return <TimeCell testID={`part-${part}`} timeMs={facts.line.partBests[part - 1] ?? null} weight="quiet" />;
}

/** What goes in one column of a row. Each part takes plain values, so it is drawn again only when they change. */
export function rowCell(column: Column, facts: RowFacts, table: Table): ReactElement {
  const { styles, t, wording, racing } = table;
  const { line, penalty } = facts;
  const out = isOut(facts);
  const look = out ? styles.quiet : styles.plain;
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
          leftIn={line.knockedOut ? partName(table, line.qualiPart) : ''}
        />
      );
    case 'gap':
      return <Plain testID="gap" text={wording.gap(facts.gap)} look={racing && !out ? styles.strong : look} />;
    case 'interval': {
      const close = racing && !out && !line.finished && isCloseBehind(line);
      return (
        <Plain
          testID="interval"
          text={line.position === 1 ? '' : wording.gap(line.interval)}
          look={close ? styles.close : look}
        />
      );
    }
    case 'lastLap':
      return (
        <TimeCell
          testID="last-lap"
          timeMs={line.lastLap}
          status={line.lastLapStatus}
          weight={out ? 'quiet' : 'plain'}
        />
      );
    case 'bestLap':
      return rankingCell(facts);
    case 'bestLapNumber':
      return <Plain testID="best-lap-number" text={`${line.bestLapNumber ?? ''}`} look={styles.quiet} />;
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
      return <Plain testID="stops" text={`${line.stops}`} look={line.stops > 0 && racing ? look : styles.quiet} />;
    case 'laps':
      return <Plain testID="laps" text={`${line.laps}`} look={look} />;
  }
}
