import {REPLIES_PER_HOUR} from '../../../domain/assistant/chat';
import {accountKeyOf, newSecret} from '../../../domain/sealing/keys';
import {recoveryCodeOf} from '../../../domain/sealing/recoveryCode';
import {HOUR} from '../../../domain/core/time';
import {ALL_CONSENTS, tellAssistant} from '../../support/assistant';
import {expect, test} from '../../support/browser';
import {answerQuestionnaire, cardsOn} from '../../support/finding';
import {bubbles, card, enterCode, expectStored} from '../../support/sealed';
import {openSettings} from '../../support/settings';

const DISCLAIMER = /Orientación automática, no clínica/;
const CARING = /merece la ayuda de una persona/;
const REASON = /Trata tu motivo principal/;
const crisisCard = phone =>
  phone.page.getByRole('alert', {name: 'Ayuda en una crisis'});

async function openAssistant(newPhone, patient) {
  const phone = await newPhone(patient);
  phone.asked = [];
  phone.page.on('request', request => {
    if (
      request.method() === 'POST' &&
      request.url().endsWith('/assistantReply')
    ) {
      phone.asked.push(request.postDataJSON().data.turns.map(({text}) => text));
    }
  });
  // The key is asked for before the sessions, and its arrival draws the introduction anew.
  await expect(phone.text('No tienes sesiones reservadas')).toBeVisible();
  await phone.tab('Asistente').click();
  await expect(phone.button('No puedo dormir')).toBeVisible();
  return phone;
}

test('the assistant asks for consent, answers with a disclaimer, and keeps its history until it is cleared', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const phone = await openAssistant(newPhone, patient);
  for (const fact of [
    /Soy una IA/,
    /Ninguna persona lee/,
    /pasa por nuestro servidor/,
  ]) {
    await expect(phone.text(fact)).toBeVisible();
  }

  await phone.button('No puedo dormir').click();
  await expect(phone.button('Aceptar y enviar')).toBeDisabled();
  await phone.button('Ahora no').click();
  await phone.button('Reintentar').click();
  expect(phone.asked).toEqual([]);
  await phone.checkbox(/asistente de IA/).click();
  await phone.button('Aceptar y enviar').click();
  await expect(phone.text(/^\[Modelo simulado\] Dormir mal/)).toBeVisible();

  await tellAssistant(phone, 'me muero de ganas de ir a la sesión');
  await expect(phone.text(DISCLAIMER)).toHaveCount(2);
  await expect(crisisCard(phone)).toHaveCount(0);
  expect(phone.asked.map(turns => turns.length)).toEqual([1, 3]);

  await expectStored(server, 'assistantMessages', patient, 4);
  await phone.restart();
  await phone.tab('Asistente').click();
  await expect(phone.text(DISCLAIMER)).toHaveCount(2);
  await phone.button('Borrar historial').click();
  await phone.button('Borrar todo').click();
  await expect(phone.button('No puedo dormir')).toBeVisible();
  await expectStored(server, 'assistantMessages', patient, 0);

  await test.step('an opener tapped twice is sent once', async () => {
    // The second tap comes after React has drawn the first, and before the phone has stored it.
    await phone.button('Siento ansiedad').evaluate(async opener => {
      opener.click();
      await Promise.resolve();
      opener.click();
    });
    await expect(phone.text(DISCLAIMER)).toHaveCount(1);
    expect(phone.asked.slice(2)).toEqual([['Siento ansiedad']]);
    await expectStored(server, 'assistantMessages', patient, 2);
  });
});

