import {DAY} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {restartOnDeadNetwork} from '../../support/deadNetwork';
import {storePlan} from '../../support/safety';
import {card} from '../../support/sealed';
import {openSettings} from '../../support/settings';

test('starts from the phone on a dead network', async ({newPhone, server}) => {
  // The phone's own zone and language suggest Colombia.
  const patient = await server.patient({country: 'MX'});
  const therapist = await server.therapist();
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  await storePlan(server.context, patient);
  const [phone, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);
  const emergency = number =>
    phone.button(new RegExp(`emergencias, ${number}`));
  await expect(phone.text('Sara Quintero')).toBeVisible();
  await phone.button('Crisis').click();
  await expect(phone.text('Una ducha larga')).toBeVisible();
  await theirs.tab('Pacientes').click();
  await expect(card(theirs, 'Elena Paz')).toBeVisible();

  await test.step('Home, the Dashboard and Crisis open whole', async () => {
    await Promise.all([phone, theirs].map(restartOnDeadNetwork));
    await expect(phone.text('Sara Quintero')).toBeVisible();
    await phone.button('Crisis').click();
    await expect(phone.text('Una ducha larga')).toBeVisible();
    await expect(emergency(911)).toBeVisible();
    await expect(theirs.text(/^1\s*paciente$/)).toBeVisible();
    await theirs.close();
  });

  await test.step('a new country shows at once, and outlasts a restart', async () => {
    await phone.button('Atrás').click();
    await openSettings(phone);
    await phone.button(/^País/).click();
    await phone.radio('España').click();
    await expect(phone.button(/^País.*España/)).toBeVisible();
    const revive = await restartOnDeadNetwork(phone);
    await phone.button('Crisis').click();
    await expect(emergency(112)).toBeVisible();

    await revive();
    await expect
      .poll(() => server.read(`users/${patient.id}`))
      .toMatchObject({country: 'ES'});
    await expect(emergency(112)).toBeVisible();
    await expect(phone.text('Una ducha larga')).toBeVisible();
  });
});
