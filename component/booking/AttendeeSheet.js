import { weekOf } from '@hereabouts/domain/time';
import { counted, dotted, firstName } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { PLAN_STATUS } from '../../constants/planStatus';
import { useAccount } from '../../hooks/useAccount';
import { usePeopleSearch } from '../../hooks/usePeople';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Face } from '../common/Face';
import { Icon } from '../common/Icon';
import { InfoRow } from '../common/InfoRow';
import { Row } from '../common/Layout';
import { OptionChip } from '../common/OptionChip';
import { Loaded } from '../common/Placeholder';
import { SearchBox } from '../common/SearchBox';
import { Sheet } from '../common/Sheet';
import { Shorthand } from '../common/Shorthand';
import { Touchable } from '../common/Touchable';

const OFFERED = 5;

function Candidate({ person, date, disabled, onPress }) {
  const { sites } = useAccount();
  const day = person.days.find((other) => other.date === date);
  const where = sites.find(({ id }) => id === day.siteId)?.name ?? PLAN_STATUS[day.status].label;
  return (
    <Touchable disabled={disabled} onPress={onPress}>
      <InfoRow
        leading={<Face person={person} />}
        title={person.name}
        caption={dotted(person.teamName, day.confirmed !== false && where)}
        trailing={
          <Shorthand spoken="Add">
            <Icon name="add-circle-outline" size={24} color="action" />
          </Shorthand>
        }
      />
    </Touchable>
  );
}

/** Picks who joins the caller on `date`. `seats`, if known, is how many fit, the caller included. */
export function AttendeeSheet({ attendees, date, seats, error, busy, onSave, onClose }) {
  const { user } = useAccount();
  const [changed, setChanged] = useState(null);
  const chosen = changed ?? attendees;
  const [q, setQ] = useState('');
  const search = usePeopleSearch({
    q,
    scope: !q && user.teamId ? 'team' : undefined,
    from: weekOf(date).from,
    limit: chosen.length + 1 + OFFERED,
  });
  const heads = chosen.length + 1;
  const full = heads >= seats;
  const isNew = ({ id }) => id !== user.id && !chosen.some((person) => person.id === id);
  const offered = search.data?.items.filter(isNew).slice(0, OFFERED);

  return (
    <Sheet
      eyebrow={
        seats ? `${heads} of ${counted(seats, 'place')}` : counted(heads, 'person', 'people')
      }
      title="Attendees"
      unsaved={Boolean(changed)}
      onClose={onClose}
    >
      {chosen.length > 0 && (
        <Row wrap gap={6}>
          {chosen.map((person) => (
            <OptionChip
              key={person.id}
              selected
              icon="close"
              label={firstName(person.name)}
              aria-label={`Remove ${person.name}`}
              onPress={() => setChanged(chosen.filter((other) => other !== person))}
            />
          ))}
        </Row>
      )}
      <SearchBox label="Search colleagues" onSearch={setQ} />
      <Callout
        tone="action"
        message={full && 'Every place is taken. Remove someone to add another.'}
      />
      <Loaded query={search}>
        {() =>
          offered.map((person) => (
            <Candidate
              key={person.id}
              person={person}
              date={date}
              disabled={full}
              onPress={() => setChanged([...chosen, person])}
            />
          ))
        }
      </Loaded>
      {offered?.length === 0 && !full && (
        <AppText color="textSoft" centred>
          {q ? 'Nobody else matches that name.' : 'Search to add someone from another team.'}
        </AppText>
      )}
      <Callout message={error?.message} />
      <Button label="Done" busy={busy} onPress={() => (changed ? onSave(chosen) : onClose())} />
    </Sheet>
  );
}
