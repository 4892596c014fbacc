import type {Booking} from '../../../domain/booking/booking';
import {fold} from '../../../domain/core/text';
import type {Thread} from '../../../domain/messages/thread';
import type {Entry} from '../../../domain/record/entry';
import {Refusal} from '../../../domain/refusal';
import {isOpened} from '../../../domain/sealing/changes';
import {notesOn} from '../../../domain/sealing/lists';
import {keptSessionsOf} from '../booking/keptSessions';
import {
  fetchSessions,
  MOST_SESSIONS_FETCHED,
  type SessionRange,
} from '../booking/sessions';
import type {Services} from '../core/services';
import {threadsOf} from '../messages/threads';
import {readWholeList} from '../sealing/lists';
import {vaultOf, type Vault} from '../sealing/vault';
import {readEntries} from './entries';

export type Patient = Pick<Thread, 'patientId' | 'patientName'>;

export interface WholeRecord {
  patientName: string;
  entries: Entry[];
  /** How many more entries there are, which this phone has no key to. */
  locked: number;
  /** Oldest first. */
  sessions: Booking[];
  /** False while the server cannot say whether another phone has added to it. */
  isCurrent: boolean;
}

export const allSessionsWith = (patientId: string): SessionRange => ({
  as: 'therapist',
  patientId,
  order: 'asc',
  count: MOST_SESSIONS_FETCHED,
});

function refuseIfOffline({online}: Vault) {
  if (!online.get()) {
    throw new Refusal('recordIncomplete');
  }
}

async function readItems(services: Services, patientId: string) {
  const vault = vaultOf(services);
  const {copy, status} = vault.feedOf(notesOn(patientId));
  const restarts = copy.restarts.get();
  const isCurrent = vault.online.get();
  const isBehind = isCurrent && !status.get().answered;
  const {items, isWhole} = await readEntries(vault, patientId);
  if (isWhole && !isBehind && copy.restarts.get() === restarts) {
    return {items, isCurrent};
  }
  refuseIfOffline(vault);
  return {
    items: await readWholeList(services, notesOn(patientId)),
    isCurrent: true,
  };
}

async function readSessions(services: Services, patientId: string) {
  const vault = vaultOf(services);
  const kept = keptSessionsOf(vault);
  const range = allSessionsWith(patientId);
  const {isHeld, isCurrent} = await kept.freshnessOf(range);
  if (vault.online.get() ? isCurrent : isHeld) {
    return kept.read(range);
  }
  refuseIfOffline(vault);
  return fetchSessions(services, range);
}

/** All that a therapist holds on one patient. It asks the server only for what the phone's copy lacks, and is never partial. */
export async function readRecord(
  services: Services,
  {patientId, patientName}: Patient,
): Promise<WholeRecord> {
  const [{items, isCurrent}, sessions] = await Promise.all([
    readItems(services, patientId),
    readSessions(services, patientId),
  ]);
  const entries = items.filter(isOpened);
  const locked = items.length - entries.length;
  return {patientName, entries, locked, sessions, isCurrent};
}

/** Every patient, the archived and the departed too, by name. */
export async function readPatients(services: Services): Promise<Patient[]> {
  const threads = threadsOf(vaultOf(services), 'therapist');
  await threads.refresh();
  const {items, completeFrom} = threads.state.get();
  if (!items || completeFrom > -Infinity) {
    throw new Refusal('recordIncomplete');
  }
  return [...items].sort((a, b) =>
    fold(a.patientName) < fold(b.patientName) ? -1 : 1,
  );
}
