import {hasMet} from '../../../domain/booking/attendance';
import type {Booking} from '../../../domain/booking/booking';
import {DAY} from '../../../domain/core/time';
import {signedSessionsIn} from '../../../domain/record/summary';
import {isOpened} from '../../../domain/sealing/changes';
import {notesOn} from '../../../domain/sealing/lists';
import {keptSessionsOf} from '../booking/keptSessions';
import {serverNow} from '../core/clock';
import {reread} from '../core/reread';
import type {Services} from '../core/services';
import type {Watch} from '../core/watch';
import {changesTo} from '../sealing/lists';
import {vaultOf, type Vault} from '../sealing/vault';
import {readEntries} from './entries';

export const UNSIGNED_DAYS = 30;

/** Null while the phone lacks part of the record, or a key to it, and so cannot tell. */
async function readSigned(vault: Vault, patientId: string, since: number) {
  const {items, isWhole} = await readEntries(vault, patientId, since);
  const entries = items.filter(isOpened);
  return isWhole && entries.length === items.length
    ? signedSessionsIn(entries)
    : null;
}

/**
 * The recent sessions that were held and have no signed note, oldest first. It reads only the
 * phone's copy, and opens a patient's notes again only when they have changed.
 */
export const watchUnsignedSessions =
  (services: Services): Watch<Booking[]> =>
  onValue => {
    const vault = vaultOf(services);
    const {queue, keyring, userId} = vault;
    const sessions = keptSessionsOf(vault);
    const {copy: notes} = vault.feedOf(notesOn(userId));
    const known = new Map<
      string,
      {version: string; signed?: Set<string> | null}
    >();

    async function signedSince({patientId, startAt}: Booking) {
      const queued = changesTo(notesOn(patientId), queue.changes.get());
      const version = JSON.stringify([startAt, queued]);
      const before = known.get(patientId);
      const reading = before?.version === version ? before : {version};
      known.set(patientId, reading);
      // A note can be begun before its session starts.
      return (reading.signed ??= await readSigned(
        vault,
        patientId,
        startAt - DAY,
      ));
    }

    async function read() {
      const now = serverNow();
      const recent = await sessions.read({
        as: 'therapist',
        from: now - UNSIGNED_DAYS * DAY,
        to: now + DAY,
        statuses: ['completed', 'confirmed'],
        order: 'asc',
        count: Infinity,
      });
      const held = recent.filter(
        ({status, attendance}) => status === 'completed' || hasMet(attendance),
      );
      const signed = new Map<string, Set<string> | null>();
      for (const session of held) {
        if (!signed.has(session.patientId)) {
          signed.set(session.patientId, await signedSince(session));
        }
      }
      return held.filter(
        ({id, patientId}) => signed.get(patientId)?.has(id) === false,
      );
    }

    // A copy's writes wait for what its listeners return, so these return nothing.
    const copies = [
      {
        watch: (look: () => void) =>
          sessions.byDate.watch(() => {
            look();
          }),
      },
      {
        watch: (look: () => void) =>
          notes.watch(changed => {
            (changed?.map(notes.listOf) ?? [...known.keys()]).forEach(
              patientId => known.delete(patientId),
            );
            look();
          }),
      },
    ];
    return reread([...copies, queue.changes, keyring.state], read, onValue);
  };
