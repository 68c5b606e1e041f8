import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Landmarks } from '../../../timing/replay/landmarks';
import { useSessionFrame, useSessionSource } from '../../hooks/useSessionFrame';
import { useWording } from '../../hooks/useWording';
import { player } from '../../services/player';
import { usePreferencesStore } from '../../store/usePreferencesStore';
import { transport } from '../../styles/transport.styles';
import { listJumps, type Jump } from '../../utils/jumps';
import { Touch } from '../Touch';
import { Words } from '../Words';

function Chip({ label, testID, onPress }: { label: string; testID: string; onPress: () => void }): ReactElement {
  return (
    <Touch testID={testID} onPress={onPress} style={transport.chip}>
      <View style={transport.chipFace}>
        <Words size="caption" numberOfLines={1} style={transport.chipLabel}>
          {label}
        </Words>
      </View>
    </Touch>
  );
}

interface Props {
  landmarks: Landmarks;
  /** Given while results are hidden. */
  onReveal: (() => void) | null;
}

export function JumpChips({ landmarks, onReveal }: Props): ReactElement {
  const { t } = useTranslation('session');
  const wording = useWording();
  const { header, live } = useSessionSource();
  const driverNumber = usePreferencesStore((preferences) => preferences.selectedDriver);
  const driver = useSessionFrame(({ drivers }) => drivers[driverNumber ?? '']?.code ?? driverNumber);
  const stopsUntilMs = useSessionFrame(({ pitStops }) =>
    onReveal ? Math.max(0, ...pitStops.map(({ offsetMs }) => offsetMs)) : Infinity,
  );

  const describe = (jump: Jump): [id: string, label: string] => {
    switch (jump.kind) {
      case 'stop':
        return [`stop-${jump.number}`, t('jump.stop', { driver, number: jump.number, lap: jump.lap })];
      case 'part':
        return [`part-${jump.part}`, wording.part(header.type, jump.part)];
      default:
        return [jump.kind, t(`jump.${jump.kind}`)];
    }
  };

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={transport.chips}>
      {listJumps(landmarks, { type: header.type, live, driverNumber, stopsUntilMs }).map((jump) => {
        const [id, label] = describe(jump);
        return <Chip key={id} testID={`jump-${id}`} label={label} onPress={() => player.seek(jump.toMs)} />;
      })}
      {onReveal && <Chip testID="show-marks" label={t('transport.showMarks')} onPress={onReveal} />}
    </ScrollView>
  );
}
