import {randomBytes, randomUUID} from 'node:crypto';
import {addDocument, createApplicant} from '../../../dev/samples/applicants';
import {HOUR} from '../../../domain/core/time';
import {
  CHUNK_BYTES,
  DOCUMENT_MAX_BYTES,
  chunkCount,
  chunksOf,
} from '../../../domain/verification/documents';
import {
  readDocumentChunk,
  removeDocument,
  uploadDocumentChunk,
} from '../../../functions/src/verification/documents';
import {sweepProfiles} from '../../../functions/src/verification/applyRevision';
import {submitProfile} from '../../../functions/src/verification/submit';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
let noa;
beforeEach(async () => {
  noa = await world.account('therapist');
});

const pdf = (size = 100) =>
  Buffer.concat([Buffer.from('%PDF-'), randomBytes(size - 5)]);
const add = (bytes, name = 'a.pdf') =>
  addDocument(world.context, noa.id, name, bytes);
const chunked = (bytes, id = randomUUID()) =>
  chunksOf(id, {name: 'a.pdf', base64: bytes.toString('base64')});
const send = chunk => world.call(uploadDocumentChunk, noa, chunk);
const profileOf = ({id}) => world.read(`therapistProfiles/${id}`);
const storedChunks = async () =>
  (await world.context.db.collectionGroup('chunks').get()).docs;

async function download(reader, owner, {id, size}) {
  let base64 = '';
  for (let index = 0; index < chunkCount(size); index++) {
    base64 += (
      await world.call(readDocumentChunk, reader, {
        therapistId: owner.id,
        documentId: id,
        index,
      })
    ).base64;
  }
  return Buffer.from(base64, 'base64');
}

test('a file of exactly 10 MB comes back whole', async () => {
  const bytes = pdf(DOCUMENT_MAX_BYTES);
  const id = await add(bytes);
  expect(
    (await download(noa, noa, {id, size: bytes.length})).equals(bytes),
  ).toBe(true);
});

test('a file is stored encrypted', async () => {
  const bytes = pdf();
  await add(bytes);
  const [chunk] = await storedChunks();
  expect(chunk.get('encrypted').includes(bytes.subarray(0, 16))).toBe(false);
});

test('the type comes from the content, and anything else is refused with its reason', async () => {
  await expect(add(Buffer.from('<html>'))).rejects.toThrow('documentType');
  await expect(add(pdf(DOCUMENT_MAX_BYTES + 1))).rejects.toThrow(
    'documentTooLarge',
  );
  await expect(send({...chunked(pdf())[0], size: 50})).rejects.toThrow(
    'uploadBroken',
  );
  await expect(send(chunked(pdf(CHUNK_BYTES + 1))[1])).rejects.toThrow(
    'uploadBroken',
  );
  expect(await storedChunks()).toEqual([]);

  await add(Buffer.from('ffd8ffe000', 'hex'), 'scan.pdf');
  expect((await profileOf(noa)).documents).toMatchObject([
    {name: 'scan.pdf', type: 'jpeg', size: 5},
  ]);
});

test('a sixth document is refused', async () => {
  for (let count = 0; count < 5; count++) {
    await add(pdf());
  }
  await expect(add(pdf())).rejects.toThrow('tooManyDocuments');
});

test('a broken upload leaves nothing, whether the app drops it or is never heard from again', async () => {
  const [dropped] = chunked(pdf(CHUNK_BYTES + 1));
  await send(dropped);
  await send(chunked(pdf(CHUNK_BYTES + 1))[0]);

  await world.call(removeDocument, noa, {documentId: dropped.documentId});
  await sweepProfiles.run(world.context);
  expect(await storedChunks()).toHaveLength(1);

  world.clock.now += HOUR;
  await sweepProfiles.run(world.context);
  expect(await storedChunks()).toEqual([]);
  expect(await world.list('credentialFiles')).toEqual([]);
});

test('a retry adds one document, and a whole file cannot be rewritten', async () => {
  const bytes = pdf(CHUNK_BYTES + 1);
  const [first, last] = chunked(bytes);
  for (const chunk of [
    first,
    first,
    last,
    last,
    ...chunked(pdf(), first.documentId),
  ]) {
    await send(chunk);
  }
  const {documents} = await profileOf(noa);
  expect(documents).toHaveLength(1);
  expect((await download(noa, noa, documents[0])).equals(bytes)).toBe(true);
});

test('a verifier reads submitted documents only, on the record, and no one else reads any', async () => {
  const olga = await createApplicant(world.context, {
    displayName: 'Olga Serna',
  });
  const [verifier, patient] = [
    await world.account('verifier'),
    await world.patient(),
  ];
  const [license] = (await profileOf(olga)).documents;

  expect(
    (await download(verifier, olga, license)).toString('latin1'),
  ).toContain('Olga Serna');
  await expect(
    download(verifier, noa, {id: await add(pdf()), size: 100}),
  ).rejects.toThrow('notFound');
  await expect(download(noa, olga, license)).rejects.toThrow('notAllowed');
  await expect(download(patient, olga, license)).rejects.toThrow('notAllowed');
  expect(await world.list('auditLog')).toMatchObject([
    {action: 'documentRead', actorId: verifier.id, subjectId: olga.id},
  ]);
});

test('a submitted document outlives its removal until the next submission', async () => {
  const olga = await createApplicant(world.context, {
    displayName: 'Olga Serna',
  });
  const {documents, draft} = await profileOf(olga);

  await world.call(removeDocument, olga, {documentId: documents[0].id});
  expect(await storedChunks()).toHaveLength(2);
  await world.call(submitProfile, olga, draft);
  expect(await storedChunks()).toHaveLength(1);

  await world.call(removeDocument, olga, {documentId: documents[1].id});
  await expect(world.call(submitProfile, olga, draft)).rejects.toThrow(
    'documentsMissing',
  );
});
