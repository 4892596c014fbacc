import fc from 'fast-check';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {
  allowanceOf,
  jobIntervalOf,
  jobStateOf,
} from '../../../domain/support/health/jobs';
import {JOB_TROUBLES} from '../../../domain/support/health/troubles';
import {
  addPayment,
  boundsOf,
  leftToOperatorOf,
  sharesOf,
  weekOf,
} from '../../../domain/support/health/weeks';
import {figuresOf} from '../../../domain/payments/earnings/ledger';
import {jobs} from '../../../functions/src/areas';
import {jobs as words} from '../../../src/i18n/text';

const check = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 20, numRuns: 300});
const sumOf = (all, value) => all.reduce((sum, one) => sum + value(one), 0);

test('every job has words, and a schedule that can be read', () => {
  expect(Object.keys(words.es).sort()).toEqual(
    jobs.map(({name}) => name).sort(),
  );
  expect(jobs.filter(job => !(jobIntervalOf(job.schedule) >= MINUTE))).toEqual(
    [],
  );
  expect(
    ['every 2 minutes', 'every 24 hours', 'every day 16:00'].map(jobIntervalOf),
  ).toEqual([2 * MINUTE, DAY, DAY]);
});

test('an instant lies in the week of its Monday', () => {
  const nearMidnight = fc
    .tuple(fc.nat(40_000), fc.integer({min: -1, max: 1}))
    .map(([day, off]) => day * DAY + off);
  check(fc.oneof(fc.nat({max: 4e12}), nearMidnight), instant => {
    const {start, end} = boundsOf(weekOf(instant));
    expect(new Date(start).getUTCDay()).toBe(1);
    expect(start <= instant && instant < end).toBe(true);
  });
});

test('a job is in trouble exactly when it has gone its allowance without a success, however its runs ended', () => {
  const run = fc.record({
    after: fc.integer({min: 1, max: 2 * HOUR}),
    end: fc.constantFrom('succeededAt', 'failedAt', 'killed'),
  });
  const intervals = fc.constantFrom(MINUTE, 15 * MINUTE, HOUR, DAY);
  check(intervals, fc.array(run), fc.nat(4 * HOUR), (interval, all, idle) => {
    const runs = {expectedAt: 0};
    let now = 0;
    for (const {after, end} of all) {
      runs.startedAt = now += after;
      runs[end] = ++now;
    }
    now += idle;
    const state = jobStateOf(runs, interval, now);
    expect(JOB_TROUBLES.includes(state)).toBe(
      now - (runs.succeededAt ?? 0) > allowanceOf(interval),
    );
    expect(state === 'neverRan' && all.length > 0).toBe(false);
  });
});

test('money adds up in any order, each currency and test money apart', () => {
  const payment = fc.record({
    currency: fc.constantFrom('COP', 'EUR', 'CLP'),
    livemode: fc.constantFrom(true, false, undefined),
    paidAt: fc.constant(1),
    amountMinor: fc.integer({min: 1000, max: 1e7}),
    platformFeeMinor: fc.nat(150),
    returnedMinor: fc.nat(1000),
    coveredMinor: fc.nat(1000),
  });
  check(fc.array(payment), payments => {
    const money = payments.reduce(addPayment, []);
    expect(payments.reduceRight(addPayment, [])).toEqual(money);
    expect(sumOf(money, row => row.payments)).toBe(payments.length);
    for (const row of money) {
      const own = payments.filter(
        ({currency, livemode}) =>
          currency === row.currency && (livemode === false) === row.isTest,
      );
      const earned = sumOf(own, paid => figuresOf(paid).netMinor);
      expect(sharesOf(row) + row.coveredMinor).toBe(earned);
      expect(leftToOperatorOf(row)).toBe(
        sumOf(own, paid => paid.amountMinor - paid.returnedMinor) - earned,
      );
    }
  });
});
