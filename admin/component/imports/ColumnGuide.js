import { AppText } from '../../../component/common/AppText';
import { Row, Stack } from '../../../component/common/Layout';
import { Tag } from '../../../component/common/Tag';

function ColumnNames({ title, names, tone }) {
  return (
    <Stack gap={6}>
      <AppText variant="eyebrow" color="textMuted">
        {title}
      </AppText>
      <Row wrap gap={6}>
        {names.map((name) => (
          <Tag key={name} label={name} tone={tone} />
        ))}
      </Row>
    </Stack>
  );
}

/** What goes in a file, and the `effect` of importing it. */
export function ColumnGuide({ required, optional, effect }) {
  return (
    <>
      <AppText color="textSoft">{`${effect} A blank cell changes nothing.`}</AppText>
      <ColumnNames title="Required columns" names={required} tone="action" />
      <ColumnNames title="Optional columns" names={optional} />
    </>
  );
}
