import { dotted, featureLabel, listed, spaceTitle } from '@hereabouts/domain/wording';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { DatedRow } from '../schedule/DatedRow';
import { WaitForDay } from './WaitForDay';

const SAME = { label: 'Free', icon: 'checkmark', tone: 'success' };
const NEAREST = { label: 'Nearest like it', icon: 'swap-horizontal', tone: 'warning' };
const WORTH_WAITING = ['site_full', 'nothing_free'];
const PLANNED = {
  office: 'Already an office day',
  remote: 'Changes remote to office',
  off: 'Changes a day off to office',
};

/** One date on which a booking could be repeated, or the reason why not. */
export function OtherDayRow({ day, booking, chosen, disabled, onToggle }) {
  const { date, space, lacks, obstacle } = day;
  if (obstacle) {
    const canWait = booking.space.type === 'desk' && WORTH_WAITING.includes(obstacle.code);
    return (
      <DatedRow date={date} trailing={canWait && <WaitForDay day={day} siteId={booking.siteId} />}>
        <AppText color="textMuted">{obstacle.message}</AppText>
      </DatedRow>
    );
  }
  const tag = space.id === booking.spaceId ? SAME : NEAREST;
  const caption = dotted(
    tag === NEAREST && dotted(space.floorName, space.zone),
    lacks.length > 0 && `Lacks ${listed(lacks.map(featureLabel))}`,
    PLANNED[day.planned],
    day.note,
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}

      disabled={disabled}
      onPress={onToggle}
    >
      <DatedRow
        date={date}
        trailing={
          <Icon
            name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={chosen ? 'action' : 'textMuted'}
          />
        }
      >
        <Row wrap gap={6}>
          <AppText variant="strong">{spaceTitle(space)}</AppText>
          <Tag {...tag} />
        </Row>
        {Boolean(caption) && (
          <AppText variant="caption" color="textSoft">
            {caption}
          </AppText>
        )}
      </DatedRow>
    </Touchable>
  );
}
