import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { DriverPicker } from '../../components/DriverPicker';
import { NoticePanel } from '../../components/NoticePanel';
import { Segmented } from '../../components/Segmented';
import { TopicGate } from '../../components/TopicGate';
import { useEntrants } from '../../hooks/useEntrants';
import { usePaneLayout } from '../../hooks/usePaneLayout';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { useSize } from '../../hooks/useSize';
import { useHasDrs } from '../../hooks/useTelemetry';
import { setPreferences, usePreferencesStore } from '../../store/usePreferencesStore';
import { frame } from '../../styles/frame.styles';
import { telemetry as styles } from '../../styles/telemetry.styles';
import type { Size } from '../../types/map';
import { DriverReadout } from './DriverReadout';
import { DriverTiles } from './DriverTiles';
import { TraceChart } from './TraceChart';

const WINDOWS_S = [60, 120] as const;
const TILES_FROM = 600;

function Dashboard({ width, height }: Size): ReactElement {
  const { t } = useTranslation('telemetry');
  const { kind } = usePaneLayout();
  const entrants = useEntrants();
  const hasDrs = useHasDrs();
  const windowS = usePreferencesStore((preferences) => preferences.traceWindow);
  const selected = usePreferencesStore((preferences) => preferences.selectedDriver);
  // With nobody chosen it stays on whoever led when it opened, and does not jump at each change of leader.
  const [firstLeader] = useState(useSessionFrame(({ lines }) => lines[0]?.driverNumber));
  const entrant = (car: string | null | undefined) => entrants.find(({ number }) => number === car);
  const driver = entrant(selected) ?? entrant(firstLeader) ?? entrants[0];
  if (!driver) return <NoticePanel icon="speedometer-outline" title={t('noCars.title')} message={t('noCars.advice')} />;

  const beside = width >= TILES_FROM && width > height;
  return (
    <ScrollView testID="telemetry" tabIndex={0}>
      <View style={[styles.page, beside && styles.beside]}>
        <View style={[styles.stack, beside && styles.main]}>
          <View style={styles.controls}>
            <DriverPicker label={t('driver')} value={driver.number} testID="telemetry-driver" />
            <Segmented
              label={t('window.label')}
              options={WINDOWS_S.map((seconds) => ({
                value: seconds,
                label: t('window.seconds', { seconds }),
                testID: `trace-window-${seconds}`,
              }))}
              value={windowS}
              onChange={(traceWindow) => setPreferences({ traceWindow })}
            />
          </View>
          <DriverReadout driver={driver} hasDrs={hasDrs} />
          <TraceChart driver={driver} windowS={windowS} hasDrs={hasDrs} />
        </View>
        {(kind !== 'pages' || width >= TILES_FROM) && (
          <View style={beside && styles.side}>
            <DriverTiles drivers={entrants} shown={driver.number} dense={kind === 'desktop'} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

export function TelemetryScreen(): ReactElement {
  const [size, measuring] = useSize();
  return (
    <View style={frame.fill} {...measuring}>
      <TopicGate topic="carData">{size.width > 0 && <Dashboard {...size} />}</TopicGate>
    </View>
  );
}
