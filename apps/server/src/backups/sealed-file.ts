import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { type Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { deriveKey } from '../keys';
import { OperatorError } from '../operator-error';

// The stored format: MAGIC, a 12-byte nonce, the content under AES-256-GCM, and the 16-byte tag.
const MAGIC = Buffer.from('FAMSEAL1');
const CIPHER = 'aes-256-gcm';
const HEAD = MAGIC.length + 12;
const TAG = 16;

export async function seal(content: Readable, key: Buffer, file: string): Promise<void> {
  const nonce = randomBytes(HEAD - MAGIC.length);
  const cipher = createCipheriv(CIPHER, deriveKey(key, 'backups'), nonce);
  async function* framed(encrypted: AsyncIterable<Buffer>) {
    yield Buffer.concat([MAGIC, nonce]);
    yield* encrypted;
    yield cipher.getAuthTag();
  }
  await pipeline(content, cipher, framed, createWriteStream(file, { mode: 0o600 }));
}

async function frameOf(file: string) {
  const handle = await open(file);
  try {
    const { size } = await handle.stat();
    const { buffer: head } = await handle.read(Buffer.alloc(HEAD), 0, HEAD, 0);
    if (size <= HEAD + TAG || !head.subarray(0, MAGIC.length).equals(MAGIC))
      throw new OperatorError('The file is damaged, or is not a backup from PostgreSQL.');
    const { buffer: tag } = await handle.read(Buffer.alloc(TAG), 0, TAG, size - TAG);
    return { nonce: head.subarray(MAGIC.length), tag, end: size - TAG - 1 };
  } finally {
    await handle.close();
  }
}

/** The content reaches `destination` before the tag is checked, so call `checkSeal` first. */
export async function unseal(file: string, key: Buffer, destination: Writable): Promise<void> {
  const { nonce, tag, end } = await frameOf(file);
  const decipher = createDecipheriv(CIPHER, deriveKey(key, 'backups'), nonce).setAuthTag(tag);
  await pipeline(createReadStream(file, { start: HEAD, end }), decipher, destination);
}

export async function checkSeal(file: string, key: Buffer): Promise<void> {
  await unseal(file, key, new Writable({ write: (_chunk, _encoding, done) => done() })).catch(
    (error: Error) => {
      // The cipher's failure is the only one with no system error number.
      if (error instanceof OperatorError || 'errno' in error) throw error;
      throw new OperatorError('The backup cannot be read: it was made with another key, or is damaged.');
    },
  );
}
