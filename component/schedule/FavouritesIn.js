import { firstName, listed, weekdayName } from '@hereabouts/domain/wording';
import { useFavouritesIn } from '../../hooks/usePeople';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { FacePile } from '../people/FacePile';

const NAMED = 3;

export function FavouritesIn({ date, siteId }) {
  const people = useFavouritesIn({ date, siteId });
  if (people.length === 0) return null;
  const who =
    people.length > NAMED
      ? `${people.length} favourites`
      : listed(people.map(({ name }) => firstName(name)));
  return (
    <Row gap={10}>
      <FacePile people={people} most={NAMED} size={32} />
      <AppText color="textSoft">
        {`${who} ${people.length === 1 ? 'is' : 'are'} in on ${weekdayName(date)}`}
      </AppText>
    </Row>
  );
}
