import { REQUEST_STATES, SERVICE_KINDS, SERVICE_TOPICS } from '@hereabouts/domain/model';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from '../columns.js';
import { organisations } from './organisations.js';
import { users } from './people.js';

export const serviceKind = pgEnum('service_kind', SERVICE_KINDS);
export const serviceTopic = pgEnum('service_topic', SERVICE_TOPICS);
export const requestState = pgEnum('request_state', REQUEST_STATES);

export const services = pgTable(
  'services',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id),
    name: text().notNull(),
    description: text(),
    topic: serviceTopic().notNull().default('general'),
    kind: serviceKind().notNull().default('form'),
    url: text(),
    fields: jsonb().notNull().default([]),
    // The address that is mailed each request.
    mailTo: text(),
    // A removed service keeps its row, so that its requests stay.
    active: boolean().notNull().default(true),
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
    orgId: belongsTo(() => organisations.id),
    serviceId: belongsTo(() => services.id),
    userId: belongsTo(() => users.id),
    // The questions as they were asked, since the service's form can change.
    fields: jsonb().notNull(),
    payload: jsonb().notNull(),
    state: requestState().notNull().default('open'),
    // What the admin who closed it wrote to the requester.
    reply: text(),
    createdAt: instant().notNull(),
    // When its mail is next tried. Empty once the mail server has taken it.
    mailDueAt: instant(),
  },
  (table) => [
    index('service_requests_user').on(table.userId, table.createdAt),
    index('service_requests_service').on(table.serviceId, table.state),
    index('service_requests_queue').on(table.orgId, table.state, table.createdAt),
    index('service_requests_mail')
      .on(table.mailDueAt)
      .where(sql`${table.mailDueAt} is not null`),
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
