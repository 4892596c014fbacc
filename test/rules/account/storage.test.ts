import {
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {HOUR} from '../../../domain/core/time';
import {
  PARTIES,
  accountOf,
  clientOf,
  isAllowed,
  resetTo,
  store,
} from '../../support/rules';
import {DELETION_MARK, IMMUTABLE_ITEM, ITEM} from '../../support/sealedRules';

const THREAD = 'threads/therapist_patient';
const OWN = {patientId: 'patient'};

const canWrite = (actor, path, data) =>
  isAllowed(setDoc(doc(clientOf(actor), path), data));
const fill = actor =>
  store({[`users/${actor}`]: {...accountOf(actor), storageFull: true}});

beforeEach(() => resetTo({[THREAD]: PARTIES}));

test.each([
  ['journalEntries', 'patient', {...OWN, ...ITEM}],
  ['assistantMessages', 'patient', {...OWN, ...ITEM}],
  ['safetyPlans', 'patient', {...OWN, ...ITEM}],
  ['clinicalNotes', 'therapist', {...PARTIES, ...ITEM}],
  [`${THREAD}/messages`, 'patient', {senderId: 'patient', ...IMMUTABLE_ITEM}],
])(
  '%s takes no understated size, and nothing from a full account',
  async (path, actor, item) => {
    expect(await canWrite(actor, `${path}/a`, {...item, size: 1})).toBe(false);
    expect(await canWrite(actor, `${path}/a`, item)).toBe(true);
    await fill(actor);
    expect(await canWrite(actor, `${path}/b`, item)).toBe(false);
  },
);

test('a full account can withdraw a consent, but not use that as free storage', async () => {
  const sends = (id, sealed) =>
    canWrite('patient', `${THREAD}/submissions/${id}`, {
      senderId: 'patient',
      ...IMMUTABLE_ITEM,
      sealed,
      size: sealed.length,
    });
  await fill('patient');

  expect(await sends('a', ITEM.sealed)).toBe(true);
  expect(await sends('b', ITEM.sealed.padEnd(201, 'A'))).toBe(false);
  await store({[THREAD]: {...PARTIES, activity: {submissions: 1000}}});
  expect(await sends('c', ITEM.sealed)).toBe(false);
});

test('a full account can delete, join a call and be written to, but not clear its own mark', async () => {
  await store({'rooms/room': {...PARTIES, closesAt: Date.now() + HOUR}});
  await canWrite('patient', 'journalEntries/a', {...OWN, ...ITEM});
  await fill('patient');

  expect(await canWrite('patient', 'journalEntries/a', {...OWN, ...ITEM})).toBe(
    false,
  );
  expect(
    await canWrite('patient', 'journalEntries/a', {...OWN, ...DELETION_MARK}),
  ).toBe(true);
  expect(
    await canWrite('patient', 'journalEntries/b', {...OWN, ...DELETION_MARK}),
  ).toBe(false);
  expect(
    await canWrite('patient', 'rooms/room/signals/a', {
      senderId: 'patient',
      sealed: ITEM.sealed,
      sentAt: serverTimestamp(),
    }),
  ).toBe(true);
  expect(
    await canWrite('therapist', `${THREAD}/messages/a`, {
      senderId: 'therapist',
      ...IMMUTABLE_ITEM,
    }),
  ).toBe(true);
  expect(
    await isAllowed(
      updateDoc(doc(clientOf('patient'), 'users/patient'), {
        storageFull: deleteField(),
      }),
    ),
  ).toBe(false);
});
