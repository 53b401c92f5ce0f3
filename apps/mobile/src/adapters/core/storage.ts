import * as SecureStore from "expo-secure-store";
import { createMMKV } from "react-native-mmkv";

import type { KeyValueStorage } from "@/services";

// The default accessibility rejects reads while the phone is locked, which includes an iOS prewarmed launch.
const SECURE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createMmkvStorage(id: string): KeyValueStorage {
  const mmkv = createMMKV({ id });
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
  };
}

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItem(key, SECURE_OPTIONS),
  setItem: (key, value) => SecureStore.setItem(key, value, SECURE_OPTIONS),
  removeItem: (key) => void SecureStore.deleteItemAsync(key, SECURE_OPTIONS),
};
