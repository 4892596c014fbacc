import {EXPORT_SECTIONS} from '../../../domain/privacy/export';
import {DAY, MINUTE, SECOND} from '../../../domain/core/time';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {expect, test} from '../../support/browser';
import {
  card,
  deviceStorageOf,
  enterCode,
  expectStored,
  withOwnKey,
  writeEntry,
} from '../../support/sealed';
import {leaveIdle, openSettings, turnLockOn} from '../../support/settings';

const codeOn = phone => phone.page.getByTestId('recovery-code').innerText();

async function patientWithEntry({newPhone, server}) {
  const patient = await withOwnKey(server, await server.patient());
  const phone = await newPhone(patient);
  await writeEntry(phone, 'Mi entrada');
  await expectStored(server, 'journalEntries', patient, 1);
  return {patient, phone};
}

async function signOut(phone) {
  await phone.button('Tu cuenta').click();
  await phone.button('Cerrar sesión').click();
}

test('a replaced key is warned of and shown, and the new code carries it to a third phone', async ({
  newPhone,
  server,
}) => {
  const {patient, phone: first} = await patientWithEntry({newPhone, server});
  const second = await newPhone(patient);
  await openSettings(second);
  await second.button('Código de recuperación').click();
  await second.button('Perdí mi código').click();
  await second.button('Crear clave nueva').click();
  const newCode = await codeOn(second);

  await expect(first.button('Escribir código')).toBeVisible();
  await signOut(first);
  await expect(first.text('tiene una clave anterior')).toBeVisible();
  await first.button('Ver mi código').click();
  await card(first, /Código de la clave 1.*Sin guardar/).click();
  expect(await codeOn(first)).not.toBe(newCode);
  await first.button('Cerrar').click();
  await enterCode(first, newCode);
  await expect(card(second, /clave 1.*Incluido/)).toBeVisible();

  const third = await newPhone(patient);
  await third.tab('Diario').click();
  await enterCode(third, newCode);
  await expect(card(third, 'Mi entrada')).toBeVisible();
});

test(
  'a revoked sign-in keeps its key through someone else’s sign-out, and a purge clears it',
  {lock: 'purgeAccounts'},
  async ({newPhone, server}) => {
    const {auth, db} = server.context;
    const {patient, phone} = await patientWithEntry({newPhone, server});
    await auth.revokeRefreshTokens(patient.id);
    await phone.restart();
    await phone.signUp('Otra Persona');
    await phone.button('Usar otra cuenta').click();
    await phone.signIn(patient);
    await phone.tab('Diario').click();
    await expect(card(phone, 'Mi entrada')).toBeVisible();

    await phone.airplaneMode(true);
    await db
      .doc(`users/${patient.id}`)
      .update({deletedAt: Date.now() - 30 * DAY});
    await purgeAccounts.run(server.context);
    // Closed before it reconnects, so that Auth is the first to learn.
    await phone.page.goto('about:blank');
    await phone.airplaneMode(false);
    await phone.page.goto('/');
    await expect(phone.button(/Google/)).toBeVisible();
    await expect.poll(() => deviceStorageOf(phone)).not.toContain(patient.id);
  },
);

test('an export that ends while the app is locked waits for the unlock', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await server.patient());
  const files = [];
  phone.page.on('download', file => files.push(file));
  await turnLockOn(phone);
  await openSettings(phone);
  await card(phone, 'Exportar mis datos').click();
  const release = await phone.holdRequests('**/readExportPage');
  await phone.button('Crear archivo').click();
  await leaveIdle(phone, MINUTE);
  await expect(phone.heading('Amaina está bloqueada')).toBeVisible();

  const lastPage = phone.page.waitForResponse(response =>
    response.request().postData()?.includes(EXPORT_SECTIONS.at(-1)),
  );
  release();
  await (await lastPage).finished();
  await phone.button('Desbloquear').click();
  expect(files).toEqual([]);
  await phone.button('Recognise me').click();
  await expect(phone.text('El archivo tiene todos tus datos')).toBeVisible();
  expect(files).toHaveLength(1);
});

test('an offline start in another zone stays on its screen when the connection returns', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const phone = await newPhone(patient);
  await expect.poll(() => deviceStorageOf(phone)).toContain('keys.v1');
  await phone.airplaneMode(true);
  await phone.restart();
  await openSettings(phone);
  await phone.button(/^Zona horaria/).click();
  await phone.radio(/Madrid/).click();

  // The listener's answer comes late, so that a write sent at once would be acknowledged first.
  const release = await phone.holdRequests(/Listen\/channel.*RID=rpc/);
  await phone.airplaneMode(false);
  await phone.page.waitForTimeout(2 * SECOND);
  release();
  await expect(phone.button(/^Zona horaria.*Madrid/)).toBeVisible();
  await expect
    .poll(() => server.read(`users/${patient.id}`))
    .toMatchObject({timezone: 'Europe/Madrid'});
});
