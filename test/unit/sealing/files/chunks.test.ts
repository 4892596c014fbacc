import fc from 'fast-check';
import {
  SLICE_BYTES,
  chunkIndexesOf,
  chunkLengthOf,
  joinSlices,
  newFileKey,
  slicesInChunk,
  storedSizeOf,
} from '../../../../domain/core/files/chunks';
import {
  FILE_MAX_BYTES,
  filesWithin,
  nameFrom,
  pathNameOf,
  replacingFiles,
  sealedFileSchema,
} from '../../../../domain/core/files/file';
import {openKeptChunks} from '../../../../src/services/sealing/files/keptChunks';
import {openFile} from '../../../../src/services/sealing/files/openFile';
import {sealPicked} from '../../../../src/services/sealing/files/sealFile';
import {pdfOfSize} from '../../../support/files';
import {memoryFileStorage, pickedFrom} from '../../../support/fileStorage';
import {text} from '../../../support/sources';

const CHUNK = 8 * SLICE_BYTES;

function newPhone() {
  const disk = memoryFileStorage();
  const kept = openKeptChunks(disk, 'me', () => true);
  return {
    disk,
    kept,
    seal: (bytes, onProgress = () => {}) =>
      sealPicked(kept, pickedFrom(bytes, 'a.pdf'), onProgress),
    chunks: () => [...disk.texts.values()],
    async open(file, server = []) {
      const slices = [];
      const pour = openFile(
        kept,
        async (_, index) => server[index] ?? '',
        file,
      );
      await pour(async slice => slices.push(slice));
      return Buffer.concat(slices);
    },
  };
}

/** Mostly at the edge of a slice or a chunk. */
const sizes = fc.oneof(
  fc.integer({min: 1000, max: 3 * CHUNK}),
  fc
    .tuple(fc.constantFrom(1, 2, 7, 8, 9, 16), fc.integer({min: -1, max: 1}))
    .map(([slices, off]) => slices * SLICE_BYTES + off),
);

test('a file of any size comes back whole on another phone, from chunks of the stated lengths', () =>
  fc.assert(
    fc.asyncProperty(sizes, async size => {
      const [sender, reader, bytes] = [newPhone(), newPhone(), pdfOfSize(size)];
      const file = sealedFileSchema.parse(await sender.seal(bytes));

      expect(sender.chunks().map(chunk => chunk.length)).toEqual(
        chunkIndexesOf(file).map(index => chunkLengthOf(file, index)),
      );
      expect(bytes.equals(await reader.open(file, sender.chunks()))).toBe(true);
      expect(reader.chunks().join() === sender.chunks().join()).toBe(true);
    }),
    {seed: 21, numRuns: 25},
  ));

test('no slice can be moved, repeated, changed or left off, nor a file pass for another', async () => {
  const sender = newPhone();
  const file = await sender.seal(pdfOfSize(10 * SLICE_BYTES));
  const slices = sender.chunks().flatMap(slicesInChunk);
  const refuses = (claimed, served) =>
    expect(
      newPhone().open(claimed, [
        joinSlices(served.slice(0, 8)),
        joinSlices(served.slice(8)),
      ]),
    ).rejects.toMatchObject({code: 'fileDamaged'});

  await fc.assert(
    fc.asyncProperty(
      fc.nat(9),
      fc.nat(8),
      fc.nat(20_000),
      async (at, by, letter) => {
        const other = slices[at][letter] === 'A' ? 'B' : 'A';
        const changed = [...slices[at]].with(letter, other).join('');
        await refuses(file, slices.with(at, slices[(at + by + 1) % 10]));
        await refuses(file, slices.with(at, changed));
        await refuses(file, slices.toSpliced(at, 1));
      },
    ),
    {seed: 21, numRuns: 10},
  );
  await refuses({...file, size: 9 * SLICE_BYTES}, slices.slice(0, 9));
  await refuses({...file, id: crypto.randomUUID()}, slices);
});

