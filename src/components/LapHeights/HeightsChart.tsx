import { memo, type ReactElement } from 'react';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { cornerName } from '../../../timing/circuit/layout';
import { mono, palette } from '../../styles/tokens';
import { neutralisedTone } from '../../styles/track.styles';
import type { Circuit, RoadFlags, Size } from '../../types/map';
import { svgPath } from '../../utils/map/boxes';

interface Props extends Size {
  circuit: Circuit;
  flags: RoadFlags;
  x: (distance: number) => number;
  y: (z: number) => number;
}

const NUMBER_ROW = 16;
const DIGIT_WIDTH = 6;

export const HeightsChart = memo(function HeightsChart({ circuit, flags, x, y, width, height }: Props): ReactElement {
  const { loop, length, corners } = circuit;
  const floor = height - NUMBER_ROW;
  const profile = (from: number, to: number) => {
    const steps = Math.ceil((x(to) - x(from)) / 2) || 1;
    const distances = Array.from({ length: steps + 1 }, (_, step) => from + ((to - from) * step) / steps);
    return svgPath(distances.map((distance) => ({ x: x(distance), y: y(loop.pointAt(distance).z) })));
  };
  const hill = (from: number, to: number, colour: string) => (
    <G key={`${from} ${to}`}>
      <Path d={`${profile(from, to)}V${floor}H${x(from)}Z`} fill={colour} fillOpacity={0.22} />
      <Path d={profile(from, to)} fill="none" stroke={colour} strokeWidth={2} strokeLinejoin="round" />
    </G>
  );

  const numbered = corners.reduce<{ name: string; at: number }[]>((kept, corner) => {
    const [name, at, last] = [cornerName(corner), x(corner.distance), kept.at(-1)];
    const fits = !last || at - last.at > ((name.length + last.name.length) * DIGIT_WIDTH) / 2 + 4;
    return fits ? [...kept, { name, at }] : kept;
  }, []);

  return (
    <Svg aria-hidden width={width} height={height}>
      {hill(0, length, flags.neutralised ? palette[neutralisedTone[flags.neutralised]] : palette.sky)}
      {flags.yellows.map(({ sector, from, to }) => (
        <G key={sector}>
          {from < to
            ? hill(from, to, palette.caution)
            : [hill(from, length, palette.caution), hill(0, to, palette.caution)]}
        </G>
      ))}
      {corners.map(({ distance }) => (
        <Line
          key={distance}
          x1={x(distance)}
          x2={x(distance)}
          y1={y(loop.pointAt(distance).z)}
          y2={floor + 2}
          stroke={palette.ash}
          strokeOpacity={0.6}
          strokeDasharray={[2, 2]}
        />
      ))}
      {numbered.map(({ name, at }) => (
        <Text
          key={name}
          x={at}
          y={height - 4}
          textAnchor="middle"
          fontFamily={mono.regular}
          fontSize={10}
          fill={palette.ash}
        >
          {name}
        </Text>
      ))}
    </Svg>
  );
});
