import {z} from 'zod';
import {bookingInput} from '../booking/checkout';
import {defineCall} from '../core/serverCall';
import {DAY} from '../core/time';
import {keptOf, type Payment} from './payment';

const GIVE_BACK_DAYS = 90;

/** What can still be refunded of a session that its therapist earned. A coming one is cancelled instead. */
export const refundableOf = (payment: Payment): number =>
  payment.share === null || payment.dispute ? 0 : keptOf(payment);

export const canGiveBack = (payment: Payment, now: number): boolean =>
  refundableOf(payment) > 0 && now <= payment.startAt + GIVE_BACK_DAYS * DAY;

export const giveBackCall = defineCall()({
  name: 'giveBack',
  roles: ['therapist'],
  input: bookingInput.extend({
    amountMinor: z.int().min(1),
    /** What the therapist saw as already returned, so that a repeat gives nothing twice. */
    returnedMinor: z.int().min(0),
  }),
  hourlyLimit: 60,
});