test('a chunk that is damaged or cut short on the phone is fetched again', async () => {
  const phone = newPhone();
  const bytes = pdfOfSize(2 * CHUNK);
  const file = await phone.seal(bytes);
  const server = phone.chunks();
  phone.disk.texts.set(`me/${file.id}.0`, server[0].slice(0, 99));
  phone.disk.texts.set(`me/${file.id}.1`, server[0]);

  expect(bytes.equals(await phone.open(file, server))).toBe(true);
  expect(phone.chunks().join() === server.join()).toBe(true);
});

test('sealing that is stopped, or fills the phone, leaves no chunk and no picked copy', async () => {
  const phone = newPhone();
  const picked = {...pickedFrom(pdfOfSize(3 * CHUNK)), close: jest.fn()};
  await expect(
    sealPicked(phone.kept, picked, share => {
      if (share > 0.7) {
        throw new Error('Stopped');
      }
    }),
  ).rejects.toThrow('Stopped');
  expect([phone.chunks(), picked.close.mock.calls]).toEqual([[], [[]]]);

  const {write} = phone.disk;
  phone.disk.write = (...file) =>
    phone.chunks().length ? Promise.reject(new Error('Full')) : write(...file);
  await expect(phone.seal(pdfOfSize(3 * CHUNK))).rejects.toMatchObject({
    code: 'deviceStorageFailed',
  });
  expect(phone.chunks()).toEqual([]);
});

test('trimming drops the oldest files, and never one that has yet to be sent', async () => {
  const phone = newPhone();
  const [unsent, , latest] = [
    await phone.seal(pdfOfSize(3000)),
    await phone.seal(pdfOfSize(3000)),
    await phone.seal(pdfOfSize(3000)),
  ];
  await phone.kept.trim(storedSizeOf(latest), async () => [unsent]);

  expect([...phone.disk.texts.keys()]).toEqual(
    [unsent, latest].map(({id}) => `me/${id}.0`),
  );
});

test('a file is found in a queued change and in every shape of draft', async () => {
  const file = await newPhone().seal(pdfOfSize(3000));
  const holders = [
    {content: {file}},
    {file, fields: {title: ''}},
    {fields: {file}},
    {queuedAs: 'a', draft: {fields: {file}}},
  ];

  expect(holders.map(filesWithin)).toEqual(holders.map(() => [file]));
  expect(['a', null, {answers: {file: 'a'}}].flatMap(filesWithin)).toEqual([]);
});

test('the rules know the length of a chunk and of the largest file', () => {
  const largest = {size: FILE_MAX_BYTES};
  expect(text('firestore.rules')).toContain(
    `return ${chunkLengthOf(largest, 0)};`,
  );
  expect(text('firestore.rules')).toContain(`<= ${storedSizeOf(largest)}\n`);
});

test('any name fits a reference, and stays one plain name in a path', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 400}), picked => {
      const name = nameFrom(picked);
      const path = pathNameOf({name, type: 'pdf'});
      expect(sealedFileSchema.shape.name.safeParse(name).success).toBe(true);
      expect(path).toMatch(/^[^\s./\\:\p{C}]+\.pdf$/u);
      expect(Buffer.byteLength(path)).toBeLessThan(200);
    }),
    {seed: 21},
  );
  expect(nameFrom('Análisis\u202efdp.exe')).toBe('Análisisfdp');
  expect(pathNameOf({name: '../../a b', type: 'jpeg'})).toBe('a-b.jpg');
});

test('a file is replaced however deep a draft holds it, and the rest stays', () => {
  const draftWith = file => ({
    draft: {fields: {file, tags: ['a']}, base: null},
  });
  const file = {
    id: '5b0c1c0e-6f0a-4c53-9d55-0a8f6f1f2a11',
    key: newFileKey(),
    name: '',
    type: 'jpeg',
    size: 9,
  };

  expect(replacingFiles(draftWith(file), ({type}) => type)).toEqual(
    draftWith('jpeg'),
  );
});
