import Slider from '@react-native-community/slider';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { Landmarks } from '../../../timing/replay/landmarks';
import { useSessionSource } from '../../hooks/useSessionFrame';
import { player } from '../../services/player';
import { useReplayStore } from '../../store/useReplayStore';
import { palette } from '../../styles/tokens';
import { transport } from '../../styles/transport.styles';
import { closingMs, openingMs } from '../../utils/jumps';
import { formatDuration } from '../../utils/lapTime';
import { scrubberScale } from '../../utils/scrubberScale';
import { Figure } from '../Figure';
import { Words } from '../Words';
import { ScrubberMarks } from './ScrubberMarks';

/** About a pixel on the widest track, so that the slider need not be drawn again for less. */
const STEPS = 1000;

function Times({ endMs }: { endMs: number | null }): ReactElement {
  const { t } = useTranslation(['session', 'failures']);
  const positionMs = useReplayStore((store) => store.positionMs);
  const buffering = useReplayStore((store) => store.buffering);
  const failure = useReplayStore((store) => store.failure);
  return (
    <View style={transport.times}>
      <Figure size="caption" testID="transport-time" style={transport.time}>
        {formatDuration(positionMs)}
      </Figure>
      {buffering ? (
        <Words role="status" size="caption" tone="sky" bold numberOfLines={1} testID="buffering" style={transport.time}>
          {t(failure === 'noConnection' ? 'failures:noConnection.title' : 'transport.buffering')}
        </Words>
      ) : (
        endMs !== null && (
          <Figure size="caption" tone="ash" style={transport.time}>
            {formatDuration(endMs)}
          </Figure>
        )
      )}
    </View>
  );
}

/** While `covered`, it tells nothing of how the session went: not even how long it ran. */
export function Scrubber({ landmarks, covered }: { landmarks: Landmarks; covered: boolean }): ReactElement {
  const { t } = useTranslation('session');
  const { ceilingMs, header, live } = useSessionSource();
  const endMs = useReplayStore(() => Math.max(1000, Math.floor(ceilingMs() / 1000) * 1000));
  const [fromMs, toMs] = [openingMs(landmarks), covered || live ? Infinity : closingMs(landmarks)];
  const scale = useMemo(() => scrubberScale(fromMs, toMs, endMs), [fromMs, toMs, endMs]);
  const step = useReplayStore(({ positionMs }) => Math.round(STEPS * scale(positionMs)));
  /** The slider moves its own thumb during a drag, and would fight a value given to it. */
  const [grabbedAt, setGrabbedAt] = useState<number | null>(null);
  const wasPlaying = useRef(false);
  const spoken = formatDuration(scale.invert(step / STEPS));
  const seekTo = (value: number) => player.seek(value >= STEPS ? Infinity : scale.invert(value / STEPS));

  return (
    <View style={transport.scrubber}>
      <View style={transport.track}>
        <View style={[transport.played, { width: `${(100 * step) / STEPS}%` }]} />
      </View>
      {!covered && <ScrubberMarks landmarks={landmarks} scale={scale} type={header.type} />}
      <Times endMs={covered ? null : endMs} />
      <Slider
        testID="scrubber"
        // A phone's own slider does not read the `aria-` props.
        accessibilityLabel={t('transport.position')}
        accessibilityValue={{ text: spoken }}
        aria-valuemin={0}
        aria-valuemax={STEPS}
        aria-valuenow={step}
        aria-valuetext={spoken}
        {...(Platform.OS === 'web' && { tabIndex: 0 })}
        maximumValue={STEPS}
        step={1}
        value={grabbedAt ?? step}
        tapToSeek
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor={palette.chalk}
        onSlidingStart={() => {
          wasPlaying.current = useReplayStore.getState().playing;
          setGrabbedAt(step);
          player.pause();
        }}
        onValueChange={seekTo}
        onSlidingComplete={(value) => {
          seekTo(value);
          setGrabbedAt(null);
          if (wasPlaying.current) player.play();
        }}
        style={transport.slider}
      />
    </View>
  );
}
