import {doc, getDoc, serverTimestamp, writeBatch} from 'firebase/firestore';
import {
  sealedCollection,
  sealedNames,
} from '../../../domain/sealing/collections';
import {listIn, ownerFields, pathOf} from '../../../domain/sealing/lists';
import {responseOf} from '../../../domain/directory/matching/questionnaire';
import {blankForm} from '../../../domain/verification/form';
import {ANSWERS} from '../../support/answers';
import {
  accountOf,
  clientOf,
  describeAccess,
  isAllowed,
  PARTIES,
  resetTo,
  store,
} from '../../support/rules';
import {DELETION_MARK, IMMUTABLE_ITEM, ITEM} from '../../support/sealedRules';
import {text} from '../../support/sources';

describeAccess({path: 'accountChanges/patient', data: {at: 1}});
describeAccess({path: 'creditors/therapist', data: {role: 'therapist'}});

const sealed = '1.00ff.AAAA';
const key = letter => `${letter.repeat(43)}=`;
const sent = {senderId: 'patient', sentAt: serverTimestamp(), sealed};
const THREAD = 'threads/therapist_patient';
const FILE = {
  ownerId: 'patient',
  threadId: 'therapist_patient',
  size: 4,
  chunks: 0,
  uses: 0,
  changedAt: serverTimestamp(),
};
const WHOLE_FILE = {...FILE, chunks: 1};

/** Each row is an operation, a path, an actor, the document before, the document after, and any rows that must go in its batch. */
const writes = (actor, path, data, operations) =>
  operations
    .split(' ')
    .map(operation => [
      operation,
      path,
      actor,
      operation === 'create' ? null : data,
      operation === 'delete' ? null : data,
    ]);

function sealedWrites(name) {
  const {author, conflict, path: home} = sealedCollection(name);
  const actor = author === 'either' ? 'patient' : author;
  const list = listIn(name, PARTIES, actor);
  const path = `${pathOf(list)}/therapist_patient`;
  const own = fields => ({...ownerFields(list, actor), ...fields});
  if (conflict === 'immutable') {
    return writes(actor, path, own(IMMUTABLE_ITEM), 'create');
  }
  if (home === 'share') {
    return writes(actor, path, own(ITEM), 'create update delete');
  }
  return [
    ...writes(
      actor,
      path,
      own(ITEM),
      conflict === 'deleteOnly' ? 'create' : 'create update',
    ),
    ['update', path, actor, own(ITEM), own(DELETION_MARK)],
  ];
}

const WRITES = [
  ...writes('patient', 'users/patient', accountOf('patient'), 'update'),
  ...writes(
    'therapist',
    'therapistProfiles/therapist',
    {draft: blankForm(accountOf('therapist'))},
    'create update',
  ),
  ...writes(
    'patient',
    'questionnaireResponses/patient',
    responseOf('patient', ANSWERS, 1),
    'create update delete',
  ),
  ...writes(
    'therapist',
    'availability/therapist',
    {timezone: 'UTC', rules: [], exceptions: []},
    'create update',
  ),
  ...writes(
    'patient',
    'noticePreferences/patient',
    {mail: false},
    'create update',
  ),
  ...writes('patient', 'rooms/room/signals/one', sent, 'create'),
  ...writes('patient', 'publicKeys/patient', {keys: [key('A')]}, 'create'),
  [
    'update',
    'publicKeys/patient',
    'patient',
    {keys: [key('A')]},
    {keys: [key('A'), key('B')]},
  ],
  ...writes('patient', 'carriedKeys/patient', {keys: [sealed]}, 'create'),
  [
    'update',
    'carriedKeys/patient',
    'patient',
    {keys: [sealed]},
    {keys: [sealed, sealed]},
  ],
  ...writes(
    'patient',
    'knownKeys/patient_therapist',
    {key: key('C'), sealed},
    'create update',
  ),
  ...writes(
    'therapist',
    'intakeOffers/therapist_1',
    {
      therapistId: 'therapist',
      version: 1,
      consent: {},
      questions: '[]',
      publishedAt: serverTimestamp(),
    },
    'create',
  ),
  ...sealedNames().flatMap(sealedWrites),
  ...writes('patient', 'files/one', FILE, 'create'),
  ['update', 'files/one', 'patient', WHOLE_FILE, {...WHOLE_FILE, uses: 1}],
  [
    'create',
    'files/one/fileChunks/0',
    'patient',
    null,
    {sealed: 'AAAA'},
    ['update', 'files/one', 'patient', FILE, WHOLE_FILE],
  ],
  ...writes(
    'patient',
    `${THREAD}/readMarkers/patient`,
    {readUpTo: 1, unopened: []},
    'create update',
  ),
];

describe('a closed account can write nothing', () => {
  beforeAll(() =>
    resetTo({
      'consents/patient': {inForce: ['healthData']},
      [THREAD]: PARTIES,
      'publicKeys/therapist': {keys: [key('C')]},
      'rooms/room': {...PARTIES, closesAt: Date.UTC(2200, 0)},
    }),
  );

  test.each(WRITES)('%s %s', async (...row) => {
    const [, , actor, , , ...alongside] = row;
    const account = accountOf(actor);
    const allowed = [];
    for (const state of [account, {...account, deletedAt: 1}, null]) {
      const batch = writeBatch(clientOf(actor));
      for (const [, path, , before, after] of [row, ...alongside]) {
        await store({[path]: before, [`users/${actor}`]: state});
        const reference = doc(clientOf(actor), path);
        if (after) {
          batch.set(reference, after);
        } else {
          batch.delete(reference);
        }
      }
      allowed.push(await isAllowed(batch.commit()));
    }
    await store({[`users/${actor}`]: account});

    expect(allowed).toEqual([true, false, false]);
  });

  test('those are all the writes that the rules allow', () => {
    const inRules = text('firestore.rules')
      .split(/\bmatch /)
      .flatMap(block =>
        (
          block
            .match(/allow [^:]+/g)
            ?.join()
            .match(/create|update|delete|write/g) ?? []
        ).map(
          operation => `${operation} ${block.split(' ')[0].split('/').at(-2)}`,
        ),
      );

    expect(
      WRITES.map(
        ([operation, path]) => `${operation} ${path.split('/').at(-2)}`,
      ).sort(),
    ).toEqual(inRules.sort());
  });

  test('it still reads that it is closed', async () => {
    await store({'users/patient': {...accountOf('patient'), deletedAt: 1}});

    expect(
      (await getDoc(doc(clientOf('patient'), 'users/patient'))).get(
        'deletedAt',
      ),
    ).toBe(1);
  });
});
