import {test} from './camera';

/** These screens' data is fetched as the app starts, so only a start shows them waiting. */
test('a patient starts with the server silent', async ({newPhone, server}) => {
  const phone = await newPhone(await server.patient());
  await phone.shootStarting();
  await phone.shootStarting(phone.tab('Diario'));
  await phone.shootStarting(phone.tab('Mensajes'));
  await phone.shootStarting(phone.button(/^Avisos/));
});

test('a therapist starts with the server silent', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(
    await server.therapist({listing: {specialties: ['grief']}}),
  );
  await phone.shootStarting();
  await phone.shootStarting(phone.button('Horarios'));
});
