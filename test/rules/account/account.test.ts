import {
  ANY_PATIENT,
  ANY_THERAPIST,
  OPEN_THERAPIST,
  accountOf,
  describeAccess,
} from '../../support/rules';

describeAccess({
  path: 'users/patient',
  data: accountOf('patient'),
  change: {language: 'pt', country: 'BR', timezone: 'America/Sao_Paulo'},
  allow: {get: ANY_PATIENT, update: ['patient']},
  refused: {
    'a role': {role: 'verifier'},
    'a deletion time': {deletedAt: 1},
    'an e-mail address': {email: 'other@example.com'},
    'a creation time': {createdAt: 2},
    'an unknown field': {admin: true},
    'a name, which only the server changes': {displayName: 'Otro Nombre'},
    'an unknown language': {language: 'xx'},
    'a time zone that is not text': {timezone: 5},
  },
});

describeAccess({
  path: 'users/therapist',
  data: accountOf('therapist'),
  change: {chosenTimezone: 'America/Lima', timezone: 'America/Lima'},
  allow: {get: ANY_THERAPIST, update: OPEN_THERAPIST},
  refused: {
    'a zone other than the chosen one': {
      chosenTimezone: 'America/Lima',
      timezone: 'Europe/Madrid',
    },
    'a chosen zone that is not text': {chosenTimezone: 5},
  },
});

describeAccess({
  path: 'consents/patient',
  data: {grants: []},
  allow: {get: ANY_PATIENT},
});
describeAccess({path: 'callCounts/patient', data: {count: 1}});
describeAccess({path: 'jobCursors/job', data: {after: 'a'}});
describeAccess({path: 'migrations/name', data: {at: 1}});
describeAccess({path: 'anythingElse/patient', data: {patientId: 'patient'}});
