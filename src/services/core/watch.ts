import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';

/** Starts listening, and returns a function that stops it. */
export type Watch<Value> = (
  onValue: (value: Value) => void,
  onFailure: (failure: unknown) => void,
) => () => void;

/** Until the server has answered, the SDK's empty cache would read as "you have nothing". */
function onceServerAnswers<Snapshot extends {metadata: SnapshotMetadata}>(
  onNext: (snapshot: Snapshot) => void,
) {
  let answered = false;
  return (snapshot: Snapshot) => {
    answered ||= !snapshot.metadata.fromCache;
    if (answered) {
      onNext(snapshot);
    }
  };
}

export const watchDocument =
  <Shape>(reference: DocumentReference): Watch<Shape | null> =>
  (onValue, onFailure) =>
    onSnapshot(
      reference,
      {includeMetadataChanges: true},
      onceServerAnswers(snapshot =>
        onValue((snapshot.data() as Shape | undefined) ?? null),
      ),
      onFailure,
    );

export const watchQuery =
  <Shape>(query: Query): Watch<Shape[]> =>
  (onValue, onFailure) =>
    onSnapshot(
      query,
      {includeMetadataChanges: true},
      onceServerAnswers(({docs}) =>
        onValue(
          docs.map(
            document => ({...document.data(), id: document.id}) as Shape,
          ),
        ),
      ),
      onFailure,
    );

/**
 * Every write of part of a document goes through this, and waits until the SDK has the whole. Were
 * the write acknowledged first, the SDK would drop the server's copy as outdated, and tell listeners,
 * as the server's word, that the document is missing or has only the written fields.
 */
export const onceRead = (
  reference: DocumentReference,
  write: (reference: DocumentReference) => Promise<void>,
): Promise<void> =>
  new Promise((resolve, reject) => {
    const stop = onSnapshot(
      reference,
      {includeMetadataChanges: true},
      snapshot => {
        if (!snapshot.metadata.fromCache || snapshot.exists()) {
          // An executor turns a throw into a rejection, and runs while this listener still holds the document.
          resolve(new Promise(settle => settle(write(reference))));
          stop();
        }
      },
      reject,
    );
  });
