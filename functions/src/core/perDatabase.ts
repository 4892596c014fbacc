import type {Firestore} from 'firebase-admin/firestore';

/** Keeps one value for each Firestore client, which the calls that an instance is serving then share. */
export function perDatabase<Value>(
  make: (db: Firestore) => Value,
): (db: Firestore) => Value {
  const values = new WeakMap<Firestore, Value>();
  return db => {
    const value = values.get(db) ?? make(db);
    values.set(db, value);
    return value;
  };
}
