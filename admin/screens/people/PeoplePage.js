import { useState } from 'react';
import { Button, IconButton } from '../../../component/common/Button';
import { Face } from '../../../component/common/Face';
import { OptionChip, ChipGroup } from '../../../component/common/OptionChip';
import { Tag } from '../../../component/common/Tag';
import { useAccount } from '../../../hooks/useAccount';
import { DataTable } from '../../component/common/DataTable';
import { Page } from '../../component/common/Page';
import { PageLink } from '../../component/common/PageLink';
import { ExportButton } from '../../component/imports/ExportButton';
import { ImportDialog } from '../../component/imports/ImportDialog';
import { PersonDialog } from '../../component/people/PersonDialog';
import { standingOf } from '../../component/people/roles';
import { ROSTER_TABS } from '../../component/people/tabs';
import { ROSTER_DATA, usePeopleTable, useTeam } from '../../hooks/useRoster';

const SHOWN = [
  { value: 'active', label: 'Active' },
  { value: 'lead', label: 'Leads' },
  { value: 'admin', label: 'Admins' },
  { value: 'deactivated', label: 'Deactivated' },
];

const IMPORT_GUIDE = {
  required: ['name', 'email'],
  optional: ['role (employee, lead or admin)', 'team', 'phone'],
  effect: 'People are matched by address, new teams are added, and nobody is removed.',
};

const COLUMNS = [
  {
    title: 'Name',
    sort: 'name',
    flex: 2.1,
    cell: (person) => (
      <>
        <Face person={person} size={38} />
        <PageLink to="Person" params={{ id: person.id }} label={person.name} />
      </>
    ),
  },
  { title: 'E-mail', sort: 'email', flex: 2.4, cell: ({ email }) => email },
  { title: 'Team', sort: 'team', flex: 1.3, cell: ({ team }) => team },
  { title: 'Role', sort: 'role', width: 130, cell: (person) => <Tag {...standingOf(person)} /> },
];

function TeamFilter({ id, onRemove }) {
  const name = useTeam(id).data?.name ?? 'one team';
  return <OptionChip label={`Only ${name}`} icon="close" onPress={onRemove} />;
}

export default function PeoplePage() {
  const { organisation } = useAccount();
  const table = usePeopleTable();
  const [editing, setEditing] = useState(null);
  const [importing, setImporting] = useState(false);
  const { teamId } = table.filters;

  const edit = {
    title: 'Edit',
    untitled: true,
    width: 60,
    cell: (person) => (
      <IconButton
        label={`Edit ${person.name}`}
        icon="create-outline"
        kind="link"
        onPress={() => setEditing({ person })}
      />
    ),
  };

  return (
    <Page
      eyebrow={organisation.name}
      title="People and teams"
      tabs={ROSTER_TABS}
      actions={
        <>
          <ExportButton kind="people" />
          <Button
            label="Import people"
            icon="cloud-upload-outline"
            kind="soft"
            compact
            onPress={() => setImporting(true)}
          />
          <Button label="Add person" icon="add" compact onPress={() => setEditing({})} />
        </>
      }
    >
      <DataTable
        table={table}
        label="People"
        columns={[...COLUMNS, edit]}
        search="Search by name or e-mail"
        filters={
          <>
            <ChipGroup label="Show" options={SHOWN} {...table.inputFor('show')} />
            {teamId && (
              <TeamFilter id={teamId} onRemove={() => table.filter({ teamId: undefined })} />
            )}
          </>
        }
      />
      {editing && <PersonDialog person={editing.person} onClose={() => setEditing(null)} />}
      {importing && (
        <ImportDialog
          kind="people"
          noun="person"
          guide={IMPORT_GUIDE}
          stale={ROSTER_DATA}
          onClose={() => setImporting(false)}
        />
      )}
    </Page>
  );
}
