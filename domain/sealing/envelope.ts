import {gcm} from '@noble/ciphers/aes.js';
import {bytesToUtf8, managedNonce, utf8ToBytes} from '@noble/ciphers/utils.js';
import {base64} from '@scure/base';
import {pack, unpack} from '../core/packing';
import type {SealingKey} from './keys';

const VERSION = '1';

/** Where an envelope is kept and who wrote it. Moved or misattributed, it does not open. */
interface Place {
  path: string;
  senderId: string;
}

const cipherFor = (key: SealingKey, {path, senderId}: Place) =>
  managedNonce(gcm)(
    key.bytes,
    utf8ToBytes(JSON.stringify([VERSION, key.id, path, senderId])),
  );

/** `version.keyId.base64(nonce, ciphertext, tag)` of the content's JSON, which a `block` has packed to that many bytes. */
export function seal(
  key: SealingKey,
  place: Place,
  content: unknown,
  block?: number,
): string {
  const plain = block
    ? pack(content, block)
    : utf8ToBytes(JSON.stringify(content));
  const body = base64.encode(cipherFor(key, place).encrypt(plain));
  return [VERSION, key.id, body].join('.');
}

export const keyIdIn = (envelope: string): string | undefined =>
  envelope.split('.')[1];

/** The content, or null when the envelope is damaged, too new or for another key. */
export function unseal(
  keys: SealingKey[],
  place: Place,
  envelope: string,
): unknown {
  const [version, keyId, body = ''] = envelope.split('.');
  const key = keys.find(({id}) => id === keyId);
  if (version !== VERSION || !key) {
    return null;
  }
  try {
    return JSON.parse(
      bytesToUtf8(unpack(cipherFor(key, place).decrypt(base64.decode(body)))),
    );
  } catch {
    return null;
  }
}
