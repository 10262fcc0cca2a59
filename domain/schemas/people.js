import * as z from 'zod';
import { date, id, paging, text } from './common.js';

export const MAX_SEARCH = 100;
export const MAX_FAVOURITES = 200;

export const weekFrom = z.object({ from: date.optional() });

export const peopleSearch = weekFrom
  .extend({
    q: text(MAX_SEARCH).optional(),
    scope: z.enum(['favourites', 'team'], 'Choose favourites or team.').optional(),
    siteId: id.optional(),
    date: date.optional(),
    ...paging(),
  })
  .refine((search) => !search.siteId || search.date, { path: ['date'], error: 'Choose a date.' });

export const byUserId = z.object({ userId: id });
