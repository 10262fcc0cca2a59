import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useDeferredValue, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';
import { showFailure } from '../../utils/toast';
import { Button } from './Button';
import { Spinner } from './Icon';
import { Stack } from './Layout';
import { Loaded } from './Placeholder';

const ROW_GAP = { paddingBottom: 10 };

// A screen's title shows at once, and its body follows without holding up touches.
const useFrameIsDrawn = () => useDeferredValue(true, false);

function usePadding() {
  const { gutter } = useUnistyles().theme;
  return {
    paddingTop: 4,
    paddingHorizontal: gutter,
    paddingBottom: useSafeAreaInsets().bottom + gutter,
  };
}

function usePullToRefresh() {
  const client = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  async function pull() {
    setRefreshing(true);
    await client.refetchQueries({ type: 'active' }, { throwOnError: true }).catch(showFailure);
    setRefreshing(false);
  }
  return { refreshing, onRefresh: pull };
}

export function ScrollBody({ children, ...rest }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
      {...rest}
    >
      <Stack style={usePadding()}>{useFrameIsDrawn() && children}</Stack>
    </ScrollView>
  );
}

/** A query's items as a long list, with its loading, error and empty states and further pages. */
export function ListBody({
  query,
  items = query.data?.items ?? [],
  header,
  empty,
  renderItem,
  ...rest
}) {
  // With a steady `renderItem`, a new page leaves the rows on screen alone.
  const renderRow = useCallback(
    ({ item }) => <View style={ROW_GAP}>{renderItem(item)}</View>,
    [renderItem],
  );
  const padding = usePadding();
  const pullToRefresh = usePullToRefresh();
  if (!useFrameIsDrawn()) return null;
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const footer = query.isFetchNextPageError ? (
    <Button label="Try loading more" kind="soft" onPress={query.fetchNextPage} />
  ) : (
    <Spinner />
  );
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      ListHeaderComponent={
        header ? (
          <Stack gap={10} style={ROW_GAP}>
            {header}
          </Stack>
        ) : null
      }
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={query.hasNextPage ? footer : null}
      onEndReached={() => canLoadMore && query.fetchNextPage()}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
      {...pullToRefresh}
      {...rest}
    />
  );
}
