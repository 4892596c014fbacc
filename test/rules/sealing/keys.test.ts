import {
  ANY_THERAPIST,
  describeAccess,
  OPEN_THERAPIST,
  SIGNED_IN,
} from '../../support/rules';

const [first, second, third] = ['A', 'B', 'C'].map(
  letter => `1.00ff.${letter.repeat(100)}`,
);

describeAccess({
  path: 'carriedKeys/therapist',
  data: {keys: [first]},
  change: {keys: [first, second]},
  allow: {get: ANY_THERAPIST, create: OPEN_THERAPIST, update: OPEN_THERAPIST},
  refused: {
    'over a carried key': {keys: [second, third]},
    'no keys': {keys: []},
    'a key in the clear': {keys: [first, `${'A'.repeat(43)}=`]},
    'an oversized key': {keys: [first, second + 'A'.repeat(1000)]},
    'another field': {note: 'text'},
  },
});

const [oldKey, newKey, otherKey] = ['A', 'B', 'C'].map(
  letter => `${letter.repeat(43)}=`,
);

describeAccess({
  path: 'knownKeys/therapist_patient',
  given: {'publicKeys/patient': {keys: [oldKey, newKey]}},
  data: {key: oldKey, sealed: first},
  change: {key: newKey, sealed: second},
  allow: {get: ANY_THERAPIST, create: OPEN_THERAPIST, update: OPEN_THERAPIST},
  refused: {
    'a key that is not theirs': {key: otherKey},
    'a proof in the clear': {sealed: newKey},
    'an oversized proof': {sealed: second + 'A'.repeat(1000)},
    'another field': {note: 'text'},
  },
});

describeAccess({
  path: 'purgedAccounts/patient',
  data: {},
  change: {at: 1},
  allow: {get: [...SIGNED_IN, 'signedOut']},
});