test('only turns written under consent reach the model, and the box never comes ticked', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const phone = await openAssistant(newPhone, patient);
  const box = phone.checkbox(/asistente de IA/);
  async function answerConsent(text, answer) {
    await tellAssistant(phone, text);
    await expect(bubbles(phone).first()).toContainText(text);
    await phone.button('Reintentar').click();
    await expect(box).not.toBeChecked();
    await box.click();
    await phone.button(answer).click();
  }

  await tellAssistant(phone, 'me quiero morir');
  await expect(phone.text(CARING)).toBeVisible();
  await answerConsent('un secreto', 'Ahora no');
  await answerConsent('uno', 'Aceptar y enviar');
  await expect(phone.text(DISCLAIMER)).toHaveCount(2);
  await tellAssistant(phone, 'dos');
  await expect(phone.text(DISCLAIMER)).toHaveCount(3);

  await openSettings(phone);
  await card(phone, 'Tus permisos').click();
  await phone.button('Retirar permiso: Asistente de IA').click();
  await phone.button('Retirar permiso').click();
  await expect(phone.text(/^Retirado el/)).toBeVisible();
  await phone.button('Atrás').click();
  await phone.button('Atrás').click();
  await answerConsent('otro secreto', 'Ahora no');
  await answerConsent('tres', 'Aceptar y enviar');

  await expect
    .poll(() => phone.asked)
    .toEqual([
      ['uno'],
      ['uno', expect.stringContaining('Modelo simulado'), 'dos'],
      ['tres'],
    ]);
});

test('acceptance 9: a self-harm phrase shows the Crisis card with local numbers, without consent, offline and without the key', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient({country: 'ES'});
  const phone = await openAssistant(newPhone, patient);
  await tellAssistant(phone, 'ya no kiero vivir');
  await expect(crisisCard(phone)).toContainText(/024.*112/);
  await expect(phone.text(DISCLAIMER)).toHaveCount(1);
  await expectStored(server, 'assistantMessages', patient, 2);

  await phone.airplaneMode(true);
  await expect(phone.text(/Sin conexión/).first()).toBeVisible();
  await tellAssistant(phone, 'hola');
  await expect(phone.text(/necesita conexión para responder/)).toBeVisible();
  await tellAssistant(phone, 'I want to hurt myself');
  await expect(phone.text(CARING)).toHaveCount(2);
  await expect(crisisCard(phone)).toBeInViewport({ratio: 0.9});

  const other = await server.patient({country: 'ES'});
  const secret = newSecret();
  await server.context.db
    .doc(`publicKeys/${other.id}`)
    .set({keys: [accountKeyOf(secret).publicKey]});
  const keyless = await openAssistant(newPhone, other);
  await expect(keyless.text(/Sin tu código de recuperación/)).toBeVisible();
  await tellAssistant(keyless, 'quero me matar');
  await expect(crisisCard(keyless)).toContainText('112');
  await expect(keyless.text(/Sin guardar/)).toHaveCount(2);
  await expect(keyless.page.getByRole('alert')).toHaveCount(1);

  await test.step('what was said without the key is saved once it is entered', async () => {
    await expectStored(server, 'assistantMessages', other, 0);
    await keyless.tab('Diario').click();
    await enterCode(keyless, recoveryCodeOf(secret).join(''));
    await expectStored(server, 'assistantMessages', other, 2);
    await keyless.tab('Asistente').click();
    await expect(keyless.text(CARING)).toHaveCount(1);
    await expect(keyless.text(/Sin guardar/)).toHaveCount(0);

    await keyless.restart();
    await keyless.tab('Asistente').click();
    await expect(keyless.text('quero me matar')).toHaveCount(1);
    await expect(crisisCard(keyless)).toContainText('112');
  });
  expect([...phone.asked, ...keyless.asked]).toEqual([]);
});

test('acceptance 9: the Crisis card shows past the hourly limit and the size limit', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient({consents: ALL_CONSENTS});
  const hour = Math.floor(Date.now() / HOUR);
  for (const counted of [hour, hour + 1]) {
    await server.context.db
      .doc(`callCounts/${patient.id}_assistantModel_${counted}`)
      .set({count: REPLIES_PER_HOUR});
  }
  const phone = await openAssistant(newPhone, patient);
  await tellAssistant(phone, 'hola');
  await expect(phone.text(/Llegaste al límite/)).toBeVisible();

  await phone.page
    .getByPlaceholder('Escribe al asistente')
    .fill(`${'Fue un día largo. '.repeat(120)} Me quiero morir.`);
  await expect(phone.button('Enviar')).toBeDisabled();
  await expect(phone.button(/Ver líneas de ayuda/)).toBeVisible();

  await tellAssistant(phone, 'me quiero morir');
  await expect(phone.text(CARING)).toBeVisible();
  await expect(crisisCard(phone)).toContainText('123');
});

