import { isBlock } from '@hereabouts/domain/bookingRules';
import { useEffect } from 'react';
import { AppText } from '../../../component/common/AppText';
import { BoundField } from '../../../component/common/BoundField';
import { IconButton } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { Row, Stack } from '../../../component/common/Layout';
import { Select } from '../../../component/common/Select';
import { FormScope } from '../common/FormDialog';

/** The frame of a form in the side panel. It tells the `selection` whether anything is unsaved. */
export function PanelForm({ form, selection, title, tag, footer, children }) {
  const { setUnsaved } = selection;
  const { isDirty } = form.formState;
  useEffect(() => {
    setUnsaved(isDirty);
    return () => setUnsaved(false);
  }, [isDirty, setUnsaved]);

  return (
    <FormScope value={form}>
      <Row gap={4}>
        <Stack fill>
          <AppText variant="section" role="heading" aria-level={2}>
            {title}
          </AppText>
        </Stack>
        {tag}
        <IconButton
          label="Clear the selection"
          icon="close"
          kind="link"
          onPress={() => selection.choose([])}
        />
      </Row>
      {children}
      <Callout message={form.failure} />
      {footer}
    </FormScope>
  );
}

/** Shows nothing on a floor without team blocks. */
export function BlockField({ floor, control, firstOptions = [] }) {
  const blocks = floor.spaces.filter(isBlock).map(({ id, name }) => ({ value: id, label: name }));
  if (blocks.length === 0) return null;
  const options = [...firstOptions, { value: null, label: 'None' }, ...blocks];
  return (
    <BoundField control={control} name="blockId" as={Select} label="Team block" options={options} />
  );
}
