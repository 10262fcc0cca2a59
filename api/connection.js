import { createNanoEvents } from 'nanoevents';

// A phone can have a network that leads nowhere, and iOS cannot tell. So the app is online when
// it last reached the server, and has not lost its network since.
let online = true;
const events = createNanoEvents();

export const isOnline = () => online;

export function setServerReached(reached) {
  if (reached === online) return;
  online = reached;
  events.emit('change', online);
}

export const onConnectionChange = (listener) => events.on('change', listener);
