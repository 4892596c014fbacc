import {describeAccess, projectPerFile} from '../support/rules';

projectPerFile();

describeAccess({path: 'keyProofs/deployed', data: {encrypted: 'bytes'}});
