import {formatDate} from '../../../domain/core/formatTime';
import {threadIdOf} from '../../../domain/messages/thread';
import {expect, test} from '../../support/browser';
import {scrollTo} from '../../support/lists';
import {
  dateIn,
  hourOn,
  openAgenda,
  zoneFarFromMidnight,
} from '../../support/practice';

const NOTICE = /Te quedaste sin horas libres/;

test(
  'acceptance 10: with every slot of 7 days booked, the daily job’s push arrives once and the banner shows',
  {tag: '@alone'},
  async ({newPhone, server}) => {
    const date = dateIn(2);
    const timezone = zoneFarFromMidnight();
    const therapist = await server.therapist({
      timezone,
      rules: [],
      exceptions: [{date, blocked: false, startMinute: 600, endMinute: 660}],
    });
    const patient = await server.patient();
    const book = hour =>
      server.session(patient, therapist, hourOn(date, hour, timezone));
    const phone = await newPhone(therapist, {timezoneId: timezone});
    await expect(phone.text('Perfil publicado')).toBeVisible();
    await expect(phone.text('No tienes horas libres')).toBeHidden();

    await book(10);
    await server.runJob('checkAvailability');
    await server.runJob('checkAvailability');

    await expect(
      phone.text('No tienes horas libres en los próximos 7 días.'),
    ).toBeVisible();
    // The other notice is the booking's, whose arrival draws the tray anew.
    await expect(phone.shade).toHaveText(/^2 · /);
    await phone.shade.click();
    await expect(phone.button(NOTICE)).toHaveCount(1);
    await phone.button(NOTICE).click();
    await expect(phone.heading('Cada semana')).toBeVisible();

    await phone.restart();
    await expect(phone.text('No tienes horas libres')).toBeVisible();
    // Had the old notice come back, it would have done so before this one.
    await book(12);
    await expect(phone.tray).toContainText('12:00');
    await expect(phone.tray).not.toContainText(NOTICE);
  },
);

test(
  'with notifications denied, the low-availability notice shows in the app only',
  {tag: '@alone'},
  async ({newPhone, server}) => {
    const therapist = await server.therapist({rules: []});
    await server.fault('notificationsDenied');
    await server.runJob('checkAvailability');
    const phone = await newPhone(therapist);

    await expect(phone.text('Nadie puede reservar contigo')).toBeVisible();
    await expect(phone.tray).not.toContainText(NOTICE);
  },
);

test('a therapist finds a session on the agenda, and a patient among many by any word of their name', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const patient = await server.patient({displayName: 'Zoé Núñez Ávila'});
  const [soon, later] = [2, 9].map(days => dateIn(days));
  const booking = await server.session(patient, therapist, hourOn(soon, 10));
  await server.session(patient, therapist, hourOn(later, 16));
  const thread = await server.read(`threads/${threadIdOf(booking)}`);
  const batch = server.context.db.batch();
  for (let number = 10; number < 32; number++) {
    const patientName = `Ana Núñez ${number}`;
    const other = {
      ...thread,
      patientId: `ana-${number}`,
      patientName,
    };
    batch.set(server.context.db.doc(`threads/${threadIdOf(other)}`), other);
  }
  await batch.commit();
  const phone = await newPhone(therapist);
  const dayOf = date =>
    phone.page.getByRole('group', {name: formatDate(date, 'long', 'es')});
  await expect(phone.text(/^23\s*pacientes$/)).toBeVisible();

  await openAgenda(phone);
  await expect(dayOf(soon)).toContainText(
    'Zoé Núñez Ávila10:00–10:50 · primera sesión',
  );
  await phone.button('Semana siguiente').click();
  await expect(dayOf(later).getByRole('button', {name: 'Zoé'})).toHaveText(
    'Zoé Núñez Ávila16:00–16:50',
  );

  await phone.tab('Pacientes').click();
  const rows = phone.button(/Núñez.*Próxima/);
  await phone.airplaneMode(true);
  await phone.field('Buscar por nombre').fill('  NUNEZ  avi');
  await expect(rows).toHaveText([/Zoé/]);
  await phone.field('Buscar por nombre').fill('pérez');
  await phone.button('Borrar la búsqueda').click();
  await scrollTo(phone, rows.nth(22));
  await expect(rows).toHaveCount(23);

  await phone.airplaneMode(false);
  await rows.last().click();
  await expect(phone.heading('Zoé Núñez Ávila')).toBeVisible();
  await phone.radio('Sesiones').click();
  await expect(phone.button(/Confirmada/)).toHaveText([/16:00/, /10:00/]);
});
