import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, space } from '../theme';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { usePageScroll } from './page-scroll';
import { Pending, type PendingQuery } from './Pending';

interface Props<Item> {
  query: PendingQuery & {
    hasNextPage?: boolean;
    isFetching: boolean;
    fetchNextPage?: () => Promise<unknown>;
  };
  /** Undefined until the query has answered. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactElement | undefined;
  footer?: ReactElement | undefined;
}

const aboveKeyboard = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <KeyboardAwareScrollView bottomOffset={2 * sizes.button} {...props} />
);

/** A virtualised list with its loading, error and empty states. It goes in a `<Screen fill>`. */
export function List<Item extends { id: string }>({
  query,
  items,
  renderItem,
  empty,
  header,
  footer,
}: Props<Item>): ReactNode {
  return (
    <FlatList
      {...usePageScroll(() => query.refetch())}
      renderScrollComponent={aboveKeyboard}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.group}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.group}
      ListEmptyComponent={items ? <EmptyState {...empty} /> : <Pending query={query} />}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
      }}
    />
  );
}

const styles = StyleSheet.create({ group: { gap: space.md } });
