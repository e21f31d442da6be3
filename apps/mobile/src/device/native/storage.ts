import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { EnumerableStorage, KeyValueStorage } from '../services.ts';

const SECURE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const storage: EnumerableStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => void Storage.removeItemSync(key),
  listKeys: () => Storage.getAllKeysSync(),
};

// The library deletes only asynchronously, which could undo a later write. An empty value stands for a removed one.
export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItem(key, SECURE_OPTIONS) || null,
  setItem: (key, value) => SecureStore.setItem(key, value, SECURE_OPTIONS),
  removeItem: (key) => SecureStore.setItem(key, '', SECURE_OPTIONS),
};
