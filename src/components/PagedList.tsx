import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect, useRef, type ReactElement} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {spacing} from '../constants/theme';
import {ErrorState} from './ErrorState';
import {QueryState} from './QueryState';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  header?: ReactElement;
  empty?: ReactElement;
  /** The list returns to its top when this changes, as after a new search. */
  scrollResetKey?: string;
  getKey(item: Item): string;
  /** `previousItem` lets a row start a new section. */
  renderItem(item: Item, previousItem: Item | undefined): ReactElement;
}

/** A virtualised list of a useDatabasePages query, with its loading, error and empty states. */
export function PagedList<Item>({
  query,
  header,
  empty,
  scrollResetKey,
  getKey,
  renderItem,
}: PagedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const items = query.data ?? [];

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  async function loadNextPage(): Promise<void> {
    // Cancelling a refresh would leave stale rows, so this first call only waits for it.
    if (query.isRefetching) {
      await query.fetchNextPage({cancelRefetch: false});
    }
    await query.fetchNextPage({cancelRefetch: false});
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => renderItem(item, items[index - 1])}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={2}
      // The default keeps the first visible row in place, which would hide a row inserted above it.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={items.length > 0 ? styles.content : styles.emptyContent}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={
        query.isFetchNextPageError ? <ErrorState onRetry={loadNextPage} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
  emptyContent: {flexGrow: 1},
});
