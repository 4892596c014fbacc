import {doc, getDoc} from 'firebase/firestore';
import {blankForm} from '../../../domain/verification/form';
import {
  ANY_PATIENT,
  ANY_THERAPIST,
  OPEN_THERAPIST,
  accountOf,
  clientOf,
  describeAccess,
  isAllowed,
  resetTo,
} from '../../support/rules';

const draft = blankForm(accountOf('therapist'));
const degree = {title: 'Maestría', school: 'Uniandes', year: '2017'};

describeAccess({
  path: 'therapistProfiles/therapist',
  data: {draft},
  change: {
    draft: {
      ...draft,
      bio: 'é'.repeat(1500),
      specialties: ['grief'],
      approaches: ['cognitiveBehavioral'],
      showsLicense: false,
      training: Array(4).fill(degree),
    },
  },
  allow: {
    get: [...ANY_THERAPIST, 'verifier'],
    list: ['verifier'],
    create: ['therapist'],
    update: OPEN_THERAPIST,
  },
  refused: {
    'a status': {status: 'approved'},
    'a reason for rejection': {rejectReason: null},
    'approved credentials': {approved: {name: 'Sara'}},
    'a submission': {submitted: {name: 'Sara'}},
    'a list of documents': {documents: []},
    'a place in the queue': {waitingSince: 1},
    'an unknown field in the draft': {draft: {...draft, verified: true}},
    'a photo over 40 KB': {draft: {...draft, photo: 'A'.repeat(54_000)}},
    'four approaches': {draft: {approaches: Array(4).fill('emdr')}},
    'five degrees': {draft: {training: Array(5).fill(degree)}},
    'a degree that calls itself verified': {
      draft: {training: [degree, {...degree, verified: true}]},
    },
    'seven specialties': {
      draft: {...draft, specialties: Array(7).fill('grief')},
    },
  },
});

describeAccess({
  path: 'therapistProfiles/patient',
  data: {draft},
  allow: {get: [...ANY_PATIENT, 'verifier'], list: ['verifier']},
});
describeAccess({
  path: 'credentialFiles/therapist_file',
  data: {ownerId: 'therapist'},
});
describeAccess({
  path: 'credentialFiles/therapist_file/chunks/0',
  data: {encrypted: 'bytes'},
});
describeAccess({
  path: 'auditLog/entry',
  data: {actorId: 'verifier', subjectId: 'therapist'},
});

test('a removed verifier reads no profile, though their token still says verifier', async () => {
  await resetTo({
    'therapistProfiles/therapist': {draft},
    'users/verifier': null,
  });
  expect(
    await isAllowed(
      getDoc(doc(clientOf('verifier'), 'therapistProfiles/therapist')),
    ),
  ).toBe(false);
});
