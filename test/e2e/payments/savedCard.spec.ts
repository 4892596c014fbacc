import {HOUR} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {chooseCard, payButton} from '../../support/checkout';
import {agreedPlanIn, savedCardsIn} from '../../support/savedCards';
import {card} from '../../support/sealed';

const chargesOf = async ({context: {db}}, {id}) =>
  (await db.collection('payments').where('patientId', '==', id).get()).docs
    .map(payment => payment.data())
    .filter(({plan, paidAt}) => plan && paidAt);

const approve = phone =>
  phone.page
    .getByRole('dialog', {name: '3-D Secure'})
    .getByRole('button', {name: 'Approve'})
    .click();

test('a plan pays itself', async ({newPhone, server}) => {
  const {patient, plan} = await agreedPlanIn(server);
  const cards = savedCardsIn(server);
  const phone = await newPhone(patient);
  const toggle = phone.page.getByRole('switch', {name: 'Pago automático'});

  await card(phone, 'Tu plan con Sara Quintero').click();
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await expect(phone.text(/^Autorizas a Amaina a cobrar 120/)).toBeVisible();
  await phone.button('Guardar tarjeta y autorizar').click();
  await chooseCard(phone);
  await expect(toggle).toBeChecked();
  await expect(phone.text(/se paga sola: cobraremos 120/)).toBeVisible();
  await expect(phone.button(/^Pagar la sesión/)).toBeHidden();

  await phone.button('Atrás').click();
  await phone.button(/^Avisos/).click();
  await card(phone, /Tu próxima sesión se pagará sola/).click();
  await cards.advanceAt(plan.starts[0] - 48 * HOUR, plan);
  await expect(phone.text(/^Pagada$/)).toBeVisible();
  expect(await chargesOf(server, patient)).toMatchObject([
    {autoPay: {version: 1, language: 'es'}},
  ]);

  await cards.save(patient, 'secure');
  await cards.advanceAt(plan.starts[1] - 72 * HOUR, plan);
  await cards.advanceAt(plan.starts[1] - 48 * HOUR, plan);
  await expect(phone.text('Tu banco pide que confirmes tú')).toBeVisible();
  await phone.button(/^Pagar la sesión/).click();
  await phone.button(/^Pagar 120.*3184$/).click();
  await approve(phone);
  await phone.button('Ver mis sesiones').click();

  await card(phone, 'Tu plan con Sara Quintero').click();
  await toggle.click();
  await expect(phone.button(/^Pagar la sesión/)).toBeVisible();
  await cards.advanceAt(plan.starts[2] - 72 * HOUR, plan);
  await cards.advanceAt(plan.starts[2] - 48 * HOUR, plan);
  expect(await chargesOf(server, patient)).toHaveLength(2);
});

test('a card is saved at checkout, pays in one tap through a lost reply, and is replaced and removed', async ({
  newPhone,
  server,
}) => {
  const {patient} = await agreedPlanIn(server);
  const phone = await newPhone(patient);
  const saving = phone.checkbox(/^Guardar la tarjeta/);

  const payHour = phone.button(/^Pagar la sesión/);
  const firstHour = await payHour.textContent();
  await payHour.click();
  await expect(saving).not.toBeChecked();
  await saving.click();
  await payButton(phone).click();
  await chooseCard(phone);
  await phone.button('Ver mis sesiones').click();
  await expect(payHour).not.toHaveText(firstHour);

  await phone.page.route('**/startPayment', async route => {
    await route.fetch();
    await route.abort();
  });
  await payHour.click();
  await phone.button(/^Pagar 120.*4242$/).click();
  await phone.button('Ver mis sesiones').click();
  expect(await chargesOf(server, patient)).toHaveLength(2);

  await phone.button(/^Pagos/).click();
  await phone.button(/^Visa.*4242/).click();
  await phone.button('Cambiarla por otra').click();
  await chooseCard(phone, 'declined');
  await expect(phone.text('No pudimos guardar esa tarjeta')).toBeVisible();
  await phone.button('Cambiarla por otra').click();
  await chooseCard(phone, 'secure');
  await approve(phone);
  await expect(phone.text('Tu tarjeta quedó guardada')).toBeVisible();
  await phone.button(/^Visa.*3184/).click();
  await phone.button('Quitar la tarjeta').click();
  await phone.button('Sí, quitarla').click();
  await expect(phone.text('Quitamos tu tarjeta')).toBeVisible();
  await expect(phone.button(/^Guardar una tarjeta/)).toBeVisible();
  expect(await savedCardsIn(server).of(patient)).toBeUndefined();
});
