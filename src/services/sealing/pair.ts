import type {SealingKey} from '../../../domain/sealing/keys';
import type {Keyring} from './keyring';

/** Every key that two people may have used, since either can have started a new one. */
export async function allPairKeys(
  keyring: Keyring,
  peerKeys: string[],
): Promise<SealingKey[]> {
  const keys = await Promise.all(
    keyring
      .held()
      .flatMap(mine => peerKeys.map(theirs => keyring.pairKey(mine, theirs))),
  );
  return keys.filter(key => key !== null);
}

export const currentPairKey = async (
  keyring: Keyring,
  peerKeys: string[],
): Promise<SealingKey | null> =>
  keyring.pairKey(keyring.current(), peerKeys[peerKeys.length - 1] ?? '');
