import type {Item} from '../../../domain/sealing/changes';
import type {ContentOf, messagesOf} from '../../../domain/sealing/lists';
import {openItems} from '../sealing/openItems';
import {allPairKeys} from '../sealing/pair';
import {keptPeerKeysOf} from '../sealing/peers';
import type {Vault} from '../sealing/vault';
import {ONLY_LIST} from '../sealing/sync/copy';

export type MessageList = ReturnType<typeof messagesOf>;
export type MessageContent = ContentOf<MessageList>;
export type KeptMessage = Item<MessageContent>;

/** A thread's newest messages as the phone has them, and whether it has all the older ones. It asks the server nothing. */
export async function readKeptMessages(
  vault: Vault,
  list: MessageList,
  count: number,
) {
  const {copy, status} = vault.feedOf(list);
  const {items, progress} = await copy.read(ONLY_LIST, count);
  const peerKeys =
    items.length > 0 ? await keptPeerKeysOf(vault).read(list.peerId) : [];
  // The other person's keys are fetched beside the messages, and may come second.
  if (!peerKeys) {
    return {messages: [], isWhole: false};
  }
  const keys = await allPairKeys(vault.keyring, peerKeys);
  return {
    messages: (await openItems(keys, list, items)) as KeptMessage[],
    isWhole: progress?.reached === null || status.get().denied === true,
  };
}

/** Calls `onChange` whenever reading again may give something else. Whatever changes the copy waits for it. */
export function watchKeptMessages(
  vault: Vault,
  list: MessageList,
  onChange: () => unknown,
): () => void {
  const {keyring, feedOf} = vault;
  let held = keyring.held().length;
  const stops = [
    feedOf(list).copy.watch(onChange),
    keptPeerKeysOf(vault).watch(list.peerId, onChange),
    keyring.state.watch(() => {
      if (held !== keyring.held().length) {
        held = keyring.held().length;
        onChange();
      }
    }),
  ];
  return () => stops.forEach(stop => stop());
}
