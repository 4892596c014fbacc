import {scaleExercise, writeCourse} from '../../dev/samples/scaleCourses';
import {answersTotalling} from '../../dev/samples/scales';
import {answerTask, giveTask} from '../../dev/samples/tasks';
import {DAY} from '../../domain/core/time';
import {blockPatient} from '../../functions/src/record/patients/block';
import {answerScale} from '../support/scales';
import {card, openPatient} from '../support/sealed';
import {pairInCare, sendAnswer} from '../support/tasks';
import {test} from './camera';

test('answering a scale', async ({newPhone, server}) => {
  const {db} = server.context;
  const {patient, therapist, pair} = await pairInCare(server);
  const course = ['gad-7', [16, 17, 16, 15, 16, 14, 15, 13, 12, 10, 9]];
  await writeCourse(db, pair, course, Date.now() - 16 * DAY);
  await giveTask(db, pair, scaleExercise('phq-9'));
  const phone = await newPhone(patient);

  await card(phone, 'Tensión (muestra)').click();
  await answerScale(phone, [2, 1]);
  await phone.shoot('questions', 'Nadie lee');
  await answerScale(phone, [null, null, 1, 1, 1, 1, 1]);
  await sendAnswer(phone);
  await phone.shoot('course', 'menos malestar');
  await phone.tap('Cerrar');

  await card(phone, 'Ánimo (muestra)').click();
  await phone.airplaneMode(true);
  await answerScale(phone, [...Array(8).fill(null), 1]);
  await phone.shoot('risk', '123');
  await sendAnswer(phone);
  await phone.shoot('risk', 'Gracias por contarlo');

  await server.call(blockPatient, therapist, {patientId: patient.id});
  await phone.airplaneMode(false);
  await phone.shoot('refused', 'está cerrada');
  await phone.tap('Cerrar');
  await card(phone, 'Tus tareas').click();
  await phone.shoot('refused', 'Sin enviar');
});

test('following a scale', async ({newPhone, server}) => {
  const {db} = server.context;
  const {patient, therapist, pair} = await pairInCare(server);
  const mood = await writeCourse(
    db,
    pair,
    ['phq-9', [24, 23, 22, 19, 17, 14, 12, 9, 6, 0]],
    Date.now() - 20 * DAY,
  );
  const answers = answersTotalling(mood.task.wordings[0].form, 12);
  await answerTask(db, mood, {...answers, 9: '1'}, Date.now() - 6 * DAY);
  await answerTask(db, mood, {9: '1'}, Date.now() - 5 * DAY);
  const course = ['gad-7', [16, 15, 12, 9, 8]];
  await writeCourse(db, pair, course, Date.now() - 4 * DAY);
  const phone = await newPhone(therapist);

  await phone.shoot('scores', 'GAD-7: 16 → 8');
  await openPatient(phone, patient);
  await phone.shoot('charts', 'bajó 8 puntos');
  await phone.tap('Ver cada resultado');
  await phone.shoot('totals', '12 de 21');
  await phone.tap('Ver cada resultado');
  await card(phone, '13 de 27').click();
  await phone.shoot('risk', 'Temí por');
  await phone.back();
  await phone.radio('Tareas').click();
  await phone.tap('Asignar una tarea');
  await card(phone, 'PHQ-9').scrollIntoViewIfNeeded();
  await phone.shoot('scales', 'en español');
});
