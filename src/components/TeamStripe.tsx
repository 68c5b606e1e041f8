import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Stretches to the height of the row that holds it. */
export function TeamStripe({ colour, style }: { colour: string } & Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[styles.stripe, { backgroundColor: colour }, style]} />;
}

const styles = StyleSheet.create({ stripe: { width: 4, minHeight: 16, alignSelf: 'stretch', borderRadius: 2 } });
