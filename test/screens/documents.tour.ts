import {patientInCare} from '../support/casebook';
import {card, openPatient} from '../support/sealed';
import {test} from './camera';

test('documents, the archive and the exports', async ({newPhone, server}) => {
  const therapist = await server.therapist();
  const patient = await patientInCare(server, therapist);
  const phone = await newPhone(therapist);
  await phone.tap('Ingresos');
  await phone.tap('Exportar ingresos');
  await phone.shoot('export', 'Incluir quién pagó');
  await phone.tap('Cerrar');
  await phone.back();

  await openPatient(phone, patient);
  await phone.tap('Documentos');
  await phone.shoot('record', 'Historia completa');
  await phone.radio(/^Certificado/).click();
  await phone.shoot('certificate', 'Incluye 3 sesiones');
  await card(phone, 'Toda tu consulta').click();
  await phone.airplaneMode(true);
  await phone.text('lleva solo las historias').waitFor();
  await phone.tap('Crear archivo');
  await phone.shoot('archive-offline', 'El archivo tiene tus historias');

  const hers = await newPhone(patient);
  await hers.tap(/^Pagos/);
  await hers.tap(/Sara Quintero.*Recibo/);
  await hers.tap('Recibo para tu seguro');
  await hers.tap('Crear PDF');
  await hers.shoot('insurer-receipt', 'No es una factura');
});
