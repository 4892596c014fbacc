import {
  ANY_PARTY,
  ANY_PATIENT,
  ANY_THERAPIST,
  OPEN_THERAPIST,
  PARTIES,
  SIGNED_IN,
  asParty,
  describeAccess,
} from '../../support/rules';

const monday = {weekday: 1, startMinute: 480, endMinute: 720};
const hours = {timezone: 'America/Bogota', rules: [], exceptions: []};

describeAccess({
  path: 'therapistListings/therapist',
  data: {name: 'Sara', priceMinor: 4500},
  allow: {get: SIGNED_IN},
});

describeAccess({
  path: 'availability/therapist',
  data: hours,
  change: {
    rules: [monday],
    noticeHours: 24,
    firstMeeting: true,
    notTakingNew: true,
    away: [],
  },
  allow: {get: ANY_THERAPIST, create: OPEN_THERAPIST, update: OPEN_THERAPIST},
  refused: {
    'an unknown field': {taken: []},
    'rules that are not a list': {rules: 'always'},
    'more than 70 rules': {rules: Array(71).fill(monday)},
    'a notice of over a week': {noticeHours: 169},
    'a notice that is not a number': {noticeHours: '1'},
    'a switch that is not one': {firstMeeting: 'yes'},
    'another switch that is not one': {notTakingNew: 1},
    'an absence that the server did not add': {
      away: [{from: '2027-02-08', to: '2027-02-09', note: ''}],
    },
    'an empty time zone': {timezone: ''},
  },
});

describeAccess({
  path: 'availability/patient',
  data: hours,
  allow: {get: ANY_PATIENT},
});
describeAccess({path: 'schedules/therapist', data: {taken: []}});

describeAccess({
  path: 'bookings/booking',
  data: {...PARTIES, status: 'held'},
  change: {status: 'confirmed'},
  filter: asParty,
  allow: {get: ANY_PARTY, list: ANY_PARTY},
});

describeAccess({
  path: 'carePlans/plan',
  data: {...PARTIES, status: 'proposed', priceMinor: 4500},
  change: {priceMinor: 100},
  filter: asParty,
  allow: {get: ANY_PARTY, list: ANY_PARTY},
});

describeAccess({
  path: 'waitingList/therapist_patient',
  data: PARTIES,
  filter: asParty,
  allow: {get: ANY_PATIENT, list: ANY_PATIENT},
});
