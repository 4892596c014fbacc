import type {EntryContent} from '../../../domain/record/entry';
import {withChanges, type Item} from '../../../domain/sealing/changes';
import {notesOn} from '../../../domain/sealing/lists';
import {changesTo, readKeptAfter} from '../sealing/lists';
import {openItems} from '../sealing/openItems';
import type {Vault} from '../sealing/vault';

/** What the phone has of a record after a time, newest first. It asks the server nothing. */
export async function readEntries(
  vault: Vault,
  patientId: string,
  time = -Infinity,
) {
  const list = notesOn(patientId);
  // First, so that a change which is sent meanwhile is in one place or both.
  const changes = changesTo(list, vault.queue.changes.get());
  const reached = (await vault.feedOf(list).copy.progress())?.reached;
  const stored = await readKeptAfter(vault, list, time);
  const sent = await openItems(vault.keyring.held(), list, stored);
  return {
    items: withChanges(sent, changes, vault.userId) as Item<EntryContent>[],
    isWhole: reached === null || (reached?.at ?? Infinity) <= time,
  };
}
