import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LONGEST_DELAY_S } from '../../../timing/live/LiveEdge';
import { clampDelay } from '../../../timing/live/syncCues';
import { useLiveStore } from '../../store/useLiveStore';
import { setPreferences, usePreferencesStore } from '../../store/usePreferencesStore';
import { delayPanel } from '../../styles/live.styles';
import { palette } from '../../styles/tokens';
import { formatDuration } from '../../utils/lapTime';
import { Figure } from '../Figure';
import { IconAction } from '../IconAction';
import { Words } from '../Words';
import { SyncButtons } from './SyncButtons';

const setDelay = (seconds: number): void => setPreferences({ tvDelayS: clampDelay(seconds) });

/** Stays out of the timing's way, so that the viewer can hold it against the TV while adjusting. */
export function DelayPanel(): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const delayS = usePreferencesStore((preferences) => preferences.tvDelayS);
  /** Applied on release: passing through shorter delays would show what the TV has not. */
  const [draggedS, setDraggedS] = useState<number | null>(null);
  /** A screen reader moves the slider with no drag, and so with no release. */
  const dragging = useRef(false);
  const shown = formatDuration((draggedS ?? delayS) * 1000);

  return (
    <View role="group" aria-label={t('delay.title')} testID="delay-panel" style={delayPanel.panel}>
      <View style={delayPanel.part}>
        <View style={delayPanel.line}>
          <Words role="heading" bold style={delayPanel.title}>
            {t('delay.title')}
          </Words>
          <IconAction
            testID="delay-less"
            icon="remove-circle-outline"
            label={t('delay.less')}
            disabled={delayS === 0}
            onPress={() => setDelay(delayS - 1)}
          />
          <Figure testID="delay-value" size="title" bold>
            {shown}
          </Figure>
          <IconAction
            testID="delay-more"
            icon="add-circle-outline"
            label={t('delay.more')}
            disabled={delayS === LONGEST_DELAY_S}
            onPress={() => setDelay(delayS + 1)}
          />
        </View>
        <Slider
          testID="delay-slider"
          // A phone's own slider does not read the `aria-` props.
          accessibilityLabel={t('delay.title')}
          accessibilityValue={{ text: shown }}
          aria-valuemin={0}
          aria-valuemax={LONGEST_DELAY_S}
          aria-valuenow={delayS}
          aria-valuetext={shown}
          maximumValue={LONGEST_DELAY_S}
          step={1}
          value={delayS}
          tapToSeek
          minimumTrackTintColor={palette.sky}
          maximumTrackTintColor={palette.ash}
          thumbTintColor={palette.chalk}
          onSlidingStart={() => (dragging.current = true)}
          onValueChange={(seconds) => (dragging.current ? setDraggedS(seconds) : setDelay(seconds))}
          onSlidingComplete={(seconds) => {
            dragging.current = false;
            setDelay(seconds);
            setDraggedS(null);
          }}
          style={delayPanel.slider}
        />
      </View>
      <View style={delayPanel.part}>
        <SyncButtons onSync={setDelay} />
      </View>
      <View style={delayPanel.close}>
        <IconAction
          testID="delay-close"
          icon="chevron-down"
          label={t('common:close')}
          onPress={() => useLiveStore.setState({ delayPanelOpen: false })}
        />
      </View>
    </View>
  );
}
