import {newestFirst, type Position} from '../../../domain/core/order';
import {searchFor} from '../../../domain/core/search';
import {fold} from '../../../domain/core/text';
import {isLastMessage} from '../../../domain/messages/inbox';
import type {Thread} from '../../../domain/messages/thread';
import {
  isOpened,
  withChanges,
  type OpenedItem,
} from '../../../domain/sealing/changes';
import {messagesOf} from '../../../domain/sealing/lists';
import {nextTurn} from '../core/nextTurn';
import {observable} from '../core/observable';
import {createWorker} from '../core/worker';
import {changesTo} from '../sealing/lists';
import type {Vault} from '../sealing/vault';
import {
  readKeptMessages,
  watchKeptMessages,
  type KeptMessage,
  type MessageContent,
} from './keptMessages';

const THREADS_IN_A_TURN = 10;

export type OpenedMessage = OpenedItem<MessageContent>;

export interface FoundMessage extends Position {
  thread: Thread;
  message: OpenedMessage;
  /** The message with the ones just before and after it, oldest first. */
  context: OpenedMessage[];
}

export interface SearchState {
  /** What `found` answers. */
  search: string;
  /** Newest first. */
  found: FoundMessage[];
  isDone: boolean;
  /** How many messages would not open. */
  locked: number;
  /** Some thread has messages that this phone lacks, or could not read. */
  isPartial: boolean;
}

const NOTHING_YET: SearchState = {
  search: '',
  found: [],
  isDone: false,
  locked: 0,
  isPartial: false,
};

/** Searches the messages that the phone has. Each thread is opened once, and is held open only until the search is stopped. */
export function openMessageSearch(vault: Vault) {
  const {userId, queue} = vault;
  const state = observable(NOTHING_YET);
  const opened = new Map<string, ReturnType<typeof readKeptMessages>>();
  const watched = new Map<string, () => void>();
  const folded = new WeakMap<MessageContent, string>();
  let wanted: {search: string; threads: Thread[]} | undefined;

  function foldedWordsOf({content}: OpenedMessage) {
    const words =
      folded.get(content) ??
      fold(`${content.text} ${content.file?.name ?? ''}`);
    folded.set(content, words);
    return words;
  }

  async function messagesIn(thread: Thread) {
    const {id} = thread;
    const list = messagesOf(thread, userId);
    if (!watched.has(id)) {
      const reopen = () => {
        opened.delete(id);
        look();
      };
      watched.set(id, watchKeptMessages(vault, list, reopen));
    }
    const reading = opened.get(id) ?? readKeptMessages(vault, list, Infinity);
    opened.set(id, reading);
    const {messages, isWhole} = await reading.catch(() => {
      opened.delete(id);
      return {messages: [], isWhole: false};
    });
    const [newest] = messages;
    const changes = changesTo(list, queue.changes.get());
    return {
      all: withChanges(messages, changes, userId) as KeptMessage[],
      isWhole:
        isWhole &&
        (newest ? isLastMessage(newest, thread, userId) : !thread.lastSenderId),
    };
  }

  const look = createWorker(async () => {
    const asked = wanted;
    if (!asked) {
      return;
    }
    const {search, threads} = asked;
    const matches = searchFor(search);
    const next = {...NOTHING_YET, search, found: [] as FoundMessage[]};
    // Looking again for the same words must not take results from under a finger.
    const showsProgress = state.get().search !== search || !state.get().isDone;
    const publish = (isDone: boolean) =>
      state.set({...next, found: [...next.found.sort(newestFirst)], isDone});

    for (const [index, thread] of threads.entries()) {
      const {all, isWhole} = await messagesIn(thread);
      const readable = all.filter(isOpened);
      next.locked += all.length - readable.length;
      next.isPartial ||= !isWhole;
      readable.forEach((message, at) => {
        if (matches(foldedWordsOf(message))) {
          next.found.push({
            id: `${thread.id}/${message.id}`,
            at: message.at,
            thread,
            message,
            context: readable.slice(Math.max(0, at - 1), at + 2).reverse(),
          });
        }
      });
      const endsTurn = (index + 1) % THREADS_IN_A_TURN === 0;
      if (endsTurn) {
        await nextTurn();
      }
      if (wanted !== asked) {
        return;
      }
      if (endsTurn && showsProgress) {
        publish(false);
      }
    }
    publish(true);
  });

  return {
    state,

    /** Threads are looked through in the order given. */
    find(search: string, threads: Thread[]) {
      wanted = {search, threads};
      return look();
    },

    stop() {
      wanted = undefined;
      watched.forEach(stop => stop());
      watched.clear();
      opened.clear();
      state.set(NOTHING_YET);
    },
  };
}
