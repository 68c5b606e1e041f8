import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { signInSheet } from '../../styles/live.styles';
import type { SheetFrameProps } from './SheetFrame';
import { useSheetBounds } from './useSheetBounds';

export { TextInput as SheetField } from 'react-native';

/** A modal holds the keyboard's focus and closes on Escape, and keeps the animation library out of the page. */
export function SheetFrame({ label, onClose, children }: SheetFrameProps): ReactElement {
  const bounds = useSheetBounds();
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, signInSheet.scrim]}
      />
      <ScrollView style={[signInSheet.surface, signInSheet.docked, bounds]}>{children}</ScrollView>
    </Modal>
  );
}
