import {STARTING_RATES} from '../../../domain/directory/rates';
import {SIGNED_IN, describeAccess} from '../../support/rules';

describeAccess({
  path: 'rates/current',
  data: STARTING_RATES,
  change: {date: '2027-02-01'},
  allow: {get: [...SIGNED_IN, 'signedOut']},
});
