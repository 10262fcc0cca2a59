export const SERVICE_TABS = [
  { to: 'Services', label: 'All services' },
  { to: 'RequestQueue', label: 'Request queue' },
];
