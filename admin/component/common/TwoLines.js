import { AppText } from '../../../component/common/AppText';
import { Row, Stack } from '../../../component/common/Layout';

/** A long description, answer or link must not take over a table. */
export const MOST_LINES = 5;

/** A table cell with a second, quieter line, and perhaps a face or an icon `leading` them. */
export function TwoLines({ leading, title, caption }) {
  return (
    <Row fill gap={10}>
      {leading}
      <Stack fill gap={0}>
        <AppText variant={leading ? 'control' : 'label'}>{title}</AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="textSoft" numberOfLines={MOST_LINES}>
            {caption}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}
