import {collection, query, where} from 'firebase/firestore';
import type {Booking} from '../../../domain/booking/booking';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {watchQuery} from '../core/watch';

/** A therapist's sessions for which they proposed another time. */
export const watchProposals = ({backend}: Services) =>
  watchQuery<Booking>(
    query(
      collection(backend.db, 'bookings'),
      where('therapistId', '==', currentUserId(backend)),
      where('status', '==', 'confirmed'),
      where('proposal.withdrawn', '==', false),
    ),
  );
