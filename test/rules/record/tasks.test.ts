import {doc, setDoc} from 'firebase/firestore';
import {PARTIES, clientOf, isAllowed, resetTo} from '../../support/rules';
import {IMMUTABLE_ITEM} from '../../support/sealedRules';

// Who reads and writes each collection is tested from the table, in sealed.test.ts.

const THREAD = 'threads/therapist_patient';

const sends = (actor, collection) =>
  isAllowed(
    setDoc(doc(clientOf(actor), `${THREAD}/${collection}/${actor}`), {
      senderId: actor,
      ...IMMUTABLE_ITEM,
    }),
  );

test('in their own name, a patient assigns nothing and a therapist answers nothing', async () => {
  await resetTo({[THREAD]: PARTIES});

  expect([
    await sends('therapist', 'tasks'),
    await sends('patient', 'taskAnswers'),
    await sends('patient', 'tasks'),
    await sends('therapist', 'taskAnswers'),
  ]).toEqual([true, true, false, false]);
});

test.each([
  ['the patient closed the thread', {[THREAD]: {...PARTIES, endedAt: 1}}],
  ['the patient is blocked', {[THREAD]: {...PARTIES, blockedAt: 1}}],
  [
    'the therapist is suspended',
    {'therapistProfiles/therapist': {status: 'suspended'}},
  ],
])('when %s, neither is sent', async (_, state) => {
  await resetTo({[THREAD]: PARTIES, ...state});

  expect([
    await sends('therapist', 'tasks'),
    await sends('patient', 'taskAnswers'),
  ]).toEqual([false, false]);
});
