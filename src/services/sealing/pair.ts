import {
  pairKeyOf,
  type AccountKey,
  type SealingKey,
} from '../../../domain/sealing/keys';
import type {Keyring} from './keyring';

// The key exchange is the slow step, so each is done once.
const derived = new WeakMap<AccountKey, Map<string, SealingKey | null>>();

function pairKey(mine: AccountKey, theirs: string): SealingKey | null {
  const known = derived.get(mine) ?? new Map<string, SealingKey | null>();
  const key = known.get(theirs) ?? pairKeyOf(mine, theirs);
  derived.set(mine, known.set(theirs, key));
  return key;
}

/** Every key that two people may have used, since either can have started a new one. */
export const allPairKeys = (
  keyring: Keyring,
  peerKeys: string[],
): SealingKey[] =>
  keyring
    .held()
    .flatMap(mine => peerKeys.flatMap(theirs => pairKey(mine, theirs) ?? []));

export const currentPairKey = (
  keyring: Keyring,
  peerKeys: string[],
): SealingKey | null =>
  pairKey(keyring.current(), peerKeys[peerKeys.length - 1] ?? '');
