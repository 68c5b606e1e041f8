import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SKIP_MS } from '../../constants/limits';
import { useCover } from '../../hooks/useCover';
import { useLandmarks } from '../../hooks/useLandmarks';
import { useSessionSource } from '../../hooks/useSessionFrame';
import { useTransportKeys } from '../../hooks/useTransportKeys';
import { player } from '../../services/player';
import { useLiveStore } from '../../store/useLiveStore';
import { useReplayStore } from '../../store/useReplayStore';
import { frame } from '../../styles/frame.styles';
import { palette } from '../../styles/tokens';
import { transport } from '../../styles/transport.styles';
import { SPEEDS } from '../../types/player';
import { LiveControls } from '../common/LiveControls';
import { Figure } from '../Figure';
import { Glyph } from '../Glyph';
import { Segmented } from '../Segmented';
import { Touch } from '../Touch';
import { JumpChips } from './JumpChips';
import { Scrubber } from './Scrubber';
import { StayAwake } from './StayAwake';

function PlayButton(): ReactElement {
  const { t } = useTranslation('session');
  const playing = useReplayStore((store) => store.playing);
  const buffering = useReplayStore((store) => store.buffering);
  const action = playing ? 'pause' : 'play';
  return (
    <Touch testID="transport-play" aria-label={t(`transport.${action}`)} onPress={player.toggle} style={transport.play}>
      {buffering && playing ? (
        <ActivityIndicator aria-hidden color={palette.night} />
      ) : (
        <Glyph name={action} tone="night" />
      )}
      {playing && <StayAwake />}
    </Touch>
  );
}

function SkipButton({ way }: { way: 'back' | 'forward' }): ReactElement {
  const { t } = useTranslation('session');
  const byMs = way === 'back' ? -SKIP_MS : SKIP_MS;
  return (
    <Touch
      testID={`skip-${way}`}
      aria-label={t(`transport.${way}`)}
      onPress={() => player.skip(byMs)}
      style={transport.skip}
    >
      <Figure bold tone="mist">{`${byMs < 0 ? '−' : '+'}${SKIP_MS / 1000}`}</Figure>
    </Touch>
  );
}

/** `flat` puts both rows side by side, for a window with little height. */
export function TransportBar({ flat }: { flat: boolean }): ReactElement {
  const { t } = useTranslation('session');
  const { live, header } = useSessionSource();
  const speed = useReplayStore((store) => store.speed);
  // At the live edge there is nothing to speed through.
  const atLiveEdge = useLiveStore(({ following }) => live && following);
  const landmarks = useLandmarks();
  const { covered, reveal } = useCover(header.key);
  useTransportKeys();

  return (
    <View role="group" aria-label={t('transport.label')} testID="transport" style={[transport.bar, flat && frame.row]}>
      <View style={[transport.row, flat && frame.fill]}>
        <SkipButton way="back" />
        <PlayButton />
        <SkipButton way="forward" />
        <Scrubber landmarks={landmarks} covered={covered} />
      </View>
      <View style={[transport.options, flat && frame.fill]}>
        {live && <LiveControls />}
        {!atLiveEdge && (
          <Segmented
            label={t('transport.speed')}
            options={SPEEDS.map((value) => ({
              value,
              label: t('transport.times', { speed: value }),
              testID: `speed-${value}`,
            }))}
            value={speed}
            onChange={player.setSpeed}
          />
        )}
        <JumpChips landmarks={landmarks} onReveal={covered ? reveal : null} />
      </View>
    </View>
  );
}
