import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SessionType } from '../../../timing/model/calendar';
import type { FlagPeriod, Landmarks } from '../../../timing/replay/landmarks';
import { useSize } from '../../hooks/useSize';
import { useWording } from '../../hooks/useWording';
import { palette, type Tone } from '../../styles/tokens';
import { transport } from '../../styles/transport.styles';
import type { ScrubberScale } from '../../utils/scrubberScale';
import { Figure } from '../Figure';

const FLAG_TONES: Record<FlagPeriod['kind'], Tone> = {
  yellow: 'caution',
  safetyCar: 'safetyCar',
  virtualSafetyCar: 'safetyCar',
  red: 'stop',
};
const LETTER_WIDTH = 7.5;

interface Props {
  landmarks: Landmarks;
  scale: ScrubberScale;
  type: SessionType;
}

/** Flags, Safety Cars and qualifying parts, drawn above the scrubber's track. */
export const ScrubberMarks = memo(function ScrubberMarks({ landmarks, scale, type }: Props): ReactElement {
  const { t } = useTranslation('session');
  const wording = useWording();
  const [{ width }, measuring] = useSize();
  const { flags, parts, startMs, finishMs } = landmarks;
  const along = (ms: number): number => width * scale(ms);
  const ticks = new Set([startMs, ...parts.map(({ offsetMs }) => offsetMs), finishMs].filter((ms) => ms !== null));

  // A label that would touch a more important one is left out; its bar stays.
  const labels: { text: string; tone: Tone; left: number; right: number }[] = [];
  const label = (text: string, tone: Tone, atMs: number) => {
    const size = text.length * LETTER_WIDTH;
    const left = Math.min(along(atMs), width - size);
    const right = left + size + LETTER_WIDTH / 2;
    if (labels.every((other) => right <= other.left || left >= other.right)) labels.push({ text, tone, left, right });
  };
  for (const { part, offsetMs } of parts) label(wording.part(type, part), 'mist', offsetMs);
  for (const kind of ['red', 'safetyCar', 'virtualSafetyCar'] as const) {
    for (const flag of flags) if (flag.kind === kind) label(t(`mark.${kind}`), FLAG_TONES[kind], flag.fromMs);
  }

  return (
    <View aria-hidden testID="scrubber-marks" style={transport.marks} {...measuring}>
      {flags.map(({ kind, fromMs, toMs }) => (
        <View
          key={`${kind} ${fromMs}`}
          testID={`mark-${kind}`}
          style={[
            transport.period,
            {
              left: along(fromMs),
              width: along(toMs ?? Infinity) - along(fromMs),
              backgroundColor: palette[FLAG_TONES[kind]],
            },
          ]}
        />
      ))}
      {[...ticks].map((ms) => (
        <View key={ms} style={[transport.tick, { left: along(ms) }]} />
      ))}
      {labels.map(({ text, tone, left }) => (
        <Figure key={left} size="caption" tone={tone} allowFontScaling={false} style={[transport.markLabel, { left }]}>
          {text}
        </Figure>
      ))}
    </View>
  );
});
