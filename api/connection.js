// A phone can have a network that leads nowhere, and iOS cannot tell. So the app is online when
// it last reached the server, and has not lost its network since.
let online = true;
const listeners = new Set();

export const isOnline = () => online;

export function setServerReached(reached) {
  if (reached === online) return;
  online = reached;
  for (const listener of listeners) listener(online);
}

export function onConnectionChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
