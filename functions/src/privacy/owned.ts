import {FieldPath, type Firestore, type Query} from 'firebase-admin/firestore';
import type {User} from '../../../domain/account/user';
import {
  decisionOn,
  type CollectionName,
} from '../../../domain/privacy/inventory';
import {collectionNamed} from '../collections';

export type DataOwner = Pick<User, 'id' | 'role'>;

const PAGE_SIZE = 100;

/** One person's documents in a collection, found as the inventory says. */
export function ownedBy(
  db: Firestore,
  {id, role}: DataOwner,
  name: CollectionName,
): Query {
  const all = collectionNamed(db, name);
  const {owner} = decisionOn(name);
  switch (owner) {
    case undefined:
      throw new RangeError(`No document of ${name} is one person's`);
    case 'id':
      return all.where(FieldPath.documentId(), '==', id);
    case 'idPrefix':
      return all
        .where(FieldPath.documentId(), '>=', `${id}_`)
        .where(FieldPath.documentId(), '<', `${id}_\uf8ff`);
    default:
      return all.where(owner === 'party' ? `${role}Id` : owner, '==', id);
  }
}

/** In id order, which needs no composite index. */
export async function pageOf(query: Query, after: string | null) {
  const page = query.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const {docs} = await (after ? page.startAfter(after) : page).get();
  return {docs, next: docs[PAGE_SIZE - 1]?.id ?? null};
}
