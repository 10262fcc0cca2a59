import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

const TASK = 'hereabouts.geofences';
const MOST_REGIONS = Platform.OS === 'ios' ? 20 : 100;
// Phones miss smaller circles.
const LEAST_RADIUS_M = 100;

const asRegion = ({ id, lat, lng, geofenceRadiusM }) => ({
  identifier: id,
  latitude: lat,
  longitude: lng,
  radius: Math.max(geofenceRadiusM, LEAST_RADIUS_M),
});

// Geofences never fire on an approximate location.
const isPrecise = ({ granted, android, ios }) =>
  granted && android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced';

// On Android `stopGeofencingAsync` throws once the permission is gone.
async function stop() {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await TaskManager.unregisterTaskAsync(TASK);
}

/** Call this at module scope: an event that finds its task undefined unregisters the task. */
export function defineGeofences(onCrossing) {
  TaskManager.defineTask(TASK, async ({ data, error }) => {
    // iOS reports a lost position as an exit, which would take back an early arrival.
    if (error || data.region.state === Location.GeofencingRegionState.Unknown) return;
    const entered = data.eventType === Location.GeofencingEventType.Enter;
    const stillWanted = await onCrossing({ siteId: data.region.identifier, entered });
    if (!stillWanted) await stop();
  });

  return {
    isPermitted: async () =>
      isPrecise(await Location.getForegroundPermissionsAsync()) &&
      (await Location.getBackgroundPermissionsAsync()).granted,
    requestPermission: async () =>
      isPrecise(await Location.requestForegroundPermissionsAsync()) &&
      (await Location.requestBackgroundPermissionsAsync()).granted,
    watch: (sites) =>
      sites.length === 0
        ? stop()
        : Location.startGeofencingAsync(TASK, sites.slice(0, MOST_REGIONS).map(asRegion)),
    stop,
    openSettings: () => Linking.openSettings(),
  };
}
