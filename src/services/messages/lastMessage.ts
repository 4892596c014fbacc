import {observable} from '../core/observable';
import {createWorker} from '../core/worker';
import {perVault, type Vault} from '../sealing/vault';
import {
  readKeptMessages,
  watchKeptMessages,
  type KeptMessage,
  type MessageList,
} from './keptMessages';

/** By thread, when a message left the queue that its thread has yet to reflect. It keeps the thread's place in the inbox meanwhile. */
export const justSentOf = perVault(() =>
  observable<Record<string, number>>({}),
);

/** The newest message of a thread that the phone has: null if none, and undefined until it has looked. */
export function openLastMessage(vault: Vault, list: MessageList) {
  const state = observable<KeptMessage | null | undefined>(undefined);
  const justSent = justSentOf(vault);
  let isStarted = false;

  const wasQueued = ({id}: KeptMessage) =>
    vault.queue.changes.get().some(change => change.id === id);

  const refresh = createWorker(
    async () => {
      if (isStarted) {
        const [last] = (await readKeptMessages(vault, list, 1)).messages;
        if (last && wasQueued(last)) {
          justSent.set({...justSent.get(), [list.threadId]: last.at});
        }
        state.set(last ?? null);
      }
    },
    () => state.set(null),
  );

  return {
    state,
    start(): () => void {
      isStarted = true;
      const stop = watchKeptMessages(vault, list, refresh);
      refresh();
      return () => {
        isStarted = false;
        stop();
      };
    },
  };
}
