import {collection, doc, runTransaction} from 'firebase/firestore';
import type {Side} from '../../../domain/booking/booking';
import {
  NOTHING_READ,
  addsTo,
  afterReading,
  unreadAt,
  type ReadMarker,
  type Reading,
} from '../../../domain/messages/reading';
import {refusalCodeOf} from '../core/backend';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {watchQuery} from '../core/watch';
import {createWorker} from '../core/worker';
import {withOfflineCache} from '../sealing/offlineCache';
import {perVault, vaultOf, type Vault} from '../sealing/vault';
import {threadsOf} from './threads';

const ROW = 'readings';

const markersOf = ({db}: Vault, threadId: string) =>
  collection(db, 'threads', threadId, 'readMarkers');

export function watchReadMarkers(services: Services, threadId: string) {
  const markers = markersOf(vaultOf(services), threadId);
  return withOfflineCache(
    services,
    markers.path,
    watchQuery<ReadMarker & {id: string}>(markers),
  );
}

const addToMarker = (vault: Vault, reading: Reading) =>
  runTransaction(vault.db, async transaction => {
    const own = doc(markersOf(vault, reading.threadId), vault.userId);
    const stored = (await transaction.get(own)).data() as
      ReadMarker | undefined;
    if (addsTo(stored ?? NOTHING_READ, reading)) {
      transaction.set(own, afterReading(stored ?? NOTHING_READ, reading));
    }
  }).catch(failure => {
    // Whoever has lost access to the thread has no marker to keep.
    if (refusalCodeOf(failure) !== 'notAllowed') {
      throw failure;
    }
  });

/** What was read on this phone. Each reading is kept, also offline, until the server has it and its thread says so. */
export const readingsOf = perVault((vault, side: Side) => {
  const {storage, online, userId} = vault;
  const threads = threadsOf(vault, side).state;
  const readings = observable<(Reading & {sent?: true})[]>([]);

  const isInThread = ({threadId, upTo}: Reading) =>
    threads
      .get()
      .items?.some(
        thread =>
          thread.id === threadId &&
          thread.lastMessageAt >= upTo &&
          (unreadAt(thread, userId) ?? Infinity) > upTo,
      );

  function keep(next: ReturnType<typeof readings.get>) {
    readings.set(next);
    storage.cache(ROW, next);
  }

  function dropDelivered() {
    const left = readings.get().filter(one => !(one.sent && isInThread(one)));
    if (left.length < readings.get().length) {
      keep(left);
    }
  }

  const loaded = storage.read<Reading[]>(ROW).then(
    stored => readings.set(stored ?? []),
    () => {},
  );
  const send = createWorker(async () => {
    await loaded;
    for (const reading of readings.get()) {
      if (!reading.sent && online.get()) {
        await addToMarker(vault, reading);
        keep(
          readings
            .get()
            .map(one => (one === reading ? {...one, sent: true} : one)),
        );
        dropDelivered();
      }
    }
  });
  online.watch(send);
  threads.watch(dropDelivered);

  return {
    readings,
    async add(reading: Reading) {
      await loaded;
      keep([...readings.get(), reading]);
      await send();
    },
  };
});
