import { resourceForm } from '@hereabouts/domain/schemas/services';
import { useController } from 'react-hook-form';
import { ChipGroup } from '../../../component/common/OptionChip';
import { useSaveResource } from '../../hooks/useWorkplace';
import { TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';
import { LinkField } from './LinkField';

function KnownCategories({ control, categories }) {
  const { value, onChange } = useController({ control, name: 'category' }).field;
  const options = categories.map((label) => ({ value: label, label }));
  return (
    <ChipGroup label="Categories in use" options={options} value={value} onChange={onChange} />
  );
}

export function ResourceDialog({
  resource: { id, title = '', url = '', category = '' },
  categories = [],
  onClose,
}) {
  return (
    <FormDialog
      title={id ? 'Edit resource' : 'Add a resource'}
      schema={resourceForm}
      values={{ title, url, category }}
      save={useSaveResource(id)}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <TextField
            name="title"
            label="Title"
            placeholder="Such as Hybrid working policy"
            autoFocus
          />
          <LinkField />
          <TextField name="category" label="Category" placeholder="Such as Policies" />
          {categories.length > 0 && <KnownCategories control={control} categories={categories} />}
        </>
      )}
    </FormDialog>
  );
}
