export function standingOf({ active, assignedUserId }) {
  if (!active) return { label: 'Out of use', tone: 'neutral' };
  return assignedUserId
    ? { label: 'Assigned', tone: 'action' }
    : { label: 'Bookable', tone: 'success' };
}
