import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Face } from '../common/Face';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { TitledSection } from '../common/TitledSection';

/** The people on a room or a team block, whose `owner` is by default the caller. With `onEdit`, they can be changed. */
export function AttendeeList({ owner, attendees, note, onEdit }) {
  const { user } = useAccount();
  const organiser = owner ?? user;
  const link =
    attendees.length > 0 ? { label: 'Edit', spoken: 'Edit attendees' } : { label: 'Add people' };
  return (
    <TitledSection
      title="Attendees"
      link={onEdit && { ...link, needsConnection: true, onPress: onEdit }}
    >
      <Card gap={6}>
        {[organiser, ...attendees].map((person) => (
          <Row key={person.id} gap={10}>
            <Face person={person} size={36} />
            <Row fill wrap gap={4} justify="space-between">
              <AppText variant="control">{person.id === user.id ? 'You' : person.name}</AppText>
              {person === organiser && <Tag label="Organiser" />}
            </Row>
          </Row>
        ))}
        {Boolean(note) && (
          <AppText variant="caption" color="textSoft">
            {note}
          </AppText>
        )}
      </Card>
    </TitledSection>
  );
}
