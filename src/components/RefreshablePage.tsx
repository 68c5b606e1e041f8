import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSize } from '../hooks/useSize';
import { season, TWO_COLUMNS_FROM } from '../styles/season.styles';
import { palette } from '../styles/tokens';

interface Props {
  testID: string;
  onRefresh: () => Promise<unknown>;
  children: (page: { wide: boolean; refreshing: boolean; refresh: () => void }) => ReactNode;
}

/** A scrolling page that is pulled to refresh, and tells its content whether two columns fit. */
export function RefreshablePage({ testID, onRefresh, children }: Props): ReactElement {
  const [{ width }, measuring] = useSize();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <View {...measuring} style={season.grow}>
      <ScrollView
        testID={testID}
        contentContainerStyle={season.page}
        refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={palette.lime} />}
      >
        {width > 0 && children({ wide: width >= TWO_COLUMNS_FROM, refreshing, refresh })}
      </ScrollView>
    </View>
  );
}
