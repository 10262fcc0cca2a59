import { counted, listed } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { SERVICE_TOPIC } from '../../constants/workplace';
import { useOwnRequests, useServiceList } from '../../hooks/useServices';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { HeroHeading } from '../common/HeroHeading';
import { InfoRow } from '../common/InfoRow';
import { Placeholder } from '../common/Placeholder';
import { ListBody } from '../common/ScreenBody';
import { Touchable } from '../common/Touchable';
import { LinkCard } from './LinkCard';

export function CatalogueCard({ service }) {
  const { navigate } = useNavigation();
  const { icon, tone } = SERVICE_TOPIC[service.topic];
  const row = { icon, tone, title: service.name, caption: service.description };
  if (service.kind === 'link') return <LinkCard url={service.url} {...row} />;
  return (
    <Card onPress={() => navigate('NewRequest', { id: service.id })}>
      <InfoRow chevron {...row} />
    </Card>
  );
}

function OpenRequests({ requests }) {
  const { navigate } = useNavigation();
  const title = counted(requests.length, 'open request');
  return (
    <Touchable onPress={() => navigate('OwnRequests')}>
      <Hero>
        <HeroHeading
          eyebrow="In progress"
          title={title}
          caption={listed([...new Set(requests.map(({ service }) => service.name))])}
          icon="arrow-forward"
        />
      </Hero>
    </Touchable>
  );
}

export function ServiceList() {
  const open = useOwnRequests().data?.items.filter(({ state }) => state === 'open') ?? [];
  return (
    <ListBody
      query={useServiceList()}
      header={open.length > 0 && <OpenRequests requests={open} />}
      empty={
        <Placeholder
          icon="briefcase-outline"
          title="Your company hasn't added services"
          message="Ask your workplace team to add things like catering, IT help and parking."
        />
      }
      renderItem={(service) => <CatalogueCard service={service} />}
    />
  );
}
