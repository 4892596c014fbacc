import {createApplicant} from '../../../dev/samples/applicants';
import {CALENDAR_SCOPES} from '../../../domain/scheduling/calendar/link';
import {DAY, HOUR} from '../../../domain/core/time';
import {connectCalendar} from '../../../functions/src/scheduling/calendar/connect';
import {readRows} from '../../../functions/src/directory/rows';
import {savePayoutDetails} from '../../../functions/src/payments/earnings/payoutDetails';
import {
  closeAccount,
  restoreAccount,
} from '../../../functions/src/privacy/closeAccount';
import {recordExport} from '../../../functions/src/privacy/exportData';
import {applyAccountChanges} from '../../../functions/src/privacy/applyAccountChange';
import {quoteAccountClosure} from '../../../functions/src/privacy/accountClosureTerms';
import {BANK_ACCOUNT, payingIn} from '../../support/paying';
import {storeNote} from '../../support/rights';
import {START, worldPerTest} from '../../support/world';

// The failures that these tests cause would fill the output.
jest.mock('../../../functions/src/core/log');

const world = worldPerTest();
const pay = payingIn(world);
let ana, sara;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
});

const close = (user, forfeited = []) =>
  world.call(closeAccount, user, {forfeited});
const restore = user => world.call(restoreAccount, user);
const runJob = () => applyAccountChanges.run(world.context);
const listed = async () => [
  (await world.list('therapistListings')).map(({id}) => id),
  (await readRows(world.context.db, world.clock.now)).map(({id}) => id),
];
/** All that a closing has written if the server dies right after its transaction. */
const closeAndCrash = ({id}) =>
  Promise.all([
    world.context.db.doc(`users/${id}`).update({deletedAt: world.clock.now}),
    world.context.db.doc(`accountChanges/${id}`).set({at: world.clock.now}),
  ]);

test('a patient loses only the sessions that they agreed to lose, and their hold is freed', async () => {
  const soon = await pay.book(ana, sara, START + DAY + HOUR);
  const later = await pay.book(ana, sara, START + 2 * DAY + HOUR);
  expect((await world.call(quoteAccountClosure, ana)).sessions).toMatchObject([
    {refunded: true},
    {refunded: true},
  ]);

  world.clock.now += 2 * HOUR;
  await expect(close(ana)).rejects.toThrow('closingTermsChanged');
  expect((await pay.booking(later)).status).toBe('confirmed');

  await pay.hold(ana, sara, START + 3 * DAY + HOUR);
  await close(ana, [soon.bookingId]);
  expect(await pay.payment(soon)).toMatchObject({refund: null, share: 'owed'});
  expect((await pay.payment(later)).status).toBe('refunded');
  expect(await pay.isFree(sara, START + 3 * DAY + HOUR)).toBe(true);
  await expect(world.call(quoteAccountClosure, ana)).rejects.toThrow(
    'accountClosed',
  );
});

test('a card that was accepted a moment before is not charged', async () => {
  await pay.authorise(ana, sara, START + 2 * HOUR);
  await close(ana);

  expect(pay.intents()).toMatchObject([{status: 'canceled'}]);
});

test.each([
  ['the job', runJob],
  ['restoring', () => restore(ana)],
])(
  'after a crash, %s refunds by the time of the closing',
  async (_, finish) => {
    const session = await pay.book(ana, sara, START + DAY + HOUR);
    await closeAndCrash(ana);
    world.clock.now += 3 * HOUR;
    await finish();

    expect((await pay.payment(session)).status).toBe('refunded');
    expect(pay.refunds()).toHaveLength(1);
  },
);

