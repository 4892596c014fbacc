import {DAY, MINUTE} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {scrollTo} from '../../support/lists';
import {payAtCheckout} from '../../support/checkout';
import {reachCheckout} from '../../support/finding';
import {bubbles, openThread, sendMessage} from '../../support/sealed';

const UNREAD = 'Avisos nuevos';

/** What the phone's system holds. */
const systemOf = ({page}) =>
  page.evaluate(() => JSON.parse(sessionStorage.getItem('tray')));
const scheduledOn = async phone =>
  (await systemOf(phone)).scheduled.map(({notice}) => notice.kind);

test(
  'reminders stay in the app when permission is denied',
  {tag: '@alone'},
  async ({newPhone, server}) => {
    const patient = await server.patient();
    await server.fault('notificationsDenied');
    const phone = await newPhone(patient);
    const therapist = await server.therapist();
    // Each toast is watched for while its cause runs, which can outlast it.
    const [{id}] = await Promise.all([
      server.session(patient, therapist, Date.now() + 9 * MINUTE),
      expect(phone.text('Sesión reservada')).toBeVisible(),
    ]);
    await server.context.db
      .doc(`bookings/${id}`)
      .update({createdAt: Date.now() - 5 * MINUTE});
    await Promise.all([
      server.runJob('sendReminders'),
      expect(phone.text('Tu sesión está por empezar'))
        .toBeVisible()
        .then(() => phone.button('Abrir').click()),
    ]);
    await expect(phone.button(/^Cancelar /)).toBeVisible();
    await phone.button('Atrás').click();

    await phone.button('Avisos').click();
    await phone.button('Activar').click();
    await expect(phone.text('solo dentro de la app')).toBeVisible();
    await expect(phone.button(/^Tu sesión está por empezar/)).toHaveCount(1);
    expect(await systemOf(phone)).toMatchObject({shown: [], scheduled: []});
  },
);

test('a first booking asks for permission and sets reminders; a message opens its thread from a cold start', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({displayName: 'Nuria Avisada'});
  const [hers, theirs] = await Promise.all([
    newPhone(await server.patient()),
    newPhone(therapist),
  ]);
  await reachCheckout(hers, therapist);
  expect(await systemOf(hers)).toMatchObject({timesAsked: 0});
  await payAtCheckout(hers);
  await expect.poll(() => systemOf(hers)).toMatchObject({timesAsked: 1});
  await expect.poll(() => scheduledOn(hers)).toContain('reminderSoon');
  await expect(theirs.tray).toContainText('Sesión reservada');

  await hers.button('Atrás').click();
  await openThread(hers, therapist);
  await sendMessage(hers, 'No duermo bien');
  await expect(theirs.tray).toContainText('Tienes un mensaje nuevo');
  await expect(theirs.tray).not.toContainText(/duermo|Elena/);

  // The tap comes while the app still waits to learn who is signed in.
  const release = await theirs.holdRequests(/accounts:lookup/);
  await theirs.page.reload();
  await theirs.shade.click();
  await theirs.button(/^Tienes un mensaje nuevo/).click();
  await expect(theirs.button('Tu cuenta')).toBeHidden();
  release();
  await expect(bubbles(theirs)).toHaveText([/No duermo bien/]);

  await sendMessage(hers, 'Hasta pronto');
  await expect(bubbles(hers).first()).toHaveText(/Hasta pronto.*Leído/);
  await theirs.button('Atrás').click();
  await theirs.button(UNREAD).click();
  await expect(theirs.button(/Sin leer$/)).toHaveText([/^Sesión reservada/]);
  await expect(theirs.tray).not.toContainText('mensaje');
});

test('the inbox comes a page at a time and can be read at once; signing out clears the phone', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  await Promise.all(
    Array.from({length: 22}, (_, day) =>
      server.context.push.send({
        userId: therapist.id,
        kind: 'lowAvailability',
        params: {days: 7},
        occasion: `${day}`,
        createdAt: Date.now() - (day + 2) * DAY,
        neverMail: true,
      }),
    ),
  );
  await server.session(await server.patient(), therapist, Date.now() + 2 * DAY);
  const phone = await newPhone(therapist);
  const cards = phone.button(/^(Te quedaste|Sesión reservada)/);

  await expect(phone.shade).toHaveText('1 · Sesión reservada');
  await phone.button(UNREAD).click();
  await expect(cards).toHaveCount(20);
  await phone.button('Marcar todo como leído').click();
  await expect(phone.shade).toBeHidden();
  await scrollTo(phone, cards.nth(22));
  await expect(cards).toHaveCount(23);
  await phone.button('Atrás').click();
  await expect(phone.button('Avisos')).toBeVisible();

  await expect
    .poll(() => scheduledOn(phone))
    .toEqual(['reminderDay', 'reminderSoon']);
  await phone.button('Tu cuenta').click();
  await phone.button('Cerrar sesión').click();
  await expect.poll(() => scheduledOn(phone)).toEqual([]);
});
