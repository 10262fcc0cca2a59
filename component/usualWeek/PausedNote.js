import { NO_SHOWS_TO_PAUSE } from '@hereabouts/domain/usualWeek';
import { useSaveUsualWeek, useUsualWeek } from '../../hooks/useUsualWeek';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

export function PausedNote() {
  const week = useUsualWeek().data;
  const resume = useSaveUsualWeek({ done: 'Usual week resumed' });
  if (!week?.paused) return null;
  return (
    <Callout
      tone="warning"
      icon="pause-circle"
      message={`Your usual week is paused after ${NO_SHOWS_TO_PAUSE} missed check-ins.`}
      action={
        <Button
          label="Resume"
          spoken="Resume your usual week"
          compact
          needsConnection
          busy={resume.isPending}
          onPress={() => resume.mutate(week)}
        />
      }
    />
  );
}
