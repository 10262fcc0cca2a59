import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// The default cannot be read while the phone is locked, which is when a geofence fires.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps secure values through a reinstall, but not this mark.
const markOf = (key) => `${key}.writtenHere`;

export const secureStore = {
  async read(key) {
    const value = await SecureStore.getItemAsync(key, OPTIONS);
    return value && (await AsyncStorage.getItem(markOf(key))) ? value : null;
  },
  async write(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(markOf(key), 'yes');
  },
  // iOS does not say when a value could not be deleted. Without its mark, it is never read again.
  remove: (key) =>
    Promise.all([AsyncStorage.removeItem(markOf(key)), SecureStore.deleteItemAsync(key, OPTIONS)]),
};
