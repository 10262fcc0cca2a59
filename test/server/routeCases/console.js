export default [{ route: 'GET /admin/activity', needs: 'admin' }];
