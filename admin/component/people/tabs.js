export const ROSTER_TABS = [
  { to: 'People', label: 'People' },
  { to: 'Teams', label: 'Teams' },
];
