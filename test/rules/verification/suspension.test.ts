import {
  ANY_PATIENT,
  PARTIES,
  RECEIVERS,
  accountOf,
  asPair,
  asParty,
  describeAccess,
} from '../../support/rules';
import {IMMUTABLE_ITEM, ITEM} from '../../support/sealedRules';

const THREAD = 'threads/therapist_patient';
const SHARES = ['emergencyDetails', 'moodSummaries'].map(
  name => `${name}/therapist_patient`,
);
const SENT = [`${THREAD}/messages/message`, 'rooms/room/signals/signal'];
// Nothing has marked the thread, as in the instant after a decision.
const linked = {
  [THREAD]: PARTIES,
  'rooms/room': {...PARTIES, closesAt: Date.UTC(2200, 0)},
  'therapistProfiles/therapist': {status: 'approved'},
};
const {size, ...signal} = IMMUTABLE_ITEM;
const sentBy = (senderId, path) => ({
  senderId,
  ...signal,
  ...(path.startsWith(THREAD) && {size}),
});
const share = {...PARTIES, ...ITEM};

const closed = id => ({[`users/${id}`]: {...accountOf(id), deletedAt: 1}});
const THERAPIST_GONE = [
  ['is suspended', {'therapistProfiles/therapist': {status: 'suspended'}}],
  ['has closed their account', closed('therapist')],
];

describe.each(SENT)('sent by the therapist', path => {
  const sent = {path, data: sentBy('therapist', path)};
  const reads = {get: RECEIVERS, list: RECEIVERS};
  describeAccess({
    ...sent,
    given: linked,
    allow: {...reads, create: ['therapist']},
  });

  describe('to a closed account', () => {
    describeAccess({
      ...sent,
      given: {...linked, ...closed('patient')},
      allow: reads,
    });
  });
});

describe.each(THERAPIST_GONE)('sent to a therapist who %s', (_, state) => {
  for (const path of SENT) {
    describeAccess({
      path,
      data: sentBy('patient', path),
      given: {...linked, ...state},
      allow: {get: ANY_PATIENT, list: ANY_PATIENT},
    });
  }
});

describe.each([
  ...THERAPIST_GONE,
  ['has a patient who closed their account', closed('patient')],
  [
    'has a patient who closed the conversation',
    {[THREAD]: {...PARTIES, endedAt: 1}},
  ],
])('shared with a therapist who %s', (_, state) => {
  for (const path of SHARES) {
    describeAccess({
      path,
      data: share,
      given: {...linked, ...state},
      filter: asPair,
      allow: {
        get: ANY_PATIENT,
        list: ANY_PATIENT,
        delete: 'users/patient' in state ? [] : ['patient'],
      },
    });
  }
});

describe.each(SHARES)('a list that names one party', path => {
  const patient = ['patient'];
  describeAccess({
    path,
    data: share,
    given: linked,
    filter: asParty,
    allow: {
      get: RECEIVERS,
      list: ANY_PATIENT,
      create: patient,
      update: patient,
      delete: patient,
    },
  });
});
