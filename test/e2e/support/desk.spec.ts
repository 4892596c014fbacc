import {randomUUID} from 'node:crypto';
import {DAY} from '../../../domain/core/time';
import {addTransfer} from '../../../functions/src/payments/earnings/addTransfer';
import {transfersOf} from '../../../functions/src/payments/earnings/transfers';
import {expect, test} from '../../support/browser';
import {deskIn, lookUpOn, widen} from '../../support/desk';
import {ports} from '../../support/environment';
import {withDecodings} from '../../support/operator';
import {storeEntry, storeMessage, storeNote} from '../../support/rights';
import {card, deviceStorageOf} from '../../support/sealed';

/** What a payout run would send this therapist. The run itself would take every other test's money too. */
async function payOut({context}, {id: therapistId}) {
  const batch = randomUUID();
  await context.db
    .doc(`payoutBatches/${batch}`)
    .set({transfers: 0, closed: false});
  await addTransfer(context, batch, {therapistId, currency: 'COP'}, '');
  return (await transfersOf(context.db, batch)).map(
    ({amountMinor}) => amountMinor,
  );
}

const readingsBy = async ({context}, {id}) =>
  (
    await context.db
      .collection('auditLog')
      .where('actorId', '==', id)
      .where('action', '==', 'caseRead')
      .get()
  ).size;

async function fillRefund(phone, amount, reason) {
  await phone.button('Decidir').click();
  await phone.radio('Reembolsar una parte').click();
  await phone.field('Importe en COP').fill(amount);
  await phone.field('Motivo de la decisión').fill(reason);
}

test('a reported problem holds the payout until it is decided', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist, sol, teo] = await Promise.all([
    server.patient(),
    server.therapist(),
    server.account('support', {displayName: 'Sol Aguirre'}),
    server.account('support', {displayName: 'Teo Vidal'}),
  ]);
  // Its 72 hours are over, so only the case can hold it.
  const payment = await deskIn(server).endedSession(
    patient,
    therapist,
    Date.now() - 4 * DAY,
    {
      patient: 14,
      therapist: 50,
    },
  );
  const [hers, theirs, sols, teos] = await Promise.all(
    [patient, therapist, sol, teo].map(user => newPhone(user)),
  );

  await test.step('the patient reports it, and nothing can be paid out', async () => {
    await hers.button(/Realizada/).click();
    await hers.button(/^Tuve un problema/).click();
    await hers.radio('La llamada falló').click();
    await hers.field('Cuéntanos qué pasó').fill('Se cayó a los 14 minutos.');
    await hers.button('Enviar al equipo').click();
    await expect(hers.heading('Tu caso')).toBeVisible();

    await theirs.button('Ingresos').click();
    await expect(theirs.text('Se libera al decidir el caso')).toBeVisible();
    expect(await payOut(server, therapist)).toEqual([]);
  });

  await test.step('support finds it by its receipt, takes it and asks the other side', async () => {
    await lookUpOn(
      sols,
      payment.receiptNumber.toLowerCase().replaceAll('-', ' '),
    );
    await card(sols, 'La llamada falló').click();
    await expect(sols.text('Se cayó a los 14 minutos.')).toBeVisible();
    await expect(sols.text(/^14 min$/)).toBeVisible();
    await sols.button('Tomar el caso').click();
    await sols.button('Devolver a la cola').waitFor();
    await sols.button('Preguntar a la otra parte').click();
    await sols.field('Mensaje').fill('¿Qué viste tú?');
    await sols.restart();
    await sols.radio('Tuyos').click();
    await card(sols, 'La llamada falló').click();
    await sols.button('Preguntar a la otra parte').click();
    await expect(sols.field('Mensaje')).toHaveValue('¿Qué viste tú?');
    expect(await deviceStorageOf(sols)).not.toContain('viste');
    await sols.button('Enviar mensaje').click();
    await expect(sols.text('Ya le escribimos')).toBeVisible();
    expect(await payOut(server, therapist)).toEqual([]);
  });

  await test.step('two decide at once, one of them beside the queue, and one decision stands', async () => {
    await lookUpOn(teos, patient.email);
    await card(teos, 'Lo lleva Sol Aguirre').click();
    await fillRefund(teos, '100%', '');
    await teos.radio('Reembolsar una parte').scrollIntoViewIfNeeded();
    await teos.button(/^Reembolsar 120\.000/).click();
    await expect(teos.text('Escribe el motivo.')).toBeInViewport({ratio: 1});
    await teos.field('Motivo de la decisión').fill('Toda la sesión.');

    await sols.button('Atrás').click();
    await sols.tab('Casos').click();
    await widen(sols.page);
    await sols.radio('Tuyos').click();
    await card(sols, 'La llamada falló').click();
    await fillRefund(sols, '200.000', 'Tuvieron menos de media sesión.');
    await expect(sols.button('Cerrar el caso')).toBeInViewport({ratio: 1});
    await sols.button('Cerrar el caso').click();
    await expect(
      sols.text('Escribe un importe de hasta 120.000'),
    ).toBeInViewport();
    await sols.field('Importe en COP').fill('$ 60 mil');
    await sols.button('Cancelar').click();
    await sols.button('Decidir').click();
    const readings = await readingsBy(server, sol);
    await sols.button(/^Reembolsar 60\.000/).click();
    await expect(sols.text('No llevas ningún caso')).toBeVisible();

    await teos.button(/^Reembolsar 120\.000/).click();
    await expect(teos.text('tu decisión no se aplicó')).toBeVisible();
    await expect(teos.text('Tuvieron menos de media sesión.')).toBeVisible();
    expect(await deviceStorageOf(teos)).toContain('deskDrafts');
    await teos.button('Atrás').click();
    await expect.poll(() => deviceStorageOf(teos)).not.toContain('deskDrafts');
    expect(await readingsBy(server, sol)).toBe(readings + 1);
  });

  await test.step('half goes back, and the rest is paid out', async () => {
    await expect(hers.text(/Te devolvemos 60\.000/).first()).toBeVisible();
    await expect(theirs.text('Se libera al decidir el caso')).toBeHidden();
    expect(
      await server.context.cards.readReversals(payment.providerRef),
    ).toMatchObject([{amountMinor: 6_000_000}]);
    expect(await payOut(server, therapist)).toEqual([5_100_000]);
  });
});

