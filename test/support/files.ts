import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {samplePdf} from '../../dev/samples/documents';

/** A real PDF, and then noise up to this size. */
export function pdfOfSize(size, heading = 'Informe') {
  const pdf = samplePdf(heading);
  return Buffer.concat([pdf, randomBytes(size - pdf.length)]);
}

export const PORTRAIT = readFileSync(
  'dev/samples/portraits/camila-restrepo.jpg',
);

export function jpegSegment(code, ...parts) {
  const segment = Buffer.concat(
    [[0xff, code, 0, 0], ...parts].map(part => Buffer.from(part)),
  );
  segment.writeUInt16BE(segment.length - 2, 2);
  return segment;
}

/** An Exif block with an orientation and a GPS directory, which holds `place`. */
export function exifOf({orientation, place, littleEndian = false}) {
  const view = new DataView(new ArrayBuffer(56));
  const short = (at, value) => view.setUint16(at, value, littleEndian);
  const long = (at, value) => view.setUint32(at, value, littleEndian);
  const entry = (at, tag, type, count) => {
    short(at, tag);
    short(at + 2, type);
    long(at + 4, count);
    return at + 8;
  };
  short(0, littleEndian ? 0x4949 : 0x4d4d);
  short(2, 42);
  long(4, 8);
  short(8, 2);
  short(entry(10, 0x0112, 3, 1), orientation);
  long(entry(22, 0x8825, 4, 1), 38);
  short(38, 1);
  long(entry(40, 0x001c, 7, place.length), 56);
  return Buffer.concat([Buffer.from(view.buffer), Buffer.from(place)]);
}

/** A JPEG that lies on its side, and names `place` in its Exif, its XMP and after its end. */
export const photoTakenAt = place =>
  Buffer.concat([
    PORTRAIT.subarray(0, 2),
    jpegSegment(0xe1, 'Exif\0\0', exifOf({orientation: 6, place})),
    jpegSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', place),
    PORTRAIT.subarray(2),
    Buffer.from(place),
  ]);

/** With the sheet of sources open, picks these bytes. */
export async function pickFile(phone, name, buffer) {
  const isPhoto = /\.(jpg|png)$/.test(name);
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.button(isPhoto ? /^Elegir una foto/ : /^Elegir un archivo/).click(),
  ]);
  await chooser.setFiles({name, mimeType: 'application/octet-stream', buffer});
}

/** Keeps this chunk of an upload from the server, until the returned function is called. */
export const holdChunk = (phone, index) =>
  phone.holdRequests(/Write\/channel/, `fileChunks%2F${index}`);

export const confirmSending = phone =>
  phone.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Enviar', exact: true})
    .click();

export async function sendFile(phone, name, buffer) {
  await phone.button('Adjuntar una foto o un PDF').click();
  await pickFile(phone, name, buffer);
  await confirmSending(phone);
}

/** The name and text of each file in what plays the phone's disk. */
export const filesOn = phone =>
  phone.page.evaluate(async () => {
    const found = [];
    for (const name of await globalThis.caches.keys()) {
      const cache = await globalThis.caches.open(name);
      for (const request of await cache.keys()) {
        found.push([request.url, await (await cache.match(request)).text()]);
      }
    }
    return found;
  });
