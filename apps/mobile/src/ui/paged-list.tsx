import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../data/queries.ts';
import { Button } from './button.tsx';
import { QueryPlaceholder, StaleNotice } from './query-view.tsx';
import { useBottomInset } from './screen.tsx';
import { SCREEN_PADDING, useColors } from './theme.ts';
import { useRefreshControl } from './use-refresh-control.tsx';

const POSITION_NOT_MAINTAINED = { disabled: true };

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Replaces the default offline and failed-refresh banners. */
  notice?: ReactNode;
  /** Room for a control that floats above the end of the list. */
  bottomPadding?: number;
}

/** A virtualized list with pull to refresh, paging, and the loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  skeleton,
  header,
  notice,
  bottomPadding = 16,
}: PagedListProps<Item>): ReactNode {
  const { brand } = useColors();
  const paddingBottom = useBottomInset() + bottomPadding;
  const nextPageStatus = query.error ? (
    <Button variant="plain" label="Load more" onPress={query.loadNextPage} />
  ) : (
    <ActivityIndicator color={brand} aria-label="Loading more" style={styles.spinner} />
  );

  return (
    <FlashList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(query.refresh)}
      maintainVisibleContentPosition={POSITION_NOT_MAINTAINED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          {notice ?? <StaleNotice query={query} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <View style={(query.data ?? query.error) ? styles.message : undefined}>
          {query.data ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={query.data && query.hasNextPage ? nextPageStatus : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingBottom: 8 },
  message: { minHeight: 440 },
  spinner: { padding: 16 },
});
