// A phone can have a network that leads nowhere, and iOS cannot tell. So being offline is either
// having no network, or the last call not reaching the server.
let state = { hasNetwork: true, serverReached: true };
const listeners = new Set();

function update(change) {
  const wasOnline = isOnline();
  state = { ...state, ...change };
  if (isOnline() !== wasOnline) for (const listener of listeners) listener(isOnline());
}

export const isOnline = () => state.hasNetwork && state.serverReached;

export const setHasNetwork = (hasNetwork) => update({ hasNetwork });

export const setServerReached = (serverReached) => update({ serverReached });

export function onConnectionChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
