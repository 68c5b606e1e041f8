import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { usePreferencesStore } from '../store/usePreferencesStore';
import { DEFAULT_RELAY_PORT } from '../constants/relay';

/** The relay that served the web app; in development, the one on the machine that runs Metro. */
function foundRelayUrl(): string | null {
  if (process.env.EXPO_PUBLIC_RELAY_URL) return process.env.EXPO_PUBLIC_RELAY_URL;
  if (Platform.OS === 'web') return __DEV__ ? `http://${location.hostname}:${DEFAULT_RELAY_PORT}` : location.origin;
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return metroHost ? `http://${metroHost}:${DEFAULT_RELAY_PORT}` : null;
}

/** The relay's origin. Null on a phone until one is saved in Settings. */
export const relayUrl = (): string | null => usePreferencesStore.getState().relayAddress ?? foundRelayUrl();

export const useRelayUrl = (): string | null => usePreferencesStore(relayUrl);
