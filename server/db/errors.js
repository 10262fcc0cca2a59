import { justTaken } from '@hereabouts/domain/bookingRules';
import { Refusal } from '@hereabouts/domain/refusal';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const databaseUnavailable = () =>
  new Refusal('database_unavailable', "We can't reach the database. Try again in a moment.", {
    status: 503,
  });

export const isDeadlock = (error) => ['40P01', '40001'].includes(error.cause?.code);

export const isLockTimeout = (error) => error.cause?.code === '55P03';

// A lost or refused connection, a lack of resources, a shutdown, or a standby during a failover.
const PASSING_TROUBLE = /^(08|25006|25P03|28|3D|40|53|55|57|58)/;

/** The refusal that a failed query stands for, or nothing when the fault is ours. */
export function refusalForQuery(error) {
  if (!(error instanceof DrizzleQueryError)) return null;
  // Without an answer from PostgreSQL, it was the connection that failed.
  if (!(error.cause instanceof pg.DatabaseError)) return databaseUnavailable();
  const { code, constraint } = error.cause;
  if (constraint === 'bookings_no_overlap') return justTaken();
  if (code === '23505') return new Refusal('duplicate', 'That already exists.');
  if (code === '23503') {
    return new Refusal('changed_meanwhile', 'Something this depends on has changed. Try again.');
  }
  if (code.startsWith('22')) {
    return new Refusal('invalid', "That holds a value that can't be stored.", {
      status: 400,
      fields: {},
    });
  }
  return PASSING_TROUBLE.test(code) ? databaseUnavailable() : null;
}

/** Drizzle's message, and PostgreSQL's detail, hold the query's values: neither may be logged. */
export function loggable(error) {
  const { name, code, stack } = error instanceof DrizzleQueryError ? error.cause : error;
  return { name, code, stack, query: error.query };
}
