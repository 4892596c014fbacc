import {seedPractice} from '../../dev/samples/practice';
import {ROSTER} from '../../dev/samples/roster';
import {createTherapist} from '../../dev/samples/therapists';
import {figuresOf} from '../../domain/payments/earnings/ledger';
import {DAY, localDate} from '../../domain/core/time';
import {filedIdOf} from '../../domain/record/intake/copies';
import {listSlots} from '../../functions/src/scheduling/slots/listSlots';
import {deskIn, remedy} from '../support/desk';
import {payingIn} from '../support/paying';
import {START, worldPerTest} from '../support/world';

const world = worldPerTest();
const kindsOf = all => [...new Set(all.map(({status}) => status))].sort();
const sumOf = (all, field) => all.reduce((sum, one) => sum + one[field], 0);

test('the sample practice is lived in, adds up and still works', async () => {
  const camila = await createTherapist(world.context, ROSTER[0]);
  await seedPractice(world.context);
  const [threads, bookings, payments, earnings, payouts, plans] =
    await Promise.all(
      [
        'threads',
        'bookings',
        'payments',
        'earnings',
        'payouts',
        'carePlans',
      ].map(world.list),
    );

  expect(threads.filter(({archived}) => !archived)).toHaveLength(25);
  expect(threads.filter(({archived}) => archived)).toHaveLength(1);
  expect(sumOf(threads, 'sessionsCompleted')).toBe(
    bookings.filter(({status}) => status === 'completed').length,
  );
  expect(kindsOf(bookings).join()).toBe(
    'cancelled,completed,confirmed,no_show,refunded',
  );
  const submissions = await world.context.db
    .collectionGroup('submissions')
    .get();
  const entries = await world.context.db
    .collection('clinicalNotes')
    .select()
    .get();
  expect(submissions.size).toBe(50);
  expect(entries.docs.map(({id}) => id)).toEqual(
    expect.arrayContaining(
      submissions.docs.map(({id, ref}) => filedIdOf(ref.parent.parent.id, id)),
    ),
  );
  expect(kindsOf(plans)).toEqual(['active', 'finished', 'proposed']);
  expect(bookings.filter(({proposal}) => proposal)).toHaveLength(1);
  expect(sumOf(earnings, 'netMinor')).toBe(
    sumOf(payments.map(figuresOf), 'netMinor'),
  );
  expect(sumOf(payouts, 'amountMinor')).toBe(sumOf(earnings, 'paidOutMinor'));
  expect(new Set(payments.map(paid => paid.receiptNumber)).size).toBe(
    payments.length,
  );

  const coming = bookings.filter(({status}) => status === 'confirmed');
  const dateOf = instant => localDate(instant, camila.timezone);
  const {slots} = await world.call(listSlots, camila, {therapistId: camila.id});
  expect(coming.map(({startAt}) => dateOf(startAt))).toContain(dateOf(START));
  expect(slots.filter(slot => slot < START + 7 * DAY).length).toBeGreaterThan(
    10,
  );
  expect(coming.filter(({startAt}) => slots.includes(startAt))).toEqual([]);

  const pay = payingIn(world);
  const before = pay.refunds().length;
  await pay.cancel(camila, {bookingId: coming[0].id});
  expect(pay.refunds()).toHaveLength(before + 1);

  const problem = (await world.list('supportCases')).find(
    ({bookingId}) => bookingId,
  );
  await deskIn(world).decide(await world.account('support'), problem.id, {
    remedy: remedy({refundMinor: 1_000_000}),
    seenMessages: 2,
  });
  expect(pay.refunds()).toHaveLength(before + 2);
  expect(await world.read(`payments/${problem.bookingId}`)).toMatchObject({
    returnedMinor: 1_000_000,
  });
});
