import { createNanoEvents } from 'nanoevents';
import { useSyncExternalStore } from 'react';

const KEY = 'dev.phone';
const events = createNanoEvents();

// Stored, so that a reload with the network off is a cold start with the network off.
let state = {
  offline: false,
  locationDenied: false,
  atSiteId: null,
  watched: [],
  ...JSON.parse(localStorage.getItem(KEY)),
};

/** The world around the pretend phone, which the dev panel sets and the stand-ins follow. */
export const phoneState = () => state;

export function changePhone(change) {
  const before = state;
  state = { ...state, ...change };
  localStorage.setItem(KEY, JSON.stringify(state));
  events.emit('change', state, before);
}

export const onPhoneChange = (listener) => events.on('change', listener);

export const usePhoneState = () => useSyncExternalStore(onPhoneChange, phoneState);
