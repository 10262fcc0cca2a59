import { counted } from '@hereabouts/domain/wording';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Row, Stack } from '../common/Layout';

/** How many people a space must hold. */
export function HeadCount({ label, value, onChange }) {
  return (
    <Row gap={8} role="group" aria-label={label}>
      <Stack fill>
        <AppText variant="control" aria-live="polite">
          {value === 1 ? 'Any size' : `${counted(value, 'person', 'people')}, including you`}
        </AppText>
      </Stack>
      <IconButton
        label="Fewer people"
        icon="remove"
        disabled={value === 1}
        onPress={() => onChange(value - 1)}
      />
      <IconButton label="More people" icon="add" onPress={() => onChange(value + 1)} />
    </Row>
  );
}
