import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isOnline, onConnectionChange, setServerReached } from '../api/connection';
import { probeServer } from '../api/http';

const PROBE_MS = 5000;

/** Tells react-query when the app is in front and online, and looks for the server while offline. */
export function useConnectionWatch(network) {
  useEffect(() => {
    const lookForServer = () => !isOnline() && focusManager.isFocused() && probeServer();
    onlineManager.setEventListener(onConnectionChange);
    const timer = setInterval(lookForServer, PROBE_MS);
    let hasNetwork = true;
    const stopWatching = network.watch((connected) => {
      hasNetwork = connected;
      if (connected) lookForServer();
      else setServerReached(false);
    });
    // A reply can come in just after the network has gone.
    const stopDoubting = onConnectionChange((online) => online && !hasNetwork && probeServer());
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      lookForServer();
    });
    return () => {
      clearInterval(timer);
      stopWatching();
      stopDoubting();
      appState.remove();
    };
  }, [network]);
}
