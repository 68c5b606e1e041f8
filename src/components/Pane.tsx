import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { PaneVisibility, usePaneVisible } from '../hooks/usePaneVisible';
import { useReplayStore } from '../store/useReplayStore';
import { ActionButton } from './ActionButton';
import { NoticePanel } from './NoticePanel';

function PaneFault({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NoticePanel testID="pane-fault" compact title={t('paneFault')}>
      <ActionButton label={t('retry')} outlined onPress={() => resetErrorBoundary()} />
    </NoticePanel>
  );
}

/** Keeps a fault inside one part of the window, and tells that part whether it can be seen. */
export function Pane({ visible = true, style, children, ...rest }: ViewProps & { visible?: boolean }): ReactElement {
  const parentVisible = usePaneVisible();
  const timeline = useReplayStore(({ source }) => source?.timeline);
  return (
    <View {...rest} style={[styles.pane, style]}>
      <PaneVisibility value={visible && parentVisible}>
        <ErrorBoundary FallbackComponent={PaneFault} resetKeys={[timeline]}>
          {children}
        </ErrorBoundary>
      </PaneVisibility>
    </View>
  );
}

const styles = StyleSheet.create({
  // As a layer of its own, a pane that stands still costs the browser little while cars move in another.
  pane: { overflow: 'hidden', ...Platform.select({ web: { willChange: 'transform' } }) },
});
