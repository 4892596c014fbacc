import {randomUUID} from 'node:crypto';
import {expect, test} from '../../support/browser';
import {addTraining, decide, openReview} from '../../support/verification';

test('a profile edited on two phones keeps both edits, and its training shows once reviewed', async ({
  newPhone,
  server,
}) => {
  const sara = await server.therapist({
    displayName: `Sara ${randomUUID().slice(0, 6)}`,
  });
  const draft = expect.poll(
    async () => (await server.read(`therapistProfiles/${sara.id}`)).draft,
  );
  const [one, other] = [await newPhone(sara), await newPhone(sara)];
  for (const phone of [one, other]) {
    await phone.button('Ver mi perfil').click();
    await phone.button('Editar perfil').click();
  }

  await other.airplaneMode(true);
  await other.button(/^Tu práctica/).click();
  await other.checkbox('EMDR').click();
  await other.button('Continuar').click();
  await one.button(/^Sobre ti/).click();
  await one.field('Presentación').fill('Sin prisa.');
  await one.field(/^Año en que/).fill(String(new Date().getUTCFullYear() - 9));
  await one.button('Continuar').click();
  await draft.toMatchObject({bio: 'Sin prisa.'});
  await other.airplaneMode(false);
  await draft.toMatchObject({bio: 'Sin prisa.', approaches: ['emdr']});
  await expect(one.button(/^Tu práctica/)).toContainText('EMDR');

  await one.button(/^Tu licencia/).click();
  await one.page.getByRole('switch', {name: /^Mostrar el número/}).click();
  await addTraining(one, 'Maestría en Trauma');
  await one.field('Año').fill('17');
  await one.button('Continuar').click();
  await expect(one.text('con sus cuatro cifras')).toBeVisible();
  await one.field('Año').fill('2017');
  await one.button('Continuar').click();
  await one.button('Guardar cambios').click();
  for (const fact of [
    'Sin prisa.',
    '9 años de experiencia',
    'movimientos oculares',
    'ReTHUS',
  ]) {
    await expect(one.text(fact)).toBeVisible();
  }
  await expect(one.text('Maestría en Trauma')).toHaveCount(0);

  const verifier = await newPhone(await server.account('verifier'));
  await openReview(verifier, sara.displayName);
  await expect(verifier.text('Maestría en Trauma · Instituto')).toBeVisible();
  await decide(verifier, 'Aprobar');
  await expect(one.text('Maestría en Trauma')).toBeVisible();
});
