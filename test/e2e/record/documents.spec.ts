import {unzipSync} from 'fflate';
import {writeFile} from 'node:fs/promises';
import {sampleLicense} from '../../../dev/samples/therapists';
import {DAY} from '../../../domain/core/time';
import {startingConsent} from '../../../domain/record/intake/offer';
import {expect, test} from '../../support/browser';
import {patientInCare} from '../../support/casebook';
import {dataIn, pagesOf, pdfFrom, sharedBy} from '../../support/pdf';
import {card, openPatient} from '../../support/sealed';

/** Also leaves the file in the test's results, to be looked at. */
async function read(name, bytes) {
  await writeFile(test.info().outputPath(`${name}.pdf`), bytes);
  return pagesOf(bytes);
}

test('the record exports as a PDF', async ({newPhone, server}) => {
  const therapist = await server.therapist();
  const license = `Licencia ${sampleLicense(therapist.id)} · Colombia`;
  const patient = await patientInCare(server, therapist);
  const phone = await newPhone(therapist);
  await openPatient(phone, patient);
  await phone.button('Documentos').click();

  await test.step('the full version has everything, in order', async () => {
    const pages = await read('full', await pdfFrom(phone));
    const top = `Sara Quintero Historia clínica ${license} Elena Paz Wałęsa `;
    expect(pages.length).toBeGreaterThan(2);
    pages.forEach((page, at) => {
      expect(page.slice(0, top.length)).toBe(top);
      expect(page).toContain(`Página ${at + 1} de ${pages.length}`);
    });
    const text = pages
      .map(page => page.slice(top.length))
      .map(page => page.replace(/^….*?\d\d:\d\d |Creado con Amaina.*/g, ''))
      .join('');
    expect(text).toContain(startingConsent('es').replace(/\s+/g, ' '));
    expect(text).toMatch(
      /Identificación.*1\.020\.304\.050.*Diagnósticos.*F41.*Objetivos.*Consentimientos.*Ficha inicial.*Valoración inicial.*Sesión del/,
    );
    expect(text).toMatch(
      /duerme mejor \[U\+1F642\].*Sospecho un duelo.*Firma: Sara Quintero · Lic\. 148302 · \d+ .*Antes decía: Lo que trajo Duerme mal.*cinco noches.*supervisión.*Realizada.*Sin asistir.*Confirmada/,
    );
    expect(pages.find(page => page.includes('1F642'))).toContain('Unicode');
  });

  await test.step('a certificate lists only the sessions that were held', async () => {
    await phone.radio(/^Certificado/).click();
    await expect(phone.text('Incluye 3 sesiones realizadas')).toBeVisible();
    const [page] = await read('certificate', await pdfFrom(phone));
    expect(page).toContain(
      'Elena Paz Wałęsa, con documento 1.020.304.050, asistió a las siguientes 3',
    );
    expect(page.match(/50 min/g)).toHaveLength(3);
    expect(page).not.toMatch(/F41|duerm/);
  });

  await test.step('the patient’s copy, made offline, has nothing private', async () => {
    await phone.airplaneMode(true);
    await expect(phone.text(/Sin conexión/)).toBeVisible();
    await phone.radio(/^Copia/).click();
    const text = (await read('copy', await pdfFrom(phone))).join(' ');
    expect(text).toMatch(/sin conexión.*duerme mejor.*Editada.*cinco noches/);
    expect(text).not.toMatch(/Sospecho|supervisión|Antes decía|fuera de la/);
    await phone.airplaneMode(false);
  });

  await test.step('the archive keeps two patients of one name apart', async () => {
    await server.session(await server.patient(), therapist, Date.now() + DAY);
    await phone.button('Atrás').click();
    await phone.button('Atrás').click();
    await expect(card(phone, 'Elena Paz')).toHaveCount(2);
    await card(phone, 'Elena Paz').first().click();
    await phone.button('Documentos').click();
    await card(phone, 'Toda tu consulta').click();
    const archive = await sharedBy(phone, () =>
      phone.button('Crear archivo').click(),
    );
    const files = unzipSync(archive);
    expect(Object.keys(files)).toEqual([
      'historias/001-elena-paz.pdf',
      'historias/002-elena-paz.pdf',
      expect.stringMatching(/^indice-.*\.pdf$/),
      expect.stringMatching(/^amaina-.*\.json$/),
    ]);
    const [first, second, index] = Object.values(files);
    expect([first, second].flatMap(pagesOf).join()).toContain('un duelo');
    expect((await read('index', index))[0]).toMatch(/Completa.*Completa/);
    expect(dataIn(archive)).toContain('duerme mejor 🙂');
  });
});

test('a patient makes a receipt for their insurer', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  const {id} = await server.session(patient, therapist, Date.now() + 2 * DAY);
  const phone = await newPhone(patient);
  const sent = [];
  phone.page.on('request', request => sent.push(request.postData()));
  await phone.button(/^Pagos/).click();
  await card(phone, /Sara Quintero.*Recibo/).click();
  await phone.button('Recibo para tu seguro').click();
  await phone.button('Crear PDF').click();
  await expect(phone.page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await phone.field('Nombres y apellidos').fill('Elena Paz Wałęsa');
  await phone.field('Número de documento').fill('c.c. 1.020.304.050');

  const [page] = await read('receipt', await pdfFrom(phone));
  expect(page).toContain((await server.read(`payments/${id}`)).receiptNumber);
  expect(page).toContain(sampleLicense(therapist.id));
  expect(page).toMatch(
    /no es una factura.*Wałęsa C\.C\. 1\.020\.304\.050.*50 minutos.*Total pagado 120\.000 COP.*aún no consta como realizada/,
  );
  expect(sent.join()).not.toContain('304.050');
});
