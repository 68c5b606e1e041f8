import type { NavigationState, PartialState } from '@react-navigation/native';
import { formatOffset, parseOffset } from '../../timing/feed/streamLines';
import type { SeasonId } from '../../timing/model/calendar';
import type { SeasonStackParams, TabName, WatchTarget } from '../types/routes';

type State = PartialState<NavigationState>;
type AnyState = State | NavigationState;

const SEASON_LINK = /^\/season\/(\d{4}|demo)(?:\/(\d+))?$/;
const REPLAY_LINK = /^\/replay\/(\d{4}|demo)\/(\d+)$/;
const TABS: TabName[] = ['season', 'session', 'strategy', 'telemetry'];

const seasonId = (text: string): SeasonId => (text === 'demo' ? text : Number(text));
const overMain = (name: string): State => ({ index: 1, routes: [{ name: 'Main' }, { name }] });

function onTab(tab: TabName, { watch, seasonStack }: { watch?: WatchTarget; seasonStack?: State } = {}): State {
  const routes = TABS.map((name) => ({
    name,
    ...(name === 'session' && watch && { params: watch }),
    ...(name === 'season' && seasonStack && { state: seasonStack }),
  }));
  return { routes: [{ name: 'Main', state: { index: TABS.indexOf(tab), routes } }] };
}

function seasonStack(year: SeasonId, meetingKey?: string): State {
  const meeting = meetingKey ? [{ name: 'GrandPrix', params: { year, meetingKey: Number(meetingKey) } }] : [];
  return { index: meeting.length, routes: [{ name: 'Season', params: { year } }, ...meeting] };
}

export function stateFromLink(link: string): State {
  const [rawPath = '', search] = link.split('?');
  const path = `/${rawPath.split('/').filter(Boolean).join('/')}`;
  const query = new URLSearchParams(search);
  const watchTab = TABS.find((name) => name === query.get('tab')) ?? 'session';

  const plainTab = path === '/' ? 'season' : TABS.find((name) => path === `/${name}`);
  if (plainTab) return onTab(plainTab);
  if (path === '/settings') return overMain('Settings');
  if (path === '/live') return onTab(watchTab, { watch: { mode: 'live' } });
  if (path === '/live/demo')
    return onTab(watchTab, { watch: { mode: 'live', year: 'demo' }, seasonStack: seasonStack('demo') });

  const season = SEASON_LINK.exec(path);
  if (season) return onTab('season', { seasonStack: seasonStack(seasonId(season[1]!), season[2]) });

  const replay = REPLAY_LINK.exec(path);
  const at = query.get('at');
  const atMs = at === null ? undefined : parseOffset(at);
  if (!replay || atMs === null) return overMain('BadLink');
  const year = seasonId(replay[1]!);
  return onTab(watchTab, {
    watch: { mode: 'replay', year, sessionKey: Number(replay[2]), atMs },
    seasonStack: seasonStack(year),
  });
}

const focused = (state: AnyState | undefined) => state?.routes[state.index ?? 0];

export function linkFromState(state: AnyState): string {
  const top = focused(state);
  if (top?.name === 'Settings') return '/settings';
  if (top?.name === 'BadLink') return '/not-found';

  const tab = focused(top?.state);
  if (!tab || tab.name === 'season') {
    const { year, meetingKey } = (focused(tab?.state)?.params ?? {}) as Partial<SeasonStackParams['GrandPrix']>;
    return year ? ['/season', year, meetingKey].filter(Boolean).join('/') : '/';
  }

  // Strategy and Telemetry keep the session in their link, so that a reload keeps it open.
  const watch = top?.state?.routes.find(({ name }) => name === 'session')?.params as WatchTarget | undefined;
  if (!watch) return `/${tab.name}`;
  const path = watch.mode === 'live' ? ['/live', watch.year] : ['/replay', watch.year, watch.sessionKey];
  const query = [
    watch.mode === 'replay' && watch.atMs !== undefined && `at=${formatOffset(watch.atMs).replace(/\.000$/, '')}`,
    tab.name !== 'session' && `tab=${tab.name}`,
  ];
  return [path.filter(Boolean).join('/'), query.filter(Boolean).join('&')].filter(Boolean).join('?');
}
