import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar } from '../components/common/TopBar';
import { Pane } from '../components/Pane';
import { usePaneLayout } from '../hooks/usePaneLayout';
import { GrandPrixScreen } from '../screens/GrandPrix/GrandPrixScreen';
import { SeasonScreen } from '../screens/Season/SeasonScreen';
import { frame } from '../styles/frame.styles';
import type { SeasonStackParams } from '../types/routes';

const Stack = createNativeStackNavigator<SeasonStackParams>();

/** A stack inside the Season tab, so that a Grand Prix can open beside a session that is playing. */
export function SeasonStack(): ReactElement {
  const { t } = useTranslation();
  const ownsTopBar = usePaneLayout().kind === 'pages';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'slide_from_right', title: t('tabs.season') }}
      screenLayout={({ route, navigation, children }) => (
        <>
          {route.name === 'GrandPrix' ? (
            <TopBar title={t('tabs.season')} onBack={navigation.goBack} withSettings={ownsTopBar} />
          ) : (
            ownsTopBar && <TopBar title={t('appName')} withSettings />
          )}
          <Pane style={frame.fill}>{children}</Pane>
        </>
      )}
    >
      <Stack.Screen name="Season" component={SeasonScreen} />
      <Stack.Screen name="GrandPrix" component={GrandPrixScreen} />
    </Stack.Navigator>
  );
}
