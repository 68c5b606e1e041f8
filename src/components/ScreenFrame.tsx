import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePaneLayout } from '../hooks/usePaneLayout';
import { OfflineBanner } from './common/OfflineBanner';
import { Pane } from './Pane';

/** The frame of a screen that lies over the tabs. On a foldable it keeps to one side of the hinge. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const layout = usePaneLayout();
  return (
    <SafeAreaView
      style={[
        styles.fill,
        layout.kind === 'sideBySide' && { maxWidth: layout.size },
        layout.kind === 'stacked' && { maxHeight: layout.size },
      ]}
    >
      <OfflineBanner />
      <Pane style={styles.fill}>{children}</Pane>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
