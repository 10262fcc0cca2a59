import { byId } from '@hereabouts/domain/schemas/common';
import { teamEdit, teamFields, teamsTableQuery } from '@hereabouts/domain/schemas/roster';
import {
  addTeam,
  deleteTeam,
  editTeam,
  getTeam,
  listTeams,
} from '../../services/admin/people/teams.js';

export default [
  {
    route: 'GET /admin/teams',
    summary: 'Search, sort and page the teams',
    query: teamsTableQuery,
    handle: (ctx, { query }) => listTeams(ctx, query),
  },
  {
    route: 'POST /admin/teams',
    summary: 'Add a team',
    body: teamFields,
    handle: (ctx, { body }) => addTeam(ctx, body),
  },
  {
    route: 'GET /admin/teams/:id',
    summary: 'One team',
    params: byId,
    handle: (ctx, { params }) => getTeam(ctx, params.id),
  },
  {
    route: 'PATCH /admin/teams/:id',
    summary: "Change a team's name or lead",
    params: byId,
    body: teamEdit,
    handle: (ctx, { params, body }) => editTeam(ctx, params.id, body),
  },
  {
    route: 'DELETE /admin/teams/:id',
    summary: 'Delete a team. Its people stay',
    params: byId,
    handle: (ctx, { params }) => deleteTeam(ctx, params.id),
  },
].map((route) => ({ ...route, access: 'admin' }));
