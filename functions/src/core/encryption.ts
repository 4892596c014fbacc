import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import type {Settings} from './settings';

const VERSION = 1;
const NONCE_END = 1 + 12;
const TAG_END = NONCE_END + 16;

type Keyed = Pick<Settings, 'SERVER_KEY'>;

const keyOf = ({SERVER_KEY}: Keyed) => Buffer.from(SERVER_KEY, 'base64');

/**
 * AES-256-GCM under the server's key, as `version | nonce | tag | ciphertext`.
 * The document's path is authenticated, so the bytes open nowhere else.
 */
export function encrypt(settings: Keyed, path: string, plain: Buffer): Buffer {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', keyOf(settings), nonce).setAAD(
    Buffer.from(path),
  );
  const body = Buffer.concat([cipher.update(plain), cipher.final()]);
  return Buffer.concat([Buffer.of(VERSION), nonce, cipher.getAuthTag(), body]);
}

export function decrypt(settings: Keyed, path: string, stored: Buffer): Buffer {
  if (stored[0] !== VERSION) {
    throw new RangeError('Unknown encryption version');
  }
  const decipher = createDecipheriv(
    'aes-256-gcm',
    keyOf(settings),
    stored.subarray(1, NONCE_END),
    {authTagLength: 16},
  )
    .setAAD(Buffer.from(path))
    .setAuthTag(stored.subarray(NONCE_END, TAG_END));
  return Buffer.concat([
    decipher.update(stored.subarray(TAG_END)),
    decipher.final(),
  ]);
}
