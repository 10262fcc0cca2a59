import { Refusal } from '@hereabouts/domain/refusal';
import { and, eq, isNull } from 'drizzle-orm';
import { floors, spaces } from '../../db/schema/workplace.js';

/** The space that carries a scanned label. */
export async function findLabelled({ db, orgId }, qrCode) {
  const [space] = await db
    .select({ id: spaces.id, type: spaces.type, name: spaces.name, siteId: floors.siteId })
    .from(spaces)
    .innerJoin(floors, eq(floors.id, spaces.floorId))
    .where(and(eq(spaces.orgId, orgId), eq(spaces.qrCode, qrCode), isNull(spaces.deletedAt)));
  if (!space) throw new Refusal('unknown_code', "That isn't the code of a desk or room here.");
  return space;
}
