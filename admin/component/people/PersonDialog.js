import { personFields } from '@hereabouts/domain/schemas/roster';
import { ChipGroup } from '../../../component/common/OptionChip';
import { useSavePerson } from '../../hooks/useRoster';
import { Field, TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';
import { Hint } from '../common/Hint';
import { ROLE_LOOKS } from './roles';
import { TeamLookup } from './RosterLookups';

const NEWCOMER = { name: '', email: '', role: 'employee', teamId: null };
const ROLE_OPTIONS = Object.entries(ROLE_LOOKS).map(([value, { label }]) => ({ value, label }));

function RoleChoice({ label, value, onChange }) {
  return (
    <>
      <ChipGroup label={label} options={ROLE_OPTIONS} value={value} onChange={onChange} />
      <Hint>{ROLE_LOOKS[value].about}</Hint>
    </>
  );
}

export function PersonDialog({ person = NEWCOMER, onClose }) {
  const { id, name, email, phone, role, teamId, team } = person;
  return (
    <FormDialog
      title={id ? `Edit ${name}` : 'Add a person'}
      schema={personFields}
      values={{ name, email, phone: phone ?? '', role, teamId }}
      save={useSavePerson(person)}
      onClose={onClose}
    >
      <TextField name="name" label="Full name" autoComplete="off" autoFocus />
      <TextField name="email" label="Work e-mail" inputMode="email" autoComplete="off" />
      <TextField
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="off"
        placeholder="Optional, with its country code"
      />
      <Field name="teamId" as={TeamLookup} label="Team" firstName={team} />
      <Field titled name="role" as={RoleChoice} label="Role" />
    </FormDialog>
  );
}
