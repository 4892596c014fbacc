import {
  ALWAYS_OPEN,
  inHours,
  leaveCheckout,
  payUnheard,
} from '../support/checkout';
import {continuingIn} from '../support/continuing';
import {reachCheckout, tapSlot} from '../support/finding';
import {test} from './camera';

test('a payment with no answer', async ({newPhone, server}) => {
  const therapist = await server.therapist({
    displayName: 'Inés Roldán',
    rules: ALWAYS_OPEN,
  });
  const phone = await newPhone(await server.patient());
  await reachCheckout(phone, therapist, inHours(4));
  await phone.shoot('no-refund', 'Te guardamos esta hora');
  await payUnheard(phone);
  await phone.shoot('confirming', 'Estamos confirmando tu pago');
  await phone.airplaneMode(true);
  await phone.shoot('confirming-offline', 'en cuanto vuelva la señal');
  await leaveCheckout(phone);
  await phone.shoot('confirming', 'Estamos confirmando tu');
  await phone.airplaneMode(false);
  await phone.shoot('not-charged', 'no te cobramos nada');
});

test('a refund that is kept or given up', async ({newPhone, server}) => {
  const patient = await server.patient();
  const therapist = await server.therapist({rules: ALWAYS_OPEN});
  const {id: bookingId} = await server.session(patient, therapist, inHours(50));
  await continuingIn(server).proposeTime(therapist, {bookingId}, inHours(4));
  const phone = await newPhone(patient);
  await phone.shoot('proposed-soon', 'Si faltas sin cancelar');
  await phone.tap('Aceptar la nueva hora');
  await phone.text('Tu sesión cambió de hora').waitFor();
  await phone.tap(/^Sara Quintero/);
  await phone.shoot('refundable', 'Esta hora la propuso tu terapeuta');
  await phone.tap('Cambiar la hora');
  await tapSlot(phone, inHours(7));
  await phone.shoot('no-refund', 'pierdes el reembolso');
});
