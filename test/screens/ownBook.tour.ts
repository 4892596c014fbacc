import {randomUUID} from 'node:crypto';
import {inHours} from '../support/checkout';
import {continuingIn} from '../support/continuing';
import {chooseSlot, openProfile, tapSlot} from '../support/finding';
import {ownBookIn} from '../support/ownBook';
import {payingIn} from '../support/paying';
import {
  addCalendarEvent,
  connectCalendar,
  dateIn,
  hourOn,
  openAgenda,
  pick,
} from '../support/practice';
import {test} from './camera';

test('a first meeting, an offer and an absence', async ({newPhone, server}) => {
  const book = ownBookIn(server);
  const [elena, sara] = await Promise.all([
    server.patient(),
    server.therapist({
      displayName: `Sara ${randomUUID().slice(0, 6)}`,
      firstMeeting: true,
    }),
  ]);
  await book.takeOff(sara, {
    from: dateIn(4),
    to: dateIn(8),
    note: 'Respondo a la vuelta.',
    sessions: 'cancel',
  });
  const phone = await newPhone(elena);
  await openProfile(phone, sara);
  await phone.shoot('first-meeting', 'Conocerse');
  await book.setHours(sara, {notTakingNew: true});
  await chooseSlot(phone, hourOn(dateIn(2), 10));
  await phone.tap('Listo');
  await phone.shoot('not-taking-new', 'Por ahora no recibe');
  await book.setHours(sara, {notTakingNew: false});
  await phone.tap(/^Avísame/);
  await chooseSlot(phone, hourOn(dateIn(2), 10));
  await phone.shoot('free', 'Confirmar la reserva');
  await phone.tap('Confirmar la reserva');
  await phone.shoot('free-confirmed', 'Tu primer encuentro está reservado');
  await phone.tap('Ver mis sesiones');
  await phone.tab('Mensajes').click();
  await phone.tap(new RegExp(sara.displayName));
  await phone.shoot('away', 'Respondo a la vuelta');
  await phone.back();
  await phone.tab('Sesiones').click();
  await book.offer(sara, elena, hourOn(dateIn(9), 10), {priceMinor: 6_000_000});
  await phone.shoot('offer', 'Aceptar y pagar');
});

test('the agenda, giving back, offering and time off', async ({
  newPhone,
  server,
}) => {
  const [elena, sara] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  const {id: bookingId} = await server.session(elena, sara, inHours(2));
  await payingIn(server).cancel(elena, {bookingId});
  await server.session(elena, sara, hourOn(dateIn(3), 10));
  await continuingIn(server).agree(sara, elena, hourOn(dateIn(4), 16));
  const phone = await newPhone(sara);
  await addCalendarEvent(phone, sara.email, {
    start: {dateTime: new Date(hourOn(dateIn(1), 12))},
    end: {dateTime: new Date(hourOn(dateIn(1), 16))},
  });
  await connectCalendar(phone);
  await openAgenda(phone);
  await phone.tap('09:00, libre. Bloquear');
  await phone.button(/bloqueada/).waitFor();
  await phone.shoot('open-hours', 'Ocupado en tu calendario');

  await phone.tap(/^Elena Paz.*Cancelada/);
  await phone.tap('Devolver dinero');
  await phone.radio('Una parte').click();
  await phone.field('Importe en COP').fill('30.000');
  await phone.shoot('give-back', 'Tu ingreso baja');
  await phone.tap(/^Devolver 30/);
  await phone.tap('Ofrecer una sesión');
  await phone.radio('Rebajado').click();
  await phone.field('Precio en COP').fill('60.000');
  await tapSlot(phone, hourOn(dateIn(4), 9));
  await phone.shoot('lower', 'queda guardada');
  await phone.tap(/^Ofrecer el /);
  await phone.text('Tu ingreso').first().waitFor();
  await phone.back();
  await phone.tap(/Ofrecida$/);
  await phone.shoot('offer', 'Retirar la oferta');
  await phone.back();

  await phone.tap('Tomar días libres');
  await pick(phone, 'Primer día', dateIn(3));
  await pick(phone, 'Último día', dateIn(4));
  await phone.shoot('steps', 'Su plan salta esta fecha');
  await phone.radio(/^Cancelar las sesiones/).click();
  await phone.text('Se cancela y se reembolsa').waitFor();
  await phone.tap('Guardar y avisar a mis pacientes');
  await phone.shoot('cancelling', '¿Cancelar 1 sesión?');
  await phone.tap('Sí, cancelar y guardar');
  await phone.shoot('days-off', /^Día libre$/);
});
