import {expect, test} from '../../support/browser';
import {ALWAYS_OPEN, inHours, payButton} from '../../support/checkout';
import {continuingIn} from '../../support/continuing';
import {chooseSlot, reachCheckout, tapSlot} from '../../support/finding';

const SMALL = {viewport: {width: 360, height: 640}};
const expectInView = words => expect(words).toBeInViewport({ratio: 1});

test('Checkout shows on a small phone what cancelling late or missing the session costs', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({
    displayName: 'Clara Costo',
    rules: ALWAYS_OPEN,
  });
  const phone = await newPhone(await server.patient(), SMALL);
  await reachCheckout(phone, therapist, inHours(50));
  await expect(payButton(phone)).toBeEnabled();
  await expectInView(phone.text('Si cancelas después o faltas'));

  await phone.button('Atrás').click();
  await chooseSlot(phone, inHours(4));
  await expect(payButton(phone)).toBeEnabled();
  await expectInView(phone.text('no habrá reembolso'));
  await expectInView(phone.text('Si faltas, pagas la sesión completa'));
});

test('a proposed time stays refundable, and moving on from it warns beside the button', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist({rules: ALWAYS_OPEN}),
  ]);
  const {id: bookingId} = await server.session(patient, therapist, inHours(50));
  await continuingIn(server).proposeTime(therapist, {bookingId}, inHours(4));
  const phone = await newPhone(patient, SMALL);
  await phone.button('Aceptar la nueva hora').click();
  await expect(phone.button('Aceptar la nueva hora')).toHaveCount(0);
  await phone.button(new RegExp(therapist.displayName)).first().click();
  await expect(phone.text('Esta hora la propuso tu terapeuta')).toBeVisible();

  await phone.button('Cambiar la hora').click();
  await tapSlot(phone, inHours(60));
  await expectInView(phone.text('ya solo podrás cancelar gratis hasta'));
  await tapSlot(phone, inHours(7));
  await expectInView(phone.text('pierdes el reembolso'));
});
