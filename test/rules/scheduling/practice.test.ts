import {where} from 'firebase/firestore';
import {ANY_THERAPIST, describeAccess} from '../../support/rules';

describeAccess({
  path: 'calendarLinks/therapist',
  data: {therapistId: 'therapist', state: 'error'},
  change: {state: 'ok'},
  allow: {get: ANY_THERAPIST},
});

describeAccess({path: 'calendarTokens/therapist', data: {encrypted: 'bytes'}});

describeAccess({
  path: 'notifications/therapist_lowAvailability_2027-02-01',
  data: {userId: 'therapist', kind: 'lowAvailability', createdAt: 1},
  change: {createdAt: 2},
  filter: () => [where('userId', '==', 'therapist')],
  allow: {get: ANY_THERAPIST, list: ANY_THERAPIST},
});
