import { deviceTokens, phoneReminders } from '../../db/schema/notices.js';

const storeForDevice =
  (table) =>
  async ({ db, caller }, fields) => {
    await db
      .insert(table)
      .values({ tokenHash: caller.tokenHash, userId: caller.id, ...fields })
      .onConflictDoUpdate({ target: table.tokenHash, set: fields });
    return { userId: caller.id, ...fields };
  };

export const storeDeviceToken = storeForDevice(deviceTokens);

export const storeScheduledReminders = storeForDevice(phoneReminders);
