import { Loaded } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { RequestForm } from '../../component/workplace/RequestForm';
import { CatalogueCard } from '../../component/workplace/ServiceList';
import { useService } from '../../hooks/useServices';

export default function NewRequestScreen({ route }) {
  const query = useService(route.params.id);
  if (query.data?.kind === 'form') return <RequestForm key={query.data.id} service={query.data} />;
  return (
    <Screen back title="New request">
      <ScrollBody>
        <Loaded query={query}>{(service) => <CatalogueCard service={service} />}</Loaded>
      </ScrollBody>
    </Screen>
  );
}
