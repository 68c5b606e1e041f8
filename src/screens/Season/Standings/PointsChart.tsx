import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import type { Stage, StandingKind } from '../../../../timing/results/model';
import type { Standing } from '../../../../timing/results/standings';
import { useWidth } from '../../../hooks/useWidth';
import { useWording } from '../../../hooks/useWording';
import { mono, palette, typeScale } from '../../../styles/tokens';
import { chartColumns, spreadLabels } from './chartLayout';

const MIN_HEIGHT = 260;
const MARGIN = { top: 10, bottom: 24, left: 30 };
const LABEL_HEIGHT = 14;
const CHARACTER_WIDTH = 7.3;
const TICK_WIDTH = 30;
const LETTERING = { fontFamily: mono.regular, fontSize: typeScale.caption };

/** As many whole words of a name as fit beside its line. */
const shortName = (name: string): string => /^.{1,12}(?= |$)/.exec(name)?.[0] ?? name.slice(0, 12);

interface Props {
  /** In championship order. */
  rows: Standing[];
  kind: StandingKind;
  stages: Stage[];
}

export function PointsChart({ rows, kind, stages }: Props): ReactElement {
  const { t } = useTranslation('standings');
  const wording = useWording();
  const [width, onLayout] = useWidth();
  const columns = chartColumns(stages, kind);
  const height = Math.max(MIN_HEIGHT, rows.length * LABEL_HEIGHT + MARGIN.top + MARGIN.bottom);
  const names = rows.map(({ id }) => shortName(id));
  const right = width - 12 - Math.max(3, ...names.map(({ length }) => length)) * CHARACTER_WIDTH;
  const bottom = height - MARGIN.bottom;
  const [firstX = 0, lastX = 0] = [columns[0]?.x, columns.at(-1)?.x];
  const x = scaleLinear([firstX, lastX], [MARGIN.left, right]);
  const y = scaleLinear([0, Math.max(10, ...rows.map(({ points }) => points))], [bottom, MARGIN.top]).nice();
  const labelYs = spreadLabels(
    rows.map(({ points }) => y(points)),
    LABEL_HEIGHT,
    bottom,
  );
  const tickEvery = Math.ceil(((lastX - firstX) * TICK_WIDTH) / Math.max(1, right - MARGIN.left)) || 1;
  const summary = rows.map(({ name, points }) => `${name} ${wording.number(points)}`).join(', ');

  return (
    <View role="img" aria-label={t('chart.summary', { summary })} testID="points-chart" onLayout={onLayout}>
      <Svg width={width} height={height}>
        {width > 0 && (
          <>
            {y.ticks(5).map((points) => (
              <G key={points}>
                <Line x1={MARGIN.left} x2={right} y1={y(points)} y2={y(points)} stroke={palette.rule} />
                <Text {...LETTERING} x={MARGIN.left - 6} y={y(points) + 4} textAnchor="end" fill={palette.ash}>
                  {points}
                </Text>
              </G>
            ))}
            {columns
              .filter((column) => (lastX - column.x) % tickEvery === 0)
              .map((column) => (
                <Text
                  {...LETTERING}
                  key={column.x}
                  x={x(column.x)}
                  y={height - 6}
                  textAnchor="middle"
                  fill={palette.ash}
                >
                  {column.label}
                </Text>
              ))}
            {rows.map(({ id, teamColour, points }, place) => (
              <G key={id} testID={`chart-line-${id}`}>
                <Polyline
                  points={columns.map((column) => `${x(column.x)},${y(column.points.get(id) ?? 0)}`).join(' ')}
                  fill="none"
                  stroke={teamColour}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                  // Team-mates share a colour.
                  strokeDasharray={rows.findIndex((row) => row.teamColour === teamColour) < place ? '5 4' : undefined}
                />
                <Circle cx={x(lastX)} cy={y(points)} r={3.5} fill={teamColour} stroke={palette.chalk} />
                <Text {...LETTERING} x={right + 10} y={(labelYs[place] ?? 0) + 4} fill={palette.chalk}>
                  {names[place]}
                </Text>
              </G>
            ))}
          </>
        )}
      </Svg>
    </View>
  );
}
