import { oneAtATime } from '@hereabouts/domain/oneAtATime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetchTodayAs, sendCrossing } from '../api/arrivalsApi';
import { readSignIn } from './storedSignIn';

// The key exists while auto check-in is chosen on this phone, and lists the sites it is inside.
const keyFor = (userId) => `hereabouts.autoCheckIn.${userId}`;

const NO_LONGER_WANTED = ['signed_out', 'auto_check_in_off'];

/** The preference is the account's, but each phone needs its own warning and permission. */
export const isChosenHere = async (userId) => Boolean(await AsyncStorage.getItem(keyFor(userId)));

export const setChosenHere = (userId, chosen) =>
  chosen ? AsyncStorage.setItem(keyFor(userId), '[]') : AsyncStorage.removeItem(keyFor(userId));

/** A phone watches only so many sites, so those with a booking come first, then the favourite. */
export function sitesToWatch({ sites, preference }, bookings) {
  const ids = [
    ...bookings.map(({ siteId }) => siteId),
    preference.defaultSiteId,
    ...sites.map(({ id }) => id),
  ];
  return [...new Set(ids)]
    .map((id) => sites.find((site) => site.id === id))
    .filter((site) => Number.isFinite(site?.lat) && Number.isFinite(site.lng))
    .map(({ id, name, lat, lng, geofenceRadiusM }) => ({ id, name, lat, lng, geofenceRadiusM }));
}

// The server checks these in now or when their window opens, so their reminders would mislead.
async function silenceReminders(caller, siteId, notifier) {
  const { bookings } = await fetchTodayAs(caller);
  const covered = bookings.filter((one) => one.siteId === siteId && one.ownerId === caller.userId);
  for (const { id } of covered) await notifier.forgetBooking(id);
}

async function report({ secureStore, notifier, apiUrl }, crossing) {
  const signIn = await readSignIn(secureStore);
  const inside = signIn && JSON.parse(await AsyncStorage.getItem(keyFor(signIn.userId)));
  if (!inside) return false;
  const { siteId, entered } = crossing;
  // Registering reports an exit from every site that the phone is not in.
  if (!entered && !inside.includes(siteId)) return true;

  const others = inside.filter((id) => id !== siteId);
  const remember = (ids) => AsyncStorage.setItem(keyFor(signIn.userId), JSON.stringify(ids));
  const caller = { ...signIn, apiUrl };
  const send = () => sendCrossing(caller, crossing);
  if (entered) await remember([...others, siteId]);
  await send().catch((error) => (error.status < 500 ? Promise.reject(error) : send()));
  if (!entered && (await isChosenHere(signIn.userId))) await remember(others);
  if (entered && notifier) await silenceReminders(caller, siteId, notifier);
  return true;
}

/**
 * The handler of geofence events, `{ siteId, entered }`. It needs no React tree, keeps events in
 * order and never rejects. It gives false when the geofences should stop.
 */
export function createCrossingReporter(setup) {
  const inTurn = oneAtATime();
  return (crossing) =>
    inTurn(() => report(setup, crossing)).catch((error) => !NO_LONGER_WANTED.includes(error.code));
}
