import { halfDayHours } from '@hereabouts/domain/timeOffRules';
import { dotted } from '@hereabouts/domain/wording';

export const TIME_OFF_TYPE = {
  vacation: { label: 'Vacation', icon: 'airplane' },
  sick: { label: 'Sick', icon: 'medkit' },
  other: { label: 'Other', icon: 'cafe' },
};

export const TIME_OFF_STATE = {
  pending: { label: 'Pending', icon: 'hourglass-outline', tone: 'warning' },
  approved: { label: 'Approved', icon: 'checkmark', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'close', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

/** "Vacation · approved", or for a half day "Vacation from 13:00 · pending". */
export function timeOffLine(request) {
  const { label } = TIME_OFF_TYPE[request.type];
  return dotted(request.half ? `${label} ${halfDayHours(request)}` : label, request.state);
}

/** From a day, the way leads to the time off that it has, or else to the form. */
export const timeOffLink = ({ date, timeOff }) =>
  timeOff.length > 0 ? { date } : { date, add: true };
