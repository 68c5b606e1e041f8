import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionFrame, useSessionSource } from '../../hooks/useSessionFrame';
import { useWording } from '../../hooks/useWording';
import { palette, space } from '../../styles/tokens';
import { Figure } from '../Figure';
import { Glyph } from '../Glyph';
import { Words } from '../Words';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

interface ReadingProps {
  name: 'air' | 'track' | 'humidity' | 'wind' | 'pressure';
  value: number | null;
  decimals: number;
  /** The compass point that the wind blows from. */
  from?: string;
  children?: ReactElement;
}

function Reading({ name, value, decimals, from = '', children }: ReadingProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const wording = useWording();
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals, useGrouping: false };
  const figure = value === null ? '–' : wording.number(value, digits);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`weather.spoken.${name}`, { figure, from })}
      testID={`weather-${name}`}
      style={styles.reading}
    >
      {children}
      <Figure size="caption">{figure}</Figure>
      <Words size="caption" tone="ash">
        {t(`weather.unit.${name}`, { from })}
      </Words>
    </View>
  );
}

export function WeatherStrip(): ReactElement {
  const { t } = useTranslation(['leaderboard', 'common']);
  const weather = useSessionFrame((state) => state.weather);
  const published = useSessionSource().topics.includes('weather');
  const caption = (text: string): ReactElement => (
    <Words size="caption" tone="ash" style={styles.caption}>
      {text}
    </Words>
  );
  if (!weather) {
    const reason = published ? t('weather.waiting') : t('common:notPublished');
    return (
      <View testID="weather" style={styles.strip}>
        {caption(t('common:labelled', { label: t('weather.name'), value: reason }))}
      </View>
    );
  }
  const point =
    weather.windDirection === null ? undefined : COMPASS[Math.round(weather.windDirection / 45) % COMPASS.length];
  return (
    <View testID="weather" style={styles.strip}>
      <Reading name="air" value={weather.airTemp} decimals={1}>
        {caption(t('weather.air'))}
      </Reading>
      <Reading name="track" value={weather.trackTemp} decimals={1}>
        {caption(t('weather.track'))}
      </Reading>
      <Reading name="humidity" value={weather.humidity} decimals={0}>
        <Glyph name="water-outline" size={12} tone="ash" />
      </Reading>
      <Reading name="wind" value={weather.windSpeed} decimals={1} from={point && t(`weather.compass.${point}`)} />
      <Reading name="pressure" value={weather.pressure} decimals={0} />
      <Words
        testID="weather-rain"
        size="caption"
        bold={weather.rainfall}
        tone={weather.rainfall ? 'night' : 'mist'}
        style={weather.rainfall && styles.raining}
      >
        {t(weather.rainfall ? 'weather.rain' : 'weather.dry')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 24,
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-evenly',
    columnGap: 2,
    backgroundColor: palette.panel,
  },
  reading: { flexDirection: 'row', alignItems: 'center' },
  caption: { marginRight: 3 },
  raining: { paddingHorizontal: 3, borderRadius: space.xs, backgroundColor: palette.sky },
});
