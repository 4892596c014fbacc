import {doc} from 'firebase/firestore';
import {threadIdOf, type Thread} from '../../../domain/messages/thread';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {watchDocument} from '../core/watch';

/** A patient's thread as the server has it, and never the phone's copy. */
export const watchOwnThread = (
  {backend}: Services,
  {therapistId}: Pick<Thread, 'therapistId'>,
) =>
  watchDocument<Thread>(
    doc(
      backend.db,
      'threads',
      threadIdOf({therapistId, patientId: currentUserId(backend)}),
    ),
  );
