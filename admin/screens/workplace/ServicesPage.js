import { linkTarget } from '@hereabouts/domain/links';
import { counted } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { Button } from '../../../component/common/Button';
import { IconTile } from '../../../component/common/Icon';
import { SERVICE_TOPIC } from '../../../constants/workplace';
import { useAccount } from '../../../hooks/useAccount';
import { DataTable } from '../../component/common/DataTable';
import { Page } from '../../component/common/Page';
import { PageLink } from '../../component/common/PageLink';
import { TwoLines } from '../../component/common/TwoLines';
import { EditOrDelete } from '../../component/common/EditOrDelete';
import { ServiceDialog } from '../../component/workplace/ServiceDialog';
import { SERVICE_TABS } from '../../component/workplace/serviceTabs';
import { useDeleteService, useServiceTable } from '../../hooks/useWorkplace';

function nameCell({ name, description, topic }) {
  const { icon, tone } = SERVICE_TOPIC[topic];
  return (
    <TwoLines
      leading={<IconTile name={icon} tone={tone} size={36} />}
      title={name}
      caption={description}
    />
  );
}

const COLUMNS = [
  { title: 'Service', sort: 'name', flex: 3, cell: nameCell },
  {
    title: 'Opens',
    flex: 3,
    cell: ({ kind, url, fields, mailTo }) =>
      kind === 'link' ? (
        <TwoLines title="A link" caption={linkTarget(url)} />
      ) : (
        <TwoLines
          title={`A form of ${counted(fields.length, 'question')}`}
          caption={mailTo ? `Mailed to ${mailTo}` : 'Not mailed to anyone'}
        />
      ),
  },
  {
    title: 'Requests',
    sort: 'open',
    width: 120,
    cell: ({ id, openRequests }) =>
      openRequests > 0 && (
        <PageLink to="RequestQueue" params={{ serviceId: id }} label={`${openRequests} open`} />
      ),
  },
];

export default function ServicesPage() {
  const [editing, setEditing] = useState(null);
  const removal = useDeleteService();
  const actions = (service) => (
    <EditOrDelete
      id={service.id}
      name={service.name}
      warning="It goes from the app at once. Requests that were already sent stay in the queue."
      removal={removal}
      onEdit={() => setEditing(service)}
    />
  );

  return (
    <Page
      eyebrow={useAccount().organisation.name}
      title="Services"
      tabs={SERVICE_TABS}
      actions={<Button label="Add service" icon="add" compact onPress={() => setEditing({})} />}
    >
      <DataTable
        table={useServiceTable()}
        label="Services"
        columns={[...COLUMNS, { title: 'Actions', untitled: true, width: 104, cell: actions }]}
        search="Search services"
        empty={{
          icon: 'briefcase-outline',
          title: 'No services yet',
          message: 'Add a form or a link for things like catering, IT help and parking.',
        }}
      />
      {editing && <ServiceDialog service={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
