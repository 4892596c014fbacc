import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';

/** Starts listening, and returns the way to stop. */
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
