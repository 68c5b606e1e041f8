import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSessionFrame, useSessionSource } from '../../hooks/useSessionFrame';
import { useWording } from '../../hooks/useWording';
import { palette, radii, space } from '../../styles/tokens';
import { Figure } from '../Figure';
import { RankPlate } from '../RankPlate';
import { TeamStripe } from '../TeamStripe';
import { TyreMark } from '../TyreMark';
import { Words } from '../Words';

interface ReadingProps {
  caption: string;
  value: ReactNode;
  testID: string;
}

function Reading({ caption, value, testID }: ReadingProps): ReactElement {
  return (
    <View accessible style={styles.reading}>
      <Words size="caption" tone="ash" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {caption}
      </Words>
      <Figure size="caption" bold testID={testID}>
        {value || '–'}
      </Figure>
    </View>
  );
}

function Speed({ car }: { car: string }): string {
  const { timeline } = useSessionSource();
  return String(useSessionFrame(({ offsetMs }) => timeline.carAt(car, offsetMs)?.speed) ?? '–');
}

/** The selected car's place, gaps, tyre and speed, in a corner so that the race stays in view. */
export function CarCallout({ car }: { car: string }): ReactElement | null {
  const { t } = useTranslation('track');
  const wording = useWording();
  const driver = useSessionFrame(({ drivers }) => drivers[car]);
  const line = useSessionFrame(
    useShallow(({ lines }) => {
      const whole = lines.find(({ driverNumber }) => driverNumber === car);
      if (!whole) return null;
      const { position, compound, gapToLeader, interval } = whole;
      return { position, compound, gapToLeader, interval };
    }),
  );
  if (!driver || !line) return null;
  const ahead = (gap: string) => (line.position === 1 ? '' : wording.gap(gap));
  return (
    <View testID="car-callout" role="group" aria-label={driver.fullName} style={styles.card}>
      <TeamStripe colour={driver.teamColour} />
      <View style={styles.who}>
        <View style={styles.row}>
          <RankPlate rank={line.position} testID="callout-position" />
          <TyreMark compound={line.compound} />
        </View>
        <Figure bold>{driver.code}</Figure>
      </View>
      <Reading testID="callout-gap" caption={t('callout.gap')} value={ahead(line.gapToLeader)} />
      <Reading testID="callout-interval" caption={t('callout.interval')} value={ahead(line.interval)} />
      <Reading testID="callout-speed" caption={t('callout.speed')} value={<Speed car={car} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.panel,
  },
  who: { alignItems: 'center', paddingHorizontal: space.xs },
  row: { flexDirection: 'row', gap: 2 },
  reading: { flexGrow: 1, alignItems: 'center', gap: 2, borderLeftWidth: 1, borderLeftColor: palette.rule },
});
