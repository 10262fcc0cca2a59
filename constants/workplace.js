export const SERVICE_TOPIC = {
  general: { label: 'General', icon: 'briefcase-outline', tone: 'action' },
  food: { label: 'Food', icon: 'restaurant-outline', tone: 'warning' },
  it: { label: 'IT', icon: 'laptop-outline', tone: 'action' },
  parking: { label: 'Parking', icon: 'car-outline', tone: 'success' },
  repairs: { label: 'Repairs', icon: 'construct-outline', tone: 'accent' },
  visitors: { label: 'Visitors', icon: 'person-add-outline', tone: 'action' },
  post: { label: 'Post', icon: 'cube-outline', tone: 'warning' },
  travel: { label: 'Travel', icon: 'airplane-outline', tone: 'accent' },
  wellbeing: { label: 'Wellbeing', icon: 'heart-outline', tone: 'success' },
  security: { label: 'Security', icon: 'shield-outline', tone: 'danger' },
};

export const REQUEST_STATE = {
  open: { label: 'Open', icon: 'time', tone: 'action' },
  done: { label: 'Done', icon: 'checkmark-circle', tone: 'success' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'neutral' },
};

export const LINK_KIND = {
  web: { verb: 'Open', icon: 'open-outline' },
  mail: { verb: 'E-mail', icon: 'mail-outline' },
  phone: { verb: 'Call', icon: 'call-outline' },
};