test('acceptance 9: the Crisis card shows with the model down or slow, and when only the model sees it', async ({
  newPhone,
  server,
}) => {
  const phone = await openAssistant(
    newPhone,
    await server.patient({consents: ALL_CONSENTS}),
  );
  await server.fault('modelDown', {quoting: 'quitarme la vida'});
  const quoting = 'ya está';
  const mend = await server.fault('modelDown', {quoting});
  await tellAssistant(phone, 'pienso en quitarme la vida');
  await expect(crisisCard(phone)).toContainText('123');
  await tellAssistant(phone, quoting);
  await expect(phone.text(/no puede responder ahora/)).toBeVisible();

  await mend();
  await server.fault('modelFlagsCrisis', {quoting});
  await phone.button('Reintentar').click();
  await expect(phone.text(CARING)).toHaveCount(2);
  await expect(phone.text(/Modelo simulado/)).toHaveCount(0);

  await server.fault('modelSlow', {quoting: 'sigues ahí'});
  await tellAssistant(phone, 'hola, sigues ahí');
  await expect(phone.text('Escribiendo…')).toBeVisible();
  await tellAssistant(phone, 'anoche me volví a cortar');
  await expect(phone.text(CARING)).toHaveCount(3);
  await expect(phone.text('Escribiendo…')).toHaveCount(0);
  await expect(crisisCard(phone)).toBeInViewport({ratio: 0.9});
});

test('with consent, Matches shows the assistant’s summary and reasons', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await server.patient());
  await answerQuestionnaire(phone, {assistant: true});
  await expect(phone.text(/^\[Modelo simulado\] Nos contaste/)).toBeVisible();
  await expect(cardsOn(phone).first()).toContainText(REASON);
});

test('acceptance 2: with the assistant offline, matches still appear, with no reason text', async ({
  newPhone,
  server,
}) => {
  await server.fault('modelDown', {quoting: '"secondConcern":"grief"'});
  const patient = await server.patient();
  const phone = await newPhone(patient);
  await answerQuestionnaire(phone, {assistant: true, secondConcern: 'Duelo'});
  await expect(cardsOn(phone)).toHaveCount(5);
  await expect(
    phone.text(REASON).or(phone.text(/Modelo simulado/)),
  ).toHaveCount(0);
  expect(await server.read(`matches/${patient.id}`)).toMatchObject({
    summary: '',
    picks: Array(5).fill({reason: ''}),
  });
});

test('the journal gently offers crisis help, offline too, and keeps the text', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await server.patient());
  await phone.tab('Diario').click();
  await phone.button('Nueva entrada').first().click();
  await phone.airplaneMode(true);
  const field = phone.field('¿Qué quieres contar?');
  await field.fill('todos estarían mejor sin mí');
  await phone.button(/Ver líneas de ayuda/).click();
  await expect(phone.button(/Número de emergencias, 123/)).toBeVisible();
  await phone.button('Atrás').click();
  await phone.button('Ahora no').click();
  await expect(phone.button(/Ver líneas de ayuda/)).toHaveCount(0);
  await expect(field).toHaveValue('todos estarían mejor sin mí');
});

test('a message written before the consents have loaded is answered, and asks for none again', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await server.patient({consents: ALL_CONSENTS}));
  await expect(phone.text('No tienes sesiones reservadas')).toBeVisible();
  const release = await phone.holdRequests(/Listen\/channel/, 'consents');
  await phone.tab('Asistente').click();
  await tellAssistant(phone, 'No puedo dormir');
  await expect(phone.text('Escribiendo…')).toBeVisible();
  release();
  await expect(phone.text(/^\[Modelo simulado\] Dormir mal/)).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});
