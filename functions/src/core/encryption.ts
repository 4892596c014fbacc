import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import {ENCRYPTED_FIELDS} from './encryptedFields';
import type {Settings} from './settings';

const VERSION = 1;
const NONCE_END = 1 + 12;
const TAG_END = NONCE_END + 16;

type Keyed = Pick<Settings, 'SERVER_KEY'>;

/**
 * AES-256-GCM under the server's first key, as `version | nonce | tag | ciphertext`.
 * The document's path is authenticated, so the bytes open nowhere else.
 */
export function encrypt(settings: Keyed, path: string, plain: Buffer): Buffer {
  const collection = path.split('/').at(-2) ?? path;
  if (!ENCRYPTED_FIELDS[collection]) {
    throw new RangeError(`Add ${collection} to ENCRYPTED_FIELDS`);
  }
  const key = Buffer.from(settings.SERVER_KEY[0], 'base64');
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(
    Buffer.from(path),
  );
  const body = Buffer.concat([cipher.update(plain), cipher.final()]);
  return Buffer.concat([Buffer.of(VERSION), nonce, cipher.getAuthTag(), body]);
}

/** Null unless these bytes were encrypted with this key, for this path. */
export function decryptWith(
  key: string,
  path: string,
  stored: Buffer,
): Buffer | null {
  if (stored[0] !== VERSION || stored.length < TAG_END) {
    return null;
  }
  const decipher = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(key, 'base64'),
    stored.subarray(1, NONCE_END),
    {authTagLength: 16},
  )
    .setAAD(Buffer.from(path))
    .setAuthTag(stored.subarray(NONCE_END, TAG_END));
  const plain = decipher.update(stored.subarray(TAG_END));
  try {
    return Buffer.concat([plain, decipher.final()]);
  } catch {
    return null;
  }
}

export function decrypt(settings: Keyed, path: string, stored: Buffer): Buffer {
  for (const key of settings.SERVER_KEY) {
    const plain = decryptWith(key, path, stored);
    if (plain) {
      return plain;
    }
  }
  throw Object.assign(new Error(`No key in SERVER_KEY opens ${path}`), {
    code: 'undecryptable',
  });
}
