import { counted } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { AppText } from '../../../component/common/AppText';
import { Button } from '../../../component/common/Button';
import { useAccount } from '../../../hooks/useAccount';
import { DataTable } from '../../component/common/DataTable';
import { EditOrDelete } from '../../component/common/EditOrDelete';
import { Page } from '../../component/common/Page';
import { PageLink } from '../../component/common/PageLink';
import { ROSTER_TABS } from '../../component/people/tabs';
import { TeamDialog } from '../../component/people/TeamDialog';
import { useDeleteTeam, useTeamsTable } from '../../hooks/useRoster';

const COLUMNS = [
  {
    title: 'Team',
    sort: 'name',
    flex: 2,
    cell: ({ name }) => <AppText variant="control">{name}</AppText>,
  },
  {
    title: 'Lead',
    sort: 'lead',
    flex: 2,
    cell: ({ leadId, lead }) =>
      leadId ? <PageLink to="Person" params={{ id: leadId }} label={lead} /> : 'No lead',
  },
  {
    title: 'Size',
    sort: 'size',
    width: 150,
    cell: ({ id, size }) => (
      <PageLink to="People" params={{ teamId: id }} label={counted(size, 'person', 'people')} />
    ),
  },
];

const deletionWarning = ({ size }) =>
  size > 0
    ? `${counted(size, 'person', 'people')} will have no team, and the admins will approve their time off.`
    : 'Nobody is in this team.';

export default function TeamsPage() {
  const { organisation } = useAccount();
  const table = useTeamsTable();
  const removal = useDeleteTeam();
  const [editing, setEditing] = useState(null);

  const actions = {
    title: 'Actions',
    untitled: true,
    width: 104,
    cell: (team) => (
      <EditOrDelete
        id={team.id}
        name={team.name}
        warning={deletionWarning(team)}
        removal={removal}
        onEdit={() => setEditing(team)}
      />
    ),
  };

  return (
    <Page
      eyebrow={organisation.name}
      title="People and teams"
      tabs={ROSTER_TABS}
      actions={<Button label="Add team" icon="add" compact onPress={() => setEditing({})} />}
    >
      <DataTable
        table={table}
        label="Teams"
        columns={[...COLUMNS, actions]}
        search="Search by team or lead"
        empty={{
          icon: 'people-outline',
          title: 'No teams yet',
          message: 'Add one here, or import people with a team column.',
        }}
      />
      {editing && <TeamDialog team={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
