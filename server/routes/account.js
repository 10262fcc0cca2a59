import { preferenceEdit, profileEdit } from '@hereabouts/domain/schemas/account';
import { byId } from '@hereabouts/domain/schemas/common';
import { FileReply } from '../middleware/serveRoutes.js';
import { editPreference, editProfile, getAccount } from '../services/account.js';
import { identifyKeyOrMember } from '../services/entry/gateKeys.js';
import { IMAGE_REPLY } from '../services/images.js';
import { readPhoto, removePhoto, setPhoto } from '../services/photos.js';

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
    route: 'PUT /me/photo',
    summary: "Set the caller's photo from the bytes of a JPEG, PNG or WebP file",
    upload: '10 MB',
    handle: (ctx, { bytes }) => setPhoto(ctx, bytes),
  },
  {
    route: 'DELETE /me/photo',
    summary: "Remove the caller's photo",
    handle: removePhoto,
  },
  {
    route: 'GET /photos/:id',
    summary: "The photo that a colleague's avatarUrl names; a gate key may fetch it too",
    access: identifyKeyOrMember,
    params: byId,
    handle: async (ctx, { params }) => new FileReply(await readPhoto(ctx, params.id), IMAGE_REPLY),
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
