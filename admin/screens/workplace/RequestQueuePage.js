import { gistOf } from '@hereabouts/domain/serviceAnswers';
import { dateAndTime } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { AppText } from '../../../component/common/AppText';
import { Button } from '../../../component/common/Button';
import { Stack } from '../../../component/common/Layout';
import { ChipGroup } from '../../../component/common/OptionChip';
import { Tag } from '../../../component/common/Tag';
import { REQUEST_STATE } from '../../../constants/workplace';
import { useAccount } from '../../../hooks/useAccount';
import { useServiceList } from '../../../hooks/useServices';
import { DataTable } from '../../component/common/DataTable';
import { NamedFilter } from '../../component/common/NamedFilter';
import { Page } from '../../component/common/Page';
import { PersonCell } from '../../component/common/PersonCell';
import { RequestDialog } from '../../component/workplace/RequestDialog';
import { SERVICE_TABS } from '../../component/workplace/serviceTabs';
import { useQueueTable } from '../../hooks/useWorkplace';

const STATES = Object.entries(REQUEST_STATE).map(([value, { label }]) => ({ value, label }));

const serviceCell = ({ service, mailWaiting }) => (
  <Stack fill gap={2} align="flex-start">
    <AppText variant="label">{service.name}</AppText>
    {mailWaiting && <Tag label="Not mailed yet" tone="warning" />}
  </Stack>
);

export default function RequestQueuePage() {
  const { organisation } = useAccount();
  const table = useQueueTable();
  const services = useServiceList().data?.items ?? [];
  const [opened, setOpened] = useState(null);
  const columns = [
    {
      title: 'Sent',
      sort: 'sent',
      width: 150,
      cell: ({ createdAt }) => dateAndTime(createdAt, organisation.timezone),
    },
    {
      title: 'From',
      sort: 'person',
      flex: 2.1,
      cell: ({ person }) => <PersonCell person={person} />,
    },
    { title: 'Service', sort: 'service', flex: 1.4, cell: serviceCell },
    { title: 'Request', flex: 3.2, cell: gistOf },
    {
      title: 'Actions',
      untitled: true,
      width: 90,
      cell: (request) => (
        <Button
          compact
          label="View"
          spoken={`View ${request.service.name} for ${request.person.name}`}
          kind="soft"
          onPress={() => setOpened(request)}
        />
      ),
    },
  ];

  return (
    <Page eyebrow={organisation.name} title="Services" tabs={SERVICE_TABS}>
      <DataTable
        table={table}
        label="Requests"
        columns={columns}
        search="Search by person or service"
        filters={
          <>
            <ChipGroup label="State" options={STATES} {...table.inputFor('state')} />
            <NamedFilter
              label="Service"
              all="All services"
              rows={services}
              {...table.inputFor('serviceId')}
            />
          </>
        }
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: 'No open requests',
          message: 'What people ask for in the app arrives here.',
        }}
      />
      {opened && <RequestDialog request={opened} onClose={() => setOpened(null)} />}
    </Page>
  );
}
