import {
  collection,
  query,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type {Side} from '../../../domain/booking/booking';
import type {Thread} from '../../../domain/messages/thread';
import {perVault} from '../sealing/vault';
import {ONLY_LIST, openCopy} from '../sealing/sync/copy';
import {openFeed} from '../sealing/sync/feed';
import {byCursor, millisOf} from '../sealing/sync/fetching';
import {openView} from '../sealing/sync/view';

export type KeptThread = Thread & {at: number; changedAt: number};

export const keptThread = (thread: Thread, changedAt: number): KeptThread => ({
  ...thread,
  at: thread.createdAt,
  changedAt,
});

const threadIn = (document: QueryDocumentSnapshot) =>
  keptThread(
    {...(document.data() as Thread), id: document.id},
    millisOf(document.get('changedAt')),
  );

/** All the account's threads, from the phone's copy. They are followed for as long as the vault is open. */
export const threadsOf = perVault(
  ({db, userId, rows, online, keyring, isOpen}, side: Side) => {
    const copy = openCopy<KeptThread>(rows, {folder: 'threads'});
    const documents = query(
      collection(db, 'threads'),
      where(`${side}Id`, '==', userId),
    );
    const feed = openFeed(
      copy,
      byCursor(
        copy,
        {documents, itemOf: threadIn},
        {changed: 'changedAt', position: 'createdAt'},
      ),
      {online},
    );
    const view = openView(feed, {
      list: ONLY_LIST,
      pageSize: Infinity,
      open: async threads => threads,
    });

    const stop = view.start();
    isOpen.watch(open => open || stop());
    // A key that the keychain gives late opens the copy.
    keyring.state.watch(() => view.state.get().items || view.refresh());
    return {...view, feed};
  },
);
