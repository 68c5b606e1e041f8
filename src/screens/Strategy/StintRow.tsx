import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Driver, PitStop, Stint } from '../../../timing/model/session';
import { Figure } from '../../components/Figure';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { useStopTime } from '../../hooks/useStopTime';
import { useWording } from '../../hooks/useWording';
import { usePreferencesStore } from '../../store/usePreferencesStore';
import { CAPTION_CHARACTER, strategy as styles } from '../../styles/strategy.styles';
import { compoundTone, palette, space } from '../../styles/tokens';
import { spreadLabels } from '../../utils/strategyLayout';
import { DriverTag } from './DriverTag';

interface Props {
  driver: Driver;
  stints: readonly Stint[];
  stops: readonly PitStop[];
  lapWidth: number;
  span: number;
}

const BAR_GAP = 2;
const widthOf = (text: string): number => text.length * CAPTION_CHARACTER + space.xs;

export const StintRow = memo(function StintRow({ driver, stints, stops, lapWidth, span }: Props) {
  const { t } = useTranslation(['strategy', 'names']);
  const wording = useWording();
  const stopTime = useStopTime();
  const selected = usePreferencesStore((preferences) => preferences.selectedDriver === driver.number);
  const laps = useSessionFrame(({ lines }) => lines.find((line) => line.driverNumber === driver.number)?.laps ?? 0);

  const bars = stints.map((stint) => ({ ...stint, endLap: stint.endLap ?? Math.max(stint.startLap, laps) }));
  const labels = stops.map(({ lap, durationS }) => {
    const text = stopTime.bare(durationS);
    return { text, centre: lap * lapWidth, width: widthOf(text) + space.xs };
  });
  const lefts = spreadLabels(labels, span);
  const parts = [
    ...bars.map(({ compound, isNew, startLap: from, endLap: to }) =>
      t(isNew ? 'stint.new' : 'stint.used', { compound: wording.compound(compound), from, to }),
    ),
    ...stops.map(({ lap, durationS }) => t('stint.stop', { lap, duration: stopTime.withUnit(durationS) })),
  ];

  return (
    <View
      testID={`stints-${driver.number}`}
      accessible
      role="img"
      aria-label={t('stint.row', { name: driver.fullName, parts: parts.join('. ') })}
      style={[styles.stintRow, selected && styles.selected]}
    >
      <DriverTag car={driver.number} />
      <View style={[styles.lane, { width: span }]}>
        {bars.map(({ index, compound, isNew, startLap, endLap }) => {
          const tone = compoundTone[compound];
          const length = endLap - startLap + 1;
          const width = Math.max(BAR_GAP, length * lapWidth - BAR_GAP);
          const letter = t(`names:compoundLetter.${compound}`);
          const text = [`${letter} ${length}`, letter].find((choice) => widthOf(choice) <= width);
          const paint = { borderColor: palette[tone], backgroundColor: isNew ? palette[tone] : palette.night };
          const after = endLap * lapWidth;
          // A stint that has just begun is too short to hold its letter.
          const letterAfter = text === undefined && index === bars.length - 1 && after + widthOf(letter) <= span;
          return (
            <Fragment key={index}>
              <View style={[styles.bar, paint, { left: (startLap - 1) * lapWidth, width }]}>
                {text !== undefined && (
                  <Figure size="caption" bold tone={isNew ? 'night' : tone} allowFontScaling={false}>
                    {text}
                  </Figure>
                )}
              </View>
              {letterAfter && (
                <Figure
                  size="caption"
                  bold
                  tone={tone}
                  allowFontScaling={false}
                  style={[styles.afterBar, { left: after }]}
                >
                  {letter}
                </Figure>
              )}
            </Fragment>
          );
        })}
        {labels.map(({ text, width }, index) => (
          <Figure
            key={index}
            testID="stop-label"
            size="caption"
            tone="mist"
            allowFontScaling={false}
            style={[styles.stopLabel, { left: lefts[index], width }]}
          >
            {text}
          </Figure>
        ))}
      </View>
    </View>
  );
});
