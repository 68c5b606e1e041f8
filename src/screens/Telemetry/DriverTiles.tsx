import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Driver } from '../../../timing/model/session';
import { Figure } from '../../components/Figure';
import { TeamStripe } from '../../components/TeamStripe';
import { Touch } from '../../components/Touch';
import { useCarSample } from '../../hooks/useTelemetry';
import { useWidth } from '../../hooks/useWidth';
import { setPreferences } from '../../store/usePreferencesStore';
import { telemetry as styles } from '../../styles/telemetry.styles';
import { isDrsOpen, isStale, NO_READING } from '../../utils/traces';

const NARROWEST_TILE = 130;

interface ReadingsProps {
  car: string;
  labels: { neutral: string; brake: string; drs: string };
}

/** The only part of a tile that renders as samples arrive. */
function TileReadings({ car, labels }: ReadingsProps) {
  const sample = useCarSample(car);
  const flag = sample?.brake ? labels.brake : isDrsOpen(sample?.drs ?? 0) ? labels.drs : '';
  return (
    <View style={styles.readings}>
      <View style={styles.readingsLine}>
        <Figure size="body" bold tone={sample && !isStale(sample) ? 'chalk' : 'ash'} style={styles.tileSpeed}>
          {sample?.speed ?? NO_READING}
        </Figure>
        <Figure tone="mist" style={styles.tileGear}>
          {sample ? sample.gear || labels.neutral : ''}
        </Figure>
      </View>
      <View style={styles.readingsLine}>
        <View style={styles.throttle}>
          <View style={[styles.throttleFill, { transform: [{ scaleX: (sample?.throttle ?? 0) / 100 }] }]} />
        </View>
        <Figure size="caption" tone="sky" bold style={styles.tileFlag}>
          {flag}
        </Figure>
      </View>
    </View>
  );
}

export const DriverTiles = memo(function DriverTiles({ drivers, shown }: { drivers: Driver[]; shown: string }) {
  const { t } = useTranslation('telemetry');
  const [width, onLayout] = useWidth();
  // An even number, so that team-mates stay side by side.
  const columns = 2 * Math.max(1, Math.floor(width / NARROWEST_TILE / 2));
  const labels = { neutral: t('neutral'), brake: t('brakeMark'), drs: t('channel.drs') };

  return (
    <View role="radiogroup" aria-label={t('allCars')} onLayout={onLayout} style={styles.tiles}>
      {drivers.map(({ number, code, fullName, teamColour }) => (
        <View key={number} style={[styles.tileSlot, { width: `${100 / columns}%` }]}>
          <Touch
            testID={`telemetry-tile-${number}`}
            role="radio"
            aria-checked={number === shown}
            aria-label={fullName}
            onPress={() => setPreferences({ selectedDriver: number })}
            style={[styles.tile, number === shown && styles.shownTile]}
          >
            <TeamStripe colour={teamColour} />
            <Figure bold>{code}</Figure>
            <TileReadings car={number} labels={labels} />
          </Touch>
        </View>
      ))}
    </View>
  );
});
