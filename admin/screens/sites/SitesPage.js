import { closureOn } from '@hereabouts/domain/closures';
import { dateIn } from '@hereabouts/domain/time';
import { useState } from 'react';
import { Button } from '../../../component/common/Button';
import { IconTile } from '../../../component/common/Icon';
import { Loaded, Placeholder } from '../../../component/common/Placeholder';
import { Tag } from '../../../component/common/Tag';
import { useAccount } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import { Page } from '../../component/common/Page';
import { PageLink } from '../../component/common/PageLink';
import { Table } from '../../component/common/Table';
import { zoneName } from '../../component/common/TimezoneLookup';
import { SiteDialog } from '../../component/sites/SiteDialog';
import { bookableOn } from '../../component/sites/spaceCounts';
import { useSites } from '../../hooks/useSites';

function OpenToday({ site }) {
  const closed = closureOn(site, dateIn(useNow(), site.timezone));
  return closed ? <Tag label="Closed" tone="warning" /> : <Tag label="Open" tone="success" />;
}

const COLUMNS = [
  {
    title: 'Site',
    flex: 2.5,
    cell: ({ id, name }) => (
      <>
        <IconTile name="business-outline" size={38} />
        <PageLink to="Site" params={{ id }} label={name} />
      </>
    ),
  },
  { title: 'Time zone', flex: 1.9, cell: ({ timezone }) => zoneName(timezone) },
  { title: 'Capacity', width: 92, cell: ({ capacity }) => capacity },
  { title: 'Floors', width: 76, cell: ({ floors }) => floors.length },
  { title: 'Bookable', flex: 3, cell: ({ floors }) => bookableOn(floors) },
  { title: 'Today', width: 90, cell: (site) => <OpenToday site={site} /> },
];

export default function SitesPage({ navigation }) {
  const { organisation } = useAccount();
  const query = useSites();
  const [adding, setAdding] = useState(false);
  return (
    <Page
      eyebrow={organisation.name}
      title="Sites and floors"
      actions={<Button label="Add site" icon="add" compact onPress={() => setAdding(true)} />}
    >
      <Table label="Sites" columns={COLUMNS} rows={query.data ?? []}>
        <Loaded query={query}>
          {(sites) =>
            sites.length === 0 && (
              <Placeholder
                icon="business-outline"
                title="No sites yet"
                message="Add your first office. Nobody can sign in to the app until there is one."
              />
            )
          }
        </Loaded>
      </Table>
      {adding && (
        <SiteDialog
          onSaved={({ id }) => navigation.push('Site', { id })}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
}
