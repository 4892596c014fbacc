import {describeAccess} from '../support/rules';

describeAccess({
  path: 'noticePreferences/patient',
  data: {mail: false, reminderDay: true},
  change: {message: false},
  allow: {get: ['patient'], create: ['patient'], update: ['patient']},
  refused: {
    'a switch for cancellations': {cancelled: false},
    'a switch that is not on or off': {mail: 'never'},
  },
});
