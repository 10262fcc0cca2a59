export const ROLES = ['employee', 'lead', 'admin'];
export const PLAN_STATUSES = ['office', 'remote', 'off'];
export const SPACE_TYPES = ['desk', 'team_block', 'room', 'amenity'];
export const ENTRY_MODES = ['qr', 'none'];
export const BOOKING_STATES = ['booked', 'checked_in', 'released', 'cancelled', 'completed'];
export const BOOKING_SOURCES = ['manual', 'suggested'];
export const CHECK_IN_METHODS = ['manual', 'scan', 'geofence', 'gate', 'admin'];
export const TIME_OFF_TYPES = ['vacation', 'sick', 'other'];
export const TIME_OFF_STATES = ['pending', 'approved', 'rejected', 'cancelled'];
export const DAY_HALVES = ['morning', 'afternoon'];
export const SERVICE_KINDS = ['form', 'link'];
export const SERVICE_TOPICS = [
  'general',
  'food',
  'it',
  'parking',
  'repairs',
  'visitors',
  'post',
  'travel',
  'wellbeing',
  'security',
];
export const FIELD_TYPES = ['text', 'long_text', 'number', 'choice', 'date', 'yes_no'];
export const REQUEST_STATES = ['open', 'done', 'cancelled'];

/** The states in which a booking holds its space. */
export const HOLDING_STATES = ['booked', 'checked_in'];

/** The most that a site's `maxHours` can be. */
export const LONGEST_BOOKING_HOURS = 24;

export const DEFAULT_POLICY = {
  maxDaysAhead: 14,
  maxHours: 12,
  checkInGraceMin: 30,
  maxActiveBookingsPerUser: 10,
};

export const DEFAULT_PREFERENCE = {
  defaultSiteId: null,
  deskFeatures: [],
  defaultStart: '09:00',
  defaultEnd: '17:00',
  autoCheckIn: false,
  notifyReminders: true,
  notifyChanges: true,
};
