import {ports} from '../support/environment';
import {cardOf, chooseSlot} from '../support/finding';
import {anotherCodeThan, codeIn} from '../support/signIn';
import {expect, test} from './camera';
import {LONG_NAME} from './history';

test('a mailed code', async ({newPhone, server}) => {
  const email = `ana.${Date.now()}@example.com`;
  const phone = await newPhone();
  await phone.tap('Continuar con mi correo');
  await phone.shoot('address', '¿Cuál es tu correo?');
  await phone.field('Correo electrónico').fill(email);
  await phone.tap('Enviar código');
  await phone.shoot('code', 'Revisa tu correo');
  const code = codeIn(await server.mailTo({email}));
  await phone.field('Código').fill(anotherCodeThan(code));
  await phone.shoot('wrong', 'no es correcto');
});

test('arriving', async ({newPhone}) => {
  const phone = await newPhone();
  await phone.shoot('first', 'Continuar con Google');
  await phone.shootOffline();
  await phone.tap('Crisis');
  await phone.shoot('numbers', '123');
  await phone.tap(/^Dónde estás/);
  await phone.shoot('countries', 'Otro país');
  await phone.tap('Cerrar');
  await phone.back();

  let answer;
  const answered = new Promise(resolve => (answer = resolve));
  await phone.page.route(
    url => Number(url.port) === ports.firestore,
    route => answered.then(() => route.continue()),
  );
  await phone.signUp(LONG_NAME);
  await expect(phone.page.getByTestId('screen-Opening')).toBeVisible();
  await phone.shootAsItIs('loading');
  answer();
  await phone.shoot('blank', 'Te damos la bienvenida');
  await phone.tap('Continuar como paciente');
  await phone.shoot('invalid', 'solo para personas adultas');
});

test('choosing before signing in', async ({newPhone, server}) => {
  const phone = await newPhone(null, {timezoneId: 'America/Mexico_City'});
  await phone.tap(/^Ver terapeutas/);
  await phone.shoot('visitor', '≈');
  await phone.tap('Enfoque');
  await phone.shoot('approaches', 'Cambiar pensamientos');
  await phone.radio(/^Cognitivo-conductual/).click();
  await phone.shootWaiting(cardOf(phone, {id: 'camila-restrepo'}));
  await phone.shoot('abroad', 'Elegir hora');
  await chooseSlot(phone);
  await phone.shoot('chosen', 'todavía no está reservada');
  await phone.restart();
  await phone.shoot('hour-waiting', 'Podrás reservarla');
  const {email} = await server.account('therapist');
  await phone.page.evaluate(person => globalThis.signInAs(person), {email});
  await phone.shoot('hour-not-booked', 'Esta cuenta no puede reservar');
});
