import { teamFields } from '@hereabouts/domain/schemas/roster';
import { useSaveTeam } from '../../hooks/useRoster';
import { Field, TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';
import { Hint } from '../common/Hint';
import { PersonLookup } from './RosterLookups';

export function TeamDialog({ team, onClose }) {
  const { id, name = '', leadId = null, lead } = team;
  return (
    <FormDialog
      title={id ? `Edit ${name}` : 'Add a team'}
      schema={teamFields}
      values={{ name, leadId }}
      save={useSaveTeam(team)}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoComplete="off" autoFocus />
      <Field name="leadId" as={PersonLookup} label="Lead" firstName={lead} />
      <Hint>
        The lead approves time off for the team. Without one, the admins do. An employee chosen here
        becomes a team lead.
      </Hint>
    </FormDialog>
  );
}
