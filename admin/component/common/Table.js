import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Icon } from '../../../component/common/Icon';
import { Touchable } from '../../../component/common/Touchable';

const SHARE_MIN_WIDTH = 76;
const ORDERS = {
  asc: { spoken: 'ascending', icon: 'arrow-up' },
  desc: { spoken: 'descending', icon: 'arrow-down' },
};

const widthOf = (columns) =>
  columns.reduce((sum, { width, flex = 1 }) => sum + (width ?? flex * SHARE_MIN_WIDTH), 0);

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

function Cell({ column: { cell, width, flex }, row }) {
  const content = cell(row);
  return (
    <View role="cell" style={styles.cell(width, flex)}>
      {['string', 'number'].includes(typeof content) ? (
        <AppText color="textSoft" numberOfLines={2}>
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
      <View style={styles.scroller}>
        <View
          role="table"
          aria-label={label}
          aria-busy={busy}
          style={styles.table(widthOf(columns))}
        >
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
  scroller: { _web: { overflowX: 'auto' } },
  table: (minWidth) => ({ minWidth }),
  head: { flexDirection: 'row', minHeight: theme.target, paddingHorizontal: 10 },
  row: {
    flexDirection: 'row',
    minHeight: 54,
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    _web: { _hover: { backgroundColor: theme.colors.background } },
  },
  cell: (width, flex) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    flexGrow: width ? 0 : (flex ?? 1),
    flexBasis: width ?? 0,
    paddingHorizontal: 8,
  }),
  sorter: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: theme.target - 4 },
  unseen: { opacity: 0 },
}));
