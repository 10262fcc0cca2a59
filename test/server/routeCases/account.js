import { ok } from '../../support/client.js';
import { plainPicture } from '../../support/pictures.js';

export default [
  { route: 'GET /me' },
  { route: 'PATCH /me', valid: () => ({ body: { name: 'Ana Costa' } }) },
  { route: 'PUT /me/photo', valid: async () => ({ body: await plainPicture().toBuffer() }) },
  { route: 'DELETE /me/photo' },
  {
    route: 'GET /photos/:id',
    async valid({ ben }) {
      const { avatarUrl } = await ok(ben.put('/me/photo', await plainPicture().toBuffer()));
      return { params: { id: avatarUrl.split('/').at(-1) } };
    },
  },
  { route: 'GET /preferences' },
  { route: 'PUT /preferences', valid: ({ london }) => ({ body: { defaultSiteId: london.id } }) },
];
