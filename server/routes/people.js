import { byId } from '@hereabouts/domain/schemas/common';
import { byUserId, peopleSearch, weekFrom } from '@hereabouts/domain/schemas/people';
import { countTeamHeads, getColleague, searchPeople } from '../services/people/directory.js';
import { addFavourite, removeFavourite } from '../services/people/favourites.js';

export default [
  {
    route: 'GET /people',
    summary: 'Colleagues with their days: by name, favourites, the team, or who is in on a date',
    query: peopleSearch,
    handle: (ctx, { query }) => searchPeople(ctx, query),
  },
  {
    route: 'GET /people/:id',
    summary: "One colleague's week",
    params: byId,
    query: weekFrom,
    handle: (ctx, { params, query }) => getColleague(ctx, params.id, query),
  },
  {
    route: 'GET /team/head-counts',
    summary: "How many of the caller's team are in, remote and off on each day of a week",
    access: 'lead',
    query: weekFrom,
    handle: (ctx, { query }) => countTeamHeads(ctx, query),
  },
  {
    route: 'PUT /favourites/:userId',
    summary: 'Make a colleague a favourite',
    params: byUserId,
    handle: (ctx, { params }) => addFavourite(ctx, params.userId),
  },
  {
    route: 'DELETE /favourites/:userId',
    summary: 'Remove a favourite',
    params: byUserId,
    handle: (ctx, { params }) => removeFavourite(ctx, params.userId),
  },
];
