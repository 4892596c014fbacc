import {closeThread} from '../../../functions/src/messages/closeThread';
import {expect, test} from '../../support/browser';
import {busyInbox} from '../../support/inbox';
import {bubbles, card, sendMessage} from '../../support/sealed';

test('the inbox shows, finds and sorts what the phone has, and a link says where it leads', async ({
  newPhone,
  server,
}) => {
  const {therapist, tomas} = await busyInbox(server);
  const phone = await newPhone(therapist);
  const {page} = phone;
  const asked = [];
  page.on('request', request => asked.push(new URL(request.url()).hostname));
  // Nothing is really opened.
  await page.evaluate(() => {
    globalThis.opened = [];
    globalThis.open = url => globalThis.opened.push(url);
  });
  const rows = phone.button(/Mora|Vidal|Paz|Rey|Ríos|Papadakis/);
  const search = phone.field('Buscar nombre o mensaje');

  await test.step('last messages, with the empty threads folded', async () => {
    await phone.tab('Mensajes').click();
    await expect(rows).toHaveText([
      /Lucía Mora.*Leí esto.*Sin leer/,
      /Tomás Vidal.*Hoy estoy más tranquilo/,
    ]);
    await phone.button('Aún sin mensajes (4)').click();
    await expect(rows).toHaveCount(6);
    await phone.button('Aún sin mensajes (4)').click();
  });

  await test.step('links', async () => {
    await card(phone, 'Lucía Mora').click();
    const link = name => page.getByRole('link', {name, exact: true});
    await link('xn--xample-2of.com').click();
    await expect(page.getByRole('dialog')).toContainText('letras especiales');
    await phone.button('Cancelar').click();
    await link('example.org/sueno').click();
    await phone.button('Abrir enlace').click();
    await expect
      .poll(() => page.evaluate(() => globalThis.opened))
      .toEqual(['https://example.org/sueno']);
    expect(asked.join()).not.toContain('xample');
    await phone.button('Atrás').click();
  });

  await test.step('search, offline', async () => {
    await phone.airplaneMode(true);
    await search.fill('PAPA');
    await expect(rows).toHaveText([/Ana Papadakis/, /Tomás Vidal.*mi papá/]);
    await expect(phone.text('en todos los mensajes')).toBeVisible();
    await rows.last().click();
    await expect(bubbles(phone)).toHaveText([/Buenas/, /El sábado/, /Hoy/]);
    await phone.button('Abrir la conversación').click();
  });

  await test.step('a queued message, and then a refused one', async () => {
    await sendMessage(phone, 'Lo vemos el jueves.');
    await phone.button('Atrás').click();
    await search.fill('');
    await expect(rows).toHaveText([
      /Tomás Vidal.*Tú: Lo vemos el jueves.*En espera/,
      /Lucía Mora/,
    ]);
    await server.call(closeThread, tomas, {therapistId: therapist.id});
    await phone.airplaneMode(false);
    await expect(rows.first()).toHaveText(
      /Tú: Lo vemos el jueves.*No enviado.*Conversación cerrada/,
    );
  });
});
