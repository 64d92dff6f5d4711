import { newId } from '@/lib/ids';
import type { DocumentRequest } from './document';

// Navigation params must be plain data, so the viewer is given a key to the request and not the request.
const waiting = new Map<string, DocumentRequest>();

export function holdRequest(request: DocumentRequest): string {
  const key = newId();
  waiting.set(key, request);
  return key;
}

/** Undefined after a browser reload, which keeps the address and loses the request. */
export const heldRequest = (key: string) => waiting.get(key);

export const releaseRequest = (key: string) => void waiting.delete(key);
