import {
  CommonActions,
  createNavigatorFactory,
  TabRouter,
  useIsFocused,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaneVisibility } from '../hooks/usePaneVisible';
import { useSessionTitle } from '../hooks/useSessionTitle';
import { SessionGate } from '../screens/Session/SessionGate';
import { StrategyScreen } from '../screens/Strategy/StrategyScreen';
import { TelemetryScreen } from '../screens/Telemetry/TelemetryScreen';
import type { TabName, WatchTarget } from '../types/routes';
import { SeasonStack } from './SeasonStack';
import { WatchContext } from './WatchContext';
import { Workspace } from './Workspace';

/** React Navigation keeps the tabs' state and history; `Workspace` decides where each one is drawn. */
function WorkspaceNavigator({ children }: { children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
    backBehavior: 'history',
  });
  const focused = useIsFocused();
  const routeOf = (tab: TabName) => state.routes.find(({ name }) => name === tab)!;

  const select = (tab: TabName) => {
    const { key, name, params } = routeOf(tab);
    // A stack goes back to its top when its tab is tapped again.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.dispatch({ ...CommonActions.navigate(name, params), target: state.key });
  };

  return (
    <NavigationContent>
      <WatchContext value={routeOf('session').params as WatchTarget | undefined}>
        <PaneVisibility value={focused}>
          <Workspace
            tab={state.routes[state.index]!.name as TabName}
            onSelectTab={select}
            screens={Object.fromEntries(state.routes.map(({ name, key }) => [name, descriptors[key]!.render()]))}
          />
        </PaneVisibility>
      </WatchContext>
    </NavigationContent>
  );
}

const Tabs = createNavigatorFactory(WorkspaceNavigator)();

const gated = ({ children }: { children: ReactElement }) => <SessionGate>{children}</SessionGate>;
/** The Session tab's panes are spread over the workspace, so its route only holds the link. */
const LinkOnly = () => null;

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const session = useSessionTitle();
  const title = session ? `${session.title} · ${session.subtitle}` : t('tabs.session');
  return (
    <Tabs.Navigator>
      <Tabs.Screen name="season" component={SeasonStack} options={{ title: t('tabs.season') }} />
      <Tabs.Screen name="session" component={LinkOnly} options={{ title }} />
      <Tabs.Screen name="strategy" component={StrategyScreen} layout={gated} options={{ title: t('tabs.strategy') }} />
      <Tabs.Screen
        name="telemetry"
        component={TelemetryScreen}
        layout={gated}
        options={{ title: t('tabs.telemetry') }}
      />
    </Tabs.Navigator>
  );
}
