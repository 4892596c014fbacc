import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
} from 'firebase/firestore';
import {v4 as uuid} from 'uuid';
import {
  withChanges,
  type Change,
  type Item,
} from '../../../domain/sealing/changes';
import {
  isPairList,
  nameOf,
  type ContentOf,
  type OwnList,
  type SealedList,
} from '../../../domain/sealing/lists';
import type {StoredItem} from '../../../domain/sealing/storedItem';
import type {Services} from '../core/services';
import {FETCHED_AT_ONCE} from './sync/fetching';
import {openView} from './sync/view';
import {documentsOf, fieldsOf, itemIn} from './documents';
import {listNameOf} from './feeds';
import {openItems} from './openItems';
import {allPairKeys} from './pair';
import {watchPeerKeys} from './peers';
import {vaultOf, type Vault} from './vault';

export const changesTo = (list: SealedList, changes: Change[]): Change[] =>
  changes.filter(change => nameOf(change.list) === nameOf(list));

/** A list's newest items from the phone's copy, opened again whenever either person gains a key. */
export function openListView(
  services: Services,
  {keyring, feedOf}: Vault,
  list: SealedList,
  pageSize: number,
  listens = true,
) {
  let peerKeys: string[] | undefined;
  const view = openView(feedOf(list), {
    listens,
    list: listNameOf(list),
    pageSize,
    async open(stored) {
      // An empty list needs no key, so a withdrawn copy never waits for one.
      const keys =
        isPairList(list) && stored.length > 0
          ? peerKeys && (await allPairKeys(keyring, peerKeys))
          : keyring.held();
      return keys && openItems(keys, list, stored);
    },
  });

  const countKeys = () => `${keyring.held().length}/${peerKeys?.length}`;
  let openedWith = countKeys();
  function reopenWithNewKeys() {
    if (openedWith !== countKeys()) {
      openedWith = countKeys();
      view.reopen();
    }
  }

  function start() {
    const stops = [keyring.state.watch(reopenWithNewKeys)];
    if (isPairList(list)) {
      const takeKeys = (keys: string[] = []) => {
        peerKeys = keys;
        reopenWithNewKeys();
      };
      stops.push(
        watchPeerKeys(services, list.peerId)(
          found => takeKeys(found?.keys),
          // Whoever is signed in may read them, so this is a sign-out.
          () => {},
        ),
      );
    }
    stops.push(view.start());
    return () => stops.forEach(stop => stop());
  }

  return {...view, start};
}

/** One item as the phone has it, queued changes included. It asks the server nothing. */
export async function readItem(vault: Vault, list: OwnList, id: string) {
  const changes = changesTo(list, vault.queue.changes.get());
  const {copy} = vault.feedOf(list);
  // A queued edit becomes a second version only beside the item that it was made from.
  const originals = changes.filter(({copyId}) => copyId === id);
  const stored = await Promise.all(
    [...new Set([id, ...originals.map(({itemId}) => itemId)])].map(one =>
      copy.find(listNameOf(list), one),
    ),
  );
  const items = await openItems(
    vault.keyring.held(),
    list,
    stored.flatMap(item => item ?? []),
  );
  return (
    withChanges(items, changes, vault.userId).find(item => item.id === id) ??
    null
  );
}

/** What the phone's copy has of a list after a time, newest first. */
export async function readKeptAfter(
  {feedOf}: Vault,
  list: SealedList,
  time: number,
): Promise<StoredItem[]> {
  const {copy} = feedOf(list);
  const found: StoredItem[] = [];
  let last: StoredItem | undefined;
  do {
    const {items} = await copy.read(listNameOf(list), FETCHED_AT_ONCE, last);
    found.push(...items.filter(({at}) => at > time));
    last = items[FETCHED_AT_ONCE - 1];
  } while (last && last.at > time);
  return found;
}

/** A list's items after a time, newest first and with none missing. It brings the copy up to date first, so it needs a connection. */
export async function readStoredAfter(
  vault: Vault,
  list: SealedList,
  time: number,
): Promise<StoredItem[]> {
  const {copy, pull, fetchOlder} = vault.feedOf(list);
  await pull();
  const restarts = copy.restarts.get();
  while (((await copy.progress())?.reached?.at ?? time) > time) {
    await fetchOlder();
  }
  const found = await readKeptAfter(vault, list, time);
  if (copy.restarts.get() !== restarts) {
    throw new Error('The copy started again while it was read');
  }
  return found;
}

/** Every item of a list, newest first, with what is still queued. It needs a connection. */
export async function readWholeList<List extends OwnList>(
  services: Services,
  list: List,
) {
  const vault = vaultOf(services);
  const changes = changesTo(list, vault.queue.changes.get());
  const stored = await readStoredAfter(vault, list, -Infinity);
  const items = await openItems(vault.keyring.held(), list, stored);
  return withChanges(items, changes, vault.userId) as Item<ContentOf<List>>[];
}

/** Deletes all that the account has in a list's collection, from the queue, the server and every phone. It needs a connection. */
export async function clearList(
  services: Services,
  list: OwnList,
): Promise<void> {
  const {db, userId, queue, feedOf} = vaultOf(services);
  const feed = feedOf(list);
  // A deletion's mark has no `at`, and so drops out.
  const left = query(documentsOf(db, userId, list), orderBy('at', 'desc'));
  const nextPage = () => getDocsFromServer(query(left, limit(FETCHED_AT_ONCE)));
  // Offline this throws, before anything has been dropped.
  await nextPage();
  await queue.discardList(list);
  for (let page = await nextPage(); !page.empty; page = await nextPage()) {
    const marks = page.docs.map(document => {
      const item = itemIn(list, document);
      const revisions = [...item.revisions.slice(-1), uuid()];
      return {ref: document.ref, mark: {...item, revisions, sealed: undefined}};
    });
    await runTransaction(db, async transaction =>
      marks.forEach(({ref, mark}) =>
        transaction.set(ref, fieldsOf(list, userId, mark)),
      ),
    );
    await feed.copy.writer().put(marks.map(({mark}) => mark));
  }
}
