import { isBlock, takesAttendees } from '@hereabouts/domain/bookingRules';
import { counted, dotted, featureLabel, spaceTitle } from '@hereabouts/domain/wording';
import { SPACE_TYPE } from '../../constants/booking';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';

const NEARBY = { icon: 'sparkles', tone: 'accent' };

const TAGS_SHOWN = 3;

/** Why it was suggested, then what else it has. A list is of one site, so that goes unsaid. */
export function tagsOf({ reasons = [], features }) {
  const tags = reasons
    .filter(({ kind }) => kind !== 'site')
    .map(({ kind, label }) => ({ label, ...(kind === 'nearby' && NEARBY) }));
  const others = features
    .map(featureLabel)
    .filter((label) => !tags.some((tag) => tag.label === label));
  return [...tags, ...others.map((label) => ({ label }))].slice(
    0,
    Math.max(TAGS_SHOWN, tags.length),
  );
}

/** How many a space from a search holds, where that is worth saying. */
export function sizeOf(space) {
  if (isBlock(space)) return space.available && `${counted(space.capacity, 'desk')} free`;
  return takesAttendees(space) && counted(space.capacity, 'seat');
}

export function UnavailableTag({ space }) {
  if (space.ownBookingId) return <Tag label="Yours" icon="person" tone="action" />;
  return <Tag label={space.assigned ? 'Assigned' : 'Taken'} icon="close" />;
}

export function SpaceCard({ space, onPress }) {
  const title = spaceTitle(space);
  const place = dotted(space.floorName, space.zone, sizeOf(space));
  const tags = space.available ? tagsOf(space) : [];
  return (
    <Card
      label={[title, place, ...tags.map(({ label }) => label)].join(', ')}
      onPress={space.available && onPress}
    >
      <InfoRow
        icon={SPACE_TYPE[space.type].icon}
        tone={space.available ? 'action' : 'neutral'}
        title={title}
        caption={place}
        chevron={space.available}
        trailing={!space.available && <UnavailableTag space={space} />}
      />
      {tags.length > 0 && (
        <Row wrap gap={6}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </Card>
  );
}
