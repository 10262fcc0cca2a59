import { counted, dotted } from '@hereabouts/domain/wording';
import { SPACE_TYPE } from '../../../constants/booking';

const NO_BREAK = '\u00A0';

/** Such as "40 desks · 2 rooms". `countOf(type)` gives each number. */
const spaceCounts = (countOf) =>
  dotted(
    ...Object.entries(SPACE_TYPE).map(
      ([type, { label, plural }]) =>
        countOf(type) > 0 &&
        counted(countOf(type), label.toLowerCase(), plural).replaceAll(' ', NO_BREAK),
    ),
  );

export const bookableOn = (floors) =>
  spaceCounts((type) => floors.reduce((sum, { counts }) => sum + (counts[type] ?? 0), 0)) ||
  'Nothing to book yet';

export const tallyOf = (spaces) =>
  spaceCounts((type) => spaces.filter((space) => space.type === type).length);
