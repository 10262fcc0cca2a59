import { notFound } from '@hereabouts/domain/refusal';
import { and, eq } from 'drizzle-orm';
import { users } from '../db/schema/people.js';
import { photos } from '../db/schema/photos.js';
import { presentUser } from './account.js';
import { change } from './change.js';
import { fitImage } from './images.js';
import { lockPeople } from './locks.js';
import { markRosterChanged } from './people/cards.js';

const PHOTO_SIZE = { width: 256, height: 256, fit: 'cover' };

// Each photo has a new id, so that an address can be cached for good.
const replacePhoto = (ctx, bytes) =>
  change(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [ctx.caller.id]);
    await tx.db.delete(photos).where(eq(photos.userId, person.id));
    const [photo] = bytes
      ? await tx.db.insert(photos).values({ userId: person.id, bytes }).returning({ id: photos.id })
      : [];
    const avatarUrl = photo ? `/photos/${photo.id}` : null;
    await tx.db.update(users).set({ avatarUrl }).where(eq(users.id, person.id));
    await markRosterChanged(tx);
    return presentUser({ ...person, avatarUrl });
  });

export const setPhoto = async (ctx, upload) =>
  replacePhoto(ctx, (await fitImage(upload, PHOTO_SIZE)).bytes);

export const removePhoto = (ctx) => replacePhoto(ctx, null);

export async function readPhoto({ db, orgId }, id) {
  const [photo] = await db
    .select({ bytes: photos.bytes })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.userId))
    .where(and(eq(photos.id, id), eq(users.orgId, orgId)));
  if (!photo) throw notFound('photo');
  return photo.bytes;
}
