import {deleteApp, initializeApp} from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import {randomBytes} from 'node:crypto';
import {loadAppRules} from './appRules';

/** Each actor's id is its name. `patient` and `therapist` work together; the two strangers know neither. */
const ROLES = {
  patient: 'patient',
  therapist: 'therapist',
  strangerPatient: 'patient',
  strangerTherapist: 'therapist',
  verifier: 'verifier',
  support: 'support',
};

/** These are `therapist` and `patient` themselves, and so parties to the same documents, after a suspension or a closing. */
const STATES = {
  suspendedTherapist: {
    id: 'therapist',
    path: 'therapistProfiles/therapist',
    fields: {status: 'suspended'},
  },
  closedTherapist: {
    id: 'therapist',
    path: 'users/therapist',
    fields: {deletedAt: 1},
  },
  closedPatient: {id: 'patient', path: 'users/patient', fields: {deletedAt: 1}},
};
const idOf = actor => STATES[actor]?.id ?? actor;

export const ANY_PATIENT = ['patient', 'closedPatient'];
export const OPEN_THERAPIST = ['therapist', 'suspendedTherapist'];
export const ANY_THERAPIST = [...OPEN_THERAPIST, 'closedTherapist'];
export const ANY_PARTY = [...ANY_PATIENT, ...ANY_THERAPIST];
/** Who reads what one of the two sent the other. */
export const RECEIVERS = [...ANY_PATIENT, 'therapist'];
export const SIGNED_IN = Object.keys({...ROLES, ...STATES});
const ACTORS = [...SIGNED_IN, 'signedOut'];

let environment;
/** One client that the rules do not bind. `withSecurityRulesDisabled` would start a new one for each write. */
let server;
const clients = {};

beforeAll(async () => {
  setLogLevel('silent');
  environment = await loadAppRules(`demo-${randomBytes(8).toString('hex')}`);
  const {projectId, emulators} = environment;
  const {host, port} = emulators.firestore;
  server = getFirestore(initializeApp({projectId}, projectId));
  connectFirestoreEmulator(server, host, port, {mockUserToken: 'owner'});
});
afterAll(() => Promise.all([environment.cleanup(), deleteApp(server.app)]));

export const clientOf = (actor, provider = 'google.com') =>
  (clients[`${actor} ${provider}`] ??= (
    actor === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actor, {
          role: ROLES[actor],
          firebase: {sign_in_provider: provider},
        })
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
  Promise.all(
    Object.entries(documents).map(([path, data]) =>
      data ? setDoc(doc(server, path), data) : deleteDoc(doc(server, path)),
    ),
  );

const ACCOUNTS = Object.fromEntries(
  Object.keys(ROLES).map(id => [`users/${id}`, accountOf(id)]),
);

/** Empties the project, then stores the actors' accounts and these documents. */
export async function resetTo(documents = {}) {
  await environment.clearFirestore();
  await store({...ACCOUNTS, ...documents});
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
      const state = STATES[actor];
      const usual = {...ACCOUNTS, ...given, ...target}[state?.path];
      if (state) {
        await store({[state.path]: {...usual, ...state.fields}});
      }
      const allowed = await isAllowed(
        operations[operation](idOf(actor), fields),
      );
      if (allowed) {
        permitted.push(actor);
      }
      if (allowed || state) {
        await store({...target, ...(state && {[state.path]: usual})});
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

export const asPair = () =>
  Object.entries(PARTIES).map(([field, id]) => where(field, '==', id));
