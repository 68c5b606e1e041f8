import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import { DriverPicker } from '../../components/DriverPicker';
import { useEntrants } from '../../hooks/useEntrants';
import { useRunningOrder } from '../../hooks/useRunningOrder';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { usePreferencesStore } from '../../store/usePreferencesStore';
import { mono, palette, typeScale } from '../../styles/tokens';
import { byDriver, lapTicks } from '../../utils/strategyLayout';
import { StrategyCard } from './StrategyCard';

const PLACE_HEIGHT = 18;
const MARGIN = { left: 22, right: 44, bottom: 20 };
/** From the last lap to the code that shows the car's place now. */
const LEAD_OUT = 14;
/** Further behind than this, a car's line ends at its last lap, as if it had retired. */
const MOST_LAPS_DOWN = 4;
const BASELINE = 4;
const LABEL = { fontFamily: mono.regular, fontSize: typeScale.caption, fill: palette.ash };

export const LapChart = memo(function LapChart({ width }: { width: number }) {
  const { t } = useTranslation('strategy');
  const order = useRunningOrder();
  const entrants = useEntrants();
  const positions = useSessionFrame((state) => state.lapPositions);
  const retired = useSessionFrame(
    useShallow(({ lines }) => lines.flatMap((it) => (it.retired || it.stopped ? [it.driverNumber] : []))),
  );
  const selected = usePreferencesStore((preferences) => preferences.selectedDriver);
  const positionsOf = useMemo(() => byDriver([...positions].sort((a, b) => a.lap - b.lap)), [positions]);

  const lastLap = positions.reduce((last, { lap }) => Math.max(last, lap), 0);
  const places = positions.reduce((last, { position }) => Math.max(last, position), order.length);
  const right = width - MARGIN.right;
  const bottom = places * PLACE_HEIGHT;
  const x = scaleLinear([0, lastLap], [MARGIN.left, right]);
  const y = (place: number) => (place - 0.5) * PLACE_HEIGHT;
  const ticks = lapTicks(lastLap, right - MARGIN.left);
  const following = order.some(({ number }) => number === selected);
  const summary = t('chart.summary', { lap: lastLap, order: order.map(({ code }) => code).join(', ') });

  const cars = order.map((driver, index) => {
    const chosen = driver.number === selected;
    const laps = positionsOf.get(driver.number) ?? [];
    const out = retired.includes(driver.number) || (laps.at(-1)?.lap ?? lastLap) < lastLap - MOST_LAPS_DOWN;
    const points = laps.map(({ lap, position }): [number, number] => [x(lap), y(position)]);
    const end = out ? points.at(-1) : undefined;
    if (!out) points.push([right + LEAD_OUT, y(index + 1)]);
    const secondCar = entrants.find(({ teamColour }) => teamColour === driver.teamColour) !== driver;
    const path = line().digits(1)(points) ?? '';
    return (
      <G key={driver.number} testID={`lap-line-${driver.number}`}>
        {chosen && <Path d={path} fill="none" stroke={palette.chalk} strokeWidth={5} strokeLinejoin="round" />}
        <G opacity={following && !chosen ? 0.45 : 1}>
          <Path
            d={path}
            fill="none"
            stroke={driver.teamColour}
            strokeWidth={chosen ? 3 : 1.75}
            strokeLinejoin="round"
            strokeDasharray={secondCar && !chosen ? '5 3' : undefined}
          />
          {end && <Circle cx={end[0]} cy={end[1]} r={3.5} fill={driver.teamColour} />}
        </G>
        <Text
          {...LABEL}
          {...(chosen && { fontFamily: mono.bold })}
          x={width}
          y={y(index + 1) + BASELINE}
          textAnchor="end"
          fill={chosen ? palette.sky : out ? palette.ash : palette.chalk}
        >
          {driver.code}
        </Text>
      </G>
    );
  });
  const isChosen = (car: (typeof cars)[number]) => Number(car.key === selected);

  return (
    <StrategyCard name="positions" topic="timing" empty={lastLap === 0}>
      <DriverPicker label={t('chart.highlight')} value={selected} testID="strategy-driver" />
      <View accessible role="img" aria-label={summary}>
        <Svg width={width} height={bottom + MARGIN.bottom}>
          <Path d={ticks.map((lap) => `M${x(lap)} 0V${bottom}`).join('')} stroke={palette.rule} />
          {ticks.map((lap) => (
            <Text key={lap} {...LABEL} x={x(lap)} y={bottom + MARGIN.bottom - BASELINE} textAnchor="middle">
              {lap}
            </Text>
          ))}
          {Array.from({ length: places }, (_, index) => (
            <Text key={index} {...LABEL} x={MARGIN.left - 6} y={y(index + 1) + BASELINE} textAnchor="end">
              {index + 1}
            </Text>
          ))}
          {cars.sort((one, other) => isChosen(one) - isChosen(other))}
        </Svg>
      </View>
    </StrategyCard>
  );
});
