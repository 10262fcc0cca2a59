import { describeApi } from '../services/openApi.js';

let document;

export default [
  {
    route: 'GET /openapi.json',
    summary: 'This API, as an OpenAPI document',
    access: 'public',
    // The list holds this route too, so it is only complete once this file has loaded.
    handle: async () => (document ??= describeApi((await import('./index.js')).routes)),
  },
];
