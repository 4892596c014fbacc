import {sessionEndOf} from '../../booking/booking';
import {HOUR} from '../../core/time';
import type {Payment} from '../payment';
import {balanceOf, type EarningsKey} from './ledger';

export const payableAtOf = (payment: Payment, delayHours: number): number =>
  sessionEndOf(payment) + delayHours * HOUR;

export type WithheldReason = 'case' | 'recent';

/**
 * Why no transfer may carry an earned share yet, or null. An overpayment is
 * never withheld: it comes off the next transfer.
 */
export function withheldReasonOf(
  payment: Payment,
  now: number,
): WithheldReason | null {
  if (payment.share !== 'owed' || balanceOf(payment) <= 0) {
    return null;
  }
  if (payment.openCases?.length) {
    return 'case';
  }
  return (payment.payableAt ?? 0) > now ? 'recent' : null;
}

/** The part of a month's `owedMinor` that these payments withhold. */
export const withheldIn = (
  {month, currency}: Omit<EarningsKey, 'therapistId'>,
  payments: Payment[],
  now: number,
): number =>
  payments
    .filter(payment => payment.month === month && payment.currency === currency)
    .filter(payment => withheldReasonOf(payment, now))
    .reduce((sum, payment) => sum + balanceOf(payment), 0);
