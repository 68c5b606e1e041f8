import Ionicons from '@expo/vector-icons/Ionicons';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Pane } from './src/components/Pane';
import { SignInSheet } from './src/components/SignInSheet';
import { useFollowLanguage } from './src/hooks/useFollowLanguage';
import { RootStack } from './src/navigation/RootStack';
import { queryClient, retryCalls, watchConnection } from './src/services/connection';
import { watchFold } from './src/services/foldSensor';
import { useRelayUrl } from './src/services/relayAddress';
import { restoreSubscription } from './src/services/subscription';
import { useFoldStore } from './src/store/useFoldStore';
import { usePreferencesStore } from './src/store/usePreferencesStore';
import { useSubscriptionStore } from './src/store/useSubscriptionStore';
import { frame } from './src/styles/frame.styles';
import { paperTheme } from './src/styles/paperTheme';

function Running(): ReactElement {
  const relay = useRelayUrl();
  useFollowLanguage();
  useEffect(() => (relay ? watchConnection(relay) : undefined), [relay]);
  useEffect(() => useSubscriptionStore.subscribe((now, before) => now.tokens !== before.tokens && retryCalls()), []);
  return (
    <Pane style={frame.fill}>
      <RootStack />
      <SignInSheet />
    </Pane>
  );
}

export default function App(): ReactElement {
  const [fontsLoaded, fontFault] = useFonts({ JetBrainsMono_500Medium, JetBrainsMono_700Bold, ...Ionicons.font });
  const [restored, setRestored] = useState(false);
  // A browser swaps a font in when it arrives; a phone must have it before the first text.
  const fontsReady = Platform.OS === 'web' || fontsLoaded || fontFault !== null;

  useEffect(() => {
    void Promise.allSettled([usePreferencesStore.persist.rehydrate(), restoreSubscription()]).then(() =>
      setRestored(true),
    );
  }, []);
  useEffect(() => watchFold((fold) => useFoldStore.setState({ fold })), []);

  return (
    <GestureHandlerRootView style={frame.window}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            {restored && fontsReady && <Running />}
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
