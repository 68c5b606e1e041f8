import { useMemo } from 'react';
import { lastAllClearMs, yellowStretches } from '../../timing/circuit/flagStretches';
import type { TrackStatus } from '../../timing/model/session';
import { playhead } from '../services/playhead';
import type { Circuit, RoadFlags } from '../types/map';
import { useSessionFrame, useSessionSource } from './useSessionFrame';

const NEUTRALISED: Partial<Record<TrackStatus['label'], RoadFlags['neutralised']>> = {
  SCDeployed: 'safetyCar',
  VSCDeployed: 'virtualSafetyCar',
  VSCEnding: 'virtualSafetyCar',
  Red: 'red',
};

export function useRoadFlags(circuit: Circuit): RoadFlags {
  const { timeline } = useSessionSource();
  const messages = useSessionFrame((state) => state.messages);
  const status = useSessionFrame((state) => state.trackStatus);
  return useMemo(
    () => ({
      neutralised: (status && NEUTRALISED[status.label]) ?? null,
      yellows: yellowStretches(circuit, messages, lastAllClearMs(timeline.journal, playhead.offsetMs)),
    }),
    [circuit, timeline, messages, status],
  );
}
