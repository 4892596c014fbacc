import {FieldValue} from 'firebase-admin/firestore';
import {sampleLicense} from '../../../dev/samples/therapists';
import {DAY, HOUR} from '../../../domain/core/time';
import {onBookingEnd} from '../../../functions/src/booking/onBookingEnd';
import {giveBack} from '../../../functions/src/payments/charges/giveBack';
import {readReceipt} from '../../../functions/src/payments/charges/readReceipt';
import {savePayoutDetails} from '../../../functions/src/payments/earnings/payoutDetails';
import {closeAccount} from '../../../functions/src/privacy/closeAccount';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {i18n} from '../../../src/i18n';
import {receiptContents} from '../../../src/screens/payments/receiptContents';
import {MEETING, THERAPISTS_WAIT, attend} from '../../support/attending';
import {ownBookIn} from '../../support/ownBook';
import {BANK_ACCOUNT, payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const SLOT = START + 3 * HOUR;

let elena, sara, session;
beforeEach(async () => {
  [elena, sara] = await Promise.all([world.patient(), world.therapist()]);
  session = await pay.book(elena, sara, SLOT);
});

const read = (reader = elena) =>
  world.call(readReceipt, reader, {bookingId: session.bookingId});

const wordsOf = facts =>
  JSON.stringify(
    receiptContents(
      facts,
      {name: 'Rosa Paz', documentNumber: '52.123.456'},
      {
        t: i18n.getFixedT('es'),
        format: {
          money: minor => minor / 100,
          date: String,
          dateAndTime: String,
        },
        operator: {name: 'Amaina SL', email: 'hola@example.com'},
      },
    ),
  );

async function endAfter(visit) {
  await attend(world, session.bookingId, visit);
  world.clock.now = SLOT + HOUR;
  await onBookingEnd.run(world.context);
}

test('a receipt is its patient’s alone, and claims no session that is still to come or was cancelled', async () => {
  await expect(read(await world.patient())).rejects.toMatchObject({
    code: 'notFound',
  });
  expect(wordsOf(await read())).toMatch(
    /no es una factura.*Rosa Paz.*52\.123\.456.*Elena Paz.*aún no consta como realizada/,
  );
  await pay.cancel(elena, session);
  expect(wordsOf(await read())).toContain('se canceló y no se realizó');
});

test('a licence number that version 1 promised to keep private is left out until its owner has chosen', async () => {
  const profile = world.context.db.doc(`therapistProfiles/${sara.id}`);
  await profile.update({'submitted.showsLicense': FieldValue.delete()});
  expect((await read()).payment.license).toBeUndefined();

  await profile.update({'submitted.showsLicense': false});
  expect((await read()).payment.license.licenseCountry).toBe('CO');
});

test('it tells of a no-show, of what was given back and of test money', async () => {
  await endAfter(THERAPISTS_WAIT);
  await world.call(giveBack, sara, {
    bookingId: session.bookingId,
    amountMinor: 3_000_000,
    returnedMinor: 0,
  });
  const facts = await read();
  const inMode = livemode =>
    wordsOf({...facts, payment: {...facts.payment, livemode}});

  expect(inMode(true)).toMatch(/120000.*−30000.*90000.*por inasistencia/);
  expect(inMode(true)).not.toContain('Pago de prueba');
  expect(inMode(false)).toContain('Pago de prueba');
});

test('it keeps the licence of a therapist who has left', async () => {
  await endAfter(MEETING);
  expect(wordsOf(await read())).not.toContain('Ya no atiende');
  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
  await world.call(closeAccount, sara, {forfeited: []});
  world.clock.now += 31 * DAY;
  await purgeAccounts.run(world.context);

  expect(await world.read(`therapistProfiles/${sara.id}`)).toBeUndefined();
  expect(wordsOf(await read())).toMatch(
    new RegExp(
      `Licencia ${sampleLicense(sara.id)} · Colombia.*Ya no atiende.*La sesión se realizó`,
    ),
  );
});

test('a purge gives the licence to nobody who paid nothing', async () => {
  const book = ownBookIn(world);
  await book.setHours(sara, {firstMeeting: true});
  const meeting = await book.meet(await world.patient(), sara, SLOT + DAY);
  await world.call(closeAccount, sara, {forfeited: []});
  world.clock.now += 31 * DAY;
  await purgeAccounts.run(world.context);

  expect(await pay.payment(session)).toHaveProperty('license');
  expect(await pay.payment(meeting)).not.toHaveProperty('license');
});
