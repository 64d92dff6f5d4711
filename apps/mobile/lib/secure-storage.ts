import * as SecureStore from 'expo-secure-store';

// Readable after the first unlock, so that a launch in the background does not look signed out.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values in the keychain or keystore. Reads are synchronous, so the first screen is the right one. */
export const secureStorage = {
  getItem: (key: string): string | null => SecureStore.getItem(key, options),
  setItem: (key: string, value: string): void => SecureStore.setItem(key, value, options),
  removeItem: (key: string): void => void SecureStore.deleteItemAsync(key, options),
  /** Calls back when another tab of the web build changes the value. A phone runs one copy of the app. */
  watch: (_key: string, _onChange: () => void): void => undefined,
};
