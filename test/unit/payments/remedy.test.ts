import fc from 'fast-check';
import {
  figuresOf,
  testMoneyOf,
  totalsByCurrency,
  wholeShareOf,
} from '../../../domain/payments/earnings/ledger';
import {
  coverLimitOf,
  refundLimitOf,
} from '../../../domain/payments/earnings/remedy';
import {withheldSharesIn} from '../../../domain/payments/earnings/withheld';
import {keptOf, raisedRefund} from '../../../domain/payments/payment';

const holds = (...property) => fc.assert(fc.property(...property), {seed: 1});

const anyPayment = fc.integer({min: 1, max: 12_000_000}).chain(amountMinor => {
  const part = fc.oneof(fc.constantFrom(0, amountMinor), fc.nat(amountMinor));
  return fc.record({
    amountMinor: fc.constant(amountMinor),
    currency: fc.constantFrom('COP', 'EUR'),
    platformFeeMinor: fc.nat(amountMinor),
    paidAt: fc.constantFrom(1, 1, 1, null),
    livemode: fc.constantFrom(true, true, false, undefined),
    returnedMinor: part,
    coveredMinor: part,
    dispute: fc.constantFrom(null, null, 'open', 'lost'),
    refund: fc.option(fc.record({attempt: fc.constant(1), upToMinor: part})),
    share: fc.constantFrom('owed', 'owed', 'paid', null),
    payableAt: fc.option(fc.nat(10), {nil: undefined}),
    openCases: fc.subarray(['hers', 'his']),
  });
});

test('the net is the charge less refunds and the fee, plus what is covered, and never above the whole share', () => {
  holds(anyPayment, payment => {
    const figures = figuresOf(payment);
    const {grossMinor, refundsMinor, feeMinor, coveredMinor, netMinor} =
      figures;
    expect(netMinor).toBe(grossMinor - refundsMinor - feeMinor + coveredMinor);
    expect(coveredMinor).toBeGreaterThanOrEqual(0);
    expect(netMinor).toBeLessThanOrEqual(wholeShareOf(payment));
    expect(payment.livemode === false || testMoneyOf(figures) === 0).toBe(true);
  });
});

test('a limit is above zero exactly when nothing stands in its way', () => {
  holds(anyPayment, payment => {
    for (const limit of [refundLimitOf(payment), coverLimitOf(payment)]) {
      expect(limit.mostMinor > 0).toBe(limit.obstacle === null);
    }
    expect(refundLimitOf(payment).mostMinor).toBeLessThanOrEqual(
      keptOf(payment),
    );
  });
});

test('covering up to the limit leaves the therapist whole, whatever the same decision refunds', () => {
  holds(anyPayment, fc.nat(100), (payment, percent) => {
    const refundMinor = Math.floor(
      (refundLimitOf(payment).mostMinor * percent) / 100,
    );
    const {mostMinor, obstacle} = coverLimitOf(payment, {refundMinor});
    fc.pre(obstacle === null);
    const refunded = refundMinor
      ? {...payment, refund: raisedRefund(payment, refundMinor)}
      : payment;
    const coveredMinor = figuresOf(refunded).coveredMinor + mostMinor;
    const netWith = minor =>
      figuresOf({...refunded, coveredMinor: minor}).netMinor;
    expect([netWith(coveredMinor), netWith(coveredMinor - 1)]).toEqual([
      wholeShareOf(payment),
      wholeShareOf(payment) - 1,
    ]);
  });
});

test('what is withheld is part of what is owed, and with time only cases withhold', () => {
  holds(fc.array(anyPayment), fc.nat(10), (payments, now) => {
    const real = payments.filter(({livemode}) => livemode !== false);
    for (const {currency, amountMinor} of totalsByCurrency(
      withheldSharesIn(real, now),
    )) {
      const owed = real
        .filter(payment => payment.currency === currency)
        .reduce((sum, one) => sum + Math.max(0, figuresOf(one).owedMinor), 0);
      expect(amountMinor).toBeLessThanOrEqual(owed);
    }
    expect(withheldSharesIn(real, 10)).toEqual(
      withheldSharesIn(real, now).filter(({reason}) => reason === 'case'),
    );
  });
});

const EARNED = {
  amountMinor: 100,
  platformFeeMinor: 15,
  paidAt: 1,
  share: 'owed',
  refund: null,
};

test.each([
  ['free', {paidAt: null, share: null}, 'notCharged', 'notCharged'],
  ['coming', {share: null}, 'notEnded', 'notEnded'],
  ['earned', {}, null, 'earnsInFull'],
  ['refunded', {share: null, refund: {attempt: 1}}, 'allReturned', null],
  ['disputed', {dispute: 'open', returnedMinor: 100}, 'disputed', 'disputed'],
  ['charged back', {dispute: 'lost', returnedMinor: 100}, 'allReturned', null],
  ['test', {livemode: false, share: 'test'}, null, 'testMoney'],
])('staff are told what a %s payment allows', (_, state, refund, cover) => {
  const payment = {...EARNED, ...state};
  expect([
    refundLimitOf(payment).obstacle,
    coverLimitOf(payment).obstacle,
  ]).toEqual([refund, cover]);
});
