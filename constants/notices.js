// By a notice's whole kind, or else by the part before its dot.
const LOOKS = {
  booking: { icon: 'calendar-outline', tone: 'action' },
  'booking.checked_in': { icon: 'checkmark-circle-outline', tone: 'success' },
  'booking.cancelled': { icon: 'close-circle-outline', tone: 'danger' },
  'booking.released': { icon: 'hourglass-outline', tone: 'danger' },
  reminder: { icon: 'alarm-outline', tone: 'warning' },
  request: { icon: 'briefcase-outline', tone: 'accent' },
  plan: { icon: 'business-outline', tone: 'warning' },
  time_off: { icon: 'sunny-outline', tone: 'warning' },
  'time_off.approved': { icon: 'sunny-outline', tone: 'success' },
  'time_off.rejected': { icon: 'sunny-outline', tone: 'danger' },
  usual_week: { icon: 'repeat-outline', tone: 'action' },
  waitlist: { icon: 'ticket-outline', tone: 'accent' },
};

export const noticeLook = (kind) =>
  LOOKS[kind] ?? LOOKS[kind.split('.')[0]] ?? { icon: 'notifications-outline', tone: 'action' };
