import {Firestore, Query} from 'firebase-admin/firestore';

/** Counts the documents that Firestore would bill while `work` runs, outside transactions. */
export async function countReads(work) {
  const {getAll} = Firestore.prototype;
  const {get} = Query.prototype;
  const {count} = Query.prototype;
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
  // A count costs a read for each thousand entries that it goes through.
  Query.prototype.count = function () {
    const query = count.call(this);
    const run = query.get.bind(query);
    query.get = async () => {
      const snapshot = await run();
      reads += Math.max(1, Math.ceil(snapshot.data().count / 1000));
      return snapshot;
    };
    return query;
  };
  try {
    return {result: await work(), reads};
  } finally {
    Firestore.prototype.getAll = getAll;
    Query.prototype.get = get;
    Query.prototype.count = count;
  }
}
