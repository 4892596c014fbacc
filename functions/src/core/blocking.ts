import type {Firestore} from 'firebase-admin/firestore';
import {
  isBlocked,
  threadIdOf,
  type Parties,
  type Thread,
} from '../../../domain/messages/thread';
import {Refusal} from '../../../domain/refusal';
import {threads} from '../collections';
import {readDocument} from './readDocument';

export const readThread = async (db: Firestore, pair: Parties) =>
  (await readDocument(threads(db).doc(threadIdOf(pair)))).data();

export const hasBlocked = async (
  db: Firestore,
  pair: Parties,
): Promise<boolean> => isBlocked(await readThread(db, pair));

/** Returns the pair's thread, if they have one. */
export async function requireUnblocked(
  db: Firestore,
  pair: Parties,
): Promise<Thread | undefined> {
  const thread = await readThread(db, pair);
  if (isBlocked(thread)) {
    throw new Refusal('blockedByTherapist');
  }
  return thread;
}
