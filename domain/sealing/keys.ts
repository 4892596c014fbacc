import {x25519} from '@noble/curves/ed25519.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';

export const SECRET_BYTES = 32;

export interface SealingKey {
  id: string;
  bytes: Uint8Array;
}

/** All that follows from an account's secret. As a sealing key, it is the owner's. */
export interface AccountKey extends SealingKey {
  secret: Uint8Array;
  identity: Uint8Array;
  publicKey: string;
}

/** `publicKeys/{userId}`: every key that the account has had, in base64. The last is in use. */
export interface PublishedKeys {
  keys: string[];
}

export const newSecret = (): Uint8Array => randomBytes(SECRET_BYTES);

const derive = (material: Uint8Array, label: string) =>
  hkdf(sha256, material, undefined, utf8ToBytes(`amaina/1/${label}`), 32);

export const keyIdOf = (publicKey: string): string =>
  bytesToHex(sha256(base64.decode(publicKey)).subarray(0, 8));

/** Seals what is derived from a secret, and is named without the cost of its public key. */
export const derivationKeyOf = (secret: Uint8Array): SealingKey => ({
  id: bytesToHex(derive(secret, 'derived/id').subarray(0, 8)),
  bytes: derive(secret, 'derived'),
});

/** One multiplication on the curve. `x25519.getPublicKey` gives the same bytes, after building a table that costs a dozen. */
export const publicKeyOf = (secret: Uint8Array): string =>
  base64.encode(
    x25519.getSharedSecret(derive(secret, 'identity'), x25519.GuBytes),
  );

export const accountKeyOf = (
  secret: Uint8Array,
  publicKey = publicKeyOf(secret),
): AccountKey => ({
  id: keyIdOf(publicKey),
  bytes: derive(secret, 'owner'),
  secret,
  identity: derive(secret, 'identity'),
  publicKey,
});

/** Both people arrive at the same key. Null when theirs is not a usable public key. */
export function pairKeyOf(mine: AccountKey, theirs: string): SealingKey | null {
  try {
    const id = [mine.id, keyIdOf(theirs)].sort().join('-');
    const shared = x25519.getSharedSecret(mine.identity, base64.decode(theirs));
    return {id, bytes: derive(shared, `pair/${id}`)};
  } catch {
    return null;
  }
}
