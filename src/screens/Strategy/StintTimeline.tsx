import { scaleLinear } from 'd3-scale';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COMPOUNDS } from '../../../timing/model/session';
import { Figure } from '../../components/Figure';
import { TyreMark } from '../../components/TyreMark';
import { Words } from '../../components/Words';
import { useRunningOrder } from '../../hooks/useRunningOrder';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { useWording } from '../../hooks/useWording';
import { DRIVER_WIDTH, strategy as styles } from '../../styles/strategy.styles';
import { byDriver, lapTicks } from '../../utils/strategyLayout';
import { StintRow } from './StintRow';
import { StrategyCard } from './StrategyCard';

/** Keeps the first laps of a practice from filling the whole width. */
const FEWEST_LAPS = 10;
const NONE: never[] = [];

export const StintTimeline = memo(function StintTimeline({ width, racing }: { width: number; racing: boolean }) {
  const { t } = useTranslation('strategy');
  const wording = useWording();
  const order = useRunningOrder();
  const stints = useSessionFrame((state) => state.stints);
  // Outside races a visit to the pits is a wait in the garage.
  const stops = useSessionFrame((state) => (racing ? state.pitStops : NONE));
  const lapsRun = useSessionFrame(({ clock, lines }) =>
    Math.max(clock.totalLaps ?? 0, ...lines.map(({ laps }) => laps)),
  );
  const stintsOf = useMemo(() => byDriver(stints), [stints]);
  const stopsOf = useMemo(() => byDriver(stops), [stops]);
  const lastLap = Math.max(lapsRun, racing ? 1 : FEWEST_LAPS, ...stints.map((stint) => stint.endLap ?? stint.startLap));
  const span = width - DRIVER_WIDTH;
  const x = scaleLinear([0, lastLap], [0, span]);

  return (
    <StrategyCard name="stints" topic="stints" empty={stints.length === 0}>
      <View style={styles.key}>
        {COMPOUNDS.filter((compound) => stints.some((stint) => stint.compound === compound)).map((compound) => (
          <View key={compound} aria-hidden style={styles.keyItem}>
            <TyreMark compound={compound} />
            <Words size="caption" tone="mist">
              {wording.compound(compound)}
            </Words>
          </View>
        ))}
        {stints.some(({ isNew }) => !isNew) && (
          <View aria-hidden style={styles.keyItem}>
            <View style={styles.usedSwatch} />
            <Words size="caption" tone="mist">
              {t('stint.usedKey')}
            </Words>
          </View>
        )}
      </View>
      <View>
        <View aria-hidden style={styles.axis}>
          <Words size="caption" tone="ash">
            {t('column.lap')}
          </Words>
          {lapTicks(lastLap, span).map((lap) => (
            <Figure key={lap} size="caption" tone="ash" style={[styles.tick, { right: span - x(lap) }]}>
              {lap}
            </Figure>
          ))}
        </View>
        {order.map((driver) => (
          <StintRow
            key={driver.number}
            driver={driver}
            stints={stintsOf.get(driver.number) ?? NONE}
            stops={stopsOf.get(driver.number) ?? NONE}
            lapWidth={x(1)}
            span={span}
          />
        ))}
      </View>
      {stops.length > 0 && (
        <Words size="caption" tone="ash">
          {t('stint.stopKey')}
        </Words>
      )}
    </StrategyCard>
  );
});
