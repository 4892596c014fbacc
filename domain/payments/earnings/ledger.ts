import type {Currency} from '../../core/money';
import {
  isTestMoney,
  keptOf,
  refundDueOf,
  returnedOf,
  type Payment,
} from '../payment';

export const NO_FIGURES = {
  /** Paid for and not wholly refunded, or covered. */
  sessions: 0,
  grossMinor: 0,
  /** With what disputes hold or have taken. */
  refundsMinor: 0,
  feeMinor: 0,
  /** What the operator pays in place of money that went back. */
  coveredMinor: 0,
  /** Gross less refunds and the fee, plus what is covered. The next three and any test money add up to it. */
  netMinor: 0,
  upcomingMinor: 0,
  /** With what is withheld. Below zero when money went back after it was paid out. */
  owedMinor: 0,
  paidOutMinor: 0,
};

export type Figures = typeof NO_FIGURES;
export const FIGURE_NAMES = Object.keys(NO_FIGURES) as (keyof Figures)[];

type EarningsKey = Pick<Payment, 'therapistId' | 'month' | 'currency'>;

/** `earnings/{id}`: the sum of `figuresOf` over one therapist's payments of one month and currency. */
export interface MonthEarnings extends Omit<Figures, 'coveredMinor'> {
  coveredMinor?: number;
  therapistId: string;
  month: string;
  currency: Currency;
}

/** The part of the net that is test money, and so is neither upcoming nor owed. */
export const testMoneyOf = (figures: Omit<Figures, 'coveredMinor'>): number =>
  figures.netMinor -
  figures.upcomingMinor -
  figures.owedMinor -
  figures.paidOutMinor;

export const earningsIdOf = ({
  therapistId,
  month,
  currency,
}: EarningsKey): string => `${therapistId}_${month}_${currency}`;

/** The therapist's share when nothing goes back. */
export const wholeShareOf = (payment: Payment): number =>
  payment.amountMinor - payment.platformFeeMinor;

const transferredOf = (payment: Payment) =>
  payment.transferredMinor ?? {
    pending: payment.share === 'batched' ? wholeShareOf(payment) : 0,
    paid: payment.share === 'paid' ? wholeShareOf(payment) : 0,
  };

/** What one payment adds to its month. Money that goes back carries no fee. */
export function figuresOf(payment: Payment): Figures {
  const {amountMinor, platformFeeMinor, share} = payment;
  if (payment.paidAt === null) {
    return NO_FIGURES;
  }
  const refundsMinor = returnedOf(payment);
  const keptMinor = keptOf(payment);
  const feeMinor = Math.floor((platformFeeMinor * keptMinor) / amountMinor);
  const earnedMinor = keptMinor - feeMinor;
  // A refund can fail after it was covered, and nobody earns more than their whole share.
  const coveredMinor = Math.min(
    payment.coveredMinor ?? 0,
    wholeShareOf(payment) - earnedMinor,
  );
  const netMinor = earnedMinor + coveredMinor;
  const paidOutMinor = transferredOf(payment).paid;
  const unpaidMinor = isTestMoney(payment) ? 0 : netMinor - paidOutMinor;
  return {
    sessions: keptMinor + coveredMinor > 0 ? 1 : 0,
    grossMinor: amountMinor,
    refundsMinor,
    feeMinor,
    coveredMinor,
    netMinor,
    upcomingMinor: share === null ? unpaidMinor : 0,
    owedMinor: share === null ? 0 : unpaidMinor,
    paidOutMinor,
  };
}

/** What an earned payment adds to its therapist's next transfer, or takes off it. */
export function balanceOf(payment: Payment): number {
  const {pending, paid} = transferredOf(payment);
  return figuresOf(payment).netMinor - pending - paid;
}

/** Where an earned share is, once these amounts are added to its transfers. */
export function shareAfter(
  payment: Payment,
  {pending = 0, paid = 0} = {},
): Pick<Payment, 'share' | 'transferredMinor'> {
  const before = transferredOf(payment);
  const transferredMinor = {
    pending: before.pending + pending,
    paid: before.paid + paid,
  };
  const sent = transferredMinor.pending === 0 ? 'paid' : 'batched';
  const share = balanceOf({...payment, transferredMinor}) === 0 ? sent : 'owed';
  return {share: isTestMoney(payment) ? 'test' : share, transferredMinor};
}

/** Whether a bank has yet to decide who gets money that we would keep. */
export const isShareDisputed = (payment: Payment): boolean =>
  payment.dispute === 'open' && refundDueOf(payment) < payment.amountMinor;

/** `2027-02`, from a calendar date. */
export const monthOf = (date: string): string => date.slice(0, 7);

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

/** Amounts in different currencies cannot be compared, so sessions decide. */
export const busiestFirst = (months: MonthEarnings[]): MonthEarnings[] =>
  [...months].sort((a, b) => b.sessions - a.sessions);

export type Amount = Pick<Payment, 'currency' | 'amountMinor'>;

export function totalsByCurrency(amounts: Amount[]): Amount[] {
  const totals = new Map<Currency, number>();
  for (const {currency, amountMinor} of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinor);
  }
  return [...totals].map(([currency, amountMinor]) => ({
    currency,
    amountMinor,
  }));
}
