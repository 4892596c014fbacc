import {openSettings} from '../support/settings';
import {test} from './camera';

test('reviewing', async ({newPhone, server}) => {
  const phone = await newPhone(await server.account('verifier'));
  await phone.shoot('full', 'Paloma Iturbe');
  await phone.shootWaiting(phone.button(/^Esteban Cárdenas/));
  await phone.shoot('full', 'Otra cuenta tiene este número');
  await phone.tap('Aprobar');
  await phone.shoot('approving', 'Confirmas que');
  await phone.tap('Cancelar');
  await phone.tap('Rechazar');
  await phone.tap('Sí, rechazar');
  await phone.shoot('invalid', 'Escribe el motivo.');
  await phone.tap('Cancelar');
  await phone.back();
  await phone.shootWaiting(phone.text('Suspendidos'));
  await phone.field('Buscar por nombre').fill('Nadie');
  await phone.shoot('empty', 'No hay perfiles con ese nombre');
  await openSettings(phone);
  await phone.shoot('full', 'Preferencias');
});
