import {isFree, joinOpensAt} from '../../../../domain/booking/booking';
import {bookings} from '../../collections';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {readDocument} from '../../core/readDocument';
import {
  changePayment,
  readPayment,
  type PaymentSnapshot,
} from './changePayment';
import {abandon, confirm, pin, refundUnconfirmed} from './checkoutSteps';

/** It reads the payment again, since the step that failed may have pinned it. */
const markDelayed = ({db}: Context, id: string) =>
  retryOnConflict(async () => {
    const read = await readPayment(db, id);
    if (read) {
      await changePayment(db, read, {delayed: true}).commit();
    }
  });

/** A pinned payment may have a capture on its way, so it fails only once the processor has cancelled it. */
async function captureOrFail(
  context: Context,
  read: PaymentSnapshot,
  {ref, abandoned}: {ref: string; abandoned: boolean},
) {
  const failure = abandoned ? 'holdExpired' : await pin(context, read);
  if (!failure) {
    await context.cards.capture(ref);
  } else if (read.payment.pinned) {
    await context.cards.cancel(ref);
  } else {
    await abandon(context, read, failure);
  }
}

async function actOnCharge(
  context: Context,
  read: PaymentSnapshot,
  accepted: boolean,
) {
  const {db, cards, now} = context;
  const {bookingId, startAt, providerRef, pinned, released, delayed} =
    read.payment;
  const stored = await readDocument(bookings(db).doc(bookingId));
  const booking = stored.data();
  if (!booking) {
    // Another caller has failed the payment since it was read.
    return true;
  }
  const isAbandoned = () =>
    released || now() > (booking.holdExpiresAt ?? Infinity);
  if (!pinned && isAbandoned()) {
    await abandon(context, read, 'holdExpired');
    return true;
  }

  if (accepted && isFree(booking)) {
    const failure = await pin(context, read);
    await (failure && abandon(context, read, failure));
    return true;
  }

  const charge = providerRef ? await cards.read(providerRef) : undefined;
  const abandoned = isAbandoned();
  switch (charge?.state) {
    case 'authorised':
      await captureOrFail(context, read, {ref: charge.ref, abandoned});
      return true;
    case 'captured':
      if (abandoned && now() >= joinOpensAt(startAt)) {
        // Too late for the patient to hear of it and either come or cancel.
        const lastUpdateTime = stored.updateTime;
        await refundUnconfirmed(context, read, charge, {
          booking,
          lastUpdateTime,
        });
      } else {
        await confirm(context, read, charge, {late: delayed || abandoned});
      }
      return true;
    case 'declined':
      await abandon(context, read, 'cardDeclined', 'failed');
      return true;
    case 'needsApproval':
      await abandon(context, read, 'cardDeclined', 'needsApproval');
      return true;
    case 'cancelled':
      await abandon(context, read, 'holdExpired');
      return true;
    default:
      if (delayed) {
        // No card has come yet, so the outage kept nobody waiting.
        await changePayment(db, read, {delayed: false}).commit();
      }
      return false;
  }
}

/**
 * Advances a pending payment by one step: authorise, pin, capture, confirm.
 * Returns false when it has to wait.
 */
export async function advanceCheckout(
  context: Context,
  read: PaymentSnapshot,
  {release = false, accepted = false},
): Promise<boolean> {
  const {db} = context;
  const {pinned, released, delayed} = read.payment;
  if (release && !released) {
    await (pinned
      ? changePayment(db, read, {released: true}).commit()
      : abandon(context, read, 'holdExpired'));
    return true;
  }
  try {
    return await actOnCharge(context, read, accepted);
  } catch (failure) {
    if (Object(failure).code === 'paymentsUnavailable' && !delayed) {
      await markDelayed(context, read.payment.id);
    }
    throw failure;
  }
}
