import type {Firestore} from 'firebase-admin/firestore';
import {
  isBlocked,
  threadIdOf,
  type Thread,
} from '../../../domain/messages/thread';
import {Refusal} from '../../../domain/refusal';
import {threads} from '../collections';
import {readDocument} from './readDocument';

type Pair = Pick<Thread, 'therapistId' | 'patientId'>;

export async function hasBlocked(db: Firestore, pair: Pair): Promise<boolean> {
  const thread = await readDocument(threads(db).doc(threadIdOf(pair)));
  return isBlocked(thread.data());
}

export async function requireUnblocked(
  db: Firestore,
  pair: Pair,
): Promise<void> {
  if (await hasBlocked(db, pair)) {
    throw new Refusal('blockedByTherapist');
  }
}
