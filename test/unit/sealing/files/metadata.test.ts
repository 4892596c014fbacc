import fc from 'fast-check';
import {samplePdf} from '../../../../dev/samples/documents';
import {pngChunk, sunrisePhoto} from '../../../../dev/samples/files';
import {FILE_MAX_BYTES} from '../../../../domain/core/files/file';
import {prepareFile} from '../../../../domain/core/files/prepare';
import {PORTRAIT, exifOf, jpegSegment} from '../../../support/files';
import {pickedFrom} from '../../../support/fileStorage';

const PLACE = 'Calle 85 con 11';

/** The cleaned bytes, read in parts of any length, or the fault. */
async function cleaned(bytes, step = 5000) {
  const clean = await prepareFile(pickedFrom(bytes));
  if (typeof clean === 'string') {
    return clean;
  }
  const parts = [];
  for (let from = 0; from < clean.size; from += step) {
    parts.push(await clean.read(from, step));
  }
  expect(Buffer.concat(parts)).toHaveLength(clean.size);
  return Buffer.concat(parts);
}

/** As the Exif standard lays out a directory of one entry. */
const onlyOrientation = orientation =>
  Buffer.from(
    `4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`.replaceAll(
      ' ',
      '',
    ),
    'hex',
  );

const noise = fc.uint8Array({maxLength: 300}).map(bytes => Buffer.from(bytes));
const secret = fc
  .tuple(noise, noise)
  .map(([before, after]) => Buffer.concat([before, Buffer.from(PLACE), after]));

/** Picture data, in which 0xFF is followed by a zero or a restart. */
const scanData = fc
  .tuple(
    fc.array(fc.constantFrom([1], [0xd9], [0xff, 0], [0xff, 0xd3]), {
      maxLength: 60,
    }),
    fc.nat(20_000),
  )
  .map(([bytes, more]) =>
    Buffer.from([...Array(more).fill(7), ...bytes.flat()]),
  );

function riffChunk(name, data) {
  const head = Buffer.from(`${name}0000`);
  head.writeUInt32LE(data.length, 4);
  return Buffer.concat([head, data, Buffer.alloc(data.length % 2)]);
}

/** For each format: its needed parts, a part to drop, its Exif, and how the parts make a file. */
const FORMATS = {
  JPEG: {
    needed: fc
      .array(fc.tuple(noise, scanData), {minLength: 1, maxLength: 3})
      .map(scans => [
        jpegSegment(0xe2, 'ICC_PROFILE\0'),
        ...scans.flatMap(([table, data]) => [
          jpegSegment(0xc4, table),
          Buffer.concat([jpegSegment(0xda, [1, 2]), data]),
        ]),
      ]),
    dropped: fc
      .tuple(fc.constantFrom(0xe0, 0xe1, 0xe2, 0xeb, 0xed, 0xfe), secret)
      .map(([code, data]) => jpegSegment(code, 'other\0', data)),
    exif: block => jpegSegment(0xe1, 'Exif\0\0', block),
    join: (exif, parts) =>
      Buffer.concat([
        Buffer.from([0xff, 0xd8]),
        ...exif,
        ...parts,
        Buffer.from([0xff, 0xd9]),
      ]),
  },
  PNG: {
    needed: fc
      .array(noise, {minLength: 1, maxLength: 4})
      .map(parts => parts.map(data => pngChunk('IDAT', data))),
    dropped: fc
      .tuple(fc.constantFrom('tEXt', 'iTXt', 'zTXt', 'tIME', 'prVt'), secret)
      .map(([name, data]) => pngChunk(name, data)),
    exif: block => pngChunk('eXIf', block),
    join: (exif, parts) =>
      Buffer.concat([
        sunrisePhoto(1, 1).subarray(0, 33),
        ...exif,
        ...parts,
        pngChunk('IEND', Buffer.alloc(0)),
      ]),
  },
  WebP: {
    needed: fc
      .tuple(noise, noise)
      .map(([alpha, data]) => [
        riffChunk('ALPH', alpha),
        riffChunk('VP8 ', data),
      ]),
    dropped: fc
      .tuple(fc.constantFrom('XMP ', 'prvt'), secret)
      .map(([name, data]) => riffChunk(name, data)),
    exif: block => riffChunk('EXIF', block),
    join(exif, parts, hasXmp = false) {
      const flags = 0x10 + 8 * exif.length + 4 * hasXmp;
      const first = riffChunk(
        'VP8X',
        Buffer.from([flags, ...Array(9).fill(0)]),
      );
      return riffChunk(
        'RIFF',
        Buffer.concat([Buffer.from('WEBP'), first, ...parts, ...exif]),
      );
    },
  },
};

