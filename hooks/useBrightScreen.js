import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useDevice } from '../context/DeviceContext';

/** Only while this screen is in front: on iOS the brightness would outlast leaving the app. */
export function useBrightScreen(wanted) {
  const { display } = useDevice();
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const bright = useIsFocused() && appInFront && wanted;
  useEffect(() => (bright ? display?.keepBright() : undefined), [bright, display]);
}
