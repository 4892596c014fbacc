import {doc, getDocs, setDoc, where} from 'firebase/firestore';
import {sampleKeyOf} from '../../../dev/samples/keys';
import {EMOTIONS} from '../../../domain/journal/entry';
import {
  SEALED_COLLECTIONS,
  authorFieldOf,
  timeFieldOf,
} from '../../../domain/sealing/collections';
import {listIn, ownerFields, pathOf} from '../../../domain/sealing/lists';
import {documentsOf} from '../../../src/services/sealing/documents';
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
  store,
} from '../../support/rules';
import {
  DELETION_MARK,
  IMMUTABLE_ITEM,
  ITEM,
  sendAs,
  withSize,
} from '../../support/sealedRules';

const ID = 'therapist_patient';
const THREAD = `threads/${ID}`;
// The stranger treats the same patient, and must still see none of the first therapist's notes.
const given = {
  [THREAD]: PARTIES,
  'threads/strangerTherapist_patient': {
    ...PARTIES,
    therapistId: 'strangerTherapist',
  },
};
const [first, second, third] = ['a', 'b', 'c'].map(
  id => sampleKeyOf(id).publicKey,
);
const readBy = actors => ({get: actors, list: actors});
const writtenBy = (actors, operations = ['create', 'update', 'delete']) =>
  Object.fromEntries(operations.map(operation => [operation, actors]));
const STRANGERS = {patient: 'strangerPatient', therapist: 'strangerTherapist'};
const SIDES = Object.keys(STRANGERS);

const AUTHORED = Object.entries(SEALED_COLLECTIONS).flatMap(([name, row]) =>
  SIDES.filter(side => [side, 'either'].includes(row.author)).map(side => [
    name,
    side,
    row,
  ]),
);

describe.each(AUTHORED)('%s by a %s', (name, author, row) => {
  const {key, conflict, characters} = row;
  const isShare = row.path === 'share';
  const list = listIn(name, PARTIES, author);
  const owners = ownerFields(list, author);
  const path = `${pathOf(list)}/${ID}`;
  const data = {
    ...owners,
    ...(conflict === 'immutable' ? IMMUTABLE_ITEM : ITEM),
  };
  const ownReaders = author === 'patient' ? ANY_PATIENT : ANY_THERAPIST;
  const writers =
    key === 'owner' && author === 'therapist' ? OPEN_THERAPIST : [author];
  const write = (actor, fields) =>
    isAllowed(setDoc(doc(clientOf(actor), path), fields));

  describeAccess({
    path,
    data,
    given,
    filter: () =>
      Object.entries(row.path === 'thread' ? {} : owners).map(([field, id]) =>
        where(field, '==', id),
      ),
    allow: {
      ...readBy(key === 'pair' ? RECEIVERS : ownReaders),
      create: writers,
      update: ['keepBoth', 'latestWins'].includes(conflict) ? writers : [],
      delete: isShare ? writers : [],
    },
    refused: {
      'plain text': withSize('Hoy me sentí mal'),
      'a readable field': {mood: 2},
      'an oversized envelope': withSize(
        `1.ab.${'A'.repeat(8 * characters + 1000)}`,
      ),
      'a false size': {size: 1},
      'a time of its own': {[timeFieldOf(name)]: new Date(1)},
      ...Object.fromEntries(
        Object.entries(owners).map(([field, id]) => [
          `a stranger as ${field}`,
          {[field]: STRANGERS[id]},
        ]),
      ),
    },
  });

  test('no one else takes it over, and only its author marks it deleted', async () => {
    await resetTo({...given, [path]: data});
    for (const actor of [...SIDES, ...Object.values(STRANGERS)].filter(
      one => one !== author,
    )) {
      const own = {[authorFieldOf(name)]: actor};
      const mark = {...owners, ...DELETION_MARK};
      for (const fields of [{...data, ...own}, mark, {...mark, ...own}]) {
        expect(await write(actor, fields)).toBe(false);
      }
    }
    const markDeleted = () => write(author, {...owners, ...DELETION_MARK});
    expect(await markDeleted()).toBe(!isShare && conflict !== 'immutable');
    await store({[path]: null});
    expect(await markDeleted()).toBe(false);
  });

  test('the largest is accepted, and stored once when replayed', async () => {
    await resetTo({...given, [`publicKeys/${list.peerId}`]: {keys: [first]}});
    const content = {text: '\u0001'.repeat(characters), tags: EMOTIONS};
    await sendAs(author, {id: ID, list, content});
    await sendAs(author, {id: ID, list, content});
    expect(
      (await getDocs(documentsOf(clientOf(author), author, list))).size,
    ).toBe(1);
  });
});

describeAccess({
  path: THREAD,
  data: PARTIES,
  filter: asParty,
  allow: readBy(ANY_PARTY),
});

describeAccess({
  path: `${THREAD}/readMarkers/therapist`,
  data: {readUpTo: 1, unopened: ['message']},
  change: {readUpTo: 2},
  given,
  allow: {
    ...readBy(RECEIVERS),
    ...writtenBy(['therapist'], ['create', 'update']),
  },
  refused: {
    'a time to come': {readUpTo: Date.UTC(2200, 0)},
    'an endless list': {unopened: Array(201).fill('')},
  },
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
