import {enterCode, withOwnKey} from '../support/sealed';
import {openSettings} from '../support/settings';
import {expect, test} from './camera';

test('an earlier key, and a keychain that does not answer', async ({
  newPhone,
  server,
}) => {
  const patient = await withOwnKey(server, await server.patient());
  const phone = await newPhone(patient);
  await expect
    .poll(() => server.read(`publicKeys/${patient.id}`))
    .toBeDefined();
  const second = await newPhone(patient);
  await openSettings(second);
  await second.tap('Código de recuperación');
  await second.tap('Perdí mi código');
  await second.tap('Crear clave nueva');
  const code = await second.page.getByTestId('recovery-code').innerText();

  await phone.tab('Diario').click();
  await phone.button('Escribir código').first().waitFor();
  await phone.tap('Tu cuenta');
  await phone.tap('Cerrar sesión');
  await phone.shoot('signing-out', 'tiene una clave anterior');
  await phone.tap('Ver mi código');
  await phone.shoot('outdated', 'Tu código nuevo');
  await phone.tap(/^Código de la clave 1/);
  await phone.shoot('earlier-code', 'Ya guardé este código');
  await phone.tap('Ya guardé este código');
  await expect(phone.text('Ya lo guardaste')).toBeVisible();
  await enterCode(phone, code);
  await second.shoot('carried', 'Incluido en un código más reciente');

  await second.page.addInitScript(() => {
    const {getItem} = window.Storage.prototype;
    window.Storage.prototype.getItem = function (name) {
      return name.startsWith('keychain/') ? null : getItem.call(this, name);
    };
  });
  await second.restart();
  await second.tab('Diario').click();
  await second.shoot('keychain-failed', 'No hemos borrado nada');
});
