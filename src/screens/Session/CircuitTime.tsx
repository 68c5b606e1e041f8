import type { ReactElement } from 'react';
import { localToUtc } from '../../../timing/feed/sessionInfo';
import { Figure } from '../../components/Figure';
import { useSessionSource } from '../../hooks/useSessionFrame';
import { useWording } from '../../hooks/useWording';

const CLOCK = { hour: '2-digit', minute: '2-digit', second: '2-digit', hourCycle: 'h23', timeZone: 'UTC' } as const;

/** A moment on the circuit's clock, which is the one that race control's messages quote. */
export function CircuitTime({ at }: { at: string }): ReactElement | null {
  const wording = useWording();
  const { gmtOffset } = useSessionSource().header;
  const aheadOfUtcMs = -Date.parse(localToUtc('1970-01-01T00:00:00', gmtOffset));
  const localMs = Date.parse(at) + aheadOfUtcMs;
  if (Number.isNaN(localMs)) return null;
  return (
    <Figure size="caption" tone="ash">
      {wording.date(localMs, CLOCK)}
    </Figure>
  );
}
