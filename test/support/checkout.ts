import {expect} from '@playwright/test';

export const payButton = phone =>
  phone.page.locator('#root').getByRole('button', {name: /^Pagar /});

/** Pays in the card sheet, once it is open, with one of `TEST_CARDS`. */
export async function chooseCard(phone, card = 'accepted') {
  const sheet = phone.page.getByRole('dialog', {name: 'Card sheet'});
  await sheet.getByRole('combobox').selectOption(card);
  await sheet.getByRole('button', {name: /^Pagar /}).click();
}

/** From the Checkout screen to its confirmation, giving any consent that is asked for. */
export async function payAtCheckout(phone, card = 'accepted') {
  const consents = phone.page.locator('#root').getByRole('checkbox');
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
