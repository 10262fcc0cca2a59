let document;

// Loaded when first asked for: the list of routes holds this one too, and few servers ever need it.
async function describe() {
  const { routes } = await import('./index.js');
  const { describeApi } = await import('../services/openApi/document.js');
  return describeApi(routes);
}

export default [
  {
    route: 'GET /openapi.json',
    summary: 'This API, as an OpenAPI document',
    access: 'public',
    handle: () => (document ??= describe()),
  },
];
