import type {Booking, Side} from '../../../domain/booking/booking';
import type {Position} from '../../../domain/core/order';
import type {Thread} from '../../../domain/messages/thread';
import type {Item} from '../../../domain/sealing/changes';
import {isSealed} from '../../../domain/sealing/collections';
import {seal} from '../../../domain/sealing/envelope';
import type {PublishedKeys} from '../../../domain/sealing/keys';
import {
  isPairList,
  listIn,
  ownerFields,
  pathOf,
  type SealedList,
} from '../../../domain/sealing/lists';
import {storedItemOf} from '../../../domain/sealing/storedItem';
import {keptSessionsOf} from '../booking/keptSessions';
import {keptThread, threadsOf} from '../messages/threads';
import {allPairKeys} from '../sealing/pair';
import type {Vault} from '../sealing/vault';
import type {Copy} from '../sealing/sync/copy';

const SEALED_AT_ONCE = 10;

/** The copy gains no progress, so it counts as incomplete until the server's first answer replaces it. */
async function adopt<Kept extends Position>(copy: Copy<Kept>, items: Kept[]) {
  const writer = copy.writer();
  if (!(await copy.progress())) {
    await writer.put(items, () => true);
  }
}

/** The items were cached open, so each is sealed again. */
async function adoptList(vault: Vault, list: SealedList, items: Item[]) {
  const {storage, keyring, feedOf} = vault;
  const {copy, status} = feedOf(list);
  const keys = isPairList(list)
    ? await storage
        .read<PublishedKeys>(`cache/publicKeys/${list.peerId}`)
        .then(peer => allPairKeys(keyring, peer?.keys ?? []))
    : keyring.held();

  function sealAgain({content, keyId, authorId, ...item}: Item) {
    const key = keys.find(({id}) => id === keyId) ?? keys[keys.length - 1];
    const place = {path: `${pathOf(list)}/${item.id}`, senderId: authorId};
    const sealed = key && seal(key, place, content);
    const document = {...item, ...ownerFields(list, authorId), sealed};
    return sealed ? [storedItemOf(list.collection, document)] : [];
  }
  while (items.length > 0 && !status.get().denied) {
    await adopt(copy, items.splice(0, SEALED_AT_ONCE).flatMap(sealAgain));
  }
}

/** How to take over a row of `cache/`, unless it is still in use. */
function adopterOf(vault: Vault, side: Side, name: string) {
  const {userId} = vault;
  const [, first = '', id = '', part] = name.split('/');
  const collection = part ?? first;
  if (isSealed(collection)) {
    // A thread's id holds both people's, and any other the other person's alone.
    const own = side === 'patient' ? `_${userId}` : `${userId}_`;
    const other = part ? id.replace(own, '') : id;
    const pair = {patientId: other, therapistId: other, [`${side}Id`]: userId};
    return (items: Item[]) =>
      adoptList(vault, listIn(collection, pair, userId), items);
  }
  if (collection === 'threads') {
    const {copy} = threadsOf(vault, side).feed;
    return (found: Thread | Thread[]) =>
      adopt(
        copy,
        [found].flat().map(thread => keptThread(thread, 0)),
      );
  }
  if (collection === 'sessions') {
    return (sessions: Booking[]) =>
      adopt(
        keptSessionsOf(vault).byDate,
        sessions.map(session => ({...session, at: session.startAt})),
      );
  }
}

/**
 * Version 1 cached each list as one row. Moving those into the copy keeps them at hand after an update
 * made offline. False when some are left, for a key that the keychain has yet to give.
 */
export async function adoptOldCaches(
  vault: Vault,
  side: Side,
): Promise<boolean> {
  const {storage, keyring} = vault;
  let isDone = true;
  for (const name of await storage.namesIn('cache')) {
    const take = adopterOf(vault, side, name);
    if (take) {
      const lacksKey =
        keyring.held().length === 0 || keyring.state.get().keychainFailed;
      // Android cannot read back a row of over 2 MB, which is no loss.
      const cached = await storage.read<never>(name).catch(() => undefined);
      if (cached === null && lacksKey) {
        isDone = false;
      } else {
        await (cached && take(cached));
        await storage.remove(name);
      }
    }
  }
  return isDone;
}
