import { byId, removal } from '@hereabouts/domain/schemas/common';
import { MAX_PLAN_MB, floorFields, newFloor } from '@hereabouts/domain/schemas/sites';
import {
  newDeskGrid,
  newSpace,
  spacesEdit,
  spacesRemoval,
} from '@hereabouts/domain/schemas/spaces';
import {
  addFloor,
  deleteFloor,
  removeFloorPlan,
  renameFloor,
  setFloorPlan,
} from '../../services/admin/sites/floors.js';
import {
  addDeskGrid,
  addSpace,
  deleteSpaces,
  editSpaces,
  getFloor,
} from '../../services/admin/sites/spaces.js';

const onFloor = (service) => ({
  params: byId,
  handle: (ctx, { params, body, bytes }) => service(ctx, params.id, bytes ?? body),
});

export default [
  {
    route: 'POST /admin/floors',
    summary: 'Add a floor to a site',
    body: newFloor,
    handle: (ctx, { body }) => addFloor(ctx, body),
  },
  {
    route: 'GET /admin/floors/:id',
    summary: "A floor with all its spaces and their labels' codes",
    ...onFloor(getFloor),
  },
  {
    route: 'PATCH /admin/floors/:id',
    summary: 'Rename a floor',
    body: floorFields,
    ...onFloor(renameFloor),
  },
  {
    route: 'DELETE /admin/floors/:id',
    summary: 'Delete a floor with its spaces. Their history stays',
    body: removal,
    ...onFloor(deleteFloor),
  },
  {
    route: 'PUT /admin/floors/:id/plan',
    summary: "Set a floor's plan from a PNG, JPEG or WebP picture",
    upload: `${MAX_PLAN_MB} MB`,
    ...onFloor(setFloorPlan),
  },
  {
    route: 'DELETE /admin/floors/:id/plan',
    summary: 'Go back to the bundled plan',
    ...onFloor(removeFloorPlan),
  },
  {
    route: 'POST /admin/floors/:id/spaces',
    summary: 'Add a desk, room, amenity or team block',
    body: newSpace,
    ...onFloor(addSpace),
  },
  {
    route: 'POST /admin/floors/:id/desk-grids',
    summary: 'Add a numbered grid of desks',
    body: newDeskGrid,
    ...onFloor(addDeskGrid),
  },
  {
    route: 'PATCH /admin/floors/:id/spaces',
    summary: 'Change or move one space or many',
    body: spacesEdit,
    ...onFloor(editSpaces),
  },
  {
    route: 'DELETE /admin/floors/:id/spaces',
    summary: 'Delete spaces. Their history stays',
    body: spacesRemoval,
    ...onFloor(deleteSpaces),
  },
].map((route) => ({ ...route, access: 'admin' }));
