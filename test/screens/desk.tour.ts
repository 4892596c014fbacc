import {seedDesk} from '../../dev/samples/desk';
import {lookUpOn} from '../support/desk';
import {openSettings} from '../support/settings';
import {test} from './camera';

test('the desk', async ({newPhone, server}) => {
  const agent = await server.account('support', {displayName: 'Sol Aguirre'});
  const therapist = await server.therapist();
  const patient = await seedDesk(server.context, {
    agentId: agent.id,
    therapistId: therapist.id,
  });
  const phone = await newPhone(agent);
  await phone.shoot('full', 'Irene Solano');
  await phone.shootWide('beside', async () => {
    await phone.tap(/^Irene Solano.*Lo llevas tú/);
    await phone.text('Entradas y salidas').waitFor();
  });

  await phone.shootWaiting(phone.button(/^Irene Solano.*Lo llevas tú/));
  await phone.shoot('full', 'Entradas y salidas');
  await phone.tap('Responder');
  await phone.shoot('replying', 'Motivo del mensaje');
  await phone.tap('Cancelar');
  await phone.tap('Decidir');
  await phone.radio('Reembolsar una parte').click();
  await phone.field('Importe en COP').fill('80 mil');
  await phone.checkbox(/^Mantener su parte/).click();
  await phone.tap(/^Reembolsar 80/);
  await phone.shoot('deciding', 'Escribe el motivo.');
  await phone
    .field('Motivo de la decisión')
    .fill('Falló la conexión, sin culpa de nadie.');
  await phone.tap(/^Reembolsar 80/);
  await phone.shoot('decided', 'Pagado por Amaina');
  await phone.back();
  await phone.radio('Tuyos').click();
  await phone.shoot('empty', 'No llevas ningún caso');

  await lookUpOn(phone, 'Irene');
  await phone.shoot('invalid', 'No se puede buscar por nombre');
  await lookUpOn(phone, patient.email);
  await phone.shoot('person', 'En Amaina desde');
  await phone.shootWide('person-wide');
  await phone.tap(/Realizada/);
  await phone.shoot('full', 'Las personas');
  await phone.back();

  await openSettings(phone);
  await phone.tap('Quién ve qué');
  await phone.shoot('support', 'Nada clínico');
});
