import {doc} from 'firebase/firestore';
import {threadIdOf, type Thread} from '../../../../domain/messages/thread';
import {currentUserId} from '../../core/backend';
import type {Services} from '../../core/services';
import {watchDocument} from '../../core/watch';

/** A patient's thread as the server has it, to see whether a call whose reply was lost took effect. */
export function watchPatient({backend}: Services, patientId: string) {
  const id = threadIdOf({patientId, therapistId: currentUserId(backend)});
  return watchDocument<Thread>(doc(backend.db, 'threads', id));
}
