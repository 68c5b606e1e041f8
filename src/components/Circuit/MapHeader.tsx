import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { METRE } from '../../../timing/circuit/layout';
import { useSessionFrame, useSessionSource } from '../../hooks/useSessionFrame';
import { useWording } from '../../hooks/useWording';
import { usePreferencesStore } from '../../store/usePreferencesStore';
import { track } from '../../styles/track.styles';
import type { Circuit } from '../../types/map';
import { Words } from '../Words';
import { CarCallout } from './CarCallout';

/** The selected car's callout, or else what the circuit is. */
export function MapHeader({ circuit }: { circuit: Circuit }): ReactElement {
  const { t } = useTranslation('track');
  const wording = useWording();
  const { header } = useSessionSource();
  const selected = usePreferencesStore((preferences) => preferences.selectedDriver);
  const isEntered = useSessionFrame(({ lines }) => lines.some(({ driverNumber }) => driverNumber === selected));
  const kilometres = wording.number(circuit.length / METRE / 1000, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return (
    <View style={track.header}>
      {selected !== null && isEntered ? (
        <CarCallout car={selected} />
      ) : (
        <View style={track.title}>
          <Words size="body" bold numberOfLines={1}>
            {wording.circuit(header.circuitName)}
          </Words>
          <Words size="caption" tone="ash" numberOfLines={1}>
            {t('summary', { kilometres, count: circuit.corners.at(-1)?.number ?? 0 })}
          </Words>
        </View>
      )}
    </View>
  );
}
