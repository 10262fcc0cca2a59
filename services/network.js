import { addNetworkStateListener } from 'expo-network';

/** The same on a phone and in a browser. A start with no network shows in its first failed call. */
export const network = {
  watch(onChange) {
    const listener = addNetworkStateListener(({ isConnected }) => onChange(isConnected !== false));
    return () => listener.remove();
  },
};
