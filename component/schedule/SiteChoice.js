import { counted } from '@hereabouts/domain/wording';
import { useAccount } from '../../hooks/useAccount';
import { usePlacesLeft } from '../../hooks/useDayPlans';
import { Select } from '../common/Select';

const tagFor = ({ placesLeft }) =>
  placesLeft > 0
    ? { label: `${counted(placesLeft, 'place')} left`, tone: 'success' }
    : { label: 'Full', tone: 'danger' };

export function SiteChoice({ date, ...select }) {
  const counts = usePlacesLeft(date);
  const options = useAccount().sites.map(({ id, name }) => {
    const count = counts.find(({ siteId }) => siteId === id);
    return { value: id, label: name, tag: count && tagFor(count) };
  });
  return <Select {...select} options={options} />;
}
