import type { secureStorage as onPhones } from './secure-storage';

export const secureStorage: typeof onPhones = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  watch: (key, onChange) => addEventListener('storage', (event) => event.key === key && onChange()),
};
