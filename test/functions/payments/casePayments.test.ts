import {FieldValue} from 'firebase-admin/firestore';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {shareStatusOf} from '../../../domain/payments/earnings/shareStatus';
import {receiptStatusOf, returnedOf} from '../../../domain/payments/payment';
import {retryOnConflict} from '../../../functions/src/core/conflicts';
import {announceRemedy} from '../../../functions/src/notices/remedies';
import {sendOwedRefund} from '../../../functions/src/payments/charges/settlePayment';
import {
  releaseShare,
  withholdShare,
} from '../../../functions/src/payments/earnings/casePayments';
import {markPayouts} from '../../../functions/src/payments/earnings/markPayouts';
import {savePayoutDetails} from '../../../functions/src/payments/earnings/payoutDetails';
import {earningsOwed} from '../../../functions/src/privacy/accountClosureTerms';
import {isOwedMoney} from '../../../functions/src/privacy/creditors';
import {reportProblem} from '../../../functions/src/support/cases/askForHelp';
import {closeCase} from '../../../functions/src/support/cases/closeCase';
import {overtakenBy} from '../../support/interleave';
import {BANK_ACCOUNT, payingIn} from '../../support/paying';
import {gatherIn, gatherOnPayday} from '../../support/payouts';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const SLOT = START + HOUR;
const PRICE = 12_000_000;
const SHARE = 10_200_000;

const world = worldPerTest();
const pay = payingIn(world);
let ana, sara;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
});

/** A late cancellation: the therapist earns if the patient makes it. */
async function cancelledBy(user, card?) {
  const session = await pay.book(ana, sara, SLOT, card);
  await pay.cancel(user, session);
  return session;
}

const commit = (addTo, {bookingId}, about) =>
  retryOnConflict(async () => {
    const batch = world.context.db.batch();
    await addTo(world.context, batch, {paymentId: bookingId, ...about});
    await batch.commit();
  });
const open = (session, caseId = 'hers') =>
  commit(withholdShare, session, {caseId});
const close = (session, caseId = 'hers') =>
  commit(releaseShare, session, {caseId});
const owe = async (session, asked) =>
  commit(releaseShare, session, {
    caseId: 'hers',
    remedy: {
      refundMinor: 0,
      coverMinor: 0,
      retryRefund: false,
      returnedMinor: returnedOf(await pay.payment(session)),
      ...asked,
    },
  });
async function decide(session, asked) {
  await owe(session, asked);
  await sendOwedRefund(world.context, session.bookingId);
}
const refused = work => expect(work).rejects.toThrow('paymentChanged');

const amountsIn = ({rows}) => rows.map(({amount}) => amount);
const gathered = async batch => amountsIn(await gatherOnPayday(world, batch));
const refunds = () => pay.refunds().map(({amount}) => amount);
const month = async () => (await world.list('earnings'))[0];

describe('a share', () => {
  test.each([72, 5])(
    'is payable %d hours after its session ends, and owed meanwhile',
    async hours => {
      world.context.settings.PAYOUT_DELAY_HOURS = hours;
      await cancelledBy(ana);
      world.clock.now = SLOT + 50 * MINUTE + hours * HOUR - 1;
      expect(amountsIn(await gatherIn(world, 'early'))).toEqual([]);
      expect(await earningsOwed(world.context, sara.id)).toMatchObject([
        {amountMinor: SHARE},
      ]);

      world.clock.now += 1;
      expect(amountsIn(await gatherIn(world, 'due'))).toEqual(['102000.00']);
    },
  );

  test('that was earned before the wait existed is payable at once', async () => {
    const {bookingId} = await cancelledBy(ana);
    await world.context.db
      .doc(`payments/${bookingId}`)
      .update({payableAt: FieldValue.delete()});
    expect(amountsIn(await gatherIn(world, 'a'))).toEqual(['102000.00']);
  });

  test('waits for the last of its cases, and holds no other back', async () => {
    const session = await pay.book(ana, sara, SLOT);
    await Promise.all([open(session), open(session), open(session, 'his')]);
    await pay.cancel(ana, session);
    await cancelledBy(ana);
    expect(await gathered('a')).toEqual(['102000.00']);

    await close(session);
    await close(session);
    expect(await gathered('b')).toEqual([]);
    expect(shareStatusOf(await pay.payment(session), Infinity)).toBe('case');

    await close(session, 'his');
    expect(await gathered('c')).toEqual(['102000.00']);
  });

  test('stays out of a batch that was being gathered as its case opened', async () => {
    const session = await cancelledBy(ana);
    const overtaken = overtakenBy(world, () => open(session));
    expect(amountsIn(await gatherOnPayday(overtaken, 'a'))).toEqual([]);
    expect(await world.list('payouts')).toEqual([]);
  });

  test('that bounces while a case is open is withheld', async () => {
    const session = await cancelledBy(ana);
    const [{reference}] = (await gatherOnPayday(world, 'a')).rows;
    await open(session);
    await markPayouts.run(world.context, ['a', 'bounced', reference]);
    await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
    expect(await gathered('b')).toEqual([]);
  });
});

