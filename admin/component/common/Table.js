import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Icon } from '../../../component/common/Icon';
import { Touchable } from '../../../component/common/Touchable';
import { rem, share } from '../../styles/textSize';
import { MOST_LINES } from './TwoLines';

const LEAST_PER_SHARE = 68;
const ORDERS = {
  asc: { spoken: 'ascending', icon: 'arrow-up' },
  desc: { spoken: 'descending', icon: 'arrow-down' },
};

function ColumnHeader({ column: { title, header, sort, width, flex, untitled }, sorting }) {
  const order = sort && sorting?.sort === sort ? ORDERS[sorting.order] : undefined;
  const label = (
    <AppText
      variant="eyebrow"
      color={order ? 'action' : 'textMuted'}
      style={untitled && styles.unseen}
    >
      {title}
    </AppText>
  );
  return (
    <View role="columnheader" aria-sort={order?.spoken} style={styles.cell(width, flex)}>
      {sort && sorting ? (
        <Touchable
          label={`Sort by ${title.toLowerCase()}`}
          onPress={() => sorting.sortBy(sort)}
          style={styles.sorter}
        >
          {label}
          <Icon
            name={order?.icon ?? 'swap-vertical'}
            size={13}
            color={order ? 'action' : 'textMuted'}
          />
        </Touchable>
      ) : (
        (header ?? label)
      )}
    </View>
  );
}

function Cell({ column: { cell, width, flex, untitled }, row }) {
  const content = cell(row);
  return (
    <View role="cell" style={[styles.cell(width, flex), untitled && styles.buttons]}>
      {['string', 'number'].includes(typeof content) ? (
        <AppText color="textSoft" numberOfLines={MOST_LINES}>
          {content}
        </AppText>
      ) : (
        content
      )}
    </View>
  );
}

/**
 * Rows in a card. A column is `{ title, cell(row), flex? or width?, sort?, untitled?, header? }`,
 * where `cell` gives text or elements, and `header` stands in for the title. `children` go under the rows.
 */
export function Table({ label, columns, rows, sorting, busy, children }) {
  return (
    <View style={styles.card}>
      <View role="table" aria-label={label} aria-busy={busy}>
        <View role="row" style={styles.head}>
          {columns.map((column) => (
            <ColumnHeader key={column.title} column={column} sorting={sorting} />
          ))}
        </View>
        {rows.map((row) => (
          <View key={row.id} role="row" style={styles.row}>
            {columns.map((column) => (
              <Cell key={column.title} column={column} row={row} />
            ))}
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
  // Every row wraps at the same columns as the head, so large text or a small window hides none.
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: rem(theme.target),
    paddingVertical: 2,
    paddingHorizontal: 10,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 6,
    minHeight: 54,
    paddingVertical: rem(5),
    paddingHorizontal: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    _web: { _hover: { backgroundColor: theme.colors.background } },
  },
  cell: (width, flex = 1) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    ...(width ? share(width, 0) : share(flex * LEAST_PER_SHARE, flex)),
    paddingHorizontal: 8,
  }),
  buttons: { justifyContent: 'flex-end', marginLeft: 'auto' },
  sorter: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: theme.target - 4 },
  unseen: { height: 0, opacity: 0 },
}));
