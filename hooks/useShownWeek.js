import { addDays, weekOf } from '@hereabouts/domain/time';
import { useState } from 'react';
import { useTodayDate } from './useToday';

/** The week that a screen shows. Until another is chosen, it follows the person's own today. */
export function useShownWeek(firstShown) {
  const today = useTodayDate();
  const [chosen, setChosen] = useState(firstShown);
  const { from, to } = weekOf(chosen ?? today);
  return {
    today,
    from,
    to,
    isCurrent: from === weekOf(today).from,
    move: (weeks) => setChosen(addDays(from, weeks * 7)),
    reset: () => setChosen(null),
  };
}
