import {ANY_PATIENT, describeAccess} from '../../support/rules';

describeAccess({
  path: 'noticePreferences/patient',
  data: {mail: false, reminderDay: true},
  change: {message: false},
  allow: {get: ANY_PATIENT, create: ['patient'], update: ['patient']},
  refused: {
    'a switch for cancellations': {cancelled: false},
    'a switch that is not on or off': {mail: 'never'},
  },
});
