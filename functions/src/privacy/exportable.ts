import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import type {User} from '../../../domain/account/user';
import {isOpen} from '../../../domain/messages/thread';
import {
  decisionOn,
  type CollectionName,
} from '../../../domain/privacy/inventory';
import {SHARES, isSealed} from '../../../domain/sealing/collections';
import {threads} from '../collections';
import {isActive, isSuspended} from '../core/accountStatus';
import {readDocument} from '../core/readDocument';

async function isStillShared(db: Firestore, threadId: string) {
  const thread = (await readDocument(threads(db).doc(threadId))).data();
  return thread && isOpen(thread) && isActive(db, thread.patientId);
}

/** Leaves out the marks of deleted items. Of what patients sent, a therapist exports no more than the rules let them read. */
export async function exportable(
  db: Firestore,
  {id, role}: User,
  section: CollectionName,
  found: QueryDocumentSnapshot[],
): Promise<QueryDocumentSnapshot[]> {
  const documents = found.filter(
    one => !isSealed(section) || one.get('sealed'),
  );
  if (role === 'patient') {
    return documents;
  }
  if (decisionOn(section).parent === 'threads') {
    return (await isSuspended(db, id))
      ? documents.filter(sent => (sent.get('senderId') ?? sent.id) === id)
      : documents;
  }
  if (SHARES.some(name => name === section)) {
    const [suspended, ...shared] = await Promise.all([
      isSuspended(db, id),
      ...documents.map(share => isStillShared(db, share.id)),
    ]);
    return suspended ? [] : documents.filter((_, at) => shared[at]);
  }
  return documents;
}
