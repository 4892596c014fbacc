import {HOUR} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {deskIn} from '../../support/desk';
import {
  letters,
  openHelp,
  SHORT_CALL,
  staffIn,
  tellTeam,
} from '../../support/help';

const casesOf = async ({context}, {id}) =>
  (
    await context.db.collection('supportCases').where('userId', '==', id).get()
  ).docs.map(stored => stored.data());

test('a problem outlasts a restart and a lost reply, and an answer that comes too late is not lost', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  await deskIn(server).endedSession(
    patient,
    therapist,
    Date.now() - 2 * HOUR,
    SHORT_CALL,
  );
  const staff = staffIn(server);
  const phone = await newPhone(patient);
  const words = 'Se cortó y ahora quiero quitarme la vida';

  await phone.button(/Realizada/).click();
  await phone.button(/^Tuve un problema.*muy corta/s).click();
  await tellTeam(phone, 'La llamada falló', words);
  await expect(phone.button(/Ver líneas de ayuda/)).toBeVisible();
  await phone.restart();
  await openHelp(phone);
  await phone.button('Continuar').click();
  await expect(phone.field('Cuéntanos qué pasó')).toHaveValue(words);

  await phone.page.route(
    /reportProblem/,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await phone.button('Enviar al equipo').click();
  await expect(phone.text('Tu texto sigue aquí')).toBeVisible();
  await phone.button('Enviar al equipo').click();
  await expect(letters(phone)).toHaveText([/Se cortó/]);
  const [{id: caseId}, ...others] = await casesOf(server, patient);
  expect(others).toEqual([]);

  await staff.write(caseId, 'other', '¿Qué viste tú?');
  await staff.write(caseId, 'opener', '¿Tenías buena señal?');
  await phone.field('Tu respuesta').fill('Sí, en casa');
  await phone.button('Enviar al equipo').click();
  await expect(letters(phone)).toHaveText([/Se cortó/, /señal/, /en casa/]);

  await phone.field('Añadir algo').fill('Y con wifi');
  await staff.decide(caseId, {refundMinor: 6_000_000});
  await expect(phone.text(/Te devolvemos 60\.000/)).toBeVisible();
  await phone.button('Volver a escribir').click();
  await expect(phone.field('Cuéntanos qué pasó')).toHaveValue('Y con wifi');
  await phone.radio('Pagos').click();
  await phone.button('Enviar al equipo').click();
  await expect(letters(phone)).toHaveText([/Y con wifi/]);
  expect(await casesOf(server, patient)).toContainEqual(
    expect.objectContaining({kind: 'question', followsId: caseId}),
  );
});

test('someone who is signed out reads answers offline, writes, and finds the reply on Welcome', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone();
  await phone.button(/^Ayuda/).waitFor();
  await phone.airplaneMode(true);
  await phone.button(/^Ayuda/).click();
  await phone.button('Mi cuenta o mi código').click();
  await expect(phone.text('no la cierres')).toBeVisible();
  await phone.button('Escribir al equipo').click();
  await tellTeam(phone, 'Mi cuenta o mi código', 'No entro y quiero matarme');
  await expect(phone.button(/Ver líneas de ayuda/)).toBeVisible();

  await phone.airplaneMode(false);
  const sending = phone.page.waitForResponse(
    reply =>
      /askTeamAsVisitor/.test(reply.url()) &&
      reply.request().method() === 'POST',
  );
  await phone.button('Enviar al equipo').click();
  const {caseId} = (await (await sending).json()).result;
  await expect(letters(phone)).toHaveCount(1);
  await staffIn(server).write(caseId, 'opener', 'Estamos contigo');

  await phone.restart();
  await phone.button(/El equipo te escribió/).click();
  await phone.button(/^Tus casos/).click();
  await phone.button(/Sin leer/).click();
  await expect(letters(phone)).toHaveText([/No entro/, /Estamos contigo/]);
});

test('a free session shows its case, and stops offering to open one', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  const {id} = await deskIn(server).endedSession(
    patient,
    therapist,
    Date.now() - 2 * HOUR,
    SHORT_CALL,
  );
  const {db} = server.context;
  await db.doc(`bookings/${id}`).update({priceMinor: 0});
  await db
    .doc(`payments/${id}`)
    .update({amountMinor: 0, paidAt: null, share: null});
  const phone = await newPhone(patient);
  const offer = phone.button(/^Tuve un problema.*muy corta/s);

  await phone.button(/Realizada/).click();
  await offer.click();
  await tellTeam(phone, 'La llamada falló', 'Se cortó a los doce minutos');
  await phone.button('Enviar al equipo').click();
  await expect(letters(phone)).toHaveText([/Se cortó/]);
  await phone.button('Atrás').click();

  await expect(phone.button(/^La llamada falló/)).toBeVisible();
  await expect(phone.button(/^Tuve un problema/)).toBeVisible();
  await expect(offer).toBeHidden();

  await test.step('nor does it offer while its cases load', async () => {
    await phone.page.route(/listOwnCases/, () => {});
    await phone.restart();
    await phone.button(/Realizada/).click();
    await expect(phone.button(/^Tuve un problema/)).toBeVisible();
    expect(await offer.count()).toBe(0);
  });
});
