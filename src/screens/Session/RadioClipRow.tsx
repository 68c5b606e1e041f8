import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TeamRadioClip } from '../../../timing/model/session';
import { Glyph } from '../../components/Glyph';
import { Spinner } from '../../components/Spinner';
import { TeamStripe } from '../../components/TeamStripe';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { toggleClip, useRadioStore } from '../../services/radio';
import { raceControl as styles } from '../../styles/raceControl.styles';
import { palette } from '../../styles/tokens';
import { CircuitTime } from './CircuitTime';

const ICONS = { resting: 'play', playing: 'stop', unavailable: 'refresh' } as const;

export const RadioClipRow = memo(function RadioClipRow({ clip }: { clip: TeamRadioClip }) {
  const { t } = useTranslation('raceControl');
  const driver = useSessionFrame((state) => state.drivers[clip.driverNumber]);
  const state = useRadioStore((clips) => clips[clip.audioPath]);
  const status = state?.status ?? 'resting';
  const name = driver?.fullName ?? t('radio.car', { number: clip.driverNumber });

  return (
    <Touch testID="radio-clip" onPress={() => toggleClip(clip.audioPath)} style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.railLine} />
        <View style={styles.node}>
          <Glyph name="headset" size={16} tone="mist" />
        </View>
      </View>
      <View style={[styles.card, styles.clip]}>
        <TeamStripe colour={driver?.teamColour ?? palette.ash} />
        <View style={styles.speaker}>
          <Words bold>{name}</Words>
          <View style={styles.heading}>
            <Words
              size="caption"
              tone={status === 'resting' ? 'ash' : 'chalk'}
              bold
              caps
              accessibilityLiveRegion="polite"
            >
              {t(`radio.status.${status}`)}
            </Words>
            <CircuitTime at={clip.at} />
          </View>
        </View>
        <View
          role="img"
          aria-label={t(`radio.action.${status}`)}
          style={[styles.play, status === 'playing' && styles.playing]}
        >
          {status === 'loading' ? (
            <Spinner />
          ) : (
            <Glyph name={ICONS[status]} size={18} tone={status === 'playing' ? 'night' : 'sky'} />
          )}
        </View>
        {state?.status === 'playing' && <View style={[styles.progress, { width: `${state.progress * 100}%` }]} />}
      </View>
    </Touch>
  );
});
