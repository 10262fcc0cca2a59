import { isBlock } from '@hereabouts/domain/bookingRules';
import { teamToSeat } from '@hereabouts/domain/teamBlocks';
import { weekOf } from '@hereabouts/domain/time';
import { useState } from 'react';
import { useAccount } from './useAccount';
import { usePeopleSearch } from './usePeople';

const LARGEST_TEAM = 100;
// Always the same list, so that confirming a desk does not draw the screen again.
const NOBODY = [];

/** The attendees of a booking about to be made. A team block starts with the lead's team. */
export function useDraftAttendees(space, date) {
  const { user } = useAccount();
  const [chosen, setChosen] = useState(isBlock(space) ? null : NOBODY);
  const choose = (people) => setChosen(people.length > 0 ? people : NOBODY);
  const team = usePeopleSearch(
    { scope: 'team', from: weekOf(date).from, limit: LARGEST_TEAM },
    { enabled: !chosen },
  );
  if (chosen) return { attendees: chosen, choose };
  if (!team.data) {
    const note = team.error ? "Your team didn't load. Add people yourself." : 'Finding your team…';
    return { attendees: [], note, isPending: !team.error, choose };
  }
  const others = team.data.items.filter(({ id }) => id !== user.id);
  return { ...teamToSeat(others, date, space), choose };
}
