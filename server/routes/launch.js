import { getLaunch } from '../services/launch.js';

export default [
  { route: 'GET /launch', summary: 'All that the app reads when it starts', handle: getLaunch },
];
