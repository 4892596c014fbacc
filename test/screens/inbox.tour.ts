import {closeThread} from '../../functions/src/messages/closeThread';
import {busyInbox} from '../support/inbox';
import {card, sendMessage} from '../support/sealed';
import {expect, test} from './camera';

test('the inbox, its search and links', async ({newPhone, server}) => {
  const {therapist, tomas} = await busyInbox(server);
  const phone = await newPhone(therapist);
  const search = phone.field('Buscar nombre o mensaje');
  await phone.tab('Mensajes').click();
  await expect(phone.text('Leí esto')).toBeVisible();
  await phone.shoot('full', 'Hoy estoy más tranquilo');

  await search.fill('papa');
  await phone.shoot('search', 'en todos los mensajes');
  await card(phone, 'Tomás Vidal').click();
  await phone.shoot('found', 'Abrir la conversación');
  await phone.tap('Abrir la conversación');
  await phone.airplaneMode(true);
  await sendMessage(
    phone,
    'Qué bien que saliste a caminar. Lo vemos el jueves.',
  );
  await phone.back();
  await search.fill('zzz');
  await phone.shoot('no-match', 'No encontramos nada');
  await search.fill('');
  await server.call(closeThread, tomas, {therapistId: therapist.id});
  await phone.airplaneMode(false);
  await phone.tap('Aún sin mensajes (4)');
  await phone.shoot('refused', 'No enviado');

  await card(phone, 'Lucía Mora').click();
  await phone.shoot('links', 'xn--');
  await phone.page.getByRole('link', {name: /^xn--/}).click();
  await phone.shoot('disguised-link', 'letras especiales');
});
