import {
  ANY_THERAPIST,
  RECEIVERS,
  PARTIES,
  asParty,
  describeAccess,
} from '../../../support/rules';
import {IMMUTABLE_ITEM} from '../../../support/sealedRules';

const BOTH = ['patient', 'therapist'];
const THREAD = 'threads/therapist_patient';

describeAccess({
  path: 'invitations/000000000000',
  data: {...PARTIES, status: 'accepted'},
  change: {status: 'open'},
  filter: asParty,
  allow: {list: ANY_THERAPIST},
});

describeAccess({
  path: 'reports/therapist_patient',
  data: PARTIES,
  filter: asParty,
});

describe.each(BOTH)('a closed thread, written to by its %s', senderId => {
  describeAccess({
    path: `${THREAD}/messages/message`,
    data: {senderId, ...IMMUTABLE_ITEM},
    given: {[THREAD]: {...PARTIES, endedAt: 1}},
    allow: {get: RECEIVERS, list: RECEIVERS},
  });
});
