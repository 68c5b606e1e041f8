import { Platform, useWindowDimensions } from 'react-native';
import { useFoldStore } from '../store/useFoldStore';
import { chooseLayout, type Layout } from '../utils/chooseLayout';

export function usePaneLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const fold = useFoldStore((store) => store.fold);
  const mouse = Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches;
  return chooseLayout({ width, height, fold, mouse });
}
