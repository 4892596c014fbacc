import {doc, getDocs, serverTimestamp, setDoc, where} from 'firebase/firestore';
import {sampleKeyOf} from '../../../dev/samples/keys';
import {ENTRY_MAX, EMOTIONS} from '../../../domain/journal/entry';
import {
  JOURNAL,
  MESSAGE_MAX,
  NOTE_MAX,
  notesOn,
} from '../../../domain/sealing/lists';
import {newestOf, writeChange} from '../../../src/services/sealing/documents';
import {
  ANY_PARTY,
  ANY_PATIENT,
  ANY_THERAPIST,
  OPEN_THERAPIST,
  RECEIVERS,
  PARTIES,
  SIGNED_IN,
  asParty,
  clientOf,
  describeAccess,
  isAllowed,
  resetTo,
} from '../../support/rules';

const THREAD = 'threads/therapist_patient';
// The stranger treats the same patient, and must still see none of the first therapist's notes.
const given = {
  [THREAD]: PARTIES,
  'threads/strangerTherapist_patient': {
    ...PARTIES,
    therapistId: 'strangerTherapist',
  },
};
const sealed = '1.ab12.AAAA';
const item = {at: 1, updatedAt: 1, revisions: ['first'], sealed};
const [first, second, third] = ['a', 'b', 'c'].map(
  id => sampleKeyOf(id).publicKey,
);
const readBy = actors => ({get: actors, list: actors});
const writtenBy = (actors, operations = ['create', 'update', 'delete']) =>
  Object.fromEntries(operations.map(operation => [operation, actors]));
const unsealed = {
  'plain text': {sealed: 'Hoy me sentí mal'},
  'an unknown field': {mood: 2},
  'an oversized envelope': {sealed: sealed + 'A'.repeat(170_000)},
};

describeAccess({
  path: 'journalEntries/entry',
  data: {...item, patientId: 'patient'},
  given,
  filter: () => [where('patientId', '==', 'patient')],
  allow: {...readBy(ANY_PATIENT), ...writtenBy(['patient'])},
  refused: {...unsealed, 'another owner': {patientId: 'strangerPatient'}},
});

describeAccess({
  path: 'assistantMessages/message',
  data: {...item, patientId: 'patient'},
  filter: () => [where('patientId', '==', 'patient')],
  allow: {
    ...readBy(ANY_PATIENT),
    ...writtenBy(['patient'], ['create', 'delete']),
  },
  refused: {'a readable crisis flag': {crisisFlag: true}},
});

describeAccess({
  path: 'clinicalNotes/note',
  data: {...item, ...PARTIES},
  given,
  filter: asParty,
  allow: {...readBy(ANY_THERAPIST), ...writtenBy(OPEN_THERAPIST)},
  refused: {
    ...unsealed,
    'another author': {therapistId: 'strangerTherapist'},
    'a note on a stranger': {patientId: 'strangerPatient'},
  },
});

describeAccess({
  path: THREAD,
  data: PARTIES,
  filter: asParty,
  allow: readBy(ANY_PARTY),
});

describeAccess({
  path: `${THREAD}/messages/message`,
  data: {senderId: 'patient', sentAt: serverTimestamp(), sealed},
  given,
  allow: {...readBy(RECEIVERS), create: ['patient']},
  refused: {
    ...unsealed,
    'a time of its own': {sentAt: new Date(1)},
    'as the other party': {senderId: 'therapist'},
  },
});

describeAccess({
  path: `${THREAD}/readMarkers/therapist`,
  data: {readUpTo: 1},
  change: {readUpTo: 2},
  given,
  allow: {
    ...readBy(RECEIVERS),
    ...writtenBy(['therapist'], ['create', 'update']),
  },
  refused: {'a time to come': {readUpTo: Date.UTC(2200, 0)}},
});

describeAccess({
  path: 'publicKeys/patient',
  data: {keys: [first]},
  change: {keys: [first, second]},
  allow: {get: SIGNED_IN, ...writtenBy(['patient'], ['create', 'update'])},
  refused: {
    'over an earlier key': {keys: [second, third]},
    'no keys': {keys: []},
    'a malformed key': {keys: [first, 'key']},
  },
});

test('no one takes over another’s entry, or writes in a thread of others', async () => {
  await resetTo({
    ...given,
    'journalEntries/entry': {...item, patientId: 'patient'},
  });
  const write = (path, data) =>
    isAllowed(setDoc(doc(clientOf('strangerPatient'), path), data));
  expect(
    await write('journalEntries/entry', {
      ...item,
      patientId: 'strangerPatient',
    }),
  ).toBe(false);
  expect(
    await write(`${THREAD}/messages/new`, {
      senderId: 'strangerPatient',
      sentAt: serverTimestamp(),
      sealed,
    }),
  ).toBe(false);
});

test.each([
  ['entry', 'patient', JOURNAL, ENTRY_MAX],
  ['note', 'therapist', notesOn('patient'), NOTE_MAX],
  [
    'message',
    'patient',
    {
      collection: 'messages',
      threadId: 'therapist_patient',
      peerId: 'therapist',
    },
    MESSAGE_MAX,
  ],
])(
  'the largest %s is accepted, and stored once when replayed',
  async (_, actor, list, max) => {
    await resetTo({...given, 'publicKeys/therapist': {keys: [first]}});
    const content = {
      text: '\u0001'.repeat(max),
      tags: EMOTIONS,
      date: '2027-01-07',
      mood: 3,
    };
    const change = {
      id: 'one',
      itemId: 'one',
      copyId: 'one',
      base: null,
      at: 1,
      list,
      content,
    };
    const send = () =>
      writeChange(
        clientOf(actor),
        {current: () => sampleKeyOf(actor)},
        actor,
        change,
      );
    await send();
    await send();
    expect(
      (await getDocs(newestOf(clientOf(actor), actor, list, 10))).size,
    ).toBe(1);
  },
);
