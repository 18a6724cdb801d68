import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorageAdapter } from '../adapters';

// Readable while the screen is locked during a trip, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain outlives the app, and AsyncStorage does not. A value without its marker is from
 * an earlier installation, and must not sign in whoever holds the phone now.
 */
function getMarkerKey(key: string): string {
  return `secureStorage.${key}`;
}

export const secureStorage: SecureStorageAdapter = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key))) {
      return SecureStore.getItemAsync(key, OPTIONS);
    }
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },

  async setItem(key, value) {
    // Both writes are queued at once, so that a later `removeItem` cannot overtake this value.
    await Promise.all([
      SecureStore.setItemAsync(key, value, OPTIONS),
      AsyncStorage.setItem(getMarkerKey(key), 'true'),
    ]);
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
