import type {Booking, Side} from '../../booking/booking';
import {verdictOn} from '../../booking/outcome';
import type {Currency} from '../../core/money';
import {DAY, dateOfDay, WEEK} from '../../core/time';
import {figuresOf} from '../../payments/earnings/ledger';
import {isTestMoney, type Payment} from '../../payments/payment';

/** A week is named by its Monday, and runs by UTC. Day 0 was a Thursday. */
export const weekOf = (instant: number): string =>
  dateOfDay(Math.floor((instant / DAY + 3) / 7) * 7 - 3);

export function boundsOf(week: string) {
  const start = Date.parse(week);
  return {start, end: start + WEEK};
}

export type SignUps = Record<Side, number>;

const SUMMED = [
  'grossMinor',
  'refundsMinor',
  'feeMinor',
  'coveredMinor',
] as const;

/** The payments charged in one week and currency, as they stand now. */
export interface Money extends Record<(typeof SUMMED)[number], number> {
  currency: Currency;
  isTest: boolean;
  payments: number;
}

export interface Totals {
  signUps: SignUps;
  firstBookings: number;
  sessionsHeld: number;
  failedCalls: number;
  /** Those who had a session in the week, and those of them who had one in an earlier week too. */
  patientsSeen: number;
  patientsBack: number;
  money: Money[];
}

export interface Week {
  week: string;
  /** Null until it is first counted. */
  totals: Totals | null;
  countedAt: number | null;
}

/** Both were in the room and could not meet, even if a new time was then proposed. */
export const isFailedCall = ({attendance}: Booking): boolean =>
  attendance.times !== undefined &&
  verdictOn({attendance}, attendance.times) === 'callFailed';

/** Null in a week with no call. */
export const failedShareOf = ({failedCalls, sessionsHeld}: Totals) =>
  failedCalls + sessionsHeld > 0
    ? failedCalls / (failedCalls + sessionsHeld)
    : null;

/** Real money first, and then the busiest currency, since amounts cannot be compared. */
const inOrder = (a: Money, b: Money) =>
  Number(a.isTest) - Number(b.isTest) ||
  b.payments - a.payments ||
  a.currency.localeCompare(b.currency);

export function addPayment(money: Money[], payment: Payment): Money[] {
  const {currency} = payment;
  const isTest = isTestMoney(payment);
  const before = money.find(
    row => row.currency === currency && row.isTest === isTest,
  );
  const {grossMinor, refundsMinor, feeMinor, coveredMinor} = figuresOf(payment);
  const row = {
    currency,
    isTest,
    payments: (before?.payments ?? 0) + 1,
    grossMinor,
    refundsMinor,
    feeMinor,
    coveredMinor,
  };
  SUMMED.forEach(name => (row[name] += before?.[name] ?? 0));
  return [...money.filter(other => other !== before), row].sort(inOrder);
}

/** The therapists' part of what patients paid and did not get back. */
export const sharesOf = (money: Money): number =>
  money.grossMinor - money.refundsMinor - money.feeMinor;

/** Before the processor's own fees. */
export const leftToOperatorOf = (money: Money): number =>
  money.feeMinor - money.coveredMinor;
