import { dayPlanEdit, dayPlanRange, onDate } from '@hereabouts/domain/schemas/dayPlans';
import { listDayPlans } from '../services/dayPlans/read.js';
import { editDayPlan } from '../services/dayPlans/set.js';
import { listPlacesLeft } from '../services/dayPlans/places.js';
import { getToday } from '../services/today.js';

export default [
  { route: 'GET /today', summary: 'All that Home shows', handle: getToday },
  {
    route: 'GET /day-plans',
    summary: "The caller's plan for each date of a range",
    query: dayPlanRange,
    handle: (ctx, { query }) => listDayPlans(ctx, query),
  },
  {
    route: 'PUT /day-plans',
    summary: 'Plan one day, and get the plan that now stands',
    body: dayPlanEdit,
    handle: (ctx, { body }) => editDayPlan(ctx, body),
  },
  {
    route: 'GET /places-left',
    summary: 'How many more people each site can take on a date',
    query: onDate,
    handle: (ctx, { query }) => listPlacesLeft(ctx, query),
  },
];
