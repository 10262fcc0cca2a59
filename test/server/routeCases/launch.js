export default [{ route: 'GET /launch' }];