describe.each(Object.entries(FORMATS))('a %s', (_, format) => {
  const photos = fc
    .record({
      needed: format.needed,
      dropped: fc.array(fc.tuple(fc.nat(), format.dropped), {maxLength: 5}),
      orientation: fc.integer({min: 0, max: 9}),
      littleEndian: fc.boolean(),
      trailing: fc.oneof(secret, fc.constant(PORTRAIT)),
    })
    .map(({needed, dropped, trailing, ...exif}) => {
      const parts = [...needed];
      dropped.forEach(([at, part]) =>
        parts.splice(at % (parts.length + 1), 0, part),
      );
      const block = format.exif(exifOf({...exif, place: PLACE}));
      const whole = format.join([block], parts, true);
      const isTurned = exif.orientation > 1 && exif.orientation < 9;
      const kept = isTurned ? [onlyOrientation(exif.orientation)] : [];
      return {
        whole,
        taken: Buffer.concat([whole, trailing]),
        clean: format.join(kept.map(format.exif), needed),
      };
    });

  test('keeps its picture and orientation, and nothing else', () =>
    fc.assert(
      fc.asyncProperty(
        photos,
        fc.integer({min: 50, max: 20_000}),
        async ({taken, clean}, step) => {
          expect(clean.equals(await cleaned(taken, step))).toBe(true);
          expect(clean.equals(await cleaned(clean))).toBe(true);
        },
      ),
      {seed: 21},
    ));

  test('that is cut short is refused', () =>
    fc.assert(
      fc.asyncProperty(photos, fc.nat(), async ({whole}, cut) => {
        const left = whole.subarray(0, 12 + (cut % (whole.length - 12)));
        expect(await cleaned(left)).toBe('fileDamaged');
      }),
      {seed: 21},
    ));

  test('with any bytes changed is cleaned or refused, and never grows', () =>
    fc.assert(
      fc.asyncProperty(
        photos,
        fc.array(fc.tuple(fc.nat(400), fc.nat(255)), {maxLength: 8}),
        async ({taken}, changes) => {
          changes.forEach(([at, byte]) => (taken[12 + at] = byte));
          const result = await cleaned(taken);
          expect(
            result === 'fileDamaged' || result.length <= taken.length,
          ).toBe(true);
        },
      ),
      {seed: 21},
    ));
});

test('a real photo with nothing to hide, and a PDF, go as they are', async () => {
  for (const bytes of [PORTRAIT, sunrisePhoto(40, 30), samplePdf(PLACE)]) {
    expect(bytes.equals(await cleaned(bytes))).toBe(true);
  }
});

const padded = (bytes, size) =>
  Buffer.concat([bytes, Buffer.alloc(size - bytes.length)]);

test.each([
  ['an empty file', Buffer.alloc(0), 'fileDamaged'],
  ['a Word document', Buffer.from('PK\x03\x04word/'), 'fileType'],
  ['a HEIC photo', Buffer.from('\0\0\0\x18ftypheic'), 'fileType'],
  ['a page that mentions a PDF', Buffer.from('<html>%PDF-1.4'), 'fileType'],
  ['a sound in WebP’s container', Buffer.from('RIFF0000WAVE'), 'fileType'],
  [
    'a byte too many',
    padded(samplePdf(''), FILE_MAX_BYTES + 1),
    'fileTooLarge',
  ],
  [
    'a million empty segments',
    Buffer.from(`ffd8${'fffe0002'.repeat(1e6)}`, 'hex'),
    'fileDamaged',
  ],
])('%s is refused', async (_, bytes, fault) => {
  expect(await cleaned(bytes)).toBe(fault);
});
