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
    const stopWatching = network.watch((hasNetwork) =>
      hasNetwork ? lookForServer() : setServerReached(false),
    );
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      lookForServer();
    });
    return () => {
      clearInterval(timer);
      stopWatching();
      appState.remove();
    };
  }, [network]);
}
