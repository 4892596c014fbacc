import {describeAccess} from '../support/rules';

describeAccess({path: 'keyProofs/deployed', data: {encrypted: 'bytes'}});
