import type {Item} from './changes';
import {authorFieldOf, sealedCollection, type SealedName} from './collections';
import {keyIdIn, unseal} from './envelope';
import type {SealingKey} from './keys';
import {pathOf, type SealedList} from './lists';

/** An item as the phone's copy holds it. */
export interface StoredItem extends Omit<Item, 'content' | 'state' | 'keyId'> {
  /** Whom it is about, where an author has a list for each patient. */
  patientId?: string;
  /** Absent from the mark that a deletion leaves. */
  sealed?: string;
}

/** A sealed document, with the server's time in milliseconds. */
export interface SealedDocument
  extends
    Partial<
      Pick<StoredItem, 'at' | 'revisions' | 'copyOf' | 'lockedAt' | 'sealed'>
    >,
    Partial<Record<ReturnType<typeof authorFieldOf>, string>> {
  id: string;
  sentAt?: number;
}

export function storedItemOf(
  collection: SealedName,
  document: SealedDocument,
): StoredItem {
  const {
    id,
    at,
    sentAt,
    revisions = [id],
    patientId,
    copyOf,
    lockedAt,
    sealed,
  } = document;
  return {
    id,
    at: at ?? sentAt ?? 0,
    authorId: document[authorFieldOf(collection)] ?? '',
    revisions,
    ...(sealedCollection(collection).path === 'patient' && {patientId}),
    ...(copyOf && {copyOf}),
    ...(lockedAt ? {lockedAt} : {}),
    ...(sealed && {sealed}),
  };
}

export function openItem(
  keys: SealingKey[],
  list: SealedList,
  {id, at, authorId, revisions, copyOf, lockedAt, sealed = ''}: StoredItem,
): Item {
  const place = {path: `${pathOf(list)}/${id}`, senderId: authorId};
  const {data} = sealedCollection(list.collection).schema.safeParse(
    unseal(keys, place, sealed),
  );
  const named = keyIdIn(sealed);
  // The key's own id, since a slice of the envelope would keep its whole page in memory.
  const keyId = keys.find(key => key.id === named)?.id ?? named;
  const content = data ?? null;
  return {
    id,
    at,
    authorId,
    revisions,
    copyOf,
    lockedAt,
    keyId,
    content,
    state: 'sent',
  };
}
