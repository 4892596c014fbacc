import {expect, test} from '../../support/browser';
import {
  chooseCard,
  openCardSheet,
  payAtCheckout,
  payButton,
  statusesIn,
} from '../../support/checkout';
import {openProfile, reachCheckout, tapSlot} from '../../support/finding';
import {dateIn, hourOn} from '../../support/practice';

/** The emulated server's clock cannot be moved, so the hold is backdated wherever it is stored. */
async function expireHold(server, patient) {
  const {db} = server.context;
  const {bookingId, therapistId} = await server.read(`checkouts/${patient.id}`);
  const {taken} = await server.read(`schedules/${therapistId}`);
  const expiresAt = Date.now() - 1;
  await db
    .batch()
    .update(db.doc(`checkouts/${patient.id}`), {expiresAt})
    .update(db.doc(`bookings/${bookingId}`), {holdExpiresAt: expiresAt})
    .update(db.doc(`schedules/${therapistId}`), {
      taken: taken.map(held => ({...held, expiresAt})),
    })
    .commit();
}

test('acceptance 3: two patients try to pay for one slot, one is confirmed and the other sees that it is taken', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({displayName: 'Olga Disputada'});
  const startAt = hourOn(dateIn(2), 10);
  const phones = await Promise.all(
    [1, 2].map(async () => {
      const phone = await newPhone(await server.patient());
      await openProfile(phone, therapist);
      await tapSlot(phone, startAt);
      return phone;
    }),
  );

  const outcomes = await Promise.all(
    phones.map(async phone => {
      await phone.button(/^Reservar /).click();
      const taken = phone.text('Esa hora ya está ocupada');
      await expect(taken.or(payButton(phone))).toBeVisible();
      if (await taken.isVisible()) {
        await expect(phone.button('Elegir otra hora')).toBeEnabled();
        return 'taken';
      }
      await payAtCheckout(phone);
      await phone.button('Ver mis sesiones').click();
      await expect(phone.text('Tu próxima sesión')).toBeVisible();
      return 'booked';
    }),
  );

  expect(outcomes.sort()).toEqual(['booked', 'taken']);
  expect(await statusesIn(server, 'bookings', therapist)).toEqual([
    'confirmed',
  ]);
  expect(await statusesIn(server, 'payments', therapist)).toEqual([
    'succeeded',
  ]);
});

test('acceptance 3: two patients both give their card for one slot, and only the one whose hold is live is charged', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({displayName: 'Dora Doble'});
  const startAt = hourOn(dateIn(2), 10);
  async function reachCardSheet() {
    const patient = await server.patient();
    const phone = await newPhone(patient);
    await reachCheckout(phone, therapist, startAt);
    await openCardSheet(phone);
    const {bookingId} = await server.read(`checkouts/${patient.id}`);
    const {providerRef} = await server.read(`payments/${bookingId}`);
    const charge = async () =>
      (await server.context.cards.read(providerRef)).state;
    return {patient, phone, charge};
  }
  const slow = await reachCardSheet();
  await expireHold(server, slow.patient);
  const quick = await reachCardSheet();

  const cards = await Promise.all(
    [slow, quick].map(async ({phone}) => {
      const answer = phone.page.waitForResponse('**/payment_intents/*/confirm');
      await chooseCard(phone);
      return (await (await answer).json()).status;
    }),
  );
  expect(cards).toEqual(['requires_capture', 'requires_capture']);

  await expect(quick.phone.heading('Tu sesión está reservada')).toBeVisible();
  await expect(slow.phone.text('no te cobramos nada')).toBeVisible();
  await slow.phone.button('Apartarla de nuevo').click();
  await expect(slow.phone.text('Esa hora ya está ocupada')).toBeVisible();

  expect(await quick.charge()).toBe('captured');
  await expect.poll(slow.charge).toBe('cancelled');
  expect(await statusesIn(server, 'bookings', therapist)).toEqual([
    'confirmed',
  ]);
  expect(await statusesIn(server, 'payments', therapist)).toEqual([
    'failed',
    'succeeded',
  ]);
});
