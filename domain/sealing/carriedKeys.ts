import {base64} from '@scure/base';
import {seal, unseal} from './envelope';
import type {AccountKey} from './keys';

/** `carriedKeys/{userId}`: earlier secrets, each sealed with a later key, so that one code opens everything. */
export interface CarriedKeys {
  keys: string[];
}

interface KeyHistory {
  userId: string;
  published: string[];
  carried: string[];
}

const placeOf = (userId: string) => ({
  path: `carriedKeys/${userId}`,
  senderId: userId,
});

/** Exactly 32 bytes, in base64. */
const isSecret = (value: unknown): value is string =>
  typeof value === 'string' &&
  /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/.test(value);

export const carryKey = (
  userId: string,
  earlier: AccountKey,
  later: AccountKey,
): string => seal(later, placeOf(userId), base64.encode(earlier.secret));

/** Every key that these lead to. Each step goes back in time, so a leaked old code cannot plant a newer key on a phone. */
export async function keysCarriedBy(
  keys: AccountKey[],
  {userId, published, carried}: KeyHistory,
  keyOf: (secret: string) => Promise<AccountKey>,
): Promise<AccountKey[]> {
  const found = new Map<string, AccountKey>();

  async function follow(later: AccountKey) {
    const before = published.slice(
      0,
      Math.max(0, published.indexOf(later.publicKey)),
    );
    for (const envelope of carried) {
      const secret = unseal([later], placeOf(userId), envelope);
      const key = isSecret(secret) && (await keyOf(secret));
      if (key && before.includes(key.publicKey) && !found.has(key.id)) {
        found.set(key.id, key);
        await follow(key);
      }
    }
  }

  for (const key of keys) {
    await follow(key);
  }
  return [...found.values()];
}
