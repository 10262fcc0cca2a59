import { TUESDAY } from '../../support/dates.js';

const aboutBen = ({ ben }) => ({ params: { userId: ben.id } });

export default [
  { route: 'GET /people', valid: () => ({ query: { date: TUESDAY } }) },
  { route: 'GET /people/:id', valid: ({ cleo }) => ({ params: { id: cleo.id } }) },
  { route: 'GET /team/head-counts', needs: 'lead' },
  { route: 'PUT /favourites/:userId', valid: aboutBen },
  { route: 'DELETE /favourites/:userId', valid: aboutBen },
];
