import {
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import {chunkLengthOf, storedSizeOf} from '../../../domain/core/files/chunks';
import {FILE_MAX_BYTES} from '../../../domain/core/files/file';
import {
  ANY_PATIENT,
  ANY_THERAPIST,
  OPEN_THERAPIST,
  PARTIES,
  RECEIVERS,
  accountOf,
  clientOf,
  describeAccess,
  isAllowed,
  resetTo,
} from '../../support/rules';

const THREAD = 'threads/therapist_patient';
const LARGEST = {size: FILE_MAX_BYTES};
const CHUNK = chunkLengthOf(LARGEST, 0);
const changedAt = serverTimestamp();
const BEGUN = {
  ownerId: 'patient',
  threadId: 'therapist_patient',
  size: CHUNK + 40,
  chunks: 0,
  uses: 0,
  changedAt,
};
const SENT = {...BEGUN, chunks: 2, uses: 1};
const OWN = {ownerId: 'therapist', threadId: null};

describeAccess({
  path: 'files/begun',
  data: {...BEGUN, size: storedSizeOf(LARGEST)},
  change: {uses: 1, changedAt},
  given: {[THREAD]: PARTIES},
  filter: () => [where('ownerId', '==', 'patient')],
  allow: {get: ANY_PATIENT, create: ['patient']},
  refused: {
    'in the other’s name': {ownerId: 'therapist'},
    'a patient’s file outside a thread': {threadId: null},
    'for a thread of others': {threadId: 'therapist_strangerPatient'},
    'over 10 MB': {size: storedSizeOf(LARGEST) + 1},
    'a size that takes from the allowance': {size: -1},
    'chunks that never came': {chunks: 1},
    'a use from the start': {uses: 1},
    'a time that the sweep never reaches': {changedAt: new Date(4e12)},
    'a name': {name: 'informe.pdf'},
  },
});

describeAccess({
  path: 'files/own',
  data: {...BEGUN, ...OWN},
  allow: {get: ANY_THERAPIST, create: OPEN_THERAPIST},
});

describeAccess({
  path: 'files/sent',
  data: SENT,
  change: {uses: 2, changedAt},
  given: {[THREAD]: PARTIES},
  allow: {get: ANY_PATIENT, update: ['patient']},
  refused: {
    'another audience': {threadId: 'strangerTherapist_patient'},
    'a smaller size': {size: 1},
    'any count of uses': {uses: 9},
  },
});

for (const [id, file, get] of [
  ['sent', SENT, RECEIVERS],
  ['cancelled', {...SENT, uses: 0}, ANY_PATIENT],
  ['filed', {...SENT, ...OWN}, ANY_THERAPIST],
]) {
  describeAccess({
    path: `files/${id}/fileChunks/0`,
    data: {sealed: 'AAAA'},
    given: {[THREAD]: PARTIES, [`files/${id}`]: file},
    allow: {get},
  });
}

function addsChunk({actor = 'patient', index = 0, chunks = 1, chunk} = {}) {
  const file = doc(clientOf(actor), 'files/one');
  const batch = writeBatch(clientOf(actor));
  if (chunk !== null) {
    batch.set(
      doc(file, `fileChunks/${index}`),
      chunk ?? {sealed: 'A'.repeat(CHUNK)},
    );
  }
  return isAllowed(batch.update(file, {chunks, changedAt}).commit());
}

test('only the sender adds chunks: in order, counted, and within the file’s size', async () => {
  await resetTo({[THREAD]: PARTIES, 'files/one': BEGUN});
  const last = length => ({
    index: 1,
    chunks: 2,
    chunk: {sealed: 'A'.repeat(length)},
  });
  for (const wrong of [
    {actor: 'therapist'},
    {actor: 'strangerPatient'},
    {...last(40), chunks: 1},
    {chunks: 0},
    {chunks: 2},
    {chunk: null},
    {chunk: {sealed: 'A'.repeat(CHUNK + 1)}},
    {chunk: {sealed: 'AAAA', type: 'pdf'}},
  ]) {
    expect(await addsChunk(wrong)).toBe(false);
  }

  expect([
    await addsChunk(),
    await addsChunk(),
    await addsChunk(last(41)),
    await addsChunk(last(40)),
    await addsChunk({...last(1), index: 2, chunks: 3}),
  ]).toEqual([true, false, false, true, false]);
});

const begins = () =>
  isAllowed(setDoc(doc(clientOf('patient'), 'files/two'), BEGUN));

test.each([
  ['the patient closed the thread', {[THREAD]: {...PARTIES, endedAt: 1}}],
  ['the patient is blocked', {[THREAD]: {...PARTIES, blockedAt: 1}}],
  [
    'the therapist is suspended',
    {'therapistProfiles/therapist': {status: 'suspended'}},
  ],
])(
  'when %s, no file begins or goes on, and its sender still reads it',
  async (_, state) => {
    await resetTo({[THREAD]: PARTIES, 'files/one': BEGUN, ...state});
    const chunk = doc(clientOf('patient'), 'files/one/fileChunks/0');

    expect([
      await begins(),
      await addsChunk(),
      await isAllowed(getDoc(chunk)),
    ]).toEqual([false, false, true]);
  },
);

test('a full account begins no file', async () => {
  await resetTo({
    [THREAD]: PARTIES,
    'users/patient': {...accountOf('patient'), storageFull: true},
  });
  expect(await begins()).toBe(false);
});
