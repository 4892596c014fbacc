import {doc, serverTimestamp, setDoc, where} from 'firebase/firestore';
import {sampleKeyOf} from '../../../dev/samples/keys';
import {
  CONSENT_MAX,
  QUESTIONS_MAX,
  STARTING_INTAKE_OFFER,
  intakeFormOf,
} from '../../../domain/record/intake/offer';
import {listIn} from '../../../domain/sealing/lists';
import {
  ANY_PARTY,
  OPEN_THERAPIST,
  PARTIES,
  clientOf,
  describeAccess,
  isAllowed,
  resetTo,
} from '../../support/rules';
import {sendAs} from '../../support/sealedRules';

const THREAD = 'threads/therapist_patient';
const OFFER = {
  therapistId: 'therapist',
  version: 1,
  consent: {es: '😀'.repeat(CONSENT_MAX)},
  questions: 'a'.repeat(QUESTIONS_MAX),
  publishedAt: serverTimestamp(),
};

describeAccess({
  path: 'intakeOffers/therapist_1',
  data: OFFER,
  given: {[THREAD]: PARTIES},
  filter: () => [where('therapistId', '==', 'therapist')],
  allow: {list: ANY_PARTY, create: OPEN_THERAPIST},
  refused: {
    'in a colleague’s name': {therapistId: 'strangerTherapist'},
    'a second document for one version': {version: 2},
    'a time of its own': {publishedAt: new Date(1)},
    'an endless text': {consent: {pt: 'a'.repeat(2 * CONSENT_MAX + 1)}},
    'a text that is none': {consent: {en: 1}},
    'an unknown language': {consent: {fr: 'Oui'}},
    'endless questions': {questions: 'a'.repeat(QUESTIONS_MAX + 1)},
    'a further field': {patientId: 'patient'},
  },
});

test.each([0, 501])('there is no version %i of an offer', async version => {
  await resetTo();
  const place = doc(clientOf('therapist'), `intakeOffers/therapist_${version}`);
  expect(await isAllowed(setDoc(place, {...OFFER, version}))).toBe(false);
});

test.each([
  ['the patient closed the thread', {[THREAD]: {...PARTIES, endedAt: 1}}],
  ['the patient is blocked', {[THREAD]: {...PARTIES, blockedAt: 1}}],
  [
    'the therapist is suspended',
    {'therapistProfiles/therapist': {status: 'suspended'}},
  ],
  ['the therapist was purged', {'users/therapist': null}],
])(
  'when %s, consent can still be withdrawn, and no form sent',
  async (_, state) => {
    await resetTo({
      [THREAD]: PARTIES,
      'publicKeys/therapist': {keys: [sampleKeyOf('therapist').publicKey]},
      'publicKeys/patient': {keys: [sampleKeyOf('patient').publicKey]},
      ...state,
    });
    const sends = (actor, content) =>
      isAllowed(
        sendAs(actor, {
          id: actor + content.kind,
          list: listIn('submissions', PARTIES, actor),
          content,
        }),
      );

    expect([
      await sends('patient', {kind: 'withdrawal'}),
      await sends('patient', {
        kind: 'intake',
        form: intakeFormOf(STARTING_INTAKE_OFFER, 'es'),
      }),
      await sends('therapist', {kind: 'withdrawal'}),
      await sends('strangerPatient', {kind: 'withdrawal'}),
    ]).toEqual([true, false, false, false]);
  },
);
