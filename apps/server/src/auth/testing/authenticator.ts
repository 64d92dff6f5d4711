import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encoded = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];

/** A passkey in software: one P-256 key that answers WebAuthn's two ceremonies. */
export function newAuthenticator(usualOrigin: string) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  let counter = 0;

  const authData = (rpId: string, flags: number) =>
    Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, counter++])]);
  const clientData = (type: string, challenge: string, origin: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const credential = (parts: Record<string, Uint8Array>) => ({
    id: encoded(id),
    rawId: encoded(id),
    type: 'public-key',
    response: Object.fromEntries(Object.entries(parts).map(([name, bytes]) => [name, encoded(bytes)])),
  });

  return {
    create({ rp, challenge }, { origin = usualOrigin } = {}) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const [xBytes, yBytes] = [x, y].map((part) => new Uint8Array(Buffer.from(part!, 'base64url')));
      const coseKey = isoCBOR.encode(
        new Map<number, any>([
          [1, 2],
          [3, -7],
          [-1, 1],
          [-2, xBytes],
          [-3, yBytes],
        ]),
      );
      const data = Buffer.concat([
        authData(rp.id, PRESENT | VERIFIED | HAS_KEY),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        coseKey,
      ]);
      return credential({
        clientDataJSON: clientData('webauthn.create', challenge, origin),
        attestationObject: isoCBOR.encode(
          new Map<string, any>([
            ['fmt', 'none'],
            ['attStmt', new Map()],
            ['authData', new Uint8Array(data)],
          ]),
        ),
      });
    },
    get({ rpId, challenge }, { origin = usualOrigin, verified = true } = {}) {
      const authenticatorData = authData(rpId, verified ? PRESENT | VERIFIED : PRESENT);
      const clientDataJSON = clientData('webauthn.get', challenge, origin);
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, sha256(clientDataJSON)]),
        privateKey,
      );
      return credential({ authenticatorData, clientDataJSON, signature });
    },
  };
}
