import { seasonSchema, type Season, type SeasonId } from '../../timing/model/calendar';
import type { Driver } from '../../timing/model/session';
import { standingsReportSchema, type StandingsReport } from '../../timing/results/model';
import { usePaneVisible } from './usePaneVisible';
import { useRelayQuery, type RelayQuery } from './useRelayQuery';

const FILLING_IN_POLL_MS = 600;
/** Soon enough to notice a session going on air. */
const STATUS_POLL_MS = 20_000;
const STANDINGS_POLL_MS = 120_000;

/** A season's meetings at once, and its podiums as the relay reads them. */
export function useSeason(season: SeasonId | null): RelayQuery<Season> {
  const visible = usePaneVisible();
  return useRelayQuery(season === null ? null : `/api/seasons/${season}?partial`, seasonSchema, {
    pollMs: (data) => visible && (data?.pending ? FILLING_IN_POLL_MS : STATUS_POLL_MS),
  });
}

function useReport(season: SeasonId | null): RelayQuery<StandingsReport> {
  const visible = usePaneVisible();
  return useRelayQuery(season === null ? null : `/api/seasons/${season}/standings`, standingsReportSchema, {
    pollMs: () => visible && STANDINGS_POLL_MS,
  });
}

/** Everyone whom the season's races name; nobody until the relay answers. */
export function useSeasonsDrivers(season: SeasonId | null): Driver[] {
  return Object.values(useReport(season).data?.history.drivers ?? {}).filter(({ code, number }) => code !== number);
}

export interface StandingsQuery extends RelayQuery<StandingsReport> {
  /** Set when these are last season's, because the one asked for has not begun. */
  lastYear: number | null;
}

export function useStandings(season: SeasonId): StandingsQuery {
  const own = useReport(season);
  const notBegun = own.data?.history.stages.length === 0 && own.data.missing.length === 0;
  const lastYear = notBegun && season !== 'demo' && season >= new Date().getFullYear() ? season - 1 : null;
  const previous = useReport(lastYear);
  if (lastYear === null) return { ...own, lastYear };
  return { ...previous, lastYear, refresh: () => Promise.all([own.refresh(), previous.refresh()]) };
}
