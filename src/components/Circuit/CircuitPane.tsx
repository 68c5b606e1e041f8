import { Suspense, useMemo, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useMapTraffic } from '../../hooks/useMapTraffic';
import { useRoadFlags } from '../../hooks/useRoadFlags';
import { useSize } from '../../hooks/useSize';
import { setPreferences, usePreferencesStore } from '../../store/usePreferencesStore';
import { frame } from '../../styles/frame.styles';
import { controlBoxes, heightsStripHeight, track } from '../../styles/track.styles';
import type { Circuit } from '../../types/map';
import { LapHeights } from '../LapHeights/LapHeights';
import { NoticePanel } from '../NoticePanel';
import { Segmented } from '../Segmented';
import { CircuitFlat } from './CircuitFlat';
import { lazyRelief } from './lazyRelief';
import { MapButton } from './MapButton';
import { MapHeader } from './MapHeader';
import { MapNotes } from './MapNotes';

const MODES = ['2D', '3D'] as const;
let loadedRelief = lazyRelief();

/** The map in either view, its controls, and the lap's heights under it. */
export function CircuitPane({ circuit }: { circuit: Circuit }): ReactElement {
  const { t } = useTranslation('track');
  const mode = usePreferencesStore((preferences) => preferences.trackMode);
  const wantsHeights = usePreferencesStore((preferences) => preferences.lapHeights);
  const flags = useRoadFlags(circuit);
  const traffic = useMapTraffic(circuit, flags.neutralised === 'safetyCar');
  const [{ width, height }, measuring] = useSize();
  const painted = useAfterPaint();
  const [relief, setRelief] = useState({ View: loadedRelief, failed: false });

  const stripRoom = heightsStripHeight(height);
  const stripHeight = wantsHeights ? stripRoom : 0;
  const stage = useMemo(() => {
    const size = { width, height: height - stripHeight };
    return { size, covered: controlBoxes(size, circuit.estimated ? 2 : 1) };
  }, [width, height, stripHeight, circuit.estimated]);
  const shown = relief.failed ? '2D' : mode;
  const scene = { circuit, traffic, flags };

  const onReliefFailure = () => {
    loadedRelief = lazyRelief();
    setRelief({ View: loadedRelief, failed: true });
  };
  const choose = (trackMode: typeof mode) => {
    setRelief({ View: loadedRelief, failed: false });
    setPreferences({ trackMode });
  };

  return (
    <View style={frame.fill} {...measuring}>
      <View style={track.map}>
        {height > 0 && shown === '2D' && <CircuitFlat {...scene} stage={stage} />}
        {height > 0 && shown === '3D' && (
          <ErrorBoundary fallback={null} onError={onReliefFailure}>
            <Suspense fallback={<NoticePanel busy title={t('loading3D')} />}>
              <relief.View
                key={`${circuit.circuitKey} ${circuit.length} ${circuit.pitLane.length}`}
                {...scene}
                stage={stage}
              />
            </Suspense>
          </ErrorBoundary>
        )}
        <View style={track.top}>
          <MapHeader circuit={circuit} />
          <View style={track.modes}>
            <Segmented
              label={t('view')}
              options={MODES.map((value) => ({ value, label: value, testID: `track-${value.toLowerCase()}` }))}
              value={shown}
              onChange={choose}
            />
          </View>
        </View>
        <View style={track.notes}>
          <MapNotes {...scene} view={relief.failed ? 'no3D' : shown} />
        </View>
        {stripRoom > 0 && (
          <View style={track.foldButton}>
            <MapButton
              testID="heights-toggle"
              icon="analytics-outline"
              label={t('heights.title')}
              on={wantsHeights}
              onPress={() => setPreferences({ lapHeights: !wantsHeights })}
            />
          </View>
        )}
      </View>
      <View style={{ height: stripHeight }}>
        {stripHeight > 0 && painted && <LapHeights {...scene} size={{ width, height: stripHeight }} />}
      </View>
    </View>
  );
}
