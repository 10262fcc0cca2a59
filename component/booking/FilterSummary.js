import { capitalise, dotted, featureLabel, hoursSpan } from '@hereabouts/domain/wording';
import { SPACE_TYPE } from '../../constants/booking';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

export function FilterSummary({ filter, site, withType, onPress }) {
  const floor = site.floors.find(({ id }) => id === filter.floorId);
  const summary = dotted(
    withType && capitalise(SPACE_TYPE[filter.type].plural),
    site.name,
    floor?.name,
    hoursSpan(filter),
    filter.capacity > 1 && `${filter.capacity} people`,
    ...filter.features.map(featureLabel),
  );
  return (
    <Card label={`Filters: ${summary}`} onPress={onPress}>
      <Row justify="space-between">
        <AppText variant="label">{summary}</AppText>
        <Icon name="options-outline" color="action" />
      </Row>
    </Card>
  );
}
