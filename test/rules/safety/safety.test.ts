import {doc, getDoc, getDocs, setDoc} from 'firebase/firestore';
import {sampleKeyOf} from '../../../dev/samples/keys';
import {moodByDay} from '../../../domain/journal/entry';
import {
  MOST_PEOPLE,
  NAME_MAX,
  PLAN_TEXT_MAX,
} from '../../../domain/safety/plan';
import {ADDRESS_MAX} from '../../../domain/safety/sharing';
import {SHARES} from '../../../domain/sealing/collections';
import {SAFETY_PLAN, listIn} from '../../../domain/sealing/lists';
import {documentsOf} from '../../../src/services/sealing/documents';
import {
  PARTIES,
  clientOf,
  isAllowed,
  resetTo,
  store,
} from '../../support/rules';
import {ITEM, sendAs} from '../../support/sealedRules';

const ID = 'therapist_patient';
const given = {
  [`threads/${ID}`]: PARTIES,
  'publicKeys/therapist': {keys: [sampleKeyOf('therapist').publicKey]},
};

const listOf = name => listIn(name, PARTIES, 'patient');
const send = (list, id, content) =>
  sendAs('patient', {list, id, itemId: ID, content});
const revisionsIn = async list =>
  (await getDocs(documentsOf(clientOf('patient'), 'patient', list))).docs.map(
    found => found.get('revisions'),
  );

describe.each(SHARES)('%s', name => {
  const list = listOf(name);
  beforeEach(() => resetTo(given));

  test('a phone that never saw it still replaces and withdraws it, and a replay undoes nothing', async () => {
    for (const id of ['one', 'two', 'one']) {
      await send(list, id, {});
    }
    expect(await revisionsIn(list)).toEqual([['one', 'two']]);
    await send(list, 'three', null);
    expect(await revisionsIn(list)).toEqual([]);
  });

  test.each([{endedAt: 1}, {closedBy: ['therapist']}])(
    'a thread with %j takes nothing new, and withdrawing still works',
    async closing => {
      await send(list, 'one', {});
      await store({[`threads/${ID}`]: {...PARTIES, ...closing}});
      expect(await isAllowed(send(list, 'two', {}))).toBe(false);
      await send(list, 'three', null);
      expect(await isAllowed(send(list, 'four', {}))).toBe(false);
      expect(await revisionsIn(list)).toEqual([]);
    },
  );

  test('it needs a thread, and a stranger cannot tell absent from forbidden', async () => {
    const db = clientOf('strangerPatient');
    const data = {...ITEM, ...PARTIES, patientId: 'strangerPatient'};
    const attempts = [
      getDoc(doc(db, name, ID)),
      setDoc(doc(db, name, ID), data),
      setDoc(doc(db, name, 'therapist_strangerPatient'), data),
    ];
    expect(await Promise.all(attempts.map(isAllowed))).toEqual([
      false,
      false,
      false,
    ]);
  });
});

const longest = length => '\u0001'.repeat(length);
const person = {name: longest(NAME_MAX), number: `+${'1'.repeat(30)}`};

test.each([
  [
    'plan',
    SAFETY_PLAN,
    {
      signs: longest(PLAN_TEXT_MAX),
      helps: longest(PLAN_TEXT_MAX),
      people: Array(MOST_PEOPLE).fill(person),
    },
  ],
  [
    'address',
    listOf('emergencyDetails'),
    {country: 'CO', address: longest(ADDRESS_MAX), contact: person},
  ],
  [
    'summary',
    listOf('moodSummaries'),
    {days: moodByDay([], '2027-01-07').map(day => ({...day, mood: 10 / 3}))},
  ],
])('the largest %s is accepted', async (_, list, content) => {
  await resetTo(given);
  await send(list, 'one', content);
  expect(await revisionsIn(list)).toEqual([['one']]);
});
