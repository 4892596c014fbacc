import type {Side} from '../../../domain/booking/booking';
import {
  sealedCollection,
  sealedNames,
} from '../../../domain/sealing/collections';
import {listIn} from '../../../domain/sealing/lists';
import {createWorker} from '../core/worker';
import {readingsOf} from '../messages/readMarkers';
import {threadPartsOf} from '../messages/threadParts';
import {threadsOf, type KeptThread} from '../messages/threads';
import type {Vault} from '../sealing/vault';
import {keptParts} from './keptParts';
import {adoptOldCaches} from './oldCaches';

/** Between two steps of filling in, in milliseconds, so that the app stays free for its user. */
const REST = 100;

const rest = () => new Promise<void>(resume => setTimeout(resume, REST));

/**
 * Keeps the phone's copy of an account current, and fills in its history. It listens only to the
 * threads and the account's own collections, so a start with nothing new reads nothing.
 */
export function keepInSync(vault: Vault, side: Side): () => void {
  const {userId, online, accessRevoked, keyring, feedOf} = vault;
  const threads = threadsOf(vault, side).state;
  const threadParts = threadPartsOf(vault);
  const parts = keptParts(vault);
  let stopped = false;
  const mayAsk = () => !stopped && online.get();

  let isAdopted = false;
  const adopt = createWorker(async () => {
    isAdopted ||= stopped || (await adoptOldCaches(vault, side));
  });
  const adopted = adopt();

  /** The latest change comes last. */
  async function dueAmong(all: KeptThread[], failed: Set<string>) {
    const freshness = await threadParts.freshness();
    return all
      .filter(({id}) => !failed.has(id))
      .filter(thread => parts.some(part => !freshness(thread, part).isCurrent))
      .sort(
        (a, b) =>
          a.changedAt - b.changedAt || a.lastMessageAt - b.lastMessageAt,
      );
  }

  const pullThreads = createWorker(async () => {
    // Otherwise an old cache could put back a share that the pull found withdrawn.
    await adopted;
    const failed = new Set<string>();
    let known: KeptThread[] | undefined;
    let due: KeptThread[] = [];
    while (mayAsk()) {
      const {items} = threads.get();
      if (items !== known) {
        known = items;
        due = await dueAmong(items ?? [], failed);
      }
      const next = due.pop();
      if (!next) {
        break;
      }
      await threadParts.pull(next, parts).catch(() => failed.add(next.id));
      await rest();
    }
    if (failed.size > 0 && mayAsk()) {
      throw new Error('Some threads are still to be pulled');
    }
  });

  const ownLists = sealedNames(
    ({key, author}) => key === 'owner' && author === side,
  ).map(name => listIn(name, {patientId: userId, therapistId: userId}, userId));
  const stops = [
    ...ownLists.flatMap(list => {
      const feed = feedOf(list);
      const fillIn = createWorker(async () => {
        while (mayAsk() && (await feed.fetchOlder())) {
          await rest();
        }
      });
      return sealedCollection(list.collection).historyOnDemand
        ? [feed.subscribe()]
        : [
            feed.subscribe(),
            online.watch(fillIn),
            feed.copy.restarts.watch(fillIn),
          ];
    }),
    ...[threads, online, accessRevoked, threadParts.forgotten].map(source =>
      source.watch(pullThreads),
    ),
    keyring.state.watch(adopt),
  ];
  readingsOf(vault, side);

  return () => {
    stopped = true;
    stops.forEach(stop => stop());
  };
}
