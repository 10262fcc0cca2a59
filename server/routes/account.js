import { preferenceEdit, profileEdit } from '@hereabouts/domain/schemas/account';
import { editPreference, editProfile, getAccount } from '../services/account.js';

export default [
  {
    route: 'GET /me',
    summary: 'The caller, their preference, and their organisation with its sites',
    handle: getAccount,
  },
  {
    route: 'PATCH /me',
    summary: "Change the caller's name",
    body: profileEdit,
    handle: (ctx, { body }) => editProfile(ctx, body),
  },
  {
    route: 'GET /preferences',
    summary: "The caller's preference",
    handle: ({ caller }) => caller.preference,
  },
  {
    route: 'PUT /preferences',
    summary: "Change any fields of the caller's preference",
    body: preferenceEdit,
    handle: (ctx, { body }) => editPreference(ctx, body),
  },
];
