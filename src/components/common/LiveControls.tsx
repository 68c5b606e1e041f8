import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveMark } from '../../hooks/useLiveMark';
import { LiveSession } from '../../services/LiveSession';
import { useLiveStore } from '../../store/useLiveStore';
import { usePreferencesStore } from '../../store/usePreferencesStore';
import { liveControls } from '../../styles/live.styles';
import { transport } from '../../styles/transport.styles';
import { formatDuration } from '../../utils/lapTime';
import { Figure } from '../Figure';
import { Glyph } from '../Glyph';
import { OnAirMark } from '../OnAirMark';
import { Touch } from '../Touch';
import { Words } from '../Words';

function DelayChip(): ReactElement {
  const { t } = useTranslation('live');
  const delayS = usePreferencesStore((preferences) => preferences.tvDelayS);
  const open = useLiveStore((store) => store.delayPanelOpen);
  const tone = delayS > 0 ? 'sky' : 'chalk';
  return (
    <Touch
      testID="tv-delay"
      aria-label={t('delay.button', { count: delayS })}
      aria-expanded={open}
      onPress={() => useLiveStore.setState({ delayPanelOpen: !open })}
      style={transport.chip}
    >
      <View style={[transport.chipFace, liveControls.face]}>
        <Glyph name="tv-outline" size={14} tone={tone} />
        {delayS > 0 ? (
          <Figure size="caption" bold tone={tone}>{`−${formatDuration(delayS * 1000)}`}</Figure>
        ) : (
          <Words size="caption" bold>
            {t('delay.title')}
          </Words>
        )}
      </View>
    </Touch>
  );
}

/** The live mark and the TV delay or, once the viewer has paused or rewound, the way back. */
export function LiveControls(): ReactElement {
  const { t } = useTranslation('live');
  const following = useLiveStore((store) => store.following);
  const mark = useLiveMark();

  if (!following && mark !== 'ended') {
    return (
      <Touch testID="back-to-live" onPress={() => LiveSession.current?.backToLive()} style={transport.chip}>
        <View style={[transport.chipFace, liveControls.face, liveControls.back]}>
          <Glyph name="play-skip-forward" size={14} tone="night" />
          <Words size="caption" bold tone="night">
            {t('backToLive')}
          </Words>
        </View>
      </Touch>
    );
  }
  return (
    <>
      <View testID={`mark-${mark}`} style={liveControls.mark}>
        {mark === 'live' ? (
          <OnAirMark />
        ) : (
          <Words size="caption" tone="ash" bold caps>
            {t(`mark.${mark}`)}
          </Words>
        )}
      </View>
      {mark !== 'ended' && <DelayChip />}
    </>
  );
}
