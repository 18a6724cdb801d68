import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

it('returns a value until it is removed', async () => {
  await secureStorage.setItem('token', 'secret');
  expect(await secureStorage.getItem('token')).toBe('secret');

  await secureStorage.removeItem('token');
  expect(await secureStorage.getItem('token')).toBeNull();
});

it('keeps a value readable behind the lock screen, on this phone only', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('deletes a value that the keychain kept from an earlier installation', async () => {
  await secureStorage.setItem('token', 'secret');
  await AsyncStorage.clear();

  expect(await secureStorage.getItem('token')).toBeNull();
  expect(await SecureStore.getItemAsync('token')).toBeNull();
});
