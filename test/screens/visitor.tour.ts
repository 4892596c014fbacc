import {ports} from '../support/environment';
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
  await phone.tap('Continuar');
  await phone.shoot('invalid', 'Elige una de las dos opciones');
});
