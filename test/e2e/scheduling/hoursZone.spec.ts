import {expect, test} from '../../support/browser';
import {dateIn, publishHours} from '../../support/practice';

const COMMIT = /documents:commit/;
const LISTEN = /Listen\/channel/;

async function chooseLimaInProfile(phone) {
  await phone.button(/^Zona horaria/).click();
  await phone.radio('Lima').click();
}

test('the profile’s step waits for its zone to be saved, and a save that fails is told, even after Back', async ({
  newPhone,
  server,
}) => {
  const sara = await server.therapist();
  const phone = await newPhone(sara);
  async function failSlowly(meanwhile) {
    await phone.page.route(COMMIT, route => route.abort());
    const release = await phone.holdRequests(COMMIT);
    await chooseLimaInProfile(phone);
    await meanwhile();
    release();
  }
  await phone.button('Ver mi perfil').click();
  await phone.button('Editar perfil').click();
  await phone.button(/^Tu precio/).click();

  await failSlowly(() => expect(phone.button('Continuar')).toBeDisabled());
  await expect(phone.text('No pudimos conectar')).toBeVisible();
  await expect(phone.button(/^Zona horaria.*Bogotá/)).toBeVisible();

  await failSlowly(async () => {
    await phone.button('Atrás').click();
    await expect(phone.button('Guardar cambios')).toBeDisabled();
  });
  await expect(phone.text('Tu zona horaria no se guardó')).toBeVisible();

  await phone.page.unrouteAll();
  await phone.button(/^Tu precio/).click();
  await chooseLimaInProfile(phone);
  await phone.button('Continuar').click();
  expect((await server.read(`availability/${sara.id}`)).timezone).toBe(
    'America/Lima',
  );
});

test('saving hours keeps the changes that this phone has not heard of', async ({
  newPhone,
  server,
}) => {
  const sara = await server.therapist({rules: []});
  const phone = await newPhone(sara);
  await phone.button('Horarios').click();
  await expect(phone.button(/^Zona horaria.*Bogotá/)).toBeVisible();
  await phone.button('Atrás').click();

  await phone.holdRequests(LISTEN);
  await phone.renewChannel();
  const unheard = {
    timezone: 'America/Lima',
    noticeHours: 48,
    exceptions: [{date: dateIn(3), blocked: true}],
  };
  await server.context.db.doc(`availability/${sara.id}`).update(unheard);
  await publishHours(phone);

  const saved = await server.read(`availability/${sara.id}`);
  expect(saved).toMatchObject(unheard);
  expect(saved.rules).toHaveLength(7);
});
