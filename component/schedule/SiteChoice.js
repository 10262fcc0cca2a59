import { closureOn } from '@hereabouts/domain/closures';
import { counted } from '@hereabouts/domain/wording';
import { useAccount } from '../../hooks/useAccount';
import { usePlacesLeft } from '../../hooks/useDayPlans';
import { Select } from '../common/Select';

const CLOSED = { label: 'Closed', tone: 'warning' };

const tagFor = ({ placesLeft }) =>
  placesLeft > 0
    ? { label: `${counted(placesLeft, 'place')} left`, tone: 'success' }
    : { label: 'Full', tone: 'danger' };

export function SiteChoice({ date, ...select }) {
  const counts = usePlacesLeft(date);
  const options = useAccount().sites.map((site) => {
    const count = counts.find(({ siteId }) => siteId === site.id);
    const tag = closureOn(site, date) ? CLOSED : count && tagFor(count);
    return { value: site.id, label: site.name, tag };
  });
  return <Select {...select} options={options} />;
}
