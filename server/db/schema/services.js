import { REQUEST_STATES, SERVICE_KINDS } from '@hereabouts/domain/model';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from '../columns.js';
import { organisations } from './organisations.js';
import { users } from './people.js';

export const serviceKind = pgEnum('service_kind', SERVICE_KINDS);
export const requestState = pgEnum('request_state', REQUEST_STATES);

export const services = pgTable(
  'services',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id),
    name: text().notNull(),
    kind: serviceKind().notNull().default('form'),
    url: text(),
    fields: jsonb().notNull().default([]),
  },
  (table) => [
    index('services_organisation').on(table.orgId),
    check('services_link', sql`${table.kind} <> 'link' or ${table.url} is not null`),
  ],
);

export const serviceRequests = pgTable(
  'service_requests',
  {
    id: primaryId(),
    serviceId: belongsTo(() => services.id),
    userId: belongsTo(() => users.id),
    payload: jsonb().notNull(),
    state: requestState().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('service_requests_user').on(table.userId, table.createdAt),
    index('service_requests_service').on(table.serviceId, table.state),
  ],
);

export const resources = pgTable(
  'resources',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id),
    title: text().notNull(),
    category: text().notNull().default('General'),
    url: text().notNull(),
  },
  (table) => [index('resources_organisation').on(table.orgId)],
);
