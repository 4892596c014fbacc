import {SESSION_MINUTES} from '../../../domain/booking/booking';
import {MINUTE} from '../../../domain/core/time';
import {auditLog, bookings, users} from '../collections';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';

/** Version 1 recorded the sessions that a suspension cancelled as the therapist's own doing. */
export const attributeCancellations = ({db}: Context): Promise<void> =>
  forEachDocument(
    auditLog(db).where('details.verdict', '==', 'suspend'),
    async suspension => {
      const {subjectId, at} = suspension.data();
      // Writing a purged therapist's booking would bring its thread back.
      if (!(await users(db).doc(subjectId).get()).exists) {
        return;
      }
      await forEachDocument(
        bookings(db)
          .where('therapistId', '==', subjectId)
          .where('status', '==', 'refunded')
          .where('startAt', '>', at - SESSION_MINUTES * MINUTE)
          .orderBy('startAt'),
        async booking => {
          const {createdAt, cancellation} = booking.data();
          if (
            cancellation?.by === 'therapist' &&
            createdAt <= at &&
            at <= cancellation.at
          ) {
            await booking.ref.update({
              cancellation: {...cancellation, by: 'operator'},
            });
          }
        },
      );
    },
  );
