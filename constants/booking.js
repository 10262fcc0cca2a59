export const BOOKING_STATE = {
  booked: { label: 'Booked', icon: 'bookmark', tone: 'action' },
  checked_in: { label: 'Checked in', icon: 'checkmark-circle', tone: 'success' },
  released: { label: 'Released', icon: 'time', tone: 'warning' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'neutral' },
  completed: { label: 'Completed', icon: 'checkmark-done', tone: 'neutral' },
};

export const SPACE_TYPE = {
  desk: { label: 'Desk', plural: 'desks', icon: 'desktop-outline' },
  room: { label: 'Room', plural: 'rooms', icon: 'easel-outline' },
  amenity: { label: 'Amenity', plural: 'amenities', icon: 'cafe-outline' },
  team_block: { label: 'Team block', plural: 'team blocks', icon: 'people-outline' },
};

export const NOTHING_BOOKED = 'Nothing booked — find a space';
