import { counted, spaceTitle } from '@hereabouts/domain/wording';
import { Button, IconButton } from '../../../component/common/Button';
import { Row } from '../../../component/common/Layout';
import { idsOf, useDeleteSpaces, useEditSpaces } from '../../hooks/useFloors';
import { Hint } from '../common/Hint';
import { deleteQuestion } from '../common/EditOrDelete';

const WARNING = 'Printed labels stop working, and this cannot be undone. Past bookings are kept.';

/** The foot of the panel for spaces that exist. */
export function SpaceActions({ floor, spaces, saving, onSave }) {
  const remove = useDeleteSpaces(floor);
  const setUse = useEditSpaces(floor, spaces, (active) => ({ changes: { active } }));
  const upcoming = spaces.reduce((sum, space) => sum + space.upcoming, 0);
  const name = spaces.length > 1 ? `${spaces.length} spaces` : spaceTitle(spaces[0]);
  const askToDelete = () => remove.ask({ ids: idsOf(spaces) }, deleteQuestion(name, WARNING));
  const switchTo = (active, label, kind) =>
    spaces.some((space) => space.active !== active) && (
      <Button
        fill
        compact
        label={label}
        kind={kind}
        disabled={setUse.isPending}
        onPress={() => setUse.mutate(active)}
      />
    );

  return (
    <>
      {upcoming > 0 && (
        <Hint>{`Taking ${name} out of use cancels ${counted(upcoming, 'upcoming booking')} and tells the people on ${upcoming > 1 ? 'them' : 'it'}.`}</Hint>
      )}
      <Button label="Save" compact busy={saving} onPress={onSave} />
      <Row wrap gap={8}>
        {switchTo(true, 'Put back in use', 'soft')}
        {switchTo(false, 'Take out of use', 'danger')}
        <IconButton
          label={`Delete ${name}`}
          icon="trash-outline"
          disabled={remove.isPending}
          onPress={askToDelete}
        />
      </Row>
    </>
  );
}
