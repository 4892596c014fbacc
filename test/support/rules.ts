import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';

/** Each actor's id is its name. `patient` and `therapist` work together; the two strangers know neither. */
const ROLES = {
  patient: 'patient',
  therapist: 'therapist',
  strangerPatient: 'patient',
  strangerTherapist: 'therapist',
  verifier: 'verifier',
};
export const SIGNED_IN = Object.keys(ROLES);
const ACTORS = [...SIGNED_IN, 'signedOut'];

let environment;
const clients = {};

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomBytes(8).toString('hex')}`,
    firestore: {rules: readFileSync('firestore.rules', 'utf8')},
  });
});
afterAll(() => environment.cleanup());

export const clientOf = actor =>
  (clients[actor] ??= (
    actor === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actor, {role: ROLES[actor]})
  ).firestore());

export const accountOf = id => ({
  id,
  role: ROLES[id],
  displayName: id,
  email: `${id}@example.com`,
  country: 'CO',
  language: 'es',
  timezone: 'America/Bogota',
  createdAt: 1,
});

/** Writes documents by path as the server would. Null deletes one. */
export const store = documents =>
  environment.withSecurityRulesDisabled(server => {
    const db = server.firestore();
    return Promise.all(
      Object.entries(documents).map(([path, data]) =>
        data ? setDoc(doc(db, path), data) : deleteDoc(doc(db, path)),
      ),
    );
  });

/** Empties the project, then stores the actors' accounts and these documents. */
export async function resetTo(documents = {}) {
  await environment.clearFirestore();
  await store({
    ...Object.fromEntries(SIGNED_IN.map(id => [`users/${id}`, accountOf(id)])),
    ...documents,
  });
}

export const isAllowed = attempt =>
  attempt.then(
    () => true,
    failure => {
      if (failure.code !== 'permission-denied') {
        throw failure;
      }
      return false;
    },
  );

/**
 * Tries every actor with every operation on one document. Whatever `allow` leaves out must be denied.
 * - `change` is a valid update, and `given` holds the other documents that the rules look up.
 * - `filter(actor)` gives the constraints of that actor's list query.
 * - `refused` names fields that even a permitted writer must not be able to write.
 */
export function describeAccess({
  path,
  data,
  change = data,
  given = {},
  allow = {},
  filter = () => [],
  refused = {},
}) {
  const at = actor => doc(clientOf(actor), path);
  const operations = {
    get: actor => getDoc(at(actor)),
    list: actor =>
      getDocs(
        query(
          collection(clientOf(actor), at(actor).parent.path),
          ...filter(actor),
        ),
      ),
    create: (actor, fields) => setDoc(at(actor), {...data, ...fields}),
    update: (actor, fields) => updateDoc(at(actor), {...change, ...fields}),
    delete: actor => deleteDoc(at(actor)),
  };

  async function whoCan(operation, actors, fields) {
    const target = {[path]: operation === 'create' ? null : data};
    const permitted = [];
    await store(target);
    for (const actor of actors) {
      if (await isAllowed(operations[operation](actor, fields))) {
        permitted.push(actor);
        await store(target);
      }
    }
    return permitted;
  }

  describe(`rules for ${path}`, () => {
    beforeAll(() => resetTo(given));

    for (const operation of Object.keys(operations)) {
      const expected = ACTORS.filter(actor =>
        allow[operation]?.includes(actor),
      );
      test(`${operation}: ${expected.join(', ') || 'no client'}`, async () => {
        expect(await whoCan(operation, ACTORS)).toEqual(expected);
      });
    }

    for (const [what, fields] of Object.entries(refused)) {
      test(`no client writes ${what}`, async () => {
        expect(await whoCan('create', allow.create ?? [], fields)).toEqual([]);
        expect(await whoCan('update', allow.update ?? [], fields)).toEqual([]);
      });
    }
  });
}

export const PARTIES = {patientId: 'patient', therapistId: 'therapist'};

/** The list query of a document that names both parties. Everyone else tries a party's too. */
export const asParty = actor => [
  ROLES[actor] === 'therapist'
    ? where('therapistId', '==', 'therapist')
    : where('patientId', '==', 'patient'),
];
