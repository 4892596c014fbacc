import {
  collection,
  doc,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import {fileIn} from '../../../domain/core/files/file';
import {Refusal} from '../../../domain/refusal';
import {
  placesOf,
  revisionOf,
  targetOf,
  type Change,
} from '../../../domain/sealing/changes';
import {
  authorFieldOf,
  blockOf,
  locksItem,
  sealedCollection,
  timeFieldOf,
} from '../../../domain/sealing/collections';
import {seal} from '../../../domain/sealing/envelope';
import {
  isPairList,
  isShared,
  ownerFields,
  pathOf,
  type SealedList,
} from '../../../domain/sealing/lists';
import {
  openItem,
  storedItemOf,
  type SealedDocument,
  type StoredItem,
} from '../../../domain/sealing/storedItem';
import {serverNow} from '../core/clock';
import {countUses} from './files/documents';
import {millisOf} from './sync/fetching';
import type {Keyring} from './keyring';
import {currentPairKey} from './pair';
import type {SendResult} from './queue';

/** A pair's list, or all that the account has in the list's collection. */
export function documentsOf(db: Firestore, userId: string, list: SealedList) {
  const own = isPairList(list)
    ? {}
    : {[authorFieldOf(list.collection)]: userId};
  return query(
    collection(db, pathOf(list)),
    ...Object.entries(isShared(list) ? ownerFields(list, userId) : own).map(
      ([field, id]) => where(field, '==', id),
    ),
  );
}

export function itemIn(list: SealedList, document: DocumentSnapshot) {
  const fields = document.data();
  return storedItemOf(list.collection, {
    ...fields,
    id: document.id,
    sentAt: millisOf(fields?.sentAt),
    lockedAt: millisOf(fields?.lockedAt),
  });
}

/** What is stored for an item. With no envelope, it is the mark that tells other phones of a deletion. */
export function fieldsOf(
  list: SealedList,
  userId: string,
  {at, revisions, copyOf, sealed}: Omit<SealedDocument, 'id'>,
) {
  const hasHistory = sealedCollection(list.collection).conflict !== 'immutable';
  return {
    ...ownerFields(list, userId),
    [timeFieldOf(list.collection)]: serverTimestamp(),
    size: sealed?.length ?? 0,
    ...(sealed && {sealed}),
    ...(hasHistory && {revisions}),
    ...(hasHistory && sealed && {at, updatedAt: serverNow()}),
    ...(hasHistory && sealed && copyOf && {copyOf}),
  };
}

/**
 * Gives the items that the change touched, as the server then has them. A transaction, because it
 * fails when offline where a plain write would wait in the SDK's memory.
 */
export const writeChange = (
  db: Firestore,
  keyring: Keyring,
  userId: string,
  change: Change,
  throwIfWithdrawn?: () => void,
): Promise<{outcome: SendResult; items: StoredItem[]}> =>
  runTransaction(
    db,
    async transaction => {
      const {list, at, content} = change;
      const read = (id: string) => transaction.get(doc(db, pathOf(list), id));
      const [peer, ...places] = await Promise.all([
        isPairList(list) && transaction.get(doc(db, 'publicKeys', list.peerId)),
        ...placesOf(change).map(read),
      ]);
      const key = peer
        ? await currentPairKey(keyring, peer.data()?.keys ?? [])
        : keyring.current();
      throwIfWithdrawn?.();

      const found = places
        .filter(place => place.exists())
        .map(place => itemIn(list, place));
      const target = targetOf(change, id => {
        const item = found.find(other => other.id === id);
        return item && {...item, deleted: !item.sealed};
      });
      if (typeof target === 'string') {
        const edited = target === 'outdated' && found[0];
        return {
          outcome: edited ? {editedAs: revisionOf(edited)} : 'sent',
          items: found,
        };
      }
      if (content !== null && !key) {
        throw new Refusal('peerKeyMissing');
      }
      const replaced =
        sealedCollection(list.collection).dropsFiles &&
        found.find(({id}) => id === target.id);
      await countUses(db, transaction, {
        before: fileIn(
          replaced && openItem(keyring.held(), list, replaced).content,
        ),
        after: fileIn(content),
      });
      const ref = doc(db, pathOf(list), target.id);
      const place = {path: ref.path, senderId: userId};
      const sealed =
        key && content !== null
          ? seal(key, place, content, blockOf(list.collection, content))
          : undefined;
      const written = {...ownerFields(list, userId), ...target, at, sealed};
      if (!sealed && isShared(list)) {
        transaction.delete(ref);
      } else {
        transaction.set(ref, {
          ...fieldsOf(list, userId, written),
          ...(locksItem(list.collection, content) && {
            lockedAt: serverTimestamp(),
          }),
        });
      }
      return {
        outcome: 'sent',
        items: [
          ...found.filter(({id}) => id !== target.id),
          storedItemOf(list.collection, written),
        ],
      };
    },
    // The queue does the retrying.
    {maxAttempts: 1},
  );
