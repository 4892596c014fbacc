import {scaleExercise, writeCourse} from '../../../dev/samples/scaleCourses';
import {giveTask} from '../../../dev/samples/tasks';
import {DAY} from '../../../domain/core/time';
import {
  blockPatient,
  unblockPatient,
} from '../../../functions/src/record/patients/block';
import {expect, test} from '../../support/browser';
import {pdfFrom, textOfPdf} from '../../support/pdf';
import {answerScale, courseOf} from '../../support/scales';
import {card, openPatient} from '../../support/sealed';
import {assign, pairInCare, sendAnswer} from '../../support/tasks';

test('a scale is scored and charted', async ({newPhone, server}) => {
  const {patient, therapist, pair} = await pairInCare(server);
  await writeCourse(
    server.context.db,
    pair,
    ['gad-7', [16, 15, 12, 9]],
    Date.now() - 16 * DAY,
  );
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);

  await test.step('the patient answers, and reads her course with no verdict', async () => {
    await card(hers, 'Tensión (muestra)').click();
    await expect(hers.text('Nadie lee estas respuestas')).toBeVisible();
    await answerScale(hers, [2, 1, 1, 1, 1, 1, 1]);
    await sendAnswer(hers);
    const own = hers.page.getByRole('group', {name: 'Cómo vas'});
    await expect(own).toContainText('menos malestar');
    await expect(own).toContainText('no es un diagnóstico');
    await expect(own).not.toContainText(/leve|grave|puntos/i);
    await hers.button('Cerrar').click();
  });

  await test.step('the therapist sees it on Home and charted in the record', async () => {
    await expect(theirs.text('GAD-7: 16 → 8')).toBeVisible();
    await openPatient(theirs, patient);
    const course = courseOf(theirs, 'GAD-7');
    await expect(course).toContainText('Leve · bajó 8 puntos');
    await expect(course.locator('svg text', {hasText: /^\d+$/})).toHaveText([
      '16',
      '15',
      '12',
      '9',
      '8',
    ]);
    await theirs.button('Ver cada resultado').click();
    await expect(card(theirs, '12 de 21 · Moderado')).toContainText(
      'Bajó 4 puntos desde',
    );
    await expect(card(theirs, '9 de 21 · Leve')).not.toContainText('Bajó');
  });

  await test.step('a risk answer shows the Crisis card at once, offline', async () => {
    await theirs.radio('Tareas').click();
    await assign(theirs, 'PHQ-9');
    await card(hers, 'Ánimo (muestra)').click();
    await hers.airplaneMode(true);
    const help = hers.page.getByRole('alert').filter({hasText: '123'});
    await answerScale(hers, [null, 1, 1, 1, 1, 1, 1, 1, 0]);
    await expect(help).toHaveCount(0);
    await answerScale(hers, [...Array(8).fill(null), 1]);
    await expect(help).toBeInViewport({ratio: 0.9});
    await sendAnswer(hers);
    await expect(hers.text('Gracias por contarlo')).toBeVisible();
    await hers.airplaneMode(false);
  });

  await test.step('it is marked for the therapist, though it has no total', async () => {
    await theirs.radio('Resumen').click();
    await expect(courseOf(theirs, 'PHQ-9')).toContainText('Sin total');
    await expect(theirs.text(/^Respuesta de riesgo · /)).toBeVisible();
    await theirs.button('Documentos').click();
    expect(textOfPdf(await pdfFrom(theirs))).toMatch(
      /Evolución en PHQ-9.*Sin total.*Respuesta de riesgo.*Evolución en GAD-7.*16 de 21 · Grave.*8 de 21 · Leve Bajó 4 puntos/,
    );
    await theirs.button('Atrás').click();
    await theirs.button('Atrás').click();
    await theirs.tab('Inicio').click();
    await card(theirs, 'Lee la respuesta de Elena Paz').click();
    await expect(theirs.text('Temí por mi propia seguridad')).toBeVisible();
  });

  await test.step('once she is blocked, nothing says that her answers will be read', async () => {
    const change = call =>
      server.call(call, therapist, {patientId: patient.id});
    await giveTask(server.context.db, pair, scaleExercise('phq-9'));
    await hers.button('Cerrar').click();
    await card(hers, /^Ánimo \(muestra\) \d/).click();
    await answerScale(hers, [...Array(8).fill(null), 1]);
    await change(blockPatient);
    await expect(hers.text('está cerrada')).toBeVisible();
    await expect(hers.text('puede tardar')).toBeHidden();

    await change(unblockPatient);
    await expect(hers.text('está cerrada')).toBeHidden();
    await hers.airplaneMode(true);
    await sendAnswer(hers);
    await change(blockPatient);
    await hers.airplaneMode(false);
    await expect(hers.text('no le llegó a tu terapeuta')).toBeVisible();
    await expect(hers.text('está cerrada')).toBeVisible();
    await hers.button('Cerrar').click();
    await card(hers, 'Tus tareas').click();
    await expect(hers.heading('Sin enviar')).toBeVisible();
  });
});
