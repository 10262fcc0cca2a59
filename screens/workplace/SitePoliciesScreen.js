import { Callout } from '../../component/common/Callout';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { AdminsOnly } from '../../component/workplace/AdminsOnly';
import { SitePolicyCard } from '../../component/workplace/SitePolicyCard';
import { useAccountQuery } from '../../hooks/useAccount';

export default function SitePoliciesScreen() {
  const { sites } = useAccountQuery().data;
  return (
    <AdminsOnly>
      <Screen back title="Site policies">
        <ScrollBody>
          <Callout
            tone="neutral"
            icon="lock-closed"
            message="These are changed in the web console."
          />
          {sites.map((site) => (
            <SitePolicyCard key={site.id} site={site} />
          ))}
        </ScrollBody>
      </Screen>
    </AdminsOnly>
  );
}
