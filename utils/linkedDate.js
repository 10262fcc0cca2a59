import { date } from '@hereabouts/domain/schemas/common';

/** A screen's `date` parameter, if it is a real one: it may have come from a link. */
export const linkedDate = (route) => date.safeParse(route.params?.date).data;
