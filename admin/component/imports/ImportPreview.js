import { listed } from '@hereabouts/domain/wording';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Callout } from '../../../component/common/Callout';
import { Row } from '../../../component/common/Layout';
import { Tag } from '../../../component/common/Tag';
import { Table } from '../common/Table';

const inFull = (text) => <AppText color="textSoft">{text}</AppText>;

const ROW = { title: 'Row', width: 70, cell: ({ row }) => row };
const PROBLEM_COLUMNS = [
  ROW,
  { title: 'Problem', flex: 3, cell: ({ message }) => inFull(message) },
];
const CHANGE_COLUMNS = [
  ROW,
  {
    title: 'Change',
    width: 100,
    cell: ({ isNew }) =>
      isNew ? <Tag label="New" tone="success" /> : <Tag label="Changed" tone="action" />,
  },
  { title: 'Name', flex: 1.4, cell: ({ name }) => name },
  { title: 'Details', flex: 3, cell: ({ details }) => inFull(details) },
];

function FileRows({ rows, ...table }) {
  return (
    <ScrollView tabIndex={0} style={styles.rows}>
      <Table rows={rows.map((each, id) => ({ ...each, id }))} {...table} />
    </ScrollView>
  );
}

export function BadRows({ rows }) {
  return <FileRows label="Rows to fix" columns={PROBLEM_COLUMNS} rows={rows} />;
}

export function ImportPreview({
  report: { created, updated, unchanged, changes, notes, ignoredColumns },
}) {
  const remarks = [
    ...notes,
    ignoredColumns.length > 0 && `Columns left out: ${listed(ignoredColumns)}.`,
    created + updated > changes.length && `The first ${changes.length} changes are listed.`,
  ];
  return (
    <>
      <Row wrap gap={8}>
        <Tag label={`${created} new`} icon="add" tone="success" />
        <Tag label={`${updated} changed`} icon="pencil" tone="action" />
        <Tag label={`${unchanged} unchanged`} icon="checkmark" />
      </Row>
      {changes.length > 0 ? (
        <FileRows label="Changes" columns={CHANGE_COLUMNS} rows={changes} />
      ) : (
        <Callout tone="success" message="There is nothing new in this file." />
      )}
      <Callout tone="neutral" message={remarks.filter(Boolean).join(' ')} />
    </>
  );
}

const styles = StyleSheet.create({ rows: { maxHeight: 340 } });
