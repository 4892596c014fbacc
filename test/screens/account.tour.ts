import {DAY, HOUR} from '../../domain/core/time';
import {withOwnKey} from '../support/sealed';
import {openSettings, turnLockOn} from '../support/settings';
import {test} from './camera';
import {LONG_NAME} from './history';

const elsewhere = {listing: {specialties: ['grief']}};

test('notices, settings and the lock', async ({newPhone, server}) => {
  const patient = await server.patient({displayName: LONG_NAME});
  const phone = await newPhone(patient);
  await phone.tap(/^Avisos/);
  await phone.shoot('empty', 'Todo al día');
  await server.session(
    patient,
    await server.therapist(elsewhere),
    Date.now() + 2 * DAY,
  );
  await phone.shoot('full', 'Marcar todo como leído');
  await phone.shootOffline();
  await phone.back();
  await phone.tap('Tu cuenta');
  await phone.shoot('menu', patient.email);
  await phone.tap('Ajustes');
  await phone.shoot('full', 'Preferencias');
  await phone.tap(/^Nombre/);
  await phone.shoot('name', 'Cambiar el nombre');
  await phone.tap('Cancelar');
  await phone.tap('Quién ve qué');
  await phone.shoot('full', 'Solo tú');
  await phone.back();
  await phone.tap('Tus permisos');
  await phone.shoot('full', 'Sin autorizar');
  await phone.tap(/^Retirar permiso/);
  await phone.shoot('withdrawing', '¿Retirar este permiso?');
  await phone.tap('Mantenerlo');
  await phone.back();

  await phone.shootOffline();
  await phone.back();
  await turnLockOn(phone);
  await phone.restart();
  await phone.shoot('locked', 'Amaina está bloqueada');
  await phone.tap('No puedo desbloquear');
  await phone.shoot('way-out', 'Entiendo lo que se borra');
});

test('leaving', async ({newPhone, server}) => {
  const patient = await server.patient();
  const therapist = await server.therapist(elsewhere);
  await server.session(patient, therapist, Date.now() + 3 * HOUR);
  await server.session(patient, therapist, Date.now() + 3 * DAY);
  const phone = await newPhone(patient);
  await openSettings(phone);
  await phone.shootWaiting(phone.button('Eliminar cuenta'));
  await phone.shoot('full', 'Tus próximas sesiones');
  await phone.tap('Exportar antes mis datos');
  await phone.shootOffline();
  await phone.tap('Crear archivo');
  await phone.shoot('done', 'El archivo tiene todos tus datos');
  await phone.back();
  await phone.tap('Eliminar mi cuenta');
  await phone.shoot('asking', '¿Eliminar tu cuenta?');
  await phone.tap('Sí, eliminar');
  await phone.shoot('closed', 'Tu cuenta está cerrada');
});

test('the key, and a screen that cannot be drawn', async ({
  newPhone,
  server,
}) => {
  const patient = await withOwnKey(server, await server.patient());
  const first = await newPhone(patient);
  await openSettings(first);
  await first.tap('Código de recuperación');
  await first.shoot('code', 'Ya guardé mi código');
  await first.page.close();

  const phone = await newPhone(patient);
  await phone.tab('Diario').click();
  await phone.shoot('needs-code', 'Este teléfono necesita tu código');
  await phone.tab('Sesiones').click();
  const {id} = await server.session(
    patient,
    await server.therapist(elsewhere),
    Date.now() + DAY,
  );
  // From here on, an error in the console is the point.
  phone.page.removeAllListeners('console');
  await server.context.db.doc(`bookings/${id}`).update({therapistName: null});
  await phone.shoot('error', 'No pudimos mostrar esta pantalla');
});
