import {
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import {sampleNote} from '../../../dev/samples/notes';
import {notesOn} from '../../../domain/sealing/lists';
import {finalEntries} from '../../support/record';
import {
  ANY_THERAPIST,
  OPEN_THERAPIST,
  PARTIES,
  asPair,
  clientOf,
  describeAccess,
  isAllowed,
  resetTo,
} from '../../support/rules';
import {DELETION_MARK, ITEM, sendAs} from '../../support/sealedRules';

const path = 'clinicalNotes/note';
const given = {'threads/therapist_patient': PARTIES};
const UNSIGNED = {...PARTIES, ...ITEM};
const SIGNED = {...UNSIGNED, lockedAt: serverTimestamp()};
const note = () => doc(clientOf('therapist'), path);

describeAccess({
  path,
  data: SIGNED,
  given,
  filter: asPair,
  allow: {get: ANY_THERAPIST, list: ANY_THERAPIST, create: OPEN_THERAPIST},
  refused: {
    'an earlier signature': {lockedAt: new Date(1)},
    'a lock with no time': {lockedAt: null},
  },
});

const CHANGES = {
  'replace it': () => setDoc(note(), UNSIGNED),
  'sign it': () => setDoc(note(), SIGNED),
  'move it': () => updateDoc(note(), {at: 2, changedAt: serverTimestamp()}),
  'drop its lock': () =>
    updateDoc(note(), {lockedAt: deleteField(), changedAt: serverTimestamp()}),
  'mark it deleted': () => setDoc(note(), {...PARTIES, ...DELETION_MARK}),
};

test.each(Object.entries(CHANGES))(
  'its author can %s only until it is signed',
  async (_, change) => {
    await resetTo({...given, [path]: UNSIGNED});
    expect(await isAllowed(change())).toBe(true);
    await resetTo({...given, [path]: SIGNED});
    expect(await isAllowed(change())).toBe(false);
  },
);

test('a signed note is not deleted, or swapped in a batch, and a signature is not backdated', async () => {
  await resetTo({...given, [path]: UNSIGNED});
  expect(
    await isAllowed(setDoc(note(), {...SIGNED, lockedAt: new Date(1)})),
  ).toBe(false);
  await setDoc(note(), SIGNED);
  const swap = writeBatch(clientOf('therapist'))
    .delete(note())
    .set(note(), UNSIGNED);
  expect(await isAllowed(deleteDoc(note()))).toBe(false);
  expect(await isAllowed(swap.commit())).toBe(false);
});

test('the queue locks every kind of entry but an unsigned note', async () => {
  await resetTo(given);
  const final = finalEntries('Texto');
  const open = [
    sampleNote('free', {text: 'Texto'}),
    {text: 'Texto', bookingId: null},
  ];
  const locked = [];
  for (const content of [...final, ...open]) {
    const id = `entry${locked.length}`;
    await sendAs('therapist', {id, list: notesOn('patient'), content});
    const stored = await getDoc(doc(note().parent, id));
    locked.push('lockedAt' in stored.data());
  }
  expect(locked).toEqual([...final.map(() => true), false, false]);
});
