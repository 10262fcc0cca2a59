import { figure } from '@hereabouts/domain/wording';
import { useEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { IconButton } from '../../../component/common/Button';
import { Row, Stack } from '../../../component/common/Layout';
import { Loaded, Placeholder } from '../../../component/common/Placeholder';
import { SearchBox } from '../../../component/common/SearchBox';
import { PAGE_SIZE } from '../../hooks/useTable';
import { rem, share } from '../../styles/textSize';
import { isMissing } from './Missing';
import { Table } from './Table';

function Pager({ table: { query, page, turnTo }, total }) {
  const lastPage = Math.ceil(total / PAGE_SIZE);
  const pastTheEnd = !query.isFetching && page > lastPage;
  useEffect(() => {
    if (pastTheEnd) turnTo(lastPage);
  }, [pastTheEnd, lastPage, turnTo]);

  const first = (page - 1) * PAGE_SIZE + 1;
  const turn = (label, icon, to) => (
    <IconButton
      label={label}
      icon={icon}
      disabled={to === page || to < 1 || to > lastPage}
      onPress={() => turnTo(to)}
    />
  );
  return (
    <Row wrap justify="space-between" style={styles.pager}>
      <AppText variant="label" color="textSoft" aria-live="polite">
        {`${figure(first)} – ${figure(Math.min(page * PAGE_SIZE, total))} of ${figure(total)}`}
      </AppText>
      {lastPage > 1 && (
        <Row gap={6}>
          {turn('First page', 'play-skip-back-outline', 1)}
          {turn('Previous page', 'chevron-back', page - 1)}
          {turn('Next page', 'chevron-forward', page + 1)}
          {turn('Last page', 'play-skip-forward-outline', lastPage)}
        </Row>
      )}
    </Row>
  );
}

/**
 * A Table that is searched, sorted and paged. `table` comes from useTable, `search` labels
 * the search box, `filters` stand beside it, and `empty` holds a Placeholder's props.
 */
export function DataTable({
  table,
  label,
  columns,
  search,
  filters,
  empty,
  searchAdvice = 'Check the spelling, or look more widely.',
}) {
  const { query } = table;
  const noMatch = {
    icon: 'search-outline',
    title: 'Nothing matches',
    message: table.q ? searchAdvice : 'This list is empty just now.',
    action: { label: 'Clear filters', onPress: table.reset },
  };
  return (
    <Stack>
      {(search || filters) && (
        <Row wrap justify="space-between">
          {search && (
            <View style={styles.search}>
              <SearchBox
                key={table.resets}
                label={search}
                initial={table.q}
                onSearch={(q) => table.filter({ q: q || undefined })}
              />
            </View>
          )}
          <Row wrap style={styles.filters}>
            {filters}
          </Row>
        </Row>
      )}
      <Table
        label={label}
        columns={columns}
        rows={query.data?.items ?? []}
        sorting={table}
        busy={query.isLoading || query.isPlaceholderData}
      >
        {isMissing(query) ? (
          <Placeholder {...noMatch} message="The link may be out of date." />
        ) : (
          <Loaded query={query}>
            {({ total }) =>
              total > 0 ? (
                <Pager table={table} total={total} />
              ) : (
                <Placeholder {...(table.narrowed ? noMatch : empty)} />
              )
            }
          </Loaded>
        )}
      </Table>
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  search: { ...share(280), maxWidth: rem(400) },
  filters: { flexShrink: 1 },
  pager: {
    alignContent: 'center',
    minHeight: 52,
    paddingVertical: 8,
    paddingHorizontal: 18,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
}));
