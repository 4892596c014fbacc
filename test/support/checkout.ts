import {expect} from '@playwright/test';
import {weekly} from '../../dev/samples/therapists';
import {HOUR} from '../../domain/core/time';

/** Rules that offer an hour on both sides of the refund deadline, at any time of day. */
export const ALWAYS_OPEN = weekly([0, 1, 2, 3, 4, 5, 6], 0, 24);

export const inHours = hours => (Math.ceil(Date.now() / HOUR) + hours) * HOUR;

export const payButton = phone =>
  phone.page.locator('#root').getByRole('button', {name: /^Pagar /});

/** Pays in the card sheet, once it is open, with one of `TEST_CARDS`. */
export async function chooseCard(phone, card = 'accepted') {
  const sheet = phone.page.getByRole('dialog', {name: 'Card sheet'});
  await sheet.getByRole('combobox').selectOption(card);
  await sheet.getByRole('button', {name: /^(Pagar|Guardar) /}).click();
}

/** From the Checkout screen to its confirmation, giving any consent that is asked for. */
export async function payAtCheckout(phone, card = 'accepted') {
  const consents = phone.checkbox(/datos de salud|a distancia/);
  await expect(phone.heading('Tu reserva')).toBeVisible();
  await expect(payButton(phone).or(consents.first())).toBeVisible();
  if (await consents.first().isVisible()) {
    for (const consent of await consents.all()) {
      await consent.click();
    }
    await phone.button('Continuar').click();
  }
  await payButton(phone).click();
  await chooseCard(phone, card);
  await expect(phone.heading('Tu sesión está reservada')).toBeVisible();
}

/** The processor accepts the card, and neither its webhook nor the phone tells the server. */
export async function payUnheard(phone) {
  await phone.page.route('**/confirmBooking', route => route.abort());
  await phone.page.route('**/payment_intents/*/confirm', route =>
    route.continue({
      postData: route.request().postData().replace('quiet=false', 'quiet=true'),
    }),
  );
  await payButton(phone).click();
  await chooseCard(phone);
  await expect(phone.text('Estamos confirmando tu pago')).toBeVisible();
}

/** Back to Home, by the way that `reachCheckout` came. */
export async function leaveCheckout(phone) {
  for (const screen of ['Checkout', 'TherapistProfile', 'Browse']) {
    await phone.page
      .getByTestId(`screen-${screen}`)
      .getByRole('button', {name: 'Atrás'})
      .click();
  }
}

export const statusesIn = async (server, collection, therapist) => {
  const {docs} = await server.context.db
    .collection(collection)
    .where('therapistId', '==', therapist.id)
    .get();
  return docs.map(document => document.get('status')).sort();
};

export async function openCardSheet(phone) {
  await payButton(phone).click();
  await phone.page.getByRole('dialog', {name: 'Card sheet'}).waitFor();
}
