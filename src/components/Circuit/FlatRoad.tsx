import { memo, type ReactElement } from 'react';
import { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { METRE, type FlatPoint } from '../../../timing/circuit/layout';
import { mono, palette } from '../../styles/tokens';
import { neutralisedTone } from '../../styles/track.styles';
import type { Circuit, RoadFlags } from '../../types/map';
import { svgPath, thinned } from '../../utils/map/boxes';
import { BADGE_RADIUS, type CornerBadge } from '../../utils/map/cornerBadges';
import { toScreen, type MapFit } from '../../utils/map/fitCircuit';

interface Props {
  circuit: Circuit;
  fit: MapFit;
  /** With its casing. */
  width: number;
  badges: readonly CornerBadge[];
  flags: RoadFlags;
}

const STROKE = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
const SHORTEST_STRAIGHT = 450 * METRE;
/** On screen, points any closer than this make the line no smoother. */
const SMOOTH_STEP = 2;
const CHEQUERS = [0, 1, 2, 3, 4, 5];

/** Everything on the flat map that does not move. */
export const FlatRoad = memo(function FlatRoad({ circuit, fit, width, badges, flags }: Props): ReactElement {
  const { loop, pits, sectorLines } = circuit;
  const pathOf = (points: readonly FlatPoint[]) => svgPath(points.map((point) => toScreen(fit, point)));
  /** Puts the origin on the road, with x in the direction of travel. */
  const along = (distance: number) => {
    const { x, y } = toScreen(fit, loop.pointAt(distance));
    return `translate(${x} ${y}) rotate(${-loop.headingAt(distance, 15 * METRE) - fit.rotation})`;
  };
  const lap = `${pathOf(thinned(circuit.points, (circuit.length * fit.scale) / SMOOTH_STEP))}Z`;
  const { neutralised, yellows } = flags;
  const alert = neutralised && palette[neutralisedTone[neutralised]];
  const [line, square, arrow] = [width * 0.36, width * 0.3, width * 0.5];

  return (
    <>
      <Path d={lap} fill={palette.panel} fillOpacity={0.55} />
      {alert && <Path d={lap} {...STROKE} stroke={alert} strokeOpacity={0.16} strokeWidth={width + 12} />}
      {pits.lane.length > 0 && (
        <Path
          testID="pit-lane"
          d={pathOf(pits.lane)}
          {...STROKE}
          stroke={palette.ash}
          strokeWidth={1.5}
          strokeDasharray={circuit.pitLaneMeasured ? undefined : [1, 4]}
        />
      )}
      <Path d={lap} {...STROKE} stroke={palette.rule} strokeWidth={width} />
      <Path
        testID={`road-${neutralised ?? 'open'}`}
        d={lap}
        {...STROKE}
        stroke={alert ?? palette.mist}
        strokeWidth={line}
        strokeDasharray={neutralised === 'virtualSafetyCar' ? [2 * line, 2.2 * line] : undefined}
      />
      {straightsOf(circuit).map((distance) => (
        <Path
          key={distance}
          transform={along(distance)}
          d={`M${-arrow} ${-arrow}L${arrow * 1.2} 0L${-arrow} ${arrow}L${-arrow * 0.4} 0Z`}
          fill={alert ?? palette.mist}
        />
      ))}
      {yellows.map(({ sector, double, from, to }) => {
        const stretch = { ...STROKE, d: pathOf(loop.stretch(from, to)) };
        return (
          <G key={sector} testID={`yellow-sector-${sector}`}>
            <Path {...stretch} stroke={palette.caution} strokeOpacity={0.22} strokeWidth={width + 14} />
            <Path {...stretch} stroke={palette.caution} strokeWidth={width} />
            {double && <Path {...stretch} stroke={palette.night} strokeWidth={line * 0.7} />}
          </G>
        );
      })}
      {sectorLines.map((distance) => (
        <G key={distance} testID="sector-line" transform={along(distance)}>
          <Line y1={-width * 0.8} y2={width * 0.8} stroke={palette.sky} strokeWidth={2} strokeLinecap="round" />
        </G>
      ))}
      <G testID="start-line" transform={along(0)}>
        <Rect x={-square - 1} y={-3 * square - 1} width={2 * square + 2} height={6 * square + 2} fill={palette.night} />
        {CHEQUERS.map((row) => (
          <Rect
            key={row}
            x={-(row % 2) * square}
            y={(row - 3) * square}
            width={square}
            height={square}
            fill={palette.chalk}
          />
        ))}
      </G>
      {badges.map(({ name, x, y, apex }) => (
        <G key={name} testID={`corner-${name}`}>
          <Line x1={x} y1={y} x2={apex.x} y2={apex.y} stroke={palette.ash} strokeOpacity={0.55} />
          <Circle cx={x} cy={y} r={BADGE_RADIUS} fill={palette.panel} stroke={palette.rule} />
          <Text
            x={x}
            y={y + 3.5}
            textAnchor="middle"
            fontFamily={mono.bold}
            fontSize={name.length > 2 ? 8 : 10}
            fill={palette.ash}
          >
            {name}
          </Text>
        </G>
      ))}
    </>
  );
});

/** The middle of each long run between corners, where an arrow has room. */
function straightsOf({ corners, sectorLines, length }: Circuit): number[] {
  const marks = [0, ...corners.map(({ distance }) => distance), ...sectorLines, length].sort((a, b) => a - b);
  return marks
    .slice(1)
    .flatMap((to, index) => (to - marks[index]! > SHORTEST_STRAIGHT ? (to + marks[index]!) / 2 : []));
}
