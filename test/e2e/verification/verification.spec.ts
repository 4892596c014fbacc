import {randomUUID} from 'node:crypto';
import {createApplicant} from '../../../dev/samples/applicants';
import {submitProfile} from '../../../functions/src/verification/submit';
import {expect, test} from '../../support/browser';
import {payAtCheckout} from '../../support/checkout';
import {chooseSlot, openProfile} from '../../support/finding';
import {
  calendarEvents,
  connectCalendar,
  openAgenda,
  publishHours,
} from '../../support/practice';
import {stallCall} from '../../support/stall';
import {decide, openReview, pdfOf, pickFile} from '../../support/verification';

const PRICE = 'Precio por sesión de 50 minutos';
const ADD = 'Añadir documento';
const unique = name => `${name} ${randomUUID().slice(0, 6)}`;

test('a new therapist is rejected, resubmits, is approved, opens hours and is booked by a stranger', async ({
  newPhone,
  server,
}) => {
  const name = unique('Marta Lozano');
  const marta = await newPhone();
  const email = await marta.signUp(name);
  const next = () => marta.button('Continuar').click();

  await test.step('she signs up, and the form keeps her draft through a restart', async () => {
    await marta.radio(/^Soy terapeuta/).click();
    await marta.checkbox('Tengo 18 años o más').click();
    await marta.button('Continuar como terapeuta').click();
    await expect(marta.heading('Sobre ti')).toBeVisible();
    await next();
    await expect(marta.text('Escribe unas líneas')).toBeVisible();
    await pickFile(
      marta,
      'Añadir foto',
      'yo.png',
      await marta.page.screenshot(),
    );
    await expect(marta.button('Cambiar foto')).toBeVisible();
    await marta.field('Presentación').fill('Acompaño duelos sin prisa.');
    await next();
    await marta.airplaneMode(true);
    await marta.checkbox('Duelo').click();
    await next();
    await expect(marta.heading('Tu precio')).toBeVisible();

    await marta.restart();
    await marta.airplaneMode(false);
    await marta.button('Completar mi perfil').click();
    await expect(marta.heading('Tu precio')).toBeVisible();
  });

  await test.step('she prices her sessions and sends her licence', async () => {
    await marta.field(PRICE).fill('12.0000');
    await next();
    await expect(marta.text('No queda claro si son miles')).toBeVisible();
    await marta.field(PRICE).fill('$ 120 000');
    await expect(marta.text(/^102\.000\sCOP$/)).toBeVisible();
    await marta.button(/^Zona horaria/).click();
    await marta.radio('Lima').click();
    await next();

    await marta.field('Número de licencia').fill('T.P. 20.481');
    await next();
    await expect(marta.text('Añade al menos un documento')).toBeVisible();
    await pickFile(marta, ADD, 'borrosa.png', await marta.page.screenshot());
    await expect(marta.button('Quitar borrosa.png')).toBeVisible();
    await next();
    await marta.button('Enviar a revisión').click();
    await expect(marta.heading('Tu perfil está en revisión')).toBeVisible();

    await marta.button('Ver mi perfil').click();
    await expect(marta.text('Por ahora solo tú lo ves')).toBeVisible();
    await expect(marta.text('Acompaño duelos sin prisa.')).toBeVisible();
    await marta.button('Atrás').click();
  });

  await test.step('a verifier rejects it, and approves it once corrected', async () => {
    const verifier = await newPhone(await server.account('verifier'));
    await openReview(verifier, name);
    await expect(verifier.text('Colpsic')).toBeVisible();
    await verifier.button(/^borrosa\.png/).click();
    await expect(verifier.page.getByAltText('borrosa.png')).toHaveJSProperty(
      'naturalWidth',
      marta.page.viewportSize().width,
    );
    await verifier.button('Close').click();
    await verifier.button('Rechazar').click();
    await verifier.button('Sí, rechazar').click();
    await expect(verifier.text('Escribe el motivo.')).toBeVisible();
    await verifier.field('Motivo').fill('La tarjeta');
    await verifier.button('Cancelar').click();
    await verifier.button('Atrás').click();
    await verifier.button('Seguir editando').click();
    await verifier.restart();
    await openReview(verifier, name);
    await verifier.button('Rechazar').click();
    await expect(verifier.field('Motivo')).toHaveValue('La tarjeta');
    await verifier.button('Cancelar').click();
    await decide(verifier, 'Rechazar', 'La tarjeta no se lee.');

    await expect(marta.text('Motivo: La tarjeta no se lee.')).toBeVisible();
    await marta.button('Corregir y reenviar').click();
    await marta.button(/^Tu licencia/).click();
    await marta.button('Quitar borrosa.png').click();
    await marta.button('Quitar').click();
    await pickFile(marta, ADD, 'tarjeta.pdf', pdfOf());
    await expect(marta.button('Quitar tarjeta.pdf')).toBeVisible();
    await next();
    await marta.button('Enviar a revisión').click();
    await expect(marta.heading('Tu perfil está en revisión')).toBeVisible();

    await openReview(verifier, name);
    await expect(verifier.text('La tarjeta no se lee.')).toBeVisible();
    await verifier.button(/^tarjeta\.pdf/).click();
    expect(
      await verifier.page
        .getByTitle('tarjeta.pdf')
        .evaluate(async frame => (await fetch(frame.src)).text()),
    ).toBe(pdfOf().toString());
    await verifier.button('Close').click();
    await decide(verifier, 'Aprobar');
    await expect(marta.text('Perfil publicado')).toBeVisible();
  });

  await test.step('her hours are booked, and the session reaches her agenda and calendar', async () => {
    await publishHours(marta);
    await connectCalendar(marta);
    const {uid: id} = await server.context.auth.getUserByEmail(email);
    expect((await server.read(`availability/${id}`)).timezone).toBe(
      'America/Lima',
    );
    expect((await server.read(`therapistListings/${id}`)).photo).toMatch(
      /^\/9j\//,
    );

    const stranger = await newPhone(
      await server.patient({displayName: 'Iván Prado'}),
    );
    await openProfile(stranger, {id, displayName: name});
    const startAt = await chooseSlot(stranger);
    await payAtCheckout(stranger);

    await openAgenda(marta);
    await expect(marta.button(/^Iván Prado \d\d:\d\d–/)).toBeVisible();
    await expect
      .poll(async () =>
        (await calendarEvents(marta, email)).map(({start}) =>
          Date.parse(start.dateTime),
        ),
      )
      .toEqual([startAt]);
    const paid = await server.context.db
      .collection('payments')
      .where('therapistId', '==', id)
      .get();
    expect(paid.docs.map(payment => payment.data())).toMatchObject([
      {status: 'succeeded', amountMinor: 12_000_000, currency: 'COP'},
    ]);
  });
});

