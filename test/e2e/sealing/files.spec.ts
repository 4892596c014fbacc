import {unzipSync} from 'fflate';
import {DAY} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {
  confirmSending,
  filesOn,
  holdChunk,
  pdfOfSize,
  photoTakenAt,
  pickFile,
  sendFile,
} from '../../support/files';
import {dataIn, exportFrom, sharedBy, textOfPdf} from '../../support/pdf';
import {bubbles, card, openThread, sendMessage} from '../../support/sealed';

const PLACE = 'Calle 85 con 11';

async function archiveFrom(phone) {
  await phone.restart();
  await phone.button('Tu cuenta').click();
  await phone.button('Ajustes').click();
  await phone.button(/^Exportar/).click();
  const archive = await exportFrom(phone);
  const entries = Object.entries(unzipSync(archive));
  return {
    data: dataIn(archive),
    named: pattern =>
      entries
        .filter(([name]) => pattern.test(name))
        .map(([name, bytes]) => ({name, bytes: Buffer.from(bytes)})),
  };
}

test('a sealed file reaches the other phone', async ({newPhone, server}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);
  const pdf = pdfOfSize(600_000);
  await Promise.all([openThread(hers, therapist), openThread(theirs, patient)]);

  await test.step('a file is judged by its content', async () => {
    await hers.button('Adjuntar una foto o un PDF').click();
    await pickFile(hers, 'carta.pdf', Buffer.from('PK\x03\x04word/'));
    await expect(hers.page.getByRole('alert')).toContainText(
      'Solo puedes enviar fotos',
    );
  });

  await test.step('a text overtakes an upload, which a kill does not lose', async () => {
    await holdChunk(hers, 2);
    await pickFile(hers, 'Análisis de sangre.pdf', pdf);
    await expect(hers.text('aunque elimines tu cuenta')).toBeVisible();
    await confirmSending(hers);
    await expect(bubbles(hers)).toHaveText([/Enviando… 40 %/]);
    await sendMessage(hers, 'Te mando los análisis');
    await expect(bubbles(theirs)).toHaveText([/Te mando los análisis/]);

    await hers.page.goto('about:blank');
    await hers.page.unrouteAll({behavior: 'ignoreErrors'});
    const resent = [];
    hers.page.on('request', request =>
      resent.push(
        ...(request.postData()?.match(/(?<=fileChunks%2F)\d+/g) ?? []),
      ),
    );
    await hers.page.goto('/');
    await expect(bubbles(theirs)).toHaveText([
      /Análisis de sangre.*PDF · 586 KB/,
      /Te mando los análisis/,
    ]);
    expect(resent).toEqual(['2', '3', '4']);
  });

  await test.step('the PDF opens, and is saved as it was', async () => {
    await theirs.button(/^Análisis de sangre/).click();
    await expect(theirs.heading('Análisis-de-sangre.pdf')).toBeVisible();
    await theirs.button('Close').click();
    const saved = await sharedBy(theirs, () =>
      theirs.button('Guardar o compartir Análisis de sangre').click(),
    );
    expect(saved.equals(pdf)).toBe(true);
  });

  await test.step('a photo waits offline, and arrives without its location', async () => {
    await openThread(hers, therapist);
    await hers.airplaneMode(true);
    await sendFile(hers, 'equivocada.jpg', photoTakenAt(PLACE));
    await hers.button('Cancelar el envío').click();
    await sendFile(hers, 'IMG_1.jpg', photoTakenAt(PLACE));
    await expect(bubbles(hers)).toHaveText([/En espera/, /PDF/, /Te mando/]);
    await hers.airplaneMode(false);

    await theirs.button('Foto').click();
    const saved = await sharedBy(theirs, () =>
      theirs.button('Guardar o compartir').click(),
    );
    expect([saved.includes(PLACE), saved.includes('Exif')]).toEqual([
      false,
      true,
    ]);
    await theirs.button('Atrás').click();
    await expect(bubbles(theirs)).toHaveCount(3);
  });

  await test.step('the therapist files the PDF, and finds it in the record', async () => {
    await theirs.button('Guardar en la historia').last().click();
    await theirs.button('Sí, guardar').click();
    await expect(bubbles(theirs).nth(1)).toContainText(
      'En la historia clínica',
    );
    await theirs.button('Ver su ficha').click();
    await theirs.button(/^Buscar/).click();
    await theirs.page.keyboard.type('analisis');
    await card(theirs, 'Envío de paciente').click();
    await expect(theirs.button(/^Análisis de sangre/)).toBeVisible();
  });

  await test.step('both exports hold the files and their names, and no key', async () => {
    const own = await archiveFrom(hers);
    const [sent] = own.named(/^archivos\/\w+-Análisis-de-sangre\.pdf$/);
    expect(sent.bytes.equals(pdf)).toBe(true);
    expect(own.named(/\.jpg$/)).toHaveLength(1);
    expect(own.data).toContain(sent.name.replace('archivos/', '"savedAs": "'));
    expect(own.data).not.toContain('"key"');

    const archive = await archiveFrom(theirs);
    const filed = archive
      .named(/sangre\.pdf$/)
      .find(({name}) => name !== sent.name);
    expect(filed.bytes.equals(pdf)).toBe(true);
    expect(textOfPdf(archive.named(/elena-paz/)[0].bytes)).toMatch(
      new RegExp(`Anexos.*Análisis de sangre.*${filed.name.slice(9, 17)}`),
    );
  });

  await test.step('signing out removes them from the phone', async () => {
    expect(await filesOn(hers)).toHaveLength(6);
    await hers.button('Atrás').click();
    await hers.button('Cerrar sesión').click();
    await expect.poll(() => filesOn(hers)).toEqual([]);
  });
});
