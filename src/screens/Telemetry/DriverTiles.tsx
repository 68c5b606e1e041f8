import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Driver } from '../../../timing/model/session';
import { Figure } from '../../components/Figure';
import { TeamStripe } from '../../components/TeamStripe';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useSize } from '../../hooks/useSize';
import { useCarSample } from '../../hooks/useTelemetry';
import { setPreferences } from '../../store/usePreferencesStore';
import { telemetry as styles } from '../../styles/telemetry.styles';
import { isDrsOpen, isStale, NO_READING } from '../../utils/traces';

const NARROWEST_TILE = 116;

interface ReadingsProps {
  car: string;
  labels: { neutral: string; brake: string; drs: string };
}

/** A figure renders only when its own text changes: the gear and the flag seldom do. */
const Reading = memo(Figure);

/** The only part of a tile that renders as samples arrive. */
function TileReadings({ car, labels }: ReadingsProps): ReactElement {
  const sample = useCarSample(car);
  const fresh = sample !== null && !isStale(sample);
  const flag = sample?.brake ? labels.brake : fresh && isDrsOpen(sample.drs ?? 0) ? labels.drs : '';
  return (
    <>
      <Reading size="body" bold tone={fresh ? 'chalk' : 'ash'} style={styles.tileSpeed}>
        {sample?.speed ?? NO_READING}
      </Reading>
      <Reading tone={fresh ? 'mist' : 'ash'} style={styles.tileGear}>
        {sample ? sample.gear || labels.neutral : ''}
      </Reading>
      <ThrottleBar percent={sample?.throttle ?? 0} />
      <Reading size="caption" tone="sky" bold style={styles.tileFlag}>
        {flag}
      </Reading>
    </>
  );
}

const ThrottleBar = memo(function ThrottleBar({ percent }: { percent: number }) {
  return (
    <View style={styles.throttle}>
      <View style={[styles.throttleFill, { transform: [{ scaleX: percent / 100 }] }]} />
    </View>
  );
});

interface Props {
  drivers: Driver[];
  shown: string;
  /** Lower than a thumb needs, so that the whole field fits in a desktop's pane. */
  dense: boolean;
}

export const DriverTiles = memo(function DriverTiles({ drivers, shown, dense }: Props) {
  const { t } = useTranslation('telemetry');
  const [{ width }, measuring] = useSize();
  // An even number, so that team-mates stay side by side.
  const columns = 2 * Math.max(1, Math.floor(width / NARROWEST_TILE / 2));
  const labels = { neutral: t('neutral'), brake: t('brakeMark'), drs: t('channel.drs') };

  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label={t('allCars')} {...measuring} style={styles.tiles}>
        {drivers.map(({ number, code, fullName, teamColour }) => (
          <View key={number} style={[styles.tileSlot, { width: `${100 / columns}%` }]}>
            <Touch
              testID={`telemetry-tile-${number}`}
              role="radio"
              aria-checked={number === shown}
              accessibilityHint={fullName}
              onPress={() => setPreferences({ selectedDriver: number })}
              style={[styles.tile, dense && styles.denseTile, number === shown && styles.shownTile]}
            >
              <TeamStripe colour={teamColour} />
              <View style={styles.readings}>
                <Figure bold style={styles.tileCode}>
                  {code}
                </Figure>
                <TileReadings car={number} labels={labels} />
              </View>
            </Touch>
          </View>
        ))}
      </View>
      <Words size="caption" tone="ash">
        {t('tileKey')}
      </Words>
    </View>
  );
});
