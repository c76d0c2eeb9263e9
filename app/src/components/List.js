import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useItems } from '../hooks/useItems';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { SPACE } from '../theme';
import MoreItems from './MoreItems';
import Unloaded, { hasAnswer } from './Unloaded';

// Otherwise new items at the top would arrive out of sight.
const FOLLOW_TOP = { disabled: true };

// A screenful in one pass. FlashList would otherwise draw and measure the first rows two at a time.
const FIRST_DRAW = { initialDrawBatchSize: 6 };

const keyOf = item => `${item.type ?? ''}${item.id}`;
const typeOf = item => item.type;

/**
 * A screen's long list: the pages of an infinite `query`, or `items` worked out from a plain one. `top` scrolls with
 * the list, `empty` stands in for no items, and a new `listKey` scrolls back to the start.
 * Rows are recycled, so they must keep no state of their own.
 */
const List = ({
  query,
  items,
  renderItem,
  top,
  empty,
  listKey,
  onRefresh = query?.refetch,
  isUnderButton,
}) => {
  const list = useRef(null);
  const pagedItems = useItems(items ? null : query);
  const refreshControl = usePullToRefresh(onRefresh);
  const isReady = hasAnswer(query);

  useScrollToTop(list);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset() > 0)
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  const renderRow = useCallback(
    ({ item }) => <View style={styles.row}>{renderItem(item)}</View>,
    [renderItem],
  );
  const loadMore = () =>
    query?.hasNextPage &&
    !query.isFetching &&
    !query.isError &&
    query.fetchNextPage();

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={isReady ? (items ?? pagedItems) : []}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      maintainVisibleContentPosition={FOLLOW_TOP}
      overrideProps={FIRST_DRAW}
      keyboardShouldPersistTaps="handled"
      // In a browser, keyboardDismissMode would also close the keyboard when a search scrolls the list back.
      onScrollBeginDrag={Keyboard.dismiss}
      refreshControl={refreshControl}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      ListHeaderComponent={
        <View style={[styles.top, top && styles.row]}>{top}</View>
      }
      ListEmptyComponent={isReady ? empty : <Unloaded query={query} />}
      ListFooterComponent={
        <View style={isUnderButton ? styles.clearOfButton : styles.end}>
          {isReady && <MoreItems query={query} />}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  top: { gap: SPACE.gap, paddingTop: SPACE.gap },
  row: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.gap },
  end: { paddingBottom: SPACE.gap },
  clearOfButton: { paddingBottom: 84 },
});

export default List;
