import {DAY, MINUTE} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {joinCall} from '../../support/call';
import {nameZone, setClockOff} from '../../support/clocks';

const alarmsOf = ({page}) =>
  page.evaluate(() =>
    JSON.parse(window.sessionStorage.getItem('tray')).scheduled.map(
      ({ringsAt}) => ringsAt,
    ),
  );

test('a wrong phone clock still joins', async ({newPhone, server}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  const phone = await newPhone(patient);
  const [, later] = await Promise.all(
    [9 * MINUTE, 2 * DAY].map(ahead =>
      server.session(patient, therapist, Date.now() + ahead),
    ),
  );

  for (const minutes of [20, -20, 60, -60]) {
    await test.step(`${minutes} minutes off`, async () => {
      await setClockOff(phone, minutes * MINUTE);
      await phone.restart();
      const dayBefore = later.startAt - DAY + minutes * MINUTE;
      await expect
        .poll(async () =>
          (await alarmsOf(phone)).map(
            at => Math.abs(at - dayBefore) < MINUTE / 2,
          ),
        )
        .toContain(true);
      await joinCall(phone);
      await expect(phone.text(/Empieza en \d min/)).toBeVisible();
    });
  }

  await test.step('with no answer, the last one stands', async () => {
    await phone.context.route('**/readClock', route => route.abort());
    await phone.restart();
    await expect(phone.button('Entrar a la sesión')).toBeEnabled();
  });
});

for (const [named, stored] of [
  ['GMT-05:00', 'Etc/GMT+5'],
  ['+00:00', 'UTC'],
]) {
  test(`a phone whose zone is ${named} signs up`, async ({
    newPhone,
    server,
  }) => {
    const phone = await newPhone();
    await nameZone(phone, named);
    const email = await phone.signUp('Ana Torres');
    await phone.radio(/Busco terapia/).click();
    await phone.checkbox('Tengo 18 años o más').click();
    await phone.button('Continuar como paciente').click();
    await expect(phone.heading('Cuestionario')).toBeVisible();

    const {uid} = await server.context.auth.getUserByEmail(email);
    expect((await server.read(`users/${uid}`)).timezone).toBe(stored);
  });
}
