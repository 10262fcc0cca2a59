export default [
  { route: 'GET /me' },
  { route: 'PATCH /me', valid: () => ({ body: { name: 'Ana Costa' } }) },
  { route: 'GET /preferences' },
  { route: 'PUT /preferences', valid: ({ london }) => ({ body: { defaultSiteId: london.id } }) },
];
