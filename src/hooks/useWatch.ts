import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { WatchTarget } from '../types/routes';

/** Gives a function that opens a replay, or the live feed, in the Session tab. */
export function useWatch(): (target: WatchTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    (target) => navigation.navigate('Main', { screen: 'session', params: { ...target } }, { pop: true }),
    [navigation],
  );
}
