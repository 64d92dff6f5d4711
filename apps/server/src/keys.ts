import { hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { OperatorError } from './operator-error';

export const newKey = () => randomBytes(32);

/** Each use of the key gets a key of its own. The purposes are part of the stored formats. */
export const deriveKey = (key: Buffer, purpose: 'database' | 'backups' | 'codes' | 'check') =>
  Buffer.from(hkdfSync('sha256', key, '', `fixed-assets ${purpose}`, 32));

export function readKey(file: string): Buffer {
  if (!existsSync(file))
    throw new OperatorError(
      `The key file ${file} is missing, and the data cannot be read without it. Put it back, or point FAM_KEY_FILE at it.`,
    );
  const text = readFileSync(file, 'utf8').trim();
  if (!/^[0-9a-f]{64}$/i.test(text))
    throw new OperatorError(`The key file ${file} does not hold a key: 64 hexadecimal digits are expected.`);
  return Buffer.from(text, 'hex');
}

/** The file appears whole or not at all, and where two servers start at once, both use the first one's. */
export function createKeyFile(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const draft = `${file}.${randomUUID()}`;
  writeFileSync(draft, `${newKey().toString('hex')}\n`, { mode: 0o600, flush: true });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}
