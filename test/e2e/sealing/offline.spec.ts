import {sealedDocument} from '../../../dev/samples/sealed';
import {DAY} from '../../../domain/core/time';
import {JOURNAL, notesOn} from '../../../domain/sealing/lists';
import {storeAll} from '../../bench/store';
import {expect, test} from '../../support/browser';
import {scrollTo} from '../../support/lists';
import {
  dateIn,
  hourOn,
  openAgenda,
  zoneFarFromMidnight,
} from '../../support/practice';
import {DETAILS, storeShared} from '../../support/safety';
import {card, deviceStorageOf, openPatient} from '../../support/sealed';

/** Restarts with no network once the phone holds these texts, and has opened no screen but its first. */
async function restartOfflineWith(phone, texts) {
  await expect
    .poll(async () => {
      const stored = await deviceStorageOf(phone);
      return texts.filter(text => !stored.includes(text)).length;
    })
    .toBe(0);
  await phone.airplaneMode(true);
  await phone.restart();
}

const envelopesOf = documents => documents.map(([, {sealed}]) => sealed);

test('offline shows the whole journal and record', async ({
  newPhone,
  server,
}) => {
  const timezone = zoneFarFromMidnight();
  const [patient, therapist] = await Promise.all([
    server.patient({timezone}),
    server.therapist(),
  ]);
  const session = await server.session(
    patient,
    therapist,
    hourOn(dateIn(2), 10),
  );
  // Two a day: low for 15 days, and then very good.
  const entries = Array.from({length: 60}, (_, n) => {
    const date = dateIn(-Math.floor(n / 2), timezone);
    const entry = {date, mood: n < 30 ? 5 : 1, tags: [], text: `Entrada ${n}.`};
    return sealedDocument(
      patient.id,
      JOURNAL,
      entry,
      Date.parse(date) + 60 - n,
    );
  });
  const notes = Array.from({length: 55}, (_, n) =>
    sealedDocument(
      therapist.id,
      notesOn(patient.id),
      {text: `Nota ${n}.`, bookingId: session.id},
      Date.now() - n * DAY,
    ),
  );
  await storeAll(server.context.db, [...entries, ...notes]);
  await storeShared(
    server.context,
    patient,
    therapist,
    'emergencyDetails',
    DETAILS,
  );
  const [hers, theirs] = await Promise.all([
    newPhone(patient, {timezoneId: timezone}),
    newPhone(therapist),
  ]);

  await test.step('all 30 days of the journal', async () => {
    await restartOfflineWith(hers, envelopesOf(entries));
    await hers.tab('Diario').click();
    await expect(hers.text('30 días con entradas')).toBeVisible();
    await expect(hers.text('Ánimo medio: muy bien')).toBeHidden();
    await scrollTo(hers, hers.text('Entrada 59.'));
  });

  await test.step('the agenda, the patient, their emergency details and every note', async () => {
    await restartOfflineWith(theirs, ['/pulled/', ...envelopesOf(notes)]);
    await expect(theirs.text(/^1\s*paciente$/)).toBeVisible();
    await openAgenda(theirs);
    await expect(card(theirs, /Elena Paz.*10:00/)).toBeVisible();
    await openPatient(theirs, patient);
    await expect(theirs.heading('Elena Paz')).toBeVisible();
    await card(theirs, 'En una emergencia').click();
    await expect(theirs.text(DETAILS.address)).toBeVisible();
    await theirs.button('Cerrar').click();
    await theirs.radio('Sesiones').click();
    await expect(theirs.button(/Confirmada/)).toHaveText([/10:00/]);

    await theirs.radio('Historia').click();
    await scrollTo(theirs, card(theirs, 'Nota 54.'));
    await expect(card(theirs, 'Nota 54.')).toContainText('Sesión del');
    await card(theirs, 'Nota 54.').click();
    await expect(theirs.field('Nota')).toHaveValue('Nota 54.');
    await expect(theirs.text('Elena Paz')).toBeVisible();
  });
});
