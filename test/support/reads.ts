import {AggregateQuery, Firestore, Query} from 'firebase-admin/firestore';

/** Counts the documents that Firestore would bill while `work` runs, outside transactions. */
export async function countReads(work) {
  const {getAll} = Firestore.prototype;
  const {get} = Query.prototype;
  const {get: aggregate} = AggregateQuery.prototype;
  let reads = 0;
  // A single document's `get` goes through `getAll` too.
  Firestore.prototype.getAll = async function (...references) {
    const documents = await getAll.apply(this, references);
    reads += documents.length;
    return documents;
  };
  Query.prototype.get = async function () {
    const snapshot = await get.call(this);
    reads += Math.max(1, snapshot.size);
    return snapshot;
  };
  // An aggregate costs a read for each thousand entries that it goes through.
  AggregateQuery.prototype.get = async function () {
    const snapshot = await aggregate.call(this);
    const {count = 0} = snapshot.data();
    reads += Math.max(1, Math.ceil(count / 1000));
    return snapshot;
  };
  try {
    return {result: await work(), reads};
  } finally {
    Firestore.prototype.getAll = getAll;
    Query.prototype.get = get;
    AggregateQuery.prototype.get = aggregate;
  }
}
