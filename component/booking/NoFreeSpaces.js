import { SPACE_TYPE } from '../../constants/booking';
import { Placeholder } from '../common/Placeholder';

/** Why Book has nothing to show, and the way on. `refusal` is a rule that stopped the search. */
export function NoFreeSpaces({ refusal, site, type, onType, onToday, onFilters }) {
  if (refusal?.code === 'forbidden') {
    return (
      <Placeholder
        icon="lock-closed"
        tone="neutral"
        title="Team blocks are locked"
        message={`${refusal.message} Ask your lead, or book a desk near your team.`}
        action={{ label: 'Find a desk', onPress: () => onType('desk') }}
      />
    );
  }
  if (refusal) {
    const look =
      refusal.code === 'site_closed'
        ? { title: 'Closed that day' }
        : { title: 'Too far ahead', action: { label: 'Back to today', onPress: onToday } };
    return (
      <Placeholder icon="calendar-outline" tone="warning" message={refusal.message} {...look} />
    );
  }
  const { icon, plural } = SPACE_TYPE[type];
  const reason = site.featuresByType[type]
    ? { icon: 'search', title: 'Nothing matches', message: 'Try another floor or fewer filters.' }
    : {
        icon,
        title: `${site.name} has no ${plural}`,
        message: 'Try another site or another kind of space.',
      };
  return <Placeholder {...reason} action={{ label: 'Change filters', onPress: onFilters }} />;
}
