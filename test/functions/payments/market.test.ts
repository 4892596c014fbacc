import {z} from 'zod';
import {marketOf, marketSettings} from '../../../domain/core/market';
import {parseSettings} from '../../../domain/core/settings';
import {DAY, HOUR} from '../../../domain/core/time';
import {formOf} from '../../../domain/verification/profile';
import {chooseRole} from '../../../functions/src/account/chooseRole';
import {readMarket} from '../../../functions/src/account/market';
import {browseTherapists} from '../../../functions/src/directory/browseTherapists';
import {renewDirectory} from '../../../functions/src/directory/refresh';
import {
  readPayoutDetails,
  savePayoutDetails,
} from '../../../functions/src/payments/earnings/payoutDetails';
import {submitProfile} from '../../../functions/src/verification/submit';
import {continuingIn} from '../../support/continuing';
import {BANK_ACCOUNT, payingIn} from '../../support/paying';
import {gatherOnPayday} from '../../support/payouts';
import {START, worldPerTest} from '../../support/world';

const SLOT = START + 3 * DAY + HOUR;
const world = worldPerTest();
const pay = payingIn(world);
const care = continuingIn(world);
let ana, sara;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
});

const parse = settings => parseSettings(z.object(marketSettings), settings);
const serve = settings =>
  Object.assign(world.context.settings, parse(settings));
const offers = async () => (await world.call(browseTherapists, ana)).offers;

test('the app learns the market from the settings, before a role is chosen', async () => {
  serve({
    CHARGE_CURRENCIES: 'mxn, EUR',
    PATIENT_COUNTRIES: 'ES,MX,ZZ',
    THERAPIST_COUNTRIES: 'ES',
  });
  expect(await world.call(readMarket, {id: 'newcomer'})).toEqual({
    currencies: ['EUR', 'MXN'],
    patientCountries: ['ES', 'MX', 'ZZ'],
    therapistCountries: ['ES'],
  });
  expect(() =>
    parse({CHARGE_CURRENCIES: 'EUR MXN', THERAPIST_COUNTRIES: 'ZZ'}),
  ).toThrow('CHARGE_CURRENCIES, THERAPIST_COUNTRIES');
});

test('no setting serves Cuba, and nobody joins or pays from there', async () => {
  expect(Object.values(marketOf(parse({}))).flat()).not.toContain('CU');
  expect(() => parse({PATIENT_COUNTRIES: 'ES,CU'})).toThrow(
    'PATIENT_COUNTRIES',
  );

  const {role, displayName, language, timezone} = ana;
  const isAccepted = country =>
    chooseRole.call.input.safeParse({
      role,
      displayName,
      language,
      timezone,
      adult: true,
      country,
    }).success;
  expect(['CU', 'CO'].map(isAccepted)).toEqual([false, true]);

  await world.context.db.doc(`users/${ana.id}`).update({country: 'CU'});
  await expect(pay.hold(ana, sara, SLOT)).rejects.toThrow(
    'patientCountryNotServed',
  );
});

test.each([
  [{PATIENT_COUNTRIES: 'ES'}, 'patientCountryNotServed'],
  [{THERAPIST_COUNTRIES: 'ES'}, 'licenseCountryNotServed'],
  [{CHARGE_CURRENCIES: 'EUR'}, 'currencyNotServed'],
])(
  'with %j nothing new is booked, and a paid session can still be moved and refunded',
  async (settings, refusal) => {
    const session = {bookingId: (await world.session(ana, sara, SLOT)).id};
    const plan = await care.propose(sara, ana, SLOT + 7 * DAY);
    serve(settings);

    await expect(pay.hold(ana, sara, SLOT + DAY)).rejects.toThrow(refusal);
    await expect(care.accept(ana, plan)).rejects.toThrow(refusal);
    await care.move(ana, session, SLOT + HOUR);
    await pay.cancel(ana, session);
    expect((await pay.payment(session)).status).toBe('refunded');
  },
);

test('a therapist whose currency is dropped is not offered until they choose another', async () => {
  await world.session(ana, sara, SLOT);
  const form = formOf(
    (await world.read(`therapistProfiles/${sara.id}`)).submitted,
  );
  serve({CHARGE_CURRENCIES: 'USD'});

  expect(await offers()).toEqual([]);
  await renewDirectory.run(world.context);
  expect((await world.list('directory')).flatMap(Object.keys)).toEqual([]);
  await expect(care.propose(sara, ana, SLOT + 7 * DAY)).rejects.toThrow(
    'currencyNotServed',
  );
  await expect(world.call(submitProfile, sara, form)).rejects.toThrow(
    'currencyNotServed',
  );

  await world.call(submitProfile, sara, {
    ...form,
    currency: 'USD',
    price: '30',
  });
  expect(await offers()).toMatchObject([{listing: {currency: 'USD'}}]);
});

test('an account in a country that is dropped still opens, and its earnings wait', async () => {
  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
  await pay.cancel(ana, await pay.book(ana, sara, START + HOUR));
  serve({THERAPIST_COUNTRIES: 'ES'});

  expect(await world.call(readPayoutDetails, sara)).toMatchObject({
    account: BANK_ACCOUNT,
    problem: 'notServed',
  });
  await expect(
    world.call(savePayoutDetails, sara, BANK_ACCOUNT),
  ).rejects.toThrow('bankCountryNotServed');
  expect((await gatherOnPayday(world, 'a')).rows).toEqual([]);

  serve({CHARGE_CURRENCIES: 'EUR'});
  expect((await gatherOnPayday(world, 'b')).rows).toMatchObject([
    {currency: 'COP'},
  ]);
});
