import type { EnumerableStorage } from '../device/services.ts';

/** `isWritable` keeps a response that arrives after sign-out from restoring erased data. */
export function createPrefixedStorage(storage: EnumerableStorage, prefix: string, isWritable: () => boolean): EnumerableStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem(key, value) {
      if (isWritable()) storage.setItem(prefix + key, value);
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    listKeys: () => storage.listKeys().flatMap((key) => (key.startsWith(prefix) ? [key.slice(prefix.length)] : [])),
  };
}

export function removeKeysWithPrefix(storage: EnumerableStorage, prefix: string): void {
  for (const key of storage.listKeys()) {
    if (key.startsWith(prefix)) storage.removeItem(key);
  }
}
