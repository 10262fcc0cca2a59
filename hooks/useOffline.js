import { useSyncExternalStore } from 'react';
import { isOnline, onConnectionChange } from '../api/connection';

/** True with no network, and while the server cannot be reached. */
export const useOffline = () => !useSyncExternalStore(onConnectionChange, isOnline);
