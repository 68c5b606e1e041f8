import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { signInSheet } from '../../styles/live.styles';
import { useSheetBounds } from './useSheetBounds';

/** A text field that lifts the sheet above the keyboard. */
export { BottomSheetTextInput as SheetField } from '@gorhom/bottom-sheet';

export interface SheetFrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('close')}
      accessibilityHint=""
    />
  );
}

export function SheetFrame({ label, onClose, children }: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { maxHeight, ...margins } = useSheetBounds();
  useBackButton(onClose);

  return (
    <BottomSheet
      // As one accessible element, the sheet would hide its controls from screen readers.
      accessible={false}
      enablePanDownToClose
      // A drag inside must scroll the sign-in page, not the sheet.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      onClose={onClose}
      backdropComponent={Backdrop}
      backgroundStyle={signInSheet.surface}
      handleIndicatorStyle={signInSheet.handle}
      maxDynamicContentSize={maxHeight}
      style={margins}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-label={label} aria-modal style={{ paddingBottom: insets.bottom }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
