import {
  Timestamp,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type {Position} from '../../../../domain/core/order';
import {SECOND} from '../../../../domain/core/time';
import {serverNow} from '../../core/clock';
import {createMutex} from '../../core/mutex';
import {ONLY_LIST, type Copy} from './copy';

export const FETCHED_AT_ONCE = 50;

/**
 * A write is timed when the server receives it, and may be committed after a later one.
 * So the cursor stays this far behind the latest change, until a later request has looked again.
 */
const SETTLING_TIME = 10 * SECOND;

/** The documents that a copy follows. */
export interface Source<Item> {
  documents: Query;
  itemOf(document: QueryDocumentSnapshot): Item;
  /** Whether this phone's own write has overtaken what the server sent. */
  isLater?(held: Item, item: Item): boolean;
}

export interface Fetching {
  /** What to ask of the server, once or as a listener, and how the copy takes each answer. */
  request(): Promise<{
    changes: Query;
    take(answer: QuerySnapshot): Promise<unknown>;
  }>;
  /** Fetches a page of history, and says whether there is more. */
  fetchOlder(): Promise<boolean>;
}

export const millisOf = (time: Timestamp | undefined): number =>
  Math.floor(time?.toMillis() ?? 0);

/** Asks for what changed since the cursor, and fills in the history newest first. */
export function byCursor<Item extends Position>(
  copy: Copy<Item>,
  {documents, itemOf, isLater}: Source<Item>,
  fields: {changed: string; position: string},
): Fetching {
  const runExclusive = createMutex();
  const isPlacedByServer = fields.position === fields.changed;
  const byChange = query(documents, orderBy(fields.changed, 'desc'));
  const latestIn = ({docs}: QuerySnapshot) =>
    millisOf(docs[0]?.get(fields.changed));

  async function pageAfter(last?: Position) {
    const after = last && [
      isPlacedByServer ? Timestamp.fromMillis(last.at) : last.at,
      last.id,
    ];
    const answer = await getDocsFromServer(
      query(
        documents,
        orderBy(fields.position, 'desc'),
        orderBy(documentId(), 'desc'),
        ...(after ? [startAfter(...after)] : []),
        limit(FETCHED_AT_ONCE),
      ),
    );
    const items = answer.docs.map(itemOf);
    const end = items[FETCHED_AT_ONCE - 1];
    return {answer, items, reached: end ? {id: end.id, at: end.at} : null};
  }

  /** The cursor is taken before the first page, so that nothing falls between them. */
  const begin = () =>
    runExclusive(async () => {
      if (await copy.progress()) {
        return;
      }
      const newest = isPlacedByServer
        ? undefined
        : await getDocsFromServer(query(byChange, limit(1)));
      const {answer, items, reached} = await pageAfter();
      const latest = latestIn(newest ?? answer);
      const cursor = Math.max(0, latest - SETTLING_TIME);
      await copy.startWith(items, {
        cursor,
        latest,
        seenAt: serverNow(),
        reached,
      });
    });

  async function resume() {
    if (!(await copy.progress())) {
      await begin();
    }
    const writer = copy.writer();
    const progress = await copy.progress();
    if (!progress) {
      throw new Error('The copy was erased as it began');
    }
    return {writer, ...progress};
  }

  return {
    async request() {
      const {writer, cursor, latest, seenAt} = await resume();
      const settled =
        Math.abs(serverNow() - seenAt) > SETTLING_TIME ? latest : 0;
      const since = Timestamp.fromMillis(cursor + 1);

      async function take(answer: QuerySnapshot) {
        const changed = answer
          .docChanges()
          .filter(({type}) => type !== 'removed');
        while (changed.length > 0) {
          const some = changed.splice(0, FETCHED_AT_ONCE);
          await writer.put(
            some.map(({doc}) => itemOf(doc)),
            isLater,
          );
        }
        const newest = latestIn(answer);
        if (!answer.metadata.fromCache) {
          await writer.advance(before => ({
            cursor: Math.max(before.cursor, settled, newest - SETTLING_TIME),
            ...(newest > before.latest && {
              latest: newest,
              seenAt: serverNow(),
            }),
          }));
        }
      }
      return {
        changes: query(byChange, where(fields.changed, '>=', since)),
        take,
      };
    },

    async fetchOlder() {
      const {writer} = await resume();
      return runExclusive(async () => {
        const last = (await copy.progress())?.reached;
        if (!last) {
          return last === undefined;
        }
        const {items, reached} = await pageAfter(last);
        // Whatever the copy holds already is kept current by the cursor.
        await writer.put(items, () => true);
        await writer.advance(() => ({reached}));
        return reached !== null;
      });
    },
  };
}

/** Asks for every document each time, so one that is deleted need leave no mark. For a list of one. */
export function whole<Item extends Position>(
  copy: Copy<Item>,
  {documents, itemOf, isLater}: Source<Item>,
  deletionOf: (item: Item) => Item,
): Fetching {
  return {
    async request() {
      let {items: before} = await copy.read(ONLY_LIST, Infinity);
      const writer = copy.writer();

      async function take({docs, metadata}: QuerySnapshot) {
        if (!metadata.fromCache) {
          const gone = before.filter(
            ({id}) => !docs.some(doc => doc.id === id),
          );
          before = docs.map(itemOf);
          await writer.put([...before, ...gone.map(deletionOf)], isLater);
          await writer.advance(() => ({reached: null}));
        }
      }
      return {changes: documents, take};
    },
    fetchOlder: async () => false,
  };
}
