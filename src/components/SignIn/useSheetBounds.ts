import { useWindowDimensions } from 'react-native';
import { usePaneLayout } from '../../hooks/usePaneLayout';

const WIDEST_SHEET = 560;

/** Where the sheet stands: centred, or on a foldable within the left or the lower half, clear of the hinge. */
export function useSheetBounds(): { marginLeft: number; marginRight: number; maxHeight: number | undefined } {
  const { width, height } = useWindowDimensions();
  const layout = usePaneLayout();
  const room = layout.kind === 'sideBySide' && layout.hinged ? layout.size : width;
  const marginLeft = Math.max(0, (room - WIDEST_SHEET) / 2);
  return {
    marginLeft,
    marginRight: width - room + marginLeft,
    maxHeight: layout.kind === 'stacked' && layout.hinged ? height - layout.size - layout.gap : undefined,
  };
}
