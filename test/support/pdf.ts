import {unzipSync} from 'fflate';
import {execFileSync} from 'node:child_process';
import {readFile} from 'node:fs/promises';

// In a process of its own, since Jest cannot load PDF.js, which is an ES module.
const READER = `
  import {readFileSync} from 'node:fs';
  import {extractText} from 'unpdf';
  const {text} = await extractText(new Uint8Array(readFileSync(0)));
  console.log(JSON.stringify(text));`;

/** Each page's text as PDF.js reads it, on one line. A warning about the file fails it. */
export const pagesOf = bytes =>
  JSON.parse(
    execFileSync(process.execPath, ['--input-type=module', '-e', READER], {
      input: bytes,
      encoding: 'utf8',
    }),
  ).map(page => page.replace(/\s+/g, ' '));

export const textOfPdf = bytes => pagesOf(bytes).join(' ');

/** The bytes of the file that `action` has a phone share. */
export async function sharedBy(phone, action) {
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    action(),
  ]);
  return readFile(await file.path());
}

/** The data export inside a therapist's archive, as text. */
export const dataIn = archive =>
  Buffer.concat(
    Object.values(
      unzipSync(archive, {filter: ({name}) => name.endsWith('.json')}),
    ),
  ).toString();

export const exportFrom = phone =>
  sharedBy(phone, () => phone.button('Crear archivo').click());

export const pdfFrom = phone =>
  sharedBy(phone, () => phone.button('Crear PDF').click());
