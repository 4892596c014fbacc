import {ports} from '../support/environment';
import {expect, test} from './camera';
import {LONG_NAME} from './history';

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
