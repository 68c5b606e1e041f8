import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import type { Standing } from '../../../../timing/results/standings';
import { useSize } from '../../../hooks/useSize';
import { chart as styles } from '../../../styles/standings.styles';
import { mono, palette, typeScale } from '../../../styles/tokens';
import { spreadLabels } from '../../../utils/strategyLayout';
import type { ChartColumn } from './chartLayout';
import { useStandingsWording } from './useStandingsWording';

const MIN_HEIGHT = 260;
const MARGIN = { top: 10, bottom: 24, left: 36 };
const LABEL_HEIGHT = 14;
const CHARACTER_WIDTH = 7.3;
const TICK_WIDTH = 30;
const LETTERING = { fontFamily: mono.regular, fontSize: typeScale.caption, fill: palette.ash };

/** As many whole words of a name as fit beside its line. */
const shortName = (name: string): string => /^.{1,12}(?= |$)/.exec(name)?.[0] ?? name.slice(0, 12);

interface Props {
  /** In championship order. */
  rows: Standing[];
  columns: ChartColumn[];
  /** The round whose values are marked. */
  read: ChartColumn;
  onPoint: (column: ChartColumn) => void;
}

export function PointsChart({ rows, columns, read, onPoint }: Props): ReactElement {
  const { t } = useTranslation('standings');
  const words = useStandingsWording();
  const [{ width }, measuring] = useSize();
  const height = Math.max(MIN_HEIGHT, rows.length * LABEL_HEIGHT + MARGIN.top + MARGIN.bottom);
  const names = rows.map(({ id }) => shortName(id));
  const right = width - 12 - Math.max(3, ...names.map(({ length }) => length)) * CHARACTER_WIDTH;
  const bottom = height - MARGIN.bottom;
  const [first = read, last = read] = [columns[0], columns.at(-1)];
  const values = columns.flatMap(({ valueFor }) => rows.map(({ id }) => valueFor(id)));
  const x = scaleLinear([first.x, last.x], [MARGIN.left, right]);
  const y = scaleLinear([Math.min(0, ...values), Math.max(0, ...values)], [bottom, MARGIN.top]).nice();
  const labels = rows.map(({ id }) => ({ centre: y(last.valueFor(id)), width: LABEL_HEIGHT }));
  const labelYs = spreadLabels(labels, bottom + LABEL_HEIGHT / 2).map((top) => top + LABEL_HEIGHT / 2);
  const roundWidth = (right - MARGIN.left) / (last.x - first.x || 1);
  const ticked = columns.filter((column) => (last.x - column.x) % Math.ceil(TICK_WIDTH / roundWidth) === 0);
  const summary = rows.map((row) => `${words.name(row)} ${words.figure(last.valueFor(row.id))}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.summary', { summary })}
      testID="points-chart"
      {...measuring}
      style={{ height }}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            {y.ticks(5).map((value) => (
              <G key={value}>
                <Line x1={MARGIN.left} x2={right} y1={y(value)} y2={y(value)} stroke={palette.rule} />
                <Text {...LETTERING} x={MARGIN.left - 6} y={y(value) + 4} textAnchor="end">
                  {words.figure(value)}
                </Text>
              </G>
            ))}
            {ticked.map((column) => (
              <Text {...LETTERING} key={column.x} x={x(column.x)} y={height - 6} textAnchor="middle">
                {column.label}
              </Text>
            ))}
            <Line x1={x(read.x)} x2={x(read.x)} y1={MARGIN.top} y2={bottom} stroke={palette.ash} />
            {rows.map(({ id, teamColour }, place) => (
              <G key={id} testID={`chart-line-${id}`}>
                <Polyline
                  points={columns.map((column) => `${x(column.x)},${y(column.valueFor(id))}`).join(' ')}
                  fill="none"
                  stroke={teamColour}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                  // Team-mates share a colour.
                  strokeDasharray={rows.findIndex((row) => row.teamColour === teamColour) < place ? '5 4' : undefined}
                />
                <Circle cx={x(read.x)} cy={y(read.valueFor(id))} r={3.5} fill={teamColour} stroke={palette.chalk} />
                <Text {...LETTERING} x={right + 10} y={(labelYs[place] ?? 0) + 4} fill={palette.chalk}>
                  {names[place]}
                </Text>
              </G>
            ))}
          </Svg>
          <View style={styles.targets}>
            {columns
              .filter(({ stage }) => stage)
              .map((column) => (
                <Pressable
                  key={column.x}
                  tabIndex={-1}
                  testID={`chart-column-${column.x}`}
                  onHoverIn={() => onPoint(column)}
                  onPress={() => onPoint(column)}
                  style={[styles.target, { left: x(column.x) - roundWidth / 2, width: roundWidth }]}
                />
              ))}
          </View>
        </>
      )}
    </View>
  );
}
