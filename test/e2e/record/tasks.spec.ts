import {MINUTE} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {joinCall} from '../../support/call';
import {exportFrom, pdfFrom, textOfPdf} from '../../support/pdf';
import {card, expectStored, openPatient} from '../../support/sealed';
import {openSettings} from '../../support/settings';
import {assign, pairInCare, rate, sendAnswer} from '../../support/tasks';

const RECORD = 'Registro de pensamientos';
const WALK = 'Caminar diez minutos';
const SITUATION = 'Discutí con mi hermana en la cena';

test('a task is assigned, done and seen', async ({newPhone, server}) => {
  test.slow(true, 'It follows two phones through a week of tasks');
  const {patient, therapist} = await pairInCare(
    server,
    Date.now() + 5 * MINUTE,
  );
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);
  const task = title => theirs.page.getByRole('group', {name: title});

  await test.step('the therapist assigns a worksheet, and an instruction that they keep', async () => {
    await openPatient(theirs, patient);
    await theirs.radio('Tareas').click();
    await assign(theirs, RECORD, async () => {
      await theirs.field(/^Nota para Elena/).fill('Sin apuro');
      await theirs.radio('Cada semana').click();
    });
    await assign(theirs, 'Escribir una indicación', async () => {
      await theirs.button('Asignar a Elena').click();
      await expect(theirs.text('Ponle un título')).toBeVisible();
      await theirs.field('Título').fill(WALK);
      await theirs.checkbox('Guardar también en mi biblioteca').click();
    });
    await expect(task(RECORD)).toContainText('3 veces por semana');
  });

  await test.step('the patient is told without a word of it, and finds both on Home', async () => {
    await expect(card(hers, WALK)).toBeVisible();
    await expect(card(hers, RECORD)).toContainText('3 veces');
    await expect(hers.tray).toContainText('Hay novedades para ti');
    await expect(hers.tray).not.toContainText(/tarea|Registro|Caminar/i);
  });

  await test.step('she writes offline, across a restart, and is offered help', async () => {
    await card(hers, RECORD).click();
    await expect(hers.text('Sin apuro')).toBeVisible();
    await hers.airplaneMode(true);
    await hers.button('Enviar a Sara').click();
    await expect(hers.text('Responde al menos una')).toBeVisible();
    await hers.field('¿Qué pasó?').fill(SITUATION);
    await rate(hers, '¿Con cuánta fuerza lo sentiste?', 8);
    await hers.field('¿Qué te pasó por la cabeza?').fill('Me quiero morir');
    await expect(hers.text('Ver líneas de ayuda')).toBeVisible();

    await hers.restart();
    await card(hers, 'Sigue donde lo dejaste').click();
    await expect(hers.field('¿Qué pasó?')).toHaveValue(SITUATION);
    await sendAnswer(hers);
    await expect(card(hers, RECORD)).toContainText('1 de 3');
    await card(hers, WALK).click();
    await sendAnswer(hers);
    await expect(card(hers, WALK)).toContainText('Pendiente de envío');
    await expect(task(WALK)).toContainText('0 de 1');
    await hers.airplaneMode(false);
    await expect(card(hers, WALK)).toContainText('Hecho');
  });

  await test.step('the therapist sees it on the page, in the record and on Home', async () => {
    await expect(task(RECORD)).toContainText('1 de 3');
    await expect(task(WALK)).toContainText('Hecha');
    await expectStored(server, 'clinicalNotes', patient, 2);
    await theirs.button('Buscar en la historia').click();
    await theirs.field('Buscar en la historia').fill('hermana');
    await expect(card(theirs, WALK)).toBeHidden();
    await expect(card(theirs, SITUATION)).toBeVisible();
    await theirs.button('Documentos').click();
    expect(textOfPdf(await pdfFrom(theirs))).toMatch(
      /Tarea: Registro de pensamientos.*Sin apuro.*Discutí con mi hermana.*8\/10/,
    );
    await theirs.button('Atrás').click();
    await theirs.button('Atrás').click();
    await theirs.tab('Inicio').click();
    await expect(theirs.text('Tareas: 1 de 2')).toBeVisible();
    await expect(card(theirs, 'Lee la respuesta de Elena Paz')).toContainText(
      'riesgo',
    );
    await card(theirs, 'Lee la respuesta de Elena Paz').click();
    await expect(theirs.text('Me quiero morir').locator('..')).toContainText(
      'Puede hablar de un riesgo',
    );
    await expect(theirs.text('Puede hablar de un riesgo')).toHaveCount(1);
    await theirs.button('Atrás').click();
  });

  await test.step('in the call, they end one while she is writing in it, and assign from their library', async () => {
    await card(hers, RECORD).click();
    await hers.field('¿Qué pasó?').fill('A medio escribir');
    await joinCall(theirs);
    await theirs.button('Tareas').click();
    await theirs.button(`Terminar: ${RECORD}`).click();
    await theirs.button('Sí, terminarla').click();
    await expect(hers.text('Ya no hace falta hacerla')).toBeVisible();
    await hers.button('Seguir más tarde').click();
    await assign(theirs, `${WALK} Indicación`, () =>
      theirs.field('Título').fill('Llamar a una amiga'),
    );
    await expect(card(hers, 'Llamar a una amiga')).toBeVisible();
    await expect(card(hers, RECORD)).toBeHidden();
  });

  await test.step('she keeps that draft and what she sent, and exports both', async () => {
    await card(hers, 'Tus tareas').click();
    await expect(card(hers, 'Guardado solo en este teléfono')).toContainText(
      RECORD,
    );
    await card(hers, new RegExp(`${RECORD} \\d`)).click();
    await expect(hers.text(SITUATION)).toBeVisible();
    await hers.button('Atrás').click();
    await hers.button('Atrás').click();
    await openSettings(hers);
    await card(hers, 'Exportar mis datos').click();
    const {threads, onThisPhone} = JSON.parse(String(await exportFrom(hers)));
    expect(threads[0].tasks.map(({content}) => content.kind).sort()).toEqual([
      'end',
      'instruction',
      'instruction',
      'worksheet',
    ]);
    expect(
      threads[0].taskAnswers.map(({content}) => content.answers),
    ).toContainEqual({
      situation: SITUATION,
      before: '8',
      thought: 'Me quiero morir',
    });
    expect(JSON.stringify(onThisPhone.drafts)).toContain('A medio escribir');
  });
});
