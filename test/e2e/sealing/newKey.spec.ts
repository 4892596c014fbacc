import {writeSealed} from '../../../dev/samples/sealed';
import {sampleKeyOf} from '../../../dev/samples/keys';
import {DAY} from '../../../domain/core/time';
import {accountKeyOf, newSecret} from '../../../domain/sealing/keys';
import {notesOn} from '../../../domain/sealing/lists';
import {recoveryCodeOf} from '../../../domain/sealing/recoveryCode';
import {expect, test} from '../../support/browser';
import {sharedBy, textOfPdf} from '../../support/pdf';
import {DETAILS, patientWhoSaid, storeShared} from '../../support/safety';
import {
  card,
  deviceStorageOf,
  enterCode,
  openPatient,
  openThread,
} from '../../support/sealed';
import {phoneWithNewKey} from '../../support/newKey';

test('only a key that changed since the two met is warned of, once for the account', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  const keys = [sampleKeyOf(therapist.id).publicKey];
  async function startNewKey() {
    keys.push(accountKeyOf(newSecret()).publicKey);
    await server.context.db.doc(`publicKeys/${therapist.id}`).set({keys});
  }
  const warning = phone => phone.text('La clave de Sara Quintero cambió');
  async function phoneWithNoWarning() {
    const phone = await newPhone(patient);
    await openThread(phone, therapist);
    await expect.poll(() => deviceStorageOf(phone)).toContain('/trusted/');
    await expect(warning(phone)).toBeHidden();
    return phone;
  }
  await startNewKey();
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const [first, second] = await Promise.all([1, 2].map(phoneWithNoWarning));

  await startNewKey();
  await expect(warning(second)).toBeVisible();
  await first.button('Entendido').click();
  await expect(warning(first)).toBeHidden();
  await expect(warning(second)).toBeHidden();
  await phoneWithNoWarning();
});

test('after a new key one line stands for what is locked, and an export asks for the code first', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const patient = await patientWhoSaid(server, therapist, {texts: ['Hola']});
  await storeShared(
    server.context,
    patient,
    therapist,
    'emergencyDetails',
    DETAILS,
  );
  for (const text of ['Nota uno', 'Nota dos']) {
    await writeSealed(server.context.db, therapist.id, notesOn(patient.id), {
      text,
      bookingId: null,
    });
  }
  const phone = await phoneWithNewKey({newPhone, server}, therapist);
  async function exportedBy(answer) {
    await phone.button('Crear PDF').click();
    await expect(phone.heading('Primero, tu código')).toBeVisible();
    return textOfPdf(await sharedBy(phone, answer));
  }

  await openPatient(phone, patient);
  await expect(phone.text('Hay contenido cifrado')).toHaveCount(1);
  await expect(card(phone, 'En una emergencia')).toContainText('no se abren');
  await phone.button('Documentos').click();
  expect(
    await exportedBy(() => phone.button('Exportar sin esas notas').click()),
  ).toContain('Historia incompleta: faltan 2 registros');
  const code = recoveryCodeOf(sampleKeyOf(therapist.id).secret).join('');
  expect(await exportedBy(() => enterCode(phone, code))).toMatch(
    /Nota uno.*Nota dos/s,
  );
  await phone.button('Atrás').click();
  await expect(phone.text('Hay contenido cifrado')).toHaveCount(0);
});
