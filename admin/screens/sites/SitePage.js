import { useState } from 'react';
import { Button } from '../../../component/common/Button';
import { Stack } from '../../../component/common/Layout';
import { Loaded } from '../../../component/common/Placeholder';
import { Columns } from '../../component/common/Columns';
import { Missing } from '../../component/common/Missing';
import { Page } from '../../component/common/Page';
import { ClosedDays } from '../../component/sites/ClosedDays';
import { GateKeys } from '../../component/sites/GateKeys';
import { SiteDialog } from '../../component/sites/SiteDialog';
import { SiteFacts } from '../../component/sites/SiteFacts';
import { SiteFloors } from '../../component/sites/SiteFloors';
import { deleteQuestion } from '../../component/common/EditOrDelete';
import { useDeleteSite, useSites } from '../../hooks/useSites';

const WARNING = 'Its floors, spaces and gate keys go with it. Past plans and bookings are kept.';
const LAST_SITE = 'It is your only site, so nobody can sign in to the app until you add another.';

export default function SitePage({ navigation, route }) {
  const query = useSites();
  const remove = useDeleteSite(() => navigation.replace('Sites'));
  const [editing, setEditing] = useState(false);
  const site = query.data?.find(({ id }) => id === route.params.id);

  function askToDelete() {
    const warning = query.data.length > 1 ? WARNING : `${WARNING} ${LAST_SITE}`;
    remove.ask({ id: site.id }, deleteQuestion(site.name, warning));
  }

  const actions = site && (
    <>
      <Button
        label="Delete site"
        icon="trash-outline"
        kind="quiet"
        compact
        busy={remove.isPending}
        onPress={askToDelete}
      />
      <Button label="Edit site" icon="create-outline" compact onPress={() => setEditing(true)} />
    </>
  );

  return (
    <Page
      eyebrow="Sites and floors"
      title={site?.name ?? 'Site'}
      parent={{ to: 'Sites', label: 'sites' }}
      actions={actions}
    >
      {site ? (
        <Columns least={380} gap={20}>
          <Stack gap={18}>
            <SiteFloors site={site} />
            <ClosedDays site={site} />
          </Stack>
          <Stack gap={18}>
            <SiteFacts site={site} />
            <GateKeys site={site} />
          </Stack>
        </Columns>
      ) : (
        <Loaded query={query.isFetchedAfterMount ? query : {}}>
          {() => <Missing thing="site" />}
        </Loaded>
      )}
      {editing && site && <SiteDialog site={site} onClose={() => setEditing(false)} />}
    </Page>
  );
}
