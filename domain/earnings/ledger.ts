import type {Payment} from '../booking/payment';
import type {Currency} from '../money';

export const NO_FIGURES = {
  /** Paid for and not refunded. */
  sessions: 0,
  grossMinor: 0,
  refundsMinor: 0,
  feeMinor: 0,
  /** Gross less refunds and the fee. The next three add up to it. */
  netMinor: 0,
  upcomingMinor: 0,
  owedMinor: 0,
  paidOutMinor: 0,
};

export type Figures = typeof NO_FIGURES;
export const FIGURE_NAMES = Object.keys(NO_FIGURES) as (keyof Figures)[];

type Period = Pick<Payment, 'therapistId' | 'month' | 'currency'>;

/** `earnings/{id}`: the sum of `figuresOf` over one therapist's payments of one month and currency. */
export interface MonthEarnings extends Figures {
  therapistId: string;
  month: string;
  currency: Currency;
}

export const earningsIdOf = ({therapistId, month, currency}: Period): string =>
  `${therapistId}_${month}_${currency}`;

/** What one payment adds to its month. A refund counts from when it is owed, and carries no fee. */
export function figuresOf(payment: Payment): Figures {
  const {amountMinor, platformFeeMinor, share} = payment;
  if (payment.paidAt === null) {
    return NO_FIGURES;
  }
  if (payment.refund) {
    return {...NO_FIGURES, grossMinor: amountMinor, refundsMinor: amountMinor};
  }
  const netMinor = amountMinor - platformFeeMinor;
  return {
    sessions: 1,
    grossMinor: amountMinor,
    refundsMinor: 0,
    feeMinor: platformFeeMinor,
    netMinor,
    upcomingMinor: share === null ? netMinor : 0,
    owedMinor: share === 'owed' || share === 'batched' ? netMinor : 0,
    paidOutMinor: share === 'paid' ? netMinor : 0,
  };
}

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
