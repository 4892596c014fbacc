import type {Thread} from '../../../domain/messages/thread';
import {observable} from '../core/observable';
import {perVault} from '../sealing/vault';
import {ONLY_LIST, openCopy} from '../sealing/sync/copy';
import type {KeptThread} from './threads';

/** Something between two people that the phone keeps, and fetches only when their thread says that it changed. */
export interface ThreadPart {
  name: string;
  versionIn(thread: Thread): string | number;
  /** `since` is the server's time of the thread when its parts were last pulled, or 0. */
  pull(thread: Thread, since: number): Promise<unknown>;
}

type Versioned = Pick<ThreadPart, 'name' | 'versionIn'>;

type Pulled = Pick<KeptThread, 'id' | 'at' | 'changedAt'> & {
  versions: Record<string, string | number>;
};

/** A part that is one collection, whose writes the thread counts. */
export const countedAs = (name: string): Versioned => ({
  name,
  versionIn: ({activity}) => activity?.[name] ?? 0,
});

/** Knows which version of each thread's parts the phone holds. */
export const threadPartsOf = perVault(({rows, keyring}) => {
  const copy = openCopy<Pulled>(rows, {folder: 'pulled'});
  const forgotten = observable(0);
  let known: Map<string, Pulled> | undefined;

  async function read() {
    const items = known ? [] : (await copy.read(ONLY_LIST, Infinity)).items;
    const found = known ?? new Map(items.map(item => [item.id, item]));
    // With no key nothing could be read, which says nothing of what is there.
    known = keyring.held().length > 0 ? found : undefined;
    return found;
  }

  return {
    forgotten,

    /** Gives a way to ask how a part of a thread stands. */
    async freshness() {
      const pulled = await read();
      return (thread: Thread, {name, versionIn}: Versioned) => {
        const held = pulled.get(thread.id)?.versions[name];
        return {
          isHeld: held !== undefined,
          isCurrent: held === versionIn(thread),
        };
      };
    },

    /** Pulls those parts of a thread that have changed. */
    async pull(thread: KeptThread, parts: ThreadPart[]) {
      const pulled = await read();
      const writer = copy.writer();
      const before = pulled.get(thread.id);
      const {id, at, changedAt} = thread;
      const versions = Object.fromEntries(
        parts.map(({name, versionIn}) => [name, versionIn(thread)]),
      );
      await Promise.all(
        parts
          .filter(({name}) => versions[name] !== before?.versions[name])
          .map(part => part.pull(thread, before?.changedAt ?? 0)),
      );
      await writer.put([{id, at, changedAt, versions}]);
      pulled.set(id, {id, at, changedAt, versions});
    },

    /** Has everything pulled again. */
    async forget() {
      await copy.erase();
      known = undefined;
      forgotten.set(forgotten.get() + 1);
    },
  };
});
