import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import type {User} from '../../../domain/account/user';
import {isOpen} from '../../../domain/messages/thread';
import type {CollectionName} from '../../../domain/privacy/inventory';
import {threads} from '../collections';
import {isActive, isSuspended} from '../core/accountStatus';
import {readDocument} from '../core/readDocument';

async function isStillShared(db: Firestore, threadId: string) {
  const thread = (await readDocument(threads(db).doc(threadId))).data();
  return thread && isOpen(thread) && isActive(db, thread.patientId);
}

/** Of what patients sent, a therapist exports no more than the rules let them read. */
export async function exportable(
  db: Firestore,
  {id, role}: User,
  section: CollectionName,
  documents: QueryDocumentSnapshot[],
): Promise<QueryDocumentSnapshot[]> {
  if (role === 'patient') {
    return documents;
  }
  switch (section) {
    case 'messages':
    case 'readMarkers':
      return (await isSuspended(db, id))
        ? documents.filter(sent => (sent.get('senderId') ?? sent.id) === id)
        : documents;
    case 'emergencyDetails':
    case 'moodSummaries': {
      const [suspended, ...shared] = await Promise.all([
        isSuspended(db, id),
        ...documents.map(share => isStillShared(db, share.id)),
      ]);
      return suspended ? [] : documents.filter((_, at) => shared[at]);
    }
    default:
      return documents;
  }
}