test('a therapist is unlisted at once, and the job finishes what outages left', async () => {
  const session = await pay.book(ana, sara, START + HOUR);
  await world.call(connectCalendar, sara, {
    serverAuthCode: world.standIns.calendar.consent(
      sara.email,
      CALENDAR_SCOPES,
    ),
  });
  world.standIns.broken.add('calendarDown').add('cardsDown');
  await close(sara);
  expect(await listed()).toEqual([[], []]);
  expect((await pay.payment(session)).refund.status).toBe('owed');

  world.standIns.broken.clear();
  await pay.sweep();
  await runJob();
  await runJob();
  expect((await pay.payment(session)).status).toBe('refunded');
  expect(await world.list('calendarLinks')).toEqual([]);
  expect(await world.list('accountChanges')).toEqual([]);
  expect(
    world.standIns.mail.state.inbox.filter(({to}) => to === sara.email),
  ).toMatchObject([{text: expect.stringContaining('3 mar 2027')}]);
});

test('a therapist must export every note, and give an account for what they are owed', async () => {
  await pay.cancel(ana, await pay.book(ana, sara, START + HOUR));
  await storeNote(world.context, sara, ana, 'Primera');
  await expect(close(sara)).rejects.toThrow('exportNeeded');

  await world.call(recordExport, sara, {notesUpTo: START});
  world.clock.now += HOUR;
  await storeNote(world.context, sara, ana, 'Segunda');
  await expect(close(sara)).rejects.toThrow('exportNeeded');

  await world.call(recordExport, sara, {notesUpTo: START + HOUR});
  await expect(close(sara)).rejects.toThrow('payoutAccountNeeded');

  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
  await close(sara);
  expect((await world.read(`users/${sara.id}`)).deletedAt).toBe(START + HOUR);
});

test('restoring lists only an approved therapist, and returns an applicant to their place in the queue', async () => {
  const applicant = await createApplicant(world.context, {
    displayName: 'Olga Sanz',
  });
  const suspended = await world.therapist();
  await world.context.db
    .doc(`therapistProfiles/${suspended.id}`)
    .update({status: 'suspended'});
  await world.session(ana, sara, START + DAY);
  const waitingSince = async () =>
    (await world.read(`therapistProfiles/${applicant.id}`)).waitingSince;
  const everyone = [sara, applicant, suspended];

  await Promise.all(everyone.map(user => close(user)));
  expect(await waitingSince()).toBeNull();
  expect(await world.list('threads')).toMatchObject([{closedBy: [sara.id]}]);

  world.clock.now += 30 * DAY - 1;
  await Promise.all(everyone.map(restore));
  await restore(sara);
  await runJob();
  expect(await listed()).toEqual([[sara.id], [sara.id]]);
  expect(await waitingSince()).toBe(START);
  expect(await world.list('threads')).toMatchObject([{closedBy: []}]);
  expect(
    (await world.list('auditLog')).filter(
      ({action}) => action === 'accountRestored',
    ),
  ).toHaveLength(3);
});

test('an account cannot be restored on the thirtieth day, even before the purge has run', async () => {
  await close(ana);
  world.clock.now += 30 * DAY;

  await expect(restore(ana)).rejects.toThrow('tooLateToRestore');
});

test.each([
  ['patient', ['sin reembolso', 'se devuelve a tu tarjeta']],
  ['therapist', ['se devuelve a quien pagó', 'se devuelve a quien pagó']],
])(
  'a %s’s closing mail lists what it cancelled and each refund, and names nobody',
  async (role, [first, second]) => {
    const soon = await pay.book(ana, sara, START + 2 * HOUR);
    await pay.book(ana, sara, START + 2 * DAY + HOUR);
    await pay.cancel(ana, await pay.book(ana, sara, START + 3 * DAY + HOUR));
    world.clock.now += HOUR;
    await close({patient: ana, therapist: sara}[role], [soon.bookingId]);
    await runJob();

    const [{text}] = world.standIns.mail.state.inbox;
    expect(text.match(/^- .+/gm).map(line => line.replace(/\s/g, ' '))).toEqual(
      [
        expect.stringContaining(`09:00 (Bogotá), 120.000 COP: ${first}`),
        expect.stringContaining(`08:00 (Bogotá), 120.000 COP: ${second}`),
      ],
    );
    expect(text).not.toMatch(/Sara|Elena/);
  },
);
