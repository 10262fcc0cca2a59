import { checkHealth } from '../services/health.js';

export default [
  {
    route: 'GET /health',
    summary: 'Whether the server can serve',
    access: 'public',
    handle: checkHealth,
  },
];
