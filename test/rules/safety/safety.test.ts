import {doc, getDoc, getDocs, setDoc, where} from 'firebase/firestore';
import {sampleKeyOf} from '../../../dev/samples/keys';
import {moodByDay} from '../../../domain/journal/entry';
import {
  MOST_PEOPLE,
  NAME_MAX,
  PLAN_TEXT_MAX,
} from '../../../domain/safety/plan';
import {ADDRESS_MAX} from '../../../domain/safety/sharing';
import {SAFETY_PLAN, sharedBetween} from '../../../domain/sealing/lists';
import {newestOf, writeChange} from '../../../src/services/sealing/documents';
import {
  ANY_PATIENT,
  RECEIVERS,
  PARTIES,
  asPair,
  clientOf,
  describeAccess,
  isAllowed,
  resetTo,
  store,
} from '../../support/rules';

const ID = 'therapist_patient';
const SHARED = ['emergencyDetails', 'moodSummaries'];
// The stranger treats the same patient, and must still see nothing that was given to the first therapist.
const given = {
  [`threads/${ID}`]: PARTIES,
  'threads/strangerTherapist_patient': {
    ...PARTIES,
    therapistId: 'strangerTherapist',
  },
  'publicKeys/therapist': {keys: [sampleKeyOf('therapist').publicKey]},
};
const item = {at: 1, updatedAt: 1, revisions: ['first'], sealed: '1.ab.AAAA'};
const writes = {create: ['patient'], update: ['patient'], delete: ['patient']};
const refused = {
  'plain text': {sealed: 'Calle 45'},
  'a readable country': {country: 'CO'},
  'an oversized envelope': {sealed: `1.ab.${'A'.repeat(50_000)}`},
  'another patient': {patientId: 'strangerPatient'},
};

describeAccess({
  path: 'safetyPlans/plan',
  data: {...item, patientId: 'patient'},
  given,
  filter: () => [where('patientId', '==', 'patient')],
  allow: {...writes, get: ANY_PATIENT, list: ANY_PATIENT},
  refused: {...refused, 'a therapist': {therapistId: 'therapist'}},
});

for (const name of SHARED) {
  describeAccess({
    path: `${name}/${ID}`,
    data: {...item, ...PARTIES},
    given,
    filter: asPair,
    allow: {...writes, get: RECEIVERS, list: RECEIVERS},
    refused: {...refused, 'another reader': {therapistId: 'strangerTherapist'}},
  });
}

const listOf = name => sharedBetween(name, PARTIES, 'patient');
const send = (list, id, content) =>
  writeChange(
    clientOf('patient'),
    {current: () => sampleKeyOf('patient')},
    'patient',
    {list, id, itemId: ID, copyId: id, base: null, at: 1, content},
  );
const revisionsIn = async list =>
  (await getDocs(newestOf(clientOf('patient'), 'patient', list, 9))).docs.map(
    found => found.get('revisions'),
  );

describe.each(SHARED)('%s', name => {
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
    const data = {...item, ...PARTIES, patientId: 'strangerPatient'};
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
