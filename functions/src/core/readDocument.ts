import DataLoader from 'dataloader';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import {perDatabase} from './perDatabase';

const loaderOf = perDatabase(
  db =>
    new DataLoader<DocumentReference, DocumentSnapshot>(
      references => db.getAll(...references),
      {cache: false, maxBatchSize: 300, batchScheduleFn: setImmediate},
    ),
);

/** Reads that start together share one round trip. Nothing is cached, so each is as fresh as a `get`. */
export const readDocument = <Shape extends DocumentData>(
  reference: DocumentReference<Shape, Shape>,
) =>
  loaderOf(reference.firestore).load(reference) as Promise<
    DocumentSnapshot<Shape, Shape>
  >;
