import {disableNetwork} from 'firebase/firestore';
import {base64} from '@scure/base';
import {sampleKeyOf} from '../../dev/samples/keys';
import {revisionOf, withChanges} from '../../domain/sealing/changes';
import {keepInSync} from '../../src/services/account/keepInSync';
import {changesTo, openListView} from '../../src/services/sealing/lists';

export function keychainEntryOf(userId) {
  const {secret, publicKey} = sampleKeyOf(userId);
  return JSON.stringify({
    secrets: [base64.encode(secret)],
    published: [publicKey],
  });
}

/** Starts a phone of `phonesIn` with a sample account's key, syncing as the app does. */
export async function startSyncing(phone, user, {offline = false} = {}) {
  phone.keychain.entries.set(user.id, keychainEntryOf(user.id));
  await phone.start(user, {offline});
  await phone.until({status: 'ready'});
  const {vault, services} = phone;
  const untilClosed = stop => vault.isOpen.watch(open => open || stop());
  vault.setOnline(!offline);
  untilClosed(keepInSync(vault, user.role));

  return Object.assign(phone, {
    async setOnline(online) {
      // The SDK breaks if its network is enabled twice.
      if (online === phone.isOnline) {
        return;
      }
      phone.isOnline = online;
      await (online ? phone.reconnect() : disableNetwork(vault.db));
      vault.setOnline(online);
    },

    /** A list as a screen has it. */
    show(list, pageSize = Infinity) {
      const view = openListView(services, vault, list, pageSize);
      untilClosed(view.start());
      const items = () =>
        withChanges(
          view.state.get().items ?? [],
          changesTo(list, vault.queue.changes.get()),
          user.id,
        );
      return {
        ...view,
        items,
        texts: () =>
          items().map(({content}) => (content?.answers ?? content)?.text),
        isWhole: () => view.state.get().completeFrom === -Infinity,
        save: (content, item?, fields?) =>
          vault.queue.add({
            list,
            content,
            at: item?.at ?? Date.now(),
            itemId: item?.id,
            base: item && revisionOf(item),
            ...fields,
          }),
      };
    },
  });
}

export const entryOf = text => ({date: '2027-01-05', mood: 3, tags: [], text});
