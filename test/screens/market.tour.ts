import {WIDEST_MARKET} from '../../domain/core/market';
import {stripePayments} from '../../functions/src/gateways/stripe';
import {openProfile} from '../support/finding';
import {peopleIn} from '../support/people';
import {writeEntry} from '../support/sealed';
import {test} from './camera';

const listing = {specialties: ['grief']};

const narrowMarket = ({page}, market) =>
  page.route('**/readMarket', async route =>
    route.fulfill({
      response: await route.fetch(),
      json: {result: {...WIDEST_MARKET, ...market}},
    }),
  );

test('joining from outside the market', async ({newPhone}) => {
  const phone = await newPhone(null, {timezoneId: 'America/Havana'});
  await narrowMarket(phone, {therapistCountries: ['CO', 'ES', 'MX']});
  await phone.signUp('Yanelis Oro');
  await phone.radio(/Soy terapeuta/).click();
  await phone.checkbox('Tengo 18 años o más').click();
  await phone.tap('Continuar como terapeuta');
  await phone.shoot('crisis-lines-only', 'no está disponible en este país');
  await phone.tap(/^País/);
  await phone.radio('Bolivia').click();
  await phone.shoot('no-therapists', 'Colombia, España, México');
});

test('a currency that is not charged, and test money', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist({listing}),
  ];
  const cards = stripePayments({
    ...server.context.settings,
    STRIPE_SECRET_KEY: 'sk_test_standIn',
  });
  await peopleIn({...server.context, cards}).session(
    patient,
    therapist,
    Date.now(),
  );
  const phone = await newPhone();
  await narrowMarket(phone, {currencies: ['EUR', 'USD']});
  await phone.signIn(therapist);
  await phone.shoot('outside', 'no aparece en las búsquedas');
  await phone.tap('Ingresos');
  await phone.shoot('test-money', 'Dinero de prueba');
  await phone.back();
  await phone.tap('Revisar');
  await phone.tap(/^Tu precio/);
  await phone.shoot('currency', 'no puede cobrar');
});

test('a patient who cannot pay, and whose storage is full', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({
    listing,
    displayName: 'Odalys Ferrer',
  });
  const patient = await server.patient({country: 'CU'});
  await server.context.db
    .doc(`users/${patient.id}`)
    .update({storageFull: true});
  const phone = await newPhone(patient);
  await writeEntry(phone, 'Hoy dormí mejor.');
  await phone.shoot('storage-full', 'Tu cuenta llenó');
  await phone.tab('Sesiones').click();
  await openProfile(phone, therapist);
  await phone.shoot('outside', 'no puede aceptar pagos');
});
