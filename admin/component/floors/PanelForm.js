import { isBlock } from '@hereabouts/domain/bookingRules';
import { useEffect } from 'react';
import { AppText } from '../../../component/common/AppText';
import { IconButton } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { Row } from '../../../component/common/Layout';
import { useSavingForm } from '../../hooks/useSavingForm';
import { Field, FormScope } from '../common/Field';
import { OneOf } from '../common/OneOf';

/** Follows its `values`, which a drag or another admin may change, and keeps what has been typed. */
export function usePanelForm(options) {
  const form = useSavingForm({
    ...options,
    resetOptions: { keepDirtyValues: true },
    onSaved: () => form.reset(form.getValues(), { keepDirtyValues: false }),
  });
  return form;
}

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
        <Row fill wrap gap={6} justify="space-between">
          <AppText variant="section" role="heading" aria-level={2}>
            {title}
          </AppText>
          {tag}
        </Row>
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
export function BlockField({ floor, firstOptions = [] }) {
  const blocks = floor.spaces.filter(isBlock).map(({ id, name }) => ({ value: id, label: name }));
  if (blocks.length === 0) return null;
  const options = [...firstOptions, { value: null, label: 'None' }, ...blocks];
  return <Field name="blockId" as={OneOf} label="Team block" options={options} />;
}
