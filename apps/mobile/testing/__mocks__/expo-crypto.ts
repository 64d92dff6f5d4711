import { randomBytes, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';
export const getRandomBytes = (count: number) => new Uint8Array(randomBytes(count));
export const getRandomValues = randomFillSync;