describe('a refund by staff', () => {
  test('shrinks the share and the fee, and the sweep sends it after a crash', async () => {
    const session = await cancelledBy(ana);
    await open(session);
    await owe(session, {refundMinor: PRICE / 4});
    await pay.sweep();
    await pay.sweep();

    expect(refunds()).toEqual([PRICE / 4]);
    expect(receiptStatusOf(await pay.payment(session))).toBe('partlyRefunded');
    expect(await month()).toMatchObject({feeMinor: 1_350_000, coveredMinor: 0});
    expect(await gathered('a')).toEqual(['76500.00']);
  });

  test('comes off the next transfer once the share was paid, even while another case is open', async () => {
    const session = await cancelledBy(ana);
    await gathered('a');
    await open(session, 'his');
    await decide(session, {refundMinor: PRICE / 2});
    await cancelledBy(ana);
    expect(await gathered('b')).toEqual(['51000.00']);
  });

  test('is refused before the session, beyond the charge, after another that staff did not see, and in a dispute', async () => {
    const session = await pay.book(ana, sara, SLOT);
    await refused(decide(session, {refundMinor: 1}));
    await pay.cancel(ana, session);
    await refused(decide(session, {refundMinor: PRICE + 1}));
    await decide(session, {refundMinor: 1000});
    await refused(decide(session, {refundMinor: 1000, returnedMinor: 0}));

    const {providerRef} = await pay.payment(session);
    world.standIns.cards.dispute(providerRef, 'needs_response');
    await pay.deliverWebhooks();
    await refused(decide(session, {refundMinor: 1000}));
    await refused(decide(session, {coverMinor: 1000}));
    expect(refunds()).toEqual([1000]);
  });

  test('can retry one that failed, and only such a one', async () => {
    const session = await cancelledBy(sara, 'failedRefund');
    await refused(decide(session, {retryRefund: true}));
    world.standIns.cards.finishRefunds();
    await pay.deliverWebhooks();

    await decide(session, {retryRefund: true});
    expect(refunds()).toEqual([PRICE, PRICE]);
  });
});

test('a therapist hears once of a refund that a case they never saw decided', async () => {
  const {bookingId} = await cancelledBy(ana);
  for (const [turn, user] of [ana, sara].entries()) {
    const {caseId} = await world.call(reportProblem, user, {
      bookingId,
      messageId: 'first',
      reason: 'other',
      text: 'Hubo un problema.',
    });
    const remedy = {refundMinor: 1000, coverMinor: 0, retryRefund: false};
    await closeCase(world.context, caseId, {
      staff: {id: 'agent', name: 'Sol Aguirre'},
      outcome: 'resolved',
      remedy: {...remedy, returnedMinor: turn * 1000},
    });
    await announceRemedy.run(world.context, caseId);
    await announceRemedy.run(world.context, caseId);
  }

  expect(await world.list('notifications')).toMatchObject([
    {userId: sara.id, kind: 'paymentReviewed', params: {bookingId}},
  ]);
});

describe('a share that the operator covers', () => {
  test('is paid after the same wait, once, and leaves the patient’s refund alone', async () => {
    const session = await cancelledBy(sara);
    await refused(decide(session, {coverMinor: SHARE + 1}));
    await decide(session, {coverMinor: SHARE});
    await refused(decide(session, {coverMinor: 1}));
    await pay.deliverWebhooks();

    expect(await month()).toMatchObject({
      sessions: 1,
      refundsMinor: PRICE,
      feeMinor: 0,
      coveredMinor: SHARE,
      netMinor: SHARE,
      owedMinor: SHARE,
    });
    expect(receiptStatusOf(await pay.payment(session))).toBe('refunded');
    expect(refunds()).toEqual([PRICE]);
    expect(amountsIn(await gatherIn(world, 'early'))).toEqual([]);
    expect(await gathered('a')).toEqual(['102000.00']);
  });

  test('leaves a paid therapist whole when the same decision refunds', async () => {
    const session = await cancelledBy(ana);
    await gathered('a');
    await markPayouts.run(world.context, ['a', 'paid']);
    await decide(session, {refundMinor: PRICE, coverMinor: SHARE});

    expect(refunds()).toEqual([PRICE]);
    expect(await month()).toMatchObject({owedMinor: 0, paidOutMinor: SHARE});
    expect(shareStatusOf(await pay.payment(session), START + DAY)).toBe('paid');
  });

  test('needs someone to pay, so an open case keeps a purged therapist’s contact', async () => {
    const session = await cancelledBy(sara);
    await open(session);
    expect(await isOwedMoney(world.context, sara)).toBe(true);
    await close(session);
    expect(await isOwedMoney(world.context, sara)).toBe(false);

    await world.context.db.doc(`users/${sara.id}`).delete();
    await refused(decide(session, {coverMinor: SHARE}));
  });
});
