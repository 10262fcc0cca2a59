import { InfoRow } from '../../../component/common/InfoRow';
import { MenuCard } from '../../../component/common/MenuCard';
import { Tag } from '../../../component/common/Tag';
import { TitledSection } from '../../../component/common/TitledSection';
import { useAccount } from '../../../hooks/useAccount';
import { useChecklist, useEditSettings } from '../../hooks/useOrganisation';
import { PageLink } from '../common/PageLink';

/** Each step leads as far as it can: to the first floor, else the first site, else the sites. */
function stepsFor(sites) {
  const [floor] = sites.flatMap(({ floors }) => floors);
  const toSite = sites[0] ? { to: 'Site', params: { id: sites[0].id } } : { to: 'Sites' };
  const toFloor = floor ? { to: 'Floor', params: { id: floor.id } } : toSite;
  return [
    {
      key: 'site',
      icon: 'business',
      title: 'Add a site',
      caption: 'Its name, its time zone and how many people it holds.',
      link: { to: 'Sites' },
    },
    {
      key: 'floorPlan',
      icon: 'map',
      title: 'Upload a floor plan',
      caption: 'Add a floor to the site, with a PNG or JPEG of its plan.',
      link: toFloor,
      optional: true,
    },
    {
      key: 'desks',
      icon: 'grid',
      title: 'Place desks',
      caption: 'Add a whole grid in one step, then print their QR labels.',
      link: toFloor,
    },
    {
      key: 'people',
      icon: 'people',
      title: 'Bring in your people',
      caption: 'Import a spreadsheet of names and addresses, or add them one by one.',
      link: { to: 'People' },
    },
    {
      key: 'gateKey',
      icon: 'key',
      title: 'Give reception a gate key',
      caption: 'It lets a receptionist or a turnstile check entry passes.',
      link: toSite,
      optional: true,
    },
    {
      key: 'booking',
      icon: 'bookmark',
      title: 'Get a first booking',
      caption: 'Ask a colleague to sign in to the app with their work address.',
      link: { to: 'Bookings' },
    },
  ];
}

/** Shows until the steps that are not optional are done, or an admin hides it. */
export function Checklist() {
  const steps = stepsFor(useAccount().sites);
  const { hidden = true, done } = useChecklist().data ?? {};
  const edit = useEditSettings({ done: 'Checklist hidden' });
  if (hidden || steps.every(({ key, optional }) => optional || done[key])) return null;
  return (
    <TitledSection
      title={`Get set up · ${steps.filter(({ key }) => done[key]).length} of ${steps.length} done`}
      link={{ label: 'Hide checklist', onPress: () => edit.mutate({ checklistHidden: true }) }}
    >
      <MenuCard>
        {steps.map(({ key, icon, title, caption, link, optional }) => (
          <PageLink key={key} {...link}>
            <InfoRow
              icon={done[key] ? 'checkmark' : icon}
              tone={done[key] ? 'success' : 'action'}
              title={title}
              caption={caption}
              trailing={
                done[key] ? (
                  <Tag label="Done" tone="success" />
                ) : (
                  optional && <Tag label="Optional" />
                )
              }
              chevron
            />
          </PageLink>
        ))}
      </MenuCard>
    </TitledSection>
  );
}
