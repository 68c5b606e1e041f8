import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadLinkScreen } from '../screens/BadLink/BadLinkScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { navigationTheme } from '../styles/paperTheme';
import type { RootParams } from '../types/routes';
import { linkFromState, stateFromLink } from './links';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootParams>();

const linking: LinkingOptions<RootParams> = {
  prefixes: ['livetiming://'],
  getStateFromPath: stateFromLink,
  getPathFromState: linkFromState,
  // With no action, a link replaces the whole state, which is how it sets two tabs at once.
  getActionFromState: () => undefined,
};

export function RootStack(): ReactElement {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{
        formatter: (options) => (options?.title ? t('pageTitle', { page: options.title }) : t('appName')),
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        <Stack.Screen name="Main" component={MainTabs} />
        <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings') }} />
        <Stack.Screen name="BadLink" component={BadLinkScreen} options={{ title: t('badLink.title') }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
