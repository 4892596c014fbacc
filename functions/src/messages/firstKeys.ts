import type {Firestore} from 'firebase-admin/firestore';
import type {Parties} from '../../../domain/messages/thread';
import {publicKeys} from '../collections';

/** The public keys that two people have as they meet, for their new thread. */
export async function firstKeysOf(
  db: Firestore,
  {patientId, therapistId}: Parties,
): Promise<string[]> {
  const lists = await Promise.all(
    [patientId, therapistId].map(id => publicKeys(db).doc(id).get()),
  );
  return lists.flatMap(list => list.data()?.keys.slice(-1) ?? []);
}
