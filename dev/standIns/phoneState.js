import { useSyncExternalStore } from 'react';

const KEY = 'dev.phone';
const listeners = new Set();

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
  for (const listener of listeners) listener(state, before);
}

export function onPhoneChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const usePhoneState = () => useSyncExternalStore(onPhoneChange, phoneState);
