import { teamFields } from '@hereabouts/domain/schemas/roster';
import { BoundField } from '../../../component/common/BoundField';
import { useSaveTeam } from '../../hooks/useRoster';
import { FormDialog, TextField } from '../common/FormDialog';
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
      {({ control }) => (
        <>
          <TextField name="name" label="Name" autoComplete="off" autoFocus />
          <BoundField
            control={control}
            name="leadId"
            as={PersonLookup}
            label="Lead"
            firstName={lead}
          />
          <Hint>
            The lead approves time off for the team. Without one, the admins do. An employee chosen
            here becomes a team lead.
          </Hint>
        </>
      )}
    </FormDialog>
  );
}
