import {DAY, MINUTE} from '../../../domain/core/time';
import {tellAssistant} from '../../support/assistant';
import {expect, test} from '../../support/browser';
import {invite, openLink} from '../../support/invitations';
import {
  bubbles,
  card,
  openThread,
  sendMessage,
  withOwnKey,
  writeEntry,
} from '../../support/sealed';
import {leaveIdle, turnLockOn, unlock} from '../../support/settings';

const SMALL = {viewport: {width: 360, height: 640}};
const offer = phone => phone.button(/Ver líneas de ayuda/);
const emergency = phone => phone.button(/Número de emergencias, 123/);

/** A trial click fails if anything lies over its target. */
async function expectInReach(target) {
  await expect(target).toBeInViewport({ratio: 1});
  await target.click({trial: true});
}

test('a new patient’s first entry and message keep the offer of help, and the recovery code waits in a banner', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const patient = await withOwnKey(server, await server.patient());
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const phone = await newPhone(patient, SMALL);

  await writeEntry(phone, 'ya no quiero vivir');
  await expect(card(phone, 'ya no quiero vivir')).toBeVisible();
  await expectInReach(offer(phone));
  await expect(phone.button('Ver mi código')).toBeHidden();
  await phone.button('Ahora no').click();
  await expect(phone.button('Ver mi código')).toBeVisible();

  await openThread(phone, therapist);
  await sendMessage(phone, 'pienso en suicidarme');
  await expect(bubbles(phone)).toHaveText([/Enviado/]);
  await expectInReach(offer(phone));

  await test.step('also when the composer goes', async () => {
    await server.context.db
      .doc(`threads/${therapist.id}_${patient.id}`)
      .update({endedAt: Date.now()});
    await expect(phone.field('Escribe un mensaje')).toBeHidden();
    await offer(phone).click();
    await expectInReach(emergency(phone));
  });
});

test('a late sheet, a toast, an invitation and the lock all leave Crisis in front', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  const phone = await newPhone(patient, SMALL);
  await phone.fault('notificationsDenied');
  await turnLockOn(phone);

  const answerConsents = await phone.holdRequests(/Listen/, 'consents');
  await phone.tab('Asistente').click();
  await tellAssistant(phone, 'hola');
  await phone.button('Crisis').click();
  answerConsents();
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  await expect(phone.page.getByLabel('Avisos nuevos').first()).toBeAttached();
  await expectInReach(emergency(phone));
  await expect(phone.text('Sesión reservada')).toBeHidden();
  await phone.button('Atrás').click();
  await expect(phone.text('Sesión reservada')).toBeVisible();
  await phone.button('Ahora no').click();

  await phone.button('Crisis').click();
  await openLink(phone, await invite(server, await server.therapist()));
  await expect(phone.page.getByTestId('screen-Invitation')).toBeAttached();
  await expectInReach(emergency(phone));

  await leaveIdle(phone, 2 * MINUTE);
  await expect(phone.page.getByTestId('cover')).toBeAttached();
  await expectInReach(emergency(phone));
  await expect(phone.button('Escribir mi plan')).toBeHidden();
  await phone.button('Atrás').click();
  await unlock(phone);
  await phone.button('Atrás').click();
  await expect(phone.button('Aceptar invitación')).toBeVisible();
});

test('Crisis that opened before the account loaded stays open, over the notice that started the app', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const phone = await newPhone(patient);
  await server.session(patient, await server.therapist(), Date.now() + 2 * DAY);
  await expect(phone.tray).toContainText('Sesión reservada');

  const loadAccount = await phone.holdRequests(/accounts:lookup/);
  await phone.page.reload();
  await phone.shade.click();
  await phone.button(/^Sesión reservada/).click();
  await phone.button('Crisis').click();
  loadAccount();

  const session = phone.page.getByTestId('screen-SessionDetail');
  await expect(session).toBeAttached();
  await expectInReach(emergency(phone));
  await phone.button('Atrás').click();
  await expect(session).toBeVisible();
});
