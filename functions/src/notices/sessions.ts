import {endOf, type Booking} from '../../../domain/booking/booking';
import {noticeIdOf} from '../../../domain/notices/notice';
import {REMINDER_KINDS} from '../../../domain/notices/reminders';
import {bookings} from '../booking/bookings';
import {payments} from '../booking/payments';
import type {Follower} from '../core/area';
import type {Context} from '../core/context';
import {markRead} from './inbox';
import {mailNotice} from './mail';

async function tellParty(context: Context, booking: Booking, userId: string) {
  const {db, push} = context;
  const {id, startAt, status, cancellation} = booking;
  const about = {
    userId,
    occasion: id,
    params: {bookingId: id, startAt},
    createdAt: context.now(),
  };

  if (cancellation) {
    await push.send({
      ...about,
      kind: 'cancelled',
      read: booking[`${cancellation.by}Id`] === userId,
    });
    // Whatever still says that the session is coming leaves the tray.
    await markRead(
      db,
      userId,
      ['booked' as const, ...REMINDER_KINDS].map(kind =>
        noticeIdOf({...about, kind}),
      ),
    );
    await mailNotice(context, noticeIdOf({...about, kind: 'cancelled'}));
  } else if (status === 'confirmed' && endOf(startAt) > about.createdAt) {
    // The patient's e-mail is their receipt.
    await push.send({
      ...about,
      kind: 'booked',
      neverMail: userId === booking.patientId,
    });
  }
}

export const announceBooking: Follower = {
  collection: 'bookings',
  async run(context, id) {
    const booking = (await bookings(context.db).doc(id).get()).data();
    if (booking) {
      await Promise.all(
        [booking.patientId, booking.therapistId].map(userId =>
          tellParty(context, booking, userId),
        ),
      );
    }
  },
};

/** Follows the payment, so that "sent" is said only once the processor has said it. */
export const announceRefund: Follower = {
  collection: 'payments',
  async run({db, push, now}, id) {
    const payment = (await payments(db).doc(id).get()).data();
    if (!payment?.refund) {
      return;
    }
    const {patientId: userId, bookingId, startAt, refund} = payment;
    const about = {
      userId,
      occasion: `${id}_${refund.attempt}`,
      params: {bookingId, startAt},
      createdAt: now(),
    };
    if (refund.status === 'succeeded') {
      await push.send({...about, kind: 'refunded'});
    } else if (refund.status === 'failed') {
      await push.send({...about, kind: 'refundFailed'});
      // A refund can fail after it succeeded.
      await markRead(db, userId, [noticeIdOf({...about, kind: 'refunded'})]);
    }
  },
};
