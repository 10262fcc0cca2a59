import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Layout';
import { Section } from '../common/Section';
import { Tag } from '../common/Tag';

/** The people on a room or a team block, whose `owner` is by default the caller. With `onEdit`, they can be changed. */
export function AttendeeList({ owner, attendees, note, onEdit }) {
  const { user } = useAccount();
  const organiser = owner ?? user;
  const link =
    attendees.length > 0 ? { label: 'Edit', spoken: 'Edit attendees' } : { label: 'Add people' };
  return (
    <Section title="Attendees" link={onEdit && { ...link, needsConnection: true, onPress: onEdit }}>
      <Card gap={6}>
        {[organiser, ...attendees].map((person) => (
          <Row key={person.id} gap={10}>
            <Avatar person={person} size={36} />
            <Stack fill>
              <AppText variant="control">{person.id === user.id ? 'You' : person.name}</AppText>
            </Stack>
            {person === organiser && <Tag label="Organiser" />}
          </Row>
        ))}
        {Boolean(note) && (
          <AppText variant="caption" color="textSoft">
            {note}
          </AppText>
        )}
      </Card>
    </Section>
  );
}