test('acceptance 11: a pending therapist is not found, and appears once approved', async ({
  newPhone,
  server,
}) => {
  const displayName = unique('Olga Serna');
  const olga = await createApplicant(server.context, {
    id: randomUUID(),
    displayName,
  });
  const patient = await newPhone(await server.patient());
  const verifier = await newPhone(await server.account('verifier'));

  await patient.button(/^Buscar terapeuta/).click();
  await patient.field('Buscar por nombre').fill(displayName);
  await expect(patient.heading('No encontramos a nadie')).toBeVisible();

  // She changes her licence while the verifier is reading the old one.
  await openReview(verifier, displayName);
  const {draft} = await server.read(`therapistProfiles/${olga.id}`);
  await submitProfile.run(server.context, olga.id, {
    ...draft,
    licenseNumber: '77001',
  });
  await verifier.button('Aprobar').click();
  await verifier.button('Sí, aprobar').click();
  await expect(
    verifier.text('cambió mientras lo revisabas').first(),
  ).toBeVisible();
  await expect(verifier.text('77001')).toBeVisible();
  await decide(verifier, 'Aprobar');

  await patient.button('Atrás').click();
  await openProfile(patient, {id: olga.id, displayName});
  await expect(patient.heading(displayName)).toBeVisible();

  await openReview(verifier, displayName);
  await decide(verifier, 'Suspender', 'Licencia vencida.');
  await expect(
    patient.heading('Este perfil ya no está disponible'),
  ).toBeVisible();
  await openReview(verifier, displayName);
  await decide(verifier, 'Restablecer');
  await expect(patient.heading(displayName)).toBeVisible();
});

test('an approved therapist’s new price is published, while a new name and document wait for review', async ({
  newPhone,
  server,
}) => {
  const sara = await server.therapist();
  const phone = await newPhone(sara);
  await phone.button('Ver mi perfil').click();
  await phone.button('Editar perfil').click();
  await phone.button(/^Sobre ti/).click();
  await phone.field('Nombre completo').fill('Sara Quintero Gil');
  await phone.button('Atrás').click();
  await phone.button(/^Tu precio/).click();
  await phone.field(PRICE).fill('135,000');
  await phone.button('Continuar').click();

  await phone.button(/^Tu licencia/).click();
  await pickFile(phone, ADD, 'notas.pdf', Buffer.from('Only text'));
  await expect(phone.text('no es un PDF, un JPEG ni un PNG')).toBeVisible();
  await phone.page.route('**/uploadDocumentChunk', route =>
    route.request().postDataJSON().data.index === 1
      ? route.abort()
      : route.continue(),
  );
  await pickFile(phone, ADD, 'máster.pdf', pdfOf(600_000));
  await expect(phone.text('máster.pdf: No pudimos conectar')).toBeVisible();
  const stored = server.context.db
    .collection('credentialFiles')
    .where('ownerId', '==', sara.id);
  expect((await stored.get()).size).toBe(1);
  await phone.page.unrouteAll();
  const chunk = await stallCall(
    phone,
    'uploadDocumentChunk',
    phone.button('Reintentar'),
  );
  await phone.button('Atrás').click();
  await expect(phone.heading('Revisa tu perfil')).toBeVisible();
  await chunk.abort();
  await expect(phone.text('máster.pdf no se subió')).toBeVisible();
  await phone.button(/^Tu licencia/).click();
  await phone.button('Reintentar').click();
  await expect(phone.button('Quitar máster.pdf')).toBeVisible();
  await phone.button('Continuar').click();
  await phone.button('Guardar cambios').click();

  await expect(phone.text('Así te ven tus pacientes.')).toBeVisible();
  await expect(phone.text(/^135\.000\sCOP$/)).toBeVisible();
  await expect(phone.heading('Sara Quintero')).toBeVisible();
  await phone.button('Atrás').click();
  await expect(phone.heading('Tus cambios están en revisión')).toBeVisible();

  await phone.button('Ver lo que envié').click();
  await phone.button('Editar perfil').click();
  await phone.button('Descartar los cambios').click();
  await phone.button('Descartar').click();
  await expect(phone.text(/\s1 documento$/)).toBeVisible();
  await expect(phone.text('Sara Quintero Gil')).toHaveCount(0);
  await phone.button('Atrás').click();
  await expect(phone.text('Perfil publicado')).toBeVisible();
  await expect(phone.text(/cambios/)).toHaveCount(0);
});
