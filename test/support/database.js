import { randomUUID } from 'node:crypto';
import dotenv from 'dotenv';
import { databaseUrlFrom, withDatabaseName } from '../../dev/database.js';

dotenv.config({ quiet: true });

/** The address of a database that does not exist yet, on the developer's PostgreSQL server. */
export const newDatabaseUrl = () =>
  withDatabaseName(databaseUrlFrom(process.env), `hereabouts_test_${randomUUID().slice(0, 8)}`);
