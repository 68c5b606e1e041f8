import { useTranslation } from 'react-i18next';
import { formatDuration } from '../utils/lapTime';
import { useWording } from './useWording';

/** A longer stop is a repair or a red flag, and reads better in minutes. */
const LONGEST_IN_SECONDS = 100;

type StopTime = (seconds: number, decimals?: 1 | 3) => string;

/** Writes a stop's length, cut rather than rounded, as the timing screens do. */
export function useStopTime(): { bare: StopTime; withUnit: StopTime } {
  const { t } = useTranslation('strategy');
  const wording = useWording();
  const bare: StopTime = (seconds, decimals = 1) => {
    const ms = Math.round(seconds * 1000);
    if (seconds >= LONGEST_IN_SECONDS) return formatDuration(ms);
    return wording.number((ms - (ms % 10 ** (3 - decimals))) / 1000, { minimumFractionDigits: decimals });
  };
  return {
    bare,
    withUnit: (seconds, decimals) =>
      seconds < LONGEST_IN_SECONDS ? t('seconds', { seconds: bare(seconds, decimals) }) : bare(seconds),
  };
}
