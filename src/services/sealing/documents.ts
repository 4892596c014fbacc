import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type Firestore,
  type Timestamp,
} from 'firebase/firestore';
import {Refusal} from '../../../domain/refusal';
import {
  placesOf,
  targetOf,
  type Change,
  type Item,
} from '../../../domain/sealing/changes';
import {keyIdIn, seal, unseal} from '../../../domain/sealing/envelope';
import type {SealingKey} from '../../../domain/sealing/keys';
import {
  CONTENT_SCHEMAS,
  isShared,
  ownerFields,
  pathOf,
  type SealedList,
} from '../../../domain/sealing/lists';
import type {Keyring} from './keyring';
import {currentPairKey} from './pair';
import {serverNow} from '../core/clock';

/** A message, or an item that its author can change. */
export type SealedDocument = {id: string; sealed: string} & (
  {senderId: string; sentAt: Timestamp} | {at: number; revisions: string[]}
);

export const newestOf = (
  db: Firestore,
  userId: string,
  list: SealedList,
  count: number,
) =>
  query(
    collection(db, pathOf(list)),
    ...(list.collection === 'messages'
      ? [orderBy('sentAt', 'desc')]
      : [
          ...Object.entries(ownerFields(list, userId)).map(([field, id]) =>
            where(field, '==', id),
          ),
          ...(isShared(list) ? [] : [orderBy('at', 'desc')]),
        ]),
    limit(count),
  );

export function openDocument(
  keys: SealingKey[],
  userId: string,
  list: SealedList,
  stored: SealedDocument,
): Item {
  const {id, sealed} = stored;
  const facts =
    'senderId' in stored
      ? {
          authorId: stored.senderId,
          at: Math.floor(stored.sentAt.toMillis()),
          revisions: [id],
        }
      : {
          authorId: isShared(list) ? list.patientId : userId,
          at: stored.at,
          revisions: stored.revisions,
          keyId: keyIdIn(sealed),
        };
  const place = {path: `${pathOf(list)}/${id}`, senderId: facts.authorId};
  const {data} = CONTENT_SCHEMAS[list.collection].safeParse(
    unseal(keys, place, sealed),
  );
  return {id, ...facts, content: data ?? null, state: 'sent'};
}

/** A transaction, because it fails when offline where a plain write would wait in the SDK's memory. */
export const writeChange = (
  db: Firestore,
  keyring: Keyring,
  userId: string,
  change: Change,
  throwIfWithdrawn?: () => void,
): Promise<void> =>
  runTransaction(
    db,
    async transaction => {
      const {list, at, content} = change;
      const read = (id: string) => transaction.get(doc(db, pathOf(list), id));
      const [peer, ...found] = await Promise.all([
        'peerId' in list && transaction.get(doc(db, 'publicKeys', list.peerId)),
        ...placesOf(change).map(read),
      ]);
      const key = peer
        ? await currentPairKey(keyring, peer.data()?.keys ?? [])
        : keyring.current();
      throwIfWithdrawn?.();
      const sealedAt = ({path}: {path: string}) => {
        if (!key) {
          throw new Refusal('peerKeyMissing');
        }
        return seal(key, {path, senderId: userId}, content);
      };

      const target = targetOf(
        change,
        found
          .filter(item => item.exists())
          // A message is never revised.
          .map(item => ({
            id: item.id,
            revisions: item.get('revisions') ?? [item.id],
          })),
      );
      if (!target) {
        return;
      }
      const ref = doc(db, pathOf(list), target.id);
      if (content === null) {
        transaction.delete(ref);
      } else if (list.collection === 'messages') {
        transaction.set(ref, {
          senderId: userId,
          sentAt: serverTimestamp(),
          sealed: sealedAt(ref),
        });
      } else {
        transaction.set(ref, {
          ...ownerFields(list, userId),
          at,
          updatedAt: serverNow(),
          revisions: target.revisions,
          sealed: sealedAt(ref),
        });
      }
    },
    // The queue does the retrying.
    {maxAttempts: 1},
  );
