import {answerTask, giveTask} from '../../dev/samples/tasks';
import {DAY, MINUTE} from '../../domain/core/time';
import {exerciseOf, worksheetOf} from '../../domain/record/tasks/exercises';
import {closeThread} from '../../functions/src/messages/closeThread';
import {joinCall} from '../support/call';
import {card, openPatient} from '../support/sealed';
import {pairInCare, rate, sendAnswer} from '../support/tasks';
import {test} from './camera';

const WALK = {
  kind: 'instruction',
  title: 'Caminar diez minutos',
  text: 'Sal sin audífonos y fíjate en tres sonidos. Si llueve, prueba con https://example.org/respirar',
  questions: [],
};

async function withTasks(server, startAt) {
  const {db} = server.context;
  const people = await pairInCare(server, startAt);
  const give = (exercise, schedule) =>
    giveTask(db, people.pair, exercise, schedule, Date.now() - 2 * DAY);
  await give(worksheetOf('weeklyCheckIn', 'es'), {repeat: 'weekly'});
  const record = await give(
    {
      ...worksheetOf('thoughtRecord', 'es'),
      note: 'Úsalo cuando le des vueltas a algo.',
    },
    {times: 3},
  );
  await answerTask(db, record, {
    situation: 'Mi jefa no respondió en toda la tarde.',
    emotion: 'Miedo',
    before: '8',
    after: '3',
  });
  await answerTask(
    db,
    await give(exerciseOf(WALK, 'es')),
    {},
    Date.now() - DAY,
  );
  return {...people, give};
}

test('a patient’s tasks', async ({newPhone, server}) => {
  const {patient, therapist, give} = await withTasks(server);
  await give(worksheetOf('sleepDiary', 'es'), {repeat: 'daily'});
  await give(worksheetOf('exposureLadder', 'es'));
  const phone = await newPhone(patient);
  const open = title => card(phone, title).first().click();

  await phone.shoot('tasks', 'Hecho ayer');
  await open('Diario de sueño');
  await phone.shoot('sleep', 'La noche');
  await phone.back();
  await open('Escalera de exposición');
  await phone.field('Peldaño 1').fill('Subir un piso en ascensor');
  await rate(phone, 'peldaño 1', 4);
  await phone.shoot('ladder', 'Peldaño 2');
  await phone.back();
  await open('Cómo fue tu semana');
  await rate(phone, '¿Cómo estuvo tu ánimo?', 7);
  await phone.shoot('checkIn', 'No es una escala validada');
  await phone.tap('Enviar a Sara');
  await phone.shoot('sending', 'aunque elimines tu cuenta');
  await phone.tap('Todavía no');
  await sendAnswer(phone);
  await open('Caminar diez minutos');
  await phone.shoot('instruction', 'La enviaste');
  await phone.back();
  await open('Tus tareas');
  await phone.shoot('week', 'Lo que enviaste');
  await server.call(closeThread, patient, {
    therapistId: therapist.id,
  });
  await phone.shoot('closed', 'está cerrada');
  await card(phone, 'Registro de pensamientos').click();
  await phone.shoot('worksheet', 'Mi jefa');
});

test('a therapist assigns and follows them', async ({newPhone, server}) => {
  const {patient, therapist} = await withTasks(server, Date.now() + 5 * MINUTE);
  const phone = await newPhone(therapist);

  await phone.shoot('tasks', 'Tareas: 1 de 3');
  await card(phone, 'Tu biblioteca').click();
  await phone.shoot('empty', 'Tus materiales');
  await phone.tap('Añadir a la biblioteca');
  await phone.radio('Ejercicio').click();
  await phone.field('Título').fill('Algo que salió bien');
  await phone.tap('Añadir una pregunta');
  await phone.field('Texto de la pregunta').fill('¿Qué salió bien hoy?');
  await phone.shoot('worksheet', 'Pregunta 1');
  await phone.tap('Guardar');
  await phone.shoot('kept', 'Solo tú la ves');
  await phone.back();

  await openPatient(phone, patient);
  await phone.radio('Tareas').click();
  await phone.shoot('tasks', 'Hechas: 1 de 3');
  await phone.tap('Asignar una tarea');
  await phone.shoot('choosing', 'Llegan en su idioma');
  await card(phone, 'Plan de actividades').click();
  await phone.shoot('worksheet', 'Se repite');
  await phone.tap('Elegir otra tarea');
  await card(phone, 'Enviar un archivo').click();
  await phone.tap('Asignar a Elena');
  await phone.shoot('file', 'Elige un archivo.');
  await phone.back();
  await phone.back();

  await phone.tab('Inicio').click();
  await joinCall(phone);
  await phone.tap('Tareas');
  await phone.shoot('tasks', 'Entre sesiones');
});
