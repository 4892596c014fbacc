import type {Firestore} from 'firebase-admin/firestore';
import {threads} from '../../messages/threads';

/** Those whose conversation a patient has closed, who are not suggested again. */
export async function readLeftTherapists(
  db: Firestore,
  patientId: string,
): Promise<string[]> {
  const {docs} = await threads(db)
    .where('patientId', '==', patientId)
    .where('endedAt', '>', 0)
    .get();
  return docs.map(thread => thread.data().therapistId);
}
