import {
  sessionEndOf,
  sideOf,
  type Booking,
} from '../../../domain/booking/booking';
import {proposalTimesOf} from '../../../domain/booking/limits';
import {isAskedToKeep, openProposal} from '../../../domain/booking/proposal';
import {noticeIdOf} from '../../../domain/notices/notice';
import {
  isSuperseded,
  occasionOf,
  paramsOf,
} from '../../../domain/notices/reminders';
import {bookings, payments} from '../collections';
import type {Trigger} from '../core/area';
import type {Context} from '../core/context';
import {logFailure} from '../core/log';
import {sessionTrigger} from '../core/sessionTrigger';
import {noticesAbout, retireUntrue} from './inbox';
import {mailNotice} from './mail';

async function notifyParty(context: Context, booking: Booking, userId: string) {
  const {push} = context;
  const {id, status, cancellation, move} = booking;
  const about = {
    userId,
    occasion: occasionOf(booking),
    params: paramsOf(booking),
    createdAt: context.now(),
  };

  if (cancellation) {
    await push.send({
      ...about,
      kind: 'cancelled',
      read: cancellation.by === sideOf(booking, userId),
    });
    await mailNotice(context, noticeIdOf({...about, kind: 'cancelled'})).catch(
      failure => logFailure('mailNotice', failure),
    );
  } else if (
    status === 'confirmed' &&
    sessionEndOf(booking) > about.createdAt
  ) {
    const isPatient = userId === booking.patientId;
    if (isPatient && booking.refundable === 'confirmedLate') {
      await push.send({...about, kind: 'confirmedLate'});
      return;
    }
    // The patient did it themselves, and their e-mail is their receipt.
    await push.send({
      ...about,
      kind: move ? 'moved' : 'booked',
      // All reschedules of a session share one notice.
      ...(move && {occasion: `${id}_1`, createdAt: move.at, renews: true}),
      read: isPatient && move !== undefined,
      neverMail: isPatient,
    });
  }
}

/**
 * All proposals for a session share one notice, as do all requests to keep its
 * time and all withdrawals.
 */
async function notifyOfProposal({push, now}: Context, booking: Booking) {
  const {id: bookingId, patientId, status, proposal} = booking;
  const about = {
    userId: patientId,
    occasion: `${bookingId}_${proposalTimesOf(booking)[0]}`,
    renews: true,
  };
  const open = openProposal(booking, now());
  if (open?.keepAskedAt && isAskedToKeep(booking, now())) {
    await push.send({
      ...about,
      userId: booking.therapistId,
      kind: 'keepAsked',
      params: paramsOf(booking),
      createdAt: open.keepAskedAt,
    });
  } else if (open) {
    await push.send({
      ...about,
      kind: 'timeProposed',
      params: {bookingId, startAt: open.startAt},
      createdAt: open.at,
    });
  } else if (
    proposal?.withdrawn &&
    status === 'confirmed' &&
    sessionEndOf(booking) > now()
  ) {
    await push.send({
      ...about,
      kind: 'timeKept',
      params: paramsOf(booking),
      createdAt: proposal.withdrawnAt ?? proposal.at,
    });
  }
}

export const announceBooking = sessionTrigger(async (context, {id}) => {
  const {db, now} = context;
  const earlier = await noticesAbout(db, 'bookingId', id);
  // Read again, so that it is no older than those notices.
  const booking = (await bookings(db).doc(id).get()).data();
  if (booking) {
    await Promise.all([
      earlier.retire(notice => isSuperseded(notice, booking, now())),
      notifyParty(context, booking, booking.patientId),
      notifyParty(context, booking, booking.therapistId),
      notifyOfProposal(context, booking),
    ]);
  }
});

/**
 * Triggered by the payment, so that a refund is announced only once the
 * processor confirms it.
 */
export const announceRefund: Trigger = {
  collection: 'payments',
  async run(context, id) {
    const {db, push, now} = context;
    const payment = (await payments(db).doc(id).get()).data();
    // In a dispute it is the bank that returns the money, and says so.
    if (!payment?.refund || payment.dispute) {
      return;
    }
    const {patientId: userId, bookingId, startAt, refund} = payment;
    const about = {
      userId,
      occasion: `${id}_${refund.attempt}`,
      params: {bookingId, startAt},
      createdAt: now(),
    };
    // The notice says that the money is on its way to the card.
    const byHand = payment.refundedByHand?.attempt === refund.attempt;
    if (refund.status === 'succeeded' && !byHand) {
      await push.send({...about, kind: 'refunded'});
    } else if (refund.status === 'failed') {
      await push.send({...about, kind: 'refundFailed'});
    }
    // A refund can fail after it succeeded, and succeed on a retry.
    await retireUntrue(context, userId, ['refunded', 'refundFailed']);
  },
};
