import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { usePaneVisible } from './usePaneVisible';

/** Gives Android's back button to `onBack`, while its pane can be seen. */
export function useBackButton(onBack: () => void): void {
  const visible = usePaneVisible();
  useEffect(() => {
    if (Platform.OS !== 'android' || !visible) return;
    const button = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => button.remove();
  }, [onBack, visible]);
}
