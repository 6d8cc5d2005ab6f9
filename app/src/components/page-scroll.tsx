import { useState } from 'react';
import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../services/online';
import { space } from '../theme';
import { DOCK_OVERLAP } from './Dock';

type PageScroll = Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl' | 'tabIndex'
>;

/** What a scrolling page and a list share: gutters, room for the dock, and pull to refresh. */
export function usePageScroll(onRefresh?: () => Promise<unknown>): PageScroll {
  const [refreshing, setRefreshing] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const online = useOnline();

  function refresh(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return {
    style: styles.scroll,
    contentContainerStyle: [styles.content, { paddingBottom: Math.max(bottom, DOCK_OVERLAP) + space.xl }],
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    refreshControl: onRefresh && <RefreshControl refreshing={refreshing && online} onRefresh={refresh} />,
  };
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
