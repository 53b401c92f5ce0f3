import type { KeyValueStorage } from "@/services";

export function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getItem: (key) => localStorage.getItem(`${namespace}/${key}`),
    setItem: (key, value) => localStorage.setItem(`${namespace}/${key}`, value),
    removeItem: (key) => localStorage.removeItem(`${namespace}/${key}`),
  };
}
