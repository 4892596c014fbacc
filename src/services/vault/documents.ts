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
  targetOf,
  type Change,
  type Item,
} from '../../../domain/sealing/changes';
import {seal, unseal} from '../../../domain/sealing/envelope';
import type {SealingKey} from '../../../domain/sealing/keys';
import {
  CONTENT_SCHEMAS,
  pathOf,
  type OwnList,
  type SealedList,
} from '../../../domain/sealing/lists';
import type {Keyring} from './keyring';
import {currentPairKey} from './pair';

/** A message, or an item that only its author reads. */
export type SealedDocument = {id: string; sealed: string} & (
  {senderId: string; sentAt: Timestamp} | {at: number; revisions: string[]}
);

const ownerFields = (list: OwnList, userId: string) =>
  list.collection === 'clinicalNotes'
    ? {therapistId: userId, patientId: list.patientId}
    : {patientId: userId};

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
          orderBy('at', 'desc'),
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
      : {authorId: userId, at: stored.at, revisions: stored.revisions};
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
): Promise<void> =>
  runTransaction(
    db,
    async transaction => {
      const {list, at, content} = change;
      const read = (id: string) => transaction.get(doc(db, pathOf(list), id));

      if (list.collection === 'messages') {
        const [message, peer] = await Promise.all([
          read(change.id),
          transaction.get(doc(db, 'publicKeys', list.peerId)),
        ]);
        const {ref} = message;
        if (!message.exists()) {
          const key = currentPairKey(keyring, peer.data()?.keys ?? []);
          if (!key) {
            throw new Refusal('peerKeyMissing');
          }
          transaction.set(ref, {
            senderId: userId,
            sentAt: serverTimestamp(),
            sealed: seal(key, {path: ref.path, senderId: userId}, content),
          });
        }
        return;
      }

      const found = await Promise.all(
        [...new Set([change.itemId, change.copyId, change.id])].map(read),
      );
      const target = targetOf(
        change,
        found
          .filter(item => item.exists())
          .map(item => ({id: item.id, revisions: item.get('revisions')})),
      );
      if (!target) {
        return;
      }
      const ref = doc(db, pathOf(list), target.id);
      if (content === null) {
        transaction.delete(ref);
      } else {
        transaction.set(ref, {
          ...ownerFields(list, userId),
          at,
          updatedAt: Date.now(),
          revisions: target.revisions,
          sealed: seal(
            keyring.current(),
            {path: ref.path, senderId: userId},
            content,
          ),
        });
      }
    },
    // The queue does the retrying.
    {maxAttempts: 1},
  );
