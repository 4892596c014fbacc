import {
  getDocsFromServer,
  query,
  startAfter,
  writeBatch,
  type QuerySnapshot,
} from 'firebase/firestore';
import {
  applyChange,
  type Change,
  type Item,
} from '../../../domain/sealing/changes';
import {
  nameOf,
  type ContentOf,
  type OwnList,
  type SealedList,
} from '../../../domain/sealing/lists';
import {threadIdOf} from '../../../domain/messages/thread';
import type {Services} from '../core/services';
import {watchQuery, type Watch} from '../core/watch';
import {whileAllowed} from './threadAccess';
import {newestOf, openDocument, type SealedDocument} from './documents';
import {allPairKeys} from './pair';
import {watchPeerKeys} from './peers';
import {cacheNameOf, vaultOf} from './vault';

const MOST_CACHED = 100;
const BATCH = 100;

export interface Page<Content = unknown> {
  items: Item<Content>[];
  hasMore: boolean;
}

function watchNewest(services: Services, list: SealedList, count: number) {
  const watch = watchQuery<SealedDocument>(
    newestOf(services.backend.db, vaultOf(services).userId, list, count),
  );
  return 'peerId' in list
    ? whileAllowed(
        services,
        'threadId' in list ? list.threadId : threadIdOf(list),
        watch,
      )
    : watch;
}

/** A list's newest items, opened: the device's copy until the server answers, with what is queued on top. */
export const watchSealedList =
  (
    services: Services,
    {list, count}: {list: SealedList; count: number},
  ): Watch<Page> =>
  (onValue, onFailure) => {
    const {userId, keyring, storage, queue, lastSent} = vaultOf(services);
    const opened = new Map<string, Item>();
    let documents: SealedDocument[] | undefined;
    let peerKeys: string[] | undefined;
    let known: Item[] | null | undefined;
    let stopped = false;
    /** What the server has taken and no snapshot has brought back yet. An older snapshot must not undo it. */
    const unechoed: Change[] = [];
    const sentBefore = lastSent.get();

    function addSent(change: Change) {
      const before = known ?? [];
      const after = applyChange(before, change, {
        authorId: userId,
        state: 'sent',
      });
      if (after !== before || !documents) {
        unechoed.push(change);
      }
      known = known === undefined ? known : after;
    }

    function show() {
      const waiting = queue.changes
        .get()
        .filter(change => nameOf(change.list) === nameOf(list));
      if (stopped || known === undefined || (!known && waiting.length === 0)) {
        return;
      }
      const items = waiting.reduce(
        (before, change) =>
          applyChange(before, change, {
            authorId: userId,
            state: change.refused ? 'refused' : 'queued',
          }),
        known ?? [],
      );
      onValue({
        items: items.filter(({state}, at) => at < count || state !== 'sent'),
        hasMore: (known ?? []).length > count || items.length > count,
      });
    }

    let openings = 0;
    async function open() {
      const own = ++openings;
      const keys =
        'peerId' in list
          ? peerKeys && (await allPairKeys(keyring, peerKeys))
          : keyring.held();
      // An empty list needs no key, so a withdrawn copy never waits for one.
      if (own !== openings || !documents || (!keys && documents.length > 0)) {
        return;
      }
      known = documents.map(stored => {
        const before = opened.get(stored.id + stored.sealed);
        const item = before?.content
          ? before
          : openDocument(keys ?? [], userId, list, stored);
        opened.set(stored.id + stored.sealed, item);
        return item;
      });
      unechoed.splice(0).forEach(addSent);
      storage.cache(cacheNameOf(list), known.slice(0, MOST_CACHED));
      show();
    }

    storage.read<Item[]>(cacheNameOf(list)).then(cached => {
      known ??= cached;
      show();
    }, onFailure);

    const stops = [
      keyring.state.watch(open),
      queue.changes.watch(show),
      lastSent.watch(change => {
        if (
          change &&
          change !== sentBefore &&
          nameOf(change.list) === nameOf(list)
        ) {
          addSent(change);
        }
      }),
      watchNewest(
        services,
        list,
        count + 1,
      )(found => {
        documents = found;
        open();
      }, onFailure),
    ];
    if ('peerId' in list) {
      stops.push(
        watchPeerKeys(services, list.peerId)(found => {
          peerKeys = found?.keys ?? [];
          open();
        }, onFailure),
      );
    }
    return () => {
      stopped = true;
      stops.forEach(stop => stop());
    };
  };

/** Every item of a list, newest first, with what is still queued. It needs a connection. */
export async function readWholeList<List extends OwnList>(
  services: Services,
  list: List,
) {
  const {userId, keyring, queue} = vaultOf(services);
  const waiting = queue.changes
    .get()
    .filter(change => nameOf(change.list) === nameOf(list));
  const first = newestOf(services.backend.db, userId, list, BATCH);
  const items: Item[] = [];
  for (let page: typeof first | undefined = first; page;) {
    const {docs}: QuerySnapshot = await getDocsFromServer(page);
    items.push(
      ...docs.map(found =>
        openDocument(keyring.held(), userId, list, {
          ...found.data(),
          id: found.id,
        } as SealedDocument),
      ),
    );
    page = docs[BATCH - 1] && query(first, startAfter(docs[BATCH - 1]));
  }
  return waiting.reduce(
    (before, change) =>
      applyChange(before, change, {authorId: userId, state: 'queued'}),
    items,
  ) as Item<ContentOf<List>>[];
}

/** Deletes a whole list from the queue, the server and the device. It needs a connection. */
export async function clearList(
  services: Services,
  list: OwnList,
): Promise<void> {
  const {db} = services.backend;
  const {userId, queue, storage} = vaultOf(services);
  const nextPage = () => getDocsFromServer(newestOf(db, userId, list, BATCH));
  // Offline this throws, before anything has been dropped.
  await nextPage();
  await queue.discardList(list);
  for (let page = await nextPage(); !page.empty; page = await nextPage()) {
    const batch = writeBatch(db);
    page.forEach(({ref}) => batch.delete(ref));
    await batch.commit();
  }
  await storage.cache(cacheNameOf(list), []);
}