test('support sees no clinical text', async ({newPhone, server}) => {
  const MARK = 'zarzamora';
  const {context} = server;
  const desk = deskIn(server);
  const [patient, therapist, agent] = await Promise.all([
    server.patient(),
    server.therapist({listing: {bio: MARK, specialties: ['eatingDisorders']}}),
    server.account('support'),
  ]);
  const payment = await desk.endedSession(patient, therapist, Date.now() - DAY);
  const {documents} = await server.read(`therapistProfiles/${therapist.id}`);
  // Unlike the rest, the server can read these two.
  await Promise.all([
    context.db.doc(`questionnaireResponses/${patient.id}`).set({
      patientId: patient.id,
      answers: {mainConcern: 'eatingDisorders'},
      primarySpecialty: 'eatingDisorders',
    }),
    context.db.doc(`matches/${patient.id}`).set({summary: MARK, matches: []}),
    storeEntry(context, patient, MARK),
    storeNote(context, therapist, patient, MARK),
    storeMessage(context, patient, therapist, MARK),
  ]);
  const caseId = await desk.report(patient, payment, 'Me cobraron de más.');

  const phone = await newPhone();
  const seen = [];
  let token;
  phone.page.on('response', response => {
    if (Number(new URL(response.url()).port) === ports.functions) {
      token = response.request().headers().authorization ?? token;
      seen.push(response.text().catch(() => ''));
    }
  });
  const look = async words => {
    await expect(phone.text(words).first()).toBeVisible();
    seen.push(await phone.page.locator('#root').innerText());
  };
  await phone.signInDirectly(agent);

  await test.step('on any screen, in any answer or on the phone', async () => {
    await look('Mayor espera');
    await lookUpOn(phone, therapist.email);
    await look('No ha indicado una cuenta bancaria');
    await lookUpOn(phone, patient.email);
    await look(patient.email);
    await card(phone, 'Realizada').click();
    await look(payment.receiptNumber);
    await card(phone, 'La llamada falló').click();
    await look('Me cobraron de más.');

    const all = withDecodings(
      [...(await Promise.all(seen)), await deviceStorageOf(phone)].join('\n'),
    );
    expect(all).toContain('"text":"Me cobraron de más."');
    expect(all).not.toMatch(
      new RegExp(
        `${MARK}|eatingDisorders|alimentarios|"sealed"|${documents[0].id}`,
      ),
    );
  });

  await test.step('nor in the database, with their own sign-in', async () => {
    const base = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${context.db.projectId}/databases/(default)/documents`;
    const statusOf = async path =>
      (await fetch(`${base}/${path}`, {headers: {authorization: token}}))
        .status;
    const thread = `threads/${therapist.id}_${patient.id}`;
    const owned = name =>
      context.db.collection(name).where('patientId', '==', patient.id);
    const items = await Promise.all(
      [
        owned('journalEntries'),
        owned('clinicalNotes'),
        context.db.collection(`${thread}/messages`),
      ].map(async query => (await query.get()).docs[0].ref.path),
    );
    const paths = [
      ...items,
      thread,
      `questionnaireResponses/${patient.id}`,
      `matches/${patient.id}`,
      `therapistProfiles/${therapist.id}`,
    ];

    expect(await statusOf(`users/${agent.id}`)).toBe(200);
    expect(await Promise.all(paths.map(statusOf))).toEqual(
      paths.map(() => 403),
    );
  });

  await test.step('signing out warns of a draft only while its case is open', async () => {
    const warning = phone.page.getByRole('dialog').getByText(/sin enviar/);
    async function signOut() {
      await phone.button('Tu cuenta').click();
      await phone.button('Cerrar sesión').click();
    }
    await phone.button('Responder').click();
    await phone.field('Mensaje').fill('Lo estamos viendo');
    await expect.poll(() => deviceStorageOf(phone)).toContain('deskDrafts');
    await phone.restart();
    await signOut();
    await expect(warning).toBeVisible();
    await phone.button('Cancelar').click();

    await desk.decide(await server.account('support'), caseId);
    await signOut();
    await expect(phone.button(/^Ayuda/)).toBeVisible();
    expect(await deviceStorageOf(phone)).not.toContain('deskDrafts');
  });
});
