import {collection, query, where} from 'firebase/firestore';
import type {WaitingEntry} from '../../../domain/scheduling/waitingList';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {watchQuery} from '../core/watch';

/** A list of one or none, because the rules refuse to get an entry that does not exist. */
export const watchWaiting = ({backend}: Services, therapistId: string) =>
  watchQuery<WaitingEntry>(
    query(
      collection(backend.db, 'waitingList'),
      where('patientId', '==', currentUserId(backend)),
      where('therapistId', '==', therapistId),
    ),
  );
