import { isDocumentLink, linkKind } from '@hereabouts/domain/links';
import { useResourceList } from '../../hooks/useServices';
import { Placeholder } from '../common/Placeholder';
import { ListBody } from '../common/ScreenBody';
import { SectionTitle } from '../common/TitledSection';
import { LinkCard } from './LinkCard';

const withHeadings = (resources) =>
  resources.flatMap((resource, index) =>
    resource.category === resources[index - 1]?.category
      ? resource
      : [{ id: `before ${resource.id}`, heading: resource.category }, resource],
  );

function lookOf(url) {
  if (isDocumentLink(url)) return { icon: 'document-text-outline', tone: 'accent' };
  return linkKind(url) === 'web'
    ? { icon: 'globe-outline', tone: 'action' }
    : { icon: 'chatbubbles-outline', tone: 'success' };
}

export function ResourceList({ search }) {
  const query = useResourceList(search);
  return (
    <ListBody
      query={query}
      items={withHeadings(query.data?.items ?? [])}
      getItemType={({ heading }) => (heading ? 'heading' : 'resource')}
      empty={
        search ? (
          <Placeholder
            icon="search"
            title="No resources match"
            message="Try fewer words, or the name of a category."
          />
        ) : (
          <Placeholder
            icon="document-text-outline"
            title="Your company hasn't added resources"
            message="Guides, policies and useful links from your workplace team will be here."
          />
        )
      }
      renderItem={({ heading, title, url }) =>
        heading ? (
          <SectionTitle title={heading} />
        ) : (
          <LinkCard url={url} title={title} {...lookOf(url)} />
        )
      }
    />
  );
}
