import {HOUR, MINUTE} from '../../domain/core/time';
import {setClockOff} from '../support/clocks';
import {test} from './camera';

test('a phone an hour fast, in a zone with no city, has sessions in other years', async ({
  newPhone,
  server,
}) => {
  const timezone = 'Etc/GMT+5';
  const [patient, therapist] = await Promise.all([
    server.patient({timezone}),
    server.therapist(),
  ]);
  const nextYear = new Date().getUTCFullYear() + 1;
  for (const startAt of [
    Date.now() + 8 * MINUTE,
    Date.UTC(nextYear, 0, 12, 15),
  ]) {
    await server.session(patient, therapist, startAt);
  }
  const phone = await newPhone(null, {timezoneId: timezone});
  await setClockOff(phone, HOUR);
  await phone.signIn(patient);
  await phone.shoot('wrong-clock', 'Entrar a la sesión');

  await phone.tap(new RegExp(`${nextYear}`));
  await phone.shoot('another-year', `de enero de ${nextYear}`);
});
