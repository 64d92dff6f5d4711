import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

// Hermes has no Web Crypto, which uuid draws on.
if (!globalThis.crypto?.getRandomValues) Object.assign(globalThis, { crypto: { getRandomValues } });

/** A record's id, made on the device so that a record created offline can be referred to at once. */
export const newId = (): string => v7();
