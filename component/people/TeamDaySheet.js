import {
  counted,
  dotted,
  firstName,
  listed,
  longDate,
  spaceTitle,
  timeSpan,
} from '@hereabouts/domain/wording';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { SPACE_TYPE } from '../../constants/booking';
import { useCreateBooking } from '../../hooks/useBookings';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { InfoRow } from '../common/InfoRow';
import { Sheet } from '../common/Sheet';

export function TeamDaySheet({ day, site, onClose }) {
  const { block, startAt, endAt, cancels } = day;
  // One id for every try, so that a retry after a timeout finds its own booking.
  const [id] = useState(() => randomUUID());
  const [unableIds, setUnableIds] = useState([]);
  const create = useCreateBooking();
  const attendees = day.attendees.filter((person) => !unableIds.includes(person.id));
  const losses = listed(cancels.map(({ space }) => spaceTitle(space)));

  const book = () =>
    create.mutate(
      {
        id,
        spaceId: block.id,
        startAt,
        endAt,
        attendeeIds: attendees.map((person) => person.id),
        source: 'suggested',
        cancelBookings: cancels.length > 0,
      },
      {
        onSuccess: (made) => made && onClose(),
        onError: ({ attendeeIds = [] }) => setUnableIds([...unableIds, ...attendeeIds]),
      },
    );

  return (
    <Sheet eyebrow={site.name} title={longDate(day.date)} onClose={onClose}>
      <InfoRow
        icon={SPACE_TYPE.team_block.icon}
        title={block.name}
        caption={dotted(block.floorName, timeSpan(day, site.timezone))}
      />
      <InfoRow
        icon={SPACE_TYPE.desk.icon}
        title={counted(attendees.length + 1, 'desk')}
        caption={listed(['You', ...attendees.map(({ name }) => firstName(name))])}
      />
      {Boolean(day.note) && (
        <InfoRow
          icon="person-remove-outline"
          tone="neutral"
          title="Not in the block"
          caption={day.note}
        />
      )}
      <AppText variant="caption" color="textSoft">
        It becomes an office day for each of you, and everyone is told. You can change the hours and
        the people afterwards.
      </AppText>
      <Callout
        tone="warning"
        message={cancels.length > 0 && `This cancels your booking of ${losses}.`}
      />
      <Callout message={create.error?.message} />
      <Button
        label={unableIds.length > 0 ? 'Book without them' : 'Book for the team'}
        needsConnection
        busy={create.isPending}
        onPress={book}
      />
    </Sheet>
  );
}
