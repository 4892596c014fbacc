import {sessionEndOf} from '../../booking/booking';
import {HOUR} from '../../core/time';
import {isTestMoney, type Payment} from '../payment';
import {
  balanceOf,
  earningsIdOf,
  type Amount,
  type MonthEarnings,
} from './ledger';

export const payableAtOf = (payment: Payment, delayHours: number): number =>
  sessionEndOf(payment) + delayHours * HOUR;

/** What changes in a payment whose therapist has just earned it. */
export const earnedShareOf = (
  payment: Payment,
  delayHours: number,
): Pick<Payment, 'share' | 'payableAt'> =>
  isTestMoney(payment)
    ? {share: 'test'}
    : {share: 'owed', payableAt: payableAtOf(payment, delayHours)};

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

export interface WithheldShare extends Amount {
  payment: Payment;
  reason: WithheldReason;
}

/** Those that a case withholds come first, and then the soonest due. */
export const withheldSharesIn = (
  payments: Payment[],
  now: number,
): WithheldShare[] =>
  payments
    .flatMap(payment => {
      const reason = withheldReasonOf(payment, now);
      const {currency} = payment;
      return reason
        ? [{payment, reason, currency, amountMinor: balanceOf(payment)}]
        : [];
    })
    .sort(
      (a, b) =>
        Number(b.reason === 'case') - Number(a.reason === 'case') ||
        (a.payment.payableAt ?? 0) - (b.payment.payableAt ?? 0),
    );

/** The part of a month's `owedMinor` that is withheld. */
export const withheldIn = (
  month: MonthEarnings,
  shares: WithheldShare[],
): number =>
  shares
    .filter(({payment}) => earningsIdOf(payment) === earningsIdOf(month))
    .reduce((sum, {amountMinor}) => sum + amountMinor, 0);
