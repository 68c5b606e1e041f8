import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionFrame, useSessionSource } from '../../hooks/useSessionFrame';
import { palette, radii, space, type Tone } from '../../styles/tokens';
import type { CircuitViewProps } from '../../types/map';
import { reliefExaggeration } from '../../utils/map/relief';
import { Words } from '../Words';

interface Props extends Omit<CircuitViewProps, 'stage'> {
  view: '2D' | '3D' | 'no3D';
}

function Note({ text, fill, testID }: { text: string; fill?: Tone; testID: string }): ReactElement {
  return (
    <View testID={testID} style={[styles.note, fill && { backgroundColor: palette[fill] }]}>
      <Words size="caption" bold={fill !== undefined} tone={fill ? 'night' : 'ash'}>
        {text}
      </Words>
    </View>
  );
}

/** Says which sectors are yellow, and what the map cannot show. The flag bar names a flag over the whole lap. */
export function MapNotes({ circuit, traffic, flags: { yellows }, view }: Props): ReactElement {
  const { t } = useTranslation(['track', 'common']);
  const published = useSessionSource().topics.includes('positions');
  const running = traffic.cars.filter(({ garage, out }) => garage === null && !out);
  const inHole = useSessionFrame(
    ({ offsetMs }) => running.length > 0 && !running.some((car) => traffic.fixOf(car, offsetMs)),
  );
  const sectorsUnder = (double: boolean) => {
    const sectors = yellows.filter((yellow) => yellow.double === double).map(({ sector }) => sector);
    const values = { count: sectors.length, sectors: sectors.join(', ') };
    const text = double ? t('flags.doubleYellow', values) : t('flags.yellow', values);
    return sectors.length > 0 && <Note testID="map-yellow" fill="caution" text={text} />;
  };
  return (
    <View role="status" style={styles.notes}>
      {sectorsUnder(true)}
      {sectorsUnder(false)}
      {!published && (
        <Note
          testID="not-published"
          fill="mist"
          text={t('common:labelled', { label: t('positions'), value: t('common:notPublished') })}
        />
      )}
      {inHole && <Note testID="map-no-positions" fill="mist" text={t('noPositions')} />}
      {view === 'no3D' && <Note testID="map-no-3d" fill="mist" text={t('no3D')} />}
      {view === '3D' && (
        <Note testID="map-exaggeration" text={t('exaggeration', { times: reliefExaggeration(circuit) })} />
      )}
      {circuit.estimated && <Note testID="map-estimated" text={t('estimated')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', gap: space.xs },
  note: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radii.tag, backgroundColor: `${palette.night}CC` },
});
