import {getDocsFromServer, onSnapshot} from 'firebase/firestore';
import type {Position} from '../../../../domain/core/order';
import {Refusal} from '../../../../domain/refusal';
import {refusalCodeOf} from '../../core/backend';
import {observable, type Observable} from '../../core/observable';
import {createWorker} from '../../core/worker';
import type {Copy} from './copy';
import type {Fetching} from './fetching';

interface FeedStatus {
  /** The server has answered since the app started. */
  answered?: boolean;
  /** This account may no longer read it, so it counts as empty. */
  denied?: boolean;
  failure?: unknown;
}

interface Conditions {
  online: Observable<boolean>;
  /** Given for what someone else can take back. Its copy is erased once this is true, or the rules refuse it. */
  revoked?: Observable<boolean>;
}

/** Keeps a copy current: by a listener while anyone subscribes to it, or once for each `pull`. */
export function openFeed<Item extends Position>(
  copy: Copy<Item>,
  fetching: Fetching,
  {online, revoked}: Conditions,
) {
  const status = observable<FeedStatus>({});
  let subscribers = 0;
  let interrupt: (() => void) | undefined;

  function deny() {
    status.set({denied: true});
    return copy.erase().catch(failure => status.set({failure}));
  }

  function refuseIfRevoked() {
    if (revoked?.get()) {
      throw new Refusal('notAllowed');
    }
  }

  async function ask<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      refuseIfRevoked();
      // Also afterwards, for an answer that was on its way.
      return await work().finally(refuseIfRevoked);
    } catch (failure) {
      if (revoked && refusalCodeOf(failure) === 'notAllowed') {
        await deny();
      } else {
        status.set({failure});
      }
      throw failure;
    }
  }

  function noteAnswer() {
    if (!status.get().answered) {
      status.set({answered: true});
    }
  }

  /** Ends when it is interrupted, and fails if the listener does or the copy cannot take an answer. */
  async function listen() {
    const {changes, take} = await fetching.request();
    let stop = () => {};
    let taken: Promise<unknown> = Promise.resolve();
    await new Promise<void>((resolve, reject) => {
      if (subscribers === 0 || revoked?.get()) {
        return resolve();
      }
      interrupt = resolve;
      stop = onSnapshot(
        changes,
        {includeMetadataChanges: true},
        answer => {
          // The SDK gives up waiting for the server by answering from its empty cache.
          if (
            answer.metadata.fromCache &&
            answer.empty &&
            !status.get().answered
          ) {
            status.set({...status.get(), failure: new Refusal('offline')});
          }
          taken = taken.then(() => take(answer));
          taken.then(() => answer.metadata.fromCache || noteAnswer(), reject);
        },
        reject,
      );
    }).finally(() => {
      interrupt = undefined;
      stop();
    });
  }

  const keepListening = createWorker(async () => {
    if (subscribers > 0 && online.get()) {
      await ask(listen);
    }
  });

  online.watch(keepListening);
  revoked?.watch(isRevoked => (isRevoked ? deny() : keepListening()));
  copy.restarts.watch(() => {
    if (interrupt) {
      interrupt();
      keepListening();
    }
  });

  return {
    copy,
    status,
    online,
    retry: keepListening,
    fetchOlder: () => ask(fetching.fetchOlder),

    pull: () =>
      ask(async () => {
        const {changes, take} = await fetching.request();
        await take(await getDocsFromServer(changes));
        noteAnswer();
        keepListening();
      }),

    subscribe(): () => void {
      subscribers++;
      keepListening();
      return () => {
        if (--subscribers === 0) {
          interrupt?.();
          keepListening();
        }
      };
    },
  };
}

export type Feed<Item extends Position> = ReturnType<typeof openFeed<Item>>;
