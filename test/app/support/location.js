// Stands in for both expo-location and expo-task-manager: a phone's permissions and geofences.
export const locator = {};

export const resetLocator = () =>
  Object.assign(locator, {
    foreground: { granted: true },
    background: { granted: true },
    asked: [],
    regions: null,
  });
resetLocator();

export const GeofencingEventType = { Enter: 1, Exit: 2 };
export const GeofencingRegionState = { Unknown: 0, Inside: 1, Outside: 2 };

/** Wakes the task as the phone would. `way` is "Enter" or "Exit". */
export const cross = (way, identifier, state = way === 'Enter' ? 'Inside' : 'Outside') =>
  locator.task({
    data: {
      eventType: GeofencingEventType[way],
      region: { identifier, state: GeofencingRegionState[state] },
    },
  });

const ask = (kind) => async () => {
  locator.asked.push(kind);
  return locator[kind];
};

export const requestForegroundPermissionsAsync = ask('foreground');
export const requestBackgroundPermissionsAsync = ask('background');
export const getForegroundPermissionsAsync = async () => locator.foreground;
export const getBackgroundPermissionsAsync = async () => locator.background;

export async function startGeofencingAsync(_name, regions) {
  if (regions.length === 0) throw new Error('Regions array cannot be empty');
  locator.regions = regions;
}

export const defineTask = (_name, task) => (locator.task = task);
export const isTaskRegisteredAsync = async () => locator.regions !== null;

export async function unregisterTaskAsync() {
  if (!locator.regions) throw new Error('Task not found');
  locator.regions = null;
}
