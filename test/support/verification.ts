import {expect} from '@playwright/test';
import {samplePdf} from '../../dev/samples/documents';

/** A real PDF, padded with spaces to `size` bytes if that is given. */
export function pdfOf(size = 0) {
  const pdf = samplePdf('Licencia profesional');
  return Buffer.concat([
    pdf,
    Buffer.alloc(Math.max(0, size - pdf.length), ' '),
  ]);
}

/** Presses a button that opens a picker, and picks this file. */
export async function pickFile(phone, button, name, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button(button).click();
  await (
    await chooser
  ).setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

/** From the verifier's queue to one therapist's review. */
export async function openReview(phone, name) {
  await phone.field('Buscar por nombre').fill(name);
  await phone.button(new RegExp(`^${name}`)).click();
  await expect(phone.heading('Decisiones anteriores')).toBeVisible();
}

/** From a review back to the queue. `verdict` is its button's label. */
export async function decide(phone, verdict, reason?) {
  await phone.button(verdict).click();
  if (reason) {
    await phone.field('Motivo').fill(reason);
  }
  await phone.button(`Sí, ${verdict.toLowerCase()}`).click();
  await expect(phone.heading('Verificación')).toBeVisible();
}

/** On the licence step of a profile that has none yet. */
export async function addTraining(phone, title) {
  await phone.button('Añadir formación').click();
  await phone.field('Título').fill(title);
  await phone.field('Institución').fill('Instituto Cordillera');
  await phone.field('Año').fill('2017');
}
