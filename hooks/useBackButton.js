import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button from the navigator, for as long as the caller is mounted. */
export function useBackButton(onPress) {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    }).remove;
  }, []);
}
