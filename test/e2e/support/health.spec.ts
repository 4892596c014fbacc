import {DAY, HOUR} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';

test('support sees a job stop and recover, and reads an earlier week', async ({
  newPhone,
  server,
}) => {
  const {db, now, settings} = server.context;
  const lastRun = now() - 2 * HOUR;
  await server.patient({createdAt: now() - 21 * DAY});
  await db
    .doc('jobRuns/proveKey')
    .set({startedAt: lastRun, succeededAt: lastRun});
  await server.runJob('countWeeks');
  await server.runJob('alertOperator');
  const mail = await server.mailTo({email: settings.OPERATOR_EMAIL});
  expect(mail.map(({text}) => text).join()).toMatch(/has stopped: .*proveKey/);

  const phone = await newPhone(await server.account('support'));
  await phone.text('Estado').click();
  const job = phone.page.getByTestId('job-proveKey');
  await expect(phone.text('Un proceso se detuvo')).toBeVisible();
  await phone.button(/^Ver los \d+ procesos/).click();
  await expect(job).toContainText(/Detenido.*hace 2 h/);

  await server.runJob('proveKey');
  await phone.button('Consultar de nuevo').click();
  await expect(job).toContainText('Al día');

  await phone.button('Semana anterior').click();
  await expect(phone.text('Semana en curso')).toHaveCount(0);
  await expect(
    phone.page.getByRole('radio', {name: /^Registros/}),
  ).toContainText(/pacientes \(\d+\)/);

  await phone.airplaneMode(true);
  await expect(phone.text('Esto es de la última consulta')).toBeVisible();
});
