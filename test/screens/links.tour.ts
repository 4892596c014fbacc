import {DAY} from '../../domain/core/time';
import {acceptInvitation} from '../../functions/src/record/patients/acceptInvitation';
import {reportProfile} from '../../functions/src/verification/reports';
import {
  chooseInThread,
  enterInvitation,
  invite,
  openLink,
} from '../support/invitations';
import {storeMessage} from '../support/rights';
import {card, openPatient, openThread} from '../support/sealed';
import {test} from './camera';

const LONG_NAME = 'María de los Ángeles Echeverría Santamaría';

test('inviting', async ({newPhone, server}) => {
  const therapist = await server.therapist();
  const phone = await newPhone(therapist);
  await phone.shootWaiting(phone.button(/^Invitar a un paciente/));
  await phone.shoot('empty', 'Trae a quienes ya atiendes');
  await phone.tap('Nueva invitación');
  await phone.shoot('new', 'Bastan las iniciales');
  await phone.tap('Cancelar');
  await invite(server, therapist);
  const code = await invite(server, therapist, LONG_NAME);
  await phone.shoot('full', LONG_NAME);
  await openLink(phone, code);
  await phone.shoot('ownLink', 'son para pacientes');
  await phone.tap('Listo');
  await phone.tap('Retirar');
  await phone.shoot('withdraw', 'dejarán de servir');
  await phone.tap('Cancelar');
  await phone.back();

  const patient = await server.patient({displayName: LONG_NAME});
  await acceptInvitation.run(server.context, patient.id, {code});
  await phone.tab('Pacientes').click();
  await phone.shoot('invited', 'Sin sesiones reservadas');
  await openPatient(phone, patient);
  await phone.shoot('invited', 'Aún no hay notas');
  await phone.radio('Sesiones').click();
  await phone.shoot('no-sessions', '0 sesiones realizadas');
  await phone.tap('Escribir nota');
  await phone.shoot('invited', LONG_NAME);
});

test('being invited', async ({newPhone, server}) => {
  const code = await invite(server, await server.therapist());
  const phone = await newPhone();
  await phone.tap('Tengo una invitación');
  await enterInvitation(phone, '7K2M-Q9XD');
  await phone.shoot('typo', '12 caracteres');
  await enterInvitation(phone, code);
  await phone.shoot('invited', 'Guardamos tu invitación');
  await phone.signUp('Irene Bravo');
  await phone.checkbox('Tengo 18 años o más').click();
  await phone.shoot('invited', 'Guardamos tu invitación');
  await phone.tap('Continuar como paciente');
  await phone.shoot('full', 'Antes de aceptar');
  await phone.shootOffline();
  await phone.checkbox(/datos de salud/).click();
  await phone.checkbox(/atención a distancia/).click();
  await phone.tap('Aceptar invitación');
  await phone.shoot('linked', 'Tu conversación');
  await openLink(phone, code);
  await phone.shoot('accepted', 'Ya aceptaste');
  await phone.back();
  await phone.back();
  await phone.shoot('invited', 'Aceptaste su invitación');
  await phone.tap('Tengo una invitación');
  await phone.field('Código de invitación').fill('0000-0000-0000');
  await phone.shootWaiting(phone.button('Usar este código'));
  await phone.shoot('unusable', 'No encontramos una invitación');
});

test('ending', async ({newPhone, server}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  await storeMessage(server.context, patient, therapist, 'Gracias por todo.');
  const hers = await newPhone(patient);
  await openThread(hers, therapist);
  await hers.field('Escribe un mensaje').fill('Quería contarte que');
  await hers.tap('Opciones de la conversación');
  await hers.shoot('menu', 'Cerrar conversación');
  await hers.tap('Cerrar conversación');
  await hers.shoot('closing', 'siguen en pie');
  await hers.tap('Sí, cerrar');
  await hers.button('Sí, cerrar').waitFor({state: 'hidden'});
  await hers.shoot('closed', 'Tu borrador');
  await chooseInThread(hers, 'Reportar este perfil');
  await hers.tap('Enviar reporte');
  await hers.shoot('report', 'Elige un motivo');

  const theirs = await newPhone(therapist);
  await openThread(theirs, patient);
  await theirs.shoot('closedByPatient', 'cerró la conversación');
  await theirs.back();
  await theirs.shoot('closed', 'Conversación cerrada');
  await openPatient(theirs, patient);
  await theirs.tap('Archivar paciente');
  await theirs.shoot('archiving', 'siguen en tu agenda');
  await theirs.tap('Sí, archivar');
  await theirs.text('pasó a Archivados').waitFor();
  await theirs.page.clock.fastForward(5000);
  await theirs.shoot('archived', 'Está en Archivados');
  await theirs.back();
  await theirs.radio('Archivados').click();
  await theirs.shoot('archive', 'Próxima');
  await theirs.field('Buscar por nombre').fill('elena');
  await theirs.shoot('foundArchived', 'En Archivados');
});

test('reviewing reports', async ({newPhone, server}) => {
  const therapist = await server.therapist({displayName: 'Olga Benítez'});
  for (const reason of ['outsidePayment', 'missedSessions']) {
    await reportProfile.run(server.context, (await server.patient()).id, {
      therapistId: therapist.id,
      reason,
    });
  }
  const phone = await newPhone(await server.account('verifier'));
  await phone.shoot('reportsWaiting', 'por revisar');
  await phone.tap('Revisar');
  await phone.shoot('reports', 'Olga Benítez');
  await card(phone, 'Olga Benítez').last().click();
  await phone.shoot('reported', '2 reportes abiertos');
  await phone.tap('Descartar los reportes');
  await phone.shoot('dismissing', 'no avisamos a nadie');
  await phone.tap('Sí, descartar');
  await phone.radio('Reportes').waitFor();
});
