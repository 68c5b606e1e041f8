import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { pressTint, TOUCH_TARGET } from '../styles/tokens';

interface Props extends Omit<ViewProps, 'hitSlop' | 'onBlur' | 'onFocus'>, Pick<PressableProps, 'onPress'> {
  disabled?: boolean;
  children: ReactNode;
}

/** Anything that can be tapped: a button of at least 44 points that shows hover and press. */
export function Touch({ style, onPress, children, ...rest }: Props): ReactElement {
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressTint}
      onPress={onPress ?? undefined}
      {...rest}
      style={[styles.target, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET } });
