import DataLoader from 'dataloader';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';

type Loader = DataLoader<DocumentReference, DocumentSnapshot>;

const loaders = new WeakMap<Firestore, Loader>();

function loaderOf(db: Firestore): Loader {
  const loader: Loader =
    loaders.get(db) ??
    new DataLoader(references => db.getAll(...references), {
      cache: false,
      maxBatchSize: 300,
      batchScheduleFn: setImmediate,
    });
  loaders.set(db, loader);
  return loader;
}

/** Reads that start together share one round trip. Nothing is cached, so each is as fresh as a `get`. */
export const readDocument = <Shape extends DocumentData>(
  reference: DocumentReference<Shape, Shape>,
) =>
  loaderOf(reference.firestore).load(reference) as Promise<
    DocumentSnapshot<Shape, Shape>
  >;
