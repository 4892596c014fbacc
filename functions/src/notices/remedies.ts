import {bookingIdOf} from '../../../domain/support/cases/supportCase';
import {supportCases} from '../collections';
import type {Trigger} from '../core/area';
import {readPayment} from '../payments/charges/changePayment';

/** Tells a therapist that a decision moved their session's money, when the case is not one that they can see. */
export const announceRemedy: Trigger = {
  collection: 'supportCases',
  async run({db, push, now}, caseId) {
    const found = (await supportCases(db).doc(caseId).get()).data();
    const result = found?.result;
    const bookingId = found && bookingIdOf(found);
    if (
      !bookingId ||
      result?.outcome !== 'remedied' ||
      result.refundMinor + result.coverMinor === 0
    ) {
      return;
    }
    const payment = (await readPayment(db, bookingId))?.payment;
    if (payment && !found?.shownTo?.includes(payment.therapistId)) {
      await push.send({
        userId: payment.therapistId,
        kind: 'paymentReviewed',
        occasion: caseId,
        params: {bookingId, startAt: payment.startAt},
        createdAt: now(),
      });
    }
  },
};
