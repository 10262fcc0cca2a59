import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../styles/theme';
import { showFailure } from '../../utils/toast';
import { Button } from './Button';
import { Spinner } from './Icon';
import { Loaded } from './Placeholder';
import { PlainView } from './PlainView';
import { WhileSeen } from './WhileSeen';

// A phone's default. A browser's is twice that, and every row that is kept ready costs time.
const DRAW_DISTANCE = 250;
const ROW_GAP = { paddingBottom: 10 };
const LIST_HEADER = { ...ROW_GAP, gap: 10 };
const SECTIONS = { gap: 12 };

function usePadding() {
  return {
    paddingTop: 4,
    paddingHorizontal: GUTTER,
    paddingBottom: useSafeAreaInsets().bottom + GUTTER,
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
      <PlainView style={[SECTIONS, usePadding()]}>{children}</PlainView>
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
    ({ item }) => <PlainView style={ROW_GAP}>{renderItem(item)}</PlainView>,
    [renderItem],
  );
  const padding = usePadding();
  const pullToRefresh = usePullToRefresh();
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const footer = query.isFetchNextPageError ? (
    <Button label="Try loading more" kind="soft" onPress={query.fetchNextPage} />
  ) : (
    <Spinner />
  );
  return (
    <WhileSeen>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        ListHeaderComponent={header ? <PlainView style={LIST_HEADER}>{header}</PlainView> : null}
        ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
        ListFooterComponent={query.hasNextPage ? footer : null}
        onEndReached={() => canLoadMore && query.fetchNextPage()}
        drawDistance={DRAW_DISTANCE}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
        {...pullToRefresh}
        {...rest}
      />
    </WhileSeen>
  );
}
