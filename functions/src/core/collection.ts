import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

/** Names a collection and the shape of its documents, once. */
export const defineCollection =
  <Shape extends object>(path: string) =>
  (db: Firestore) =>
    db.collection(path) as CollectionReference<Shape, Shape>;
