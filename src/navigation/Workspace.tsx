import { memo, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FlagBar } from '../components/common/FlagBar';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { TabDock } from '../components/common/TabDock';
import { TopBar } from '../components/common/TopBar';
import { WeatherStrip } from '../components/common/WeatherStrip';
import { LiveTray } from '../components/Live/LiveTray';
import { Pane } from '../components/Pane';
import { TransportBar } from '../components/Transport/TransportBar';
import { usePaneLayout } from '../hooks/usePaneLayout';
import { useSessionTitle } from '../hooks/useSessionTitle';
import { LiveFeed } from '../screens/Session/LiveFeed';
import { ReplayFeed } from '../screens/Session/ReplayFeed';
import { SessionGate } from '../screens/Session/SessionGate';
import { SessionPage } from '../screens/Session/SessionPage';
import { SessionPager } from '../screens/Session/SessionPager';
import { TrackAndControl } from '../screens/Session/TrackAndControl';
import { useReplayStore } from '../store/useReplayStore';
import { firstHalf, frame } from '../styles/frame.styles';
import type { TabName } from '../types/routes';
import { WatchContext } from './WatchContext';

interface Props {
  tab: TabName;
  onSelectTab: (tab: TabName) => void;
  screens: Record<string, ReactNode>;
}

const Conditions = memo(function Conditions({ inRow, flagWidth }: { inRow: boolean; flagWidth?: number }) {
  return (
    <View style={inRow && frame.statusRow}>
      <Pane style={flagWidth ? { width: flagWidth } : inRow && frame.statusCell}>
        <FlagBar />
      </Pane>
      <Pane style={inRow && frame.statusCell}>
        <WeatherStrip />
      </Pane>
    </View>
  );
});

const Controls = memo(function Controls({ live, flat }: { live: boolean; flat: boolean }) {
  return (
    <Pane>
      {live && <LiveTray />}
      <TransportBar flat={flat} />
    </Pane>
  );
});

/**
 * Two regions: the leaderboard's, and the one for everything else. A phone shows one at a time, a foldable one on each
 * side of the hinge, a desktop both. The tabs keep their place in the tree, so folding loses nothing in them.
 */
export function Workspace({ tab, onSelectTab, screens }: Props): ReactElement {
  const { t } = useTranslation();
  const layout = usePaneLayout();
  const insets = useSafeAreaInsets();
  const target = use(WatchContext);
  const open = useReplayStore(({ state }) => state !== null);
  const sessionTitle = useSessionTitle();

  const paged = layout.kind === 'pages';
  const desktop = layout.kind === 'desktop';
  const halves = 'gap' in layout && (open || layout.hinged) ? layout : null;
  const stacked = layout.kind === 'stacked';
  const onSession = tab === 'session';
  const beside = !paged && open;
  const sessionShown = !paged || tab !== 'season';
  const tabsOnTop = desktop || (layout.short && sessionShown);
  const firstShown = halves !== null || beside || onSession;
  const secondShown = halves !== null || beside || !onSession;
  const room = desktop && !onSession ? layout.room : null;
  const thirdColumn = room === 'thirdColumn';

  const dock = <TabDock current={tab} onSelect={onSelectTab} inline={tabsOnTop} />;
  const head = (
    <>
      <OfflineBanner />
      {sessionShown && (
        <TopBar title={t('appName')} {...sessionTitle} withSettings>
          {tabsOnTop && dock}
        </TopBar>
      )}
      {open && sessionShown && (
        <Conditions inRow={tabsOnTop} flagWidth={desktop ? layout.leaderboardWidth : undefined} />
      )}
    </>
  );
  const foot = (
    <>
      {open && sessionShown && <Controls live={target?.mode === 'live'} flat={tabsOnTop} />}
      {!tabsOnTop && dock}
    </>
  );

  const firstSize = halves
    ? firstHalf(halves, insets)
    : desktop && open
      ? { width: layout.leaderboardWidth }
      : frame.fill;

  return (
    <View style={[frame.window, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Pane visible={sessionShown}>
        {target?.mode === 'replay' && <ReplayFeed key={`${target.year}/${target.sessionKey}`} target={target} />}
        {target?.mode === 'live' && <LiveFeed key={target.year} season={target.year} />}
      </Pane>
      {!halves && head}
      <View style={[frame.fill, !stacked && frame.row]}>
        <Pane testID="first-region" visible={firstShown} style={firstShown ? firstSize : frame.hidden}>
          {halves && head}
          <SessionGate>{paged ? <SessionPager pages={PHONE_PAGES} /> : <SessionPage name="leaderboard" />}</SessionGate>
        </Pane>
        <View
          testID="second-region"
          style={[
            secondShown ? frame.fill : frame.hidden,
            (beside || halves) && (stacked ? frame.ruleTop : frame.ruleLeft),
          ]}
        >
          <View style={[frame.fill, thirdColumn && frame.row]}>
            {beside && (
              <Pane visible={desktop || onSession} style={desktop || onSession ? frame.fill : frame.hidden}>
                {stacked || room === 'pages' ? (
                  <SessionPager pages={LOWER_PAGES} />
                ) : (
                  <TrackAndControl across={room === 'across'} />
                )}
              </Pane>
            )}
            <View
              style={[
                onSession && (open || !halves) ? frame.hidden : frame.fill,
                desktop && open && (thirdColumn ? frame.ruleLeft : [room === 'across' && frame.larger, frame.ruleTop]),
              ]}
            >
              <Pane
                visible={tab === 'season'}
                style={tab === 'season' || (!open && halves) ? frame.fill : frame.hidden}
              >
                {screens.season}
              </Pane>
              {screens.session}
              {(tab === 'strategy' || tab === 'telemetry') && (open || !halves) && (
                <Pane key={tab} style={frame.fill}>
                  {screens[tab]}
                </Pane>
              )}
            </View>
          </View>
          {halves && foot}
        </View>
      </View>
      {!halves && foot}
      <View style={[frame.homeBar, { height: insets.bottom }]} />
    </View>
  );
}

const PHONE_PAGES = ['leaderboard', 'track', 'race-control'] as const;
const LOWER_PAGES = ['track', 'race-control'] as const;
