import {SESSION_MINUTES, endOf} from '../../../domain/booking/booking';
import {outcomeAtEnd} from '../../../domain/booking/outcome';
import {openProposal} from '../../../domain/booking/proposal';
import {MINUTE} from '../../../domain/time';
import type {Job} from '../core/area';
import {forEachDocument} from '../core/paging';
import {bookings} from './bookings';
import {closeSession} from './closeSession';
import {payments} from './payments';
import {issueReceipt} from './receipts';
import {settlePayment} from './settlePayment';

/** Finishes what a crash, an outage or a closed app left: payments, lapsed holds, refunds and receipts. */
export const sweepPayments: Job = {
  name: 'sweepPayments',
  schedule: 'every 2 minutes',
  async run(context) {
    const due = (field: 'settleAt' | 'mailReceiptAt') =>
      payments(context.db).where(field, '<=', context.now()).orderBy(field);
    await forEachDocument(due('settleAt'), ({id}) =>
      settlePayment(context, id),
    );
    await forEachDocument(due('mailReceiptAt'), ({id}) =>
      issueReceipt(context, id),
    );
  },
};

export const onBookingEnd: Job = {
  name: 'onBookingEnd',
  schedule: 'every 2 minutes',
  run: context =>
    forEachDocument(
      bookings(context.db)
        .where('status', '==', 'confirmed')
        .where('startAt', '<=', context.now() - SESSION_MINUTES * MINUTE)
        .orderBy('startAt'),
      ({id}) =>
        closeSession(context, id, booking =>
          booking.status === 'confirmed' &&
          endOf(booking.startAt) <= context.now() &&
          !openProposal(booking, context.now())
            ? outcomeAtEnd(booking)
            : null,
        ),
    ),
};
