import type { SeasonId } from '../../timing/model/calendar';
import { healthSchema } from '../services/connection';
import { useRelayQuery } from './useRelayQuery';

/** The season to open on: this year, or the demo on a relay started for it. Null until that is known. */
export function useHomeSeason(): SeasonId | null {
  const { data, failure } = useRelayQuery('/healthz', healthSchema);
  if (!data && !failure) return null;
  return data?.demo ? 'demo' : new Date().getFullYear();
}
