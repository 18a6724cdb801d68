import type { SecureStorageAdapter } from '../services/adapters';

/** A read can throw after a reinstall, which counts as a missing item. */
export function readSecureItem(storage: SecureStorageAdapter, key: string) {
  return storage.getItem(key).catch(() => null);
}

/** Removes the item if `value` is empty. After a failed write, the value lasts until a restart. */
export function writeSecureItem(storage: SecureStorageAdapter, key: string, value: string | null) {
  return (value ? storage.setItem(key, value) : storage.removeItem(key)).catch(console.warn);
}
