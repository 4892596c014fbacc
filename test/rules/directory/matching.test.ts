import {responseOf} from '../../../domain/directory/matching/questionnaire';
import {ANSWERS} from '../../support/answers';
import {ANY_PATIENT, ANY_THERAPIST, describeAccess} from '../../support/rules';

const owner = ['patient'];
const withAnswers = answers => ({answers: {...ANSWERS, ...answers}});

describeAccess({
  path: 'questionnaireResponses/patient',
  data: responseOf('patient', ANSWERS, 1),
  change: {completedAt: 2},
  given: {'consents/patient': {inForce: ['healthData']}},
  allow: {get: ANY_PATIENT, create: owner, update: owner, delete: owner},
  refused: {
    'the self-harm answer': withAnswers({selfHarm: 'yes'}),
    'an unknown field': {selfHarm: 'yes'},
    'a rating off the scale': withAnswers({sleep: 6}),
    'free text as a concern': withAnswers({secondConcern: 'x'.repeat(21)}),
    'an unknown language': withAnswers({language: 'fr'}),
    'a mood that is not the answer': {moodScore: 1},
    'another patient’s id': {patientId: 'strangerPatient'},
  },
});

// A patient who has not consented, one who has withdrawn, and a therapist.
for (const [actor, readers, given] of [
  ['strangerPatient', ['strangerPatient'], {}],
  [
    'patient',
    ANY_PATIENT,
    {'consents/patient': {inForce: ['remoteCare', 'assistant']}},
  ],
  [
    'therapist',
    ANY_THERAPIST,
    {'consents/therapist': {inForce: ['healthData']}},
  ],
]) {
  describeAccess({
    path: `questionnaireResponses/${actor}`,
    data: responseOf(actor, ANSWERS, 1),
    given,
    allow: {
      get: readers,
      delete: readers.filter(name => !name.startsWith('closed')),
    },
  });
}

describeAccess({
  path: 'matches/patient',
  data: {patientId: 'patient', picks: [{therapistId: 'therapist', score: 1}]},
  allow: {get: ANY_PATIENT},
});

describeAccess({path: 'directory/0', data: {therapist: '[]'}});
