import {describeAccess} from '../../support/rules';

describeAccess({
  path: 'caseMessages/message',
  data: {caseId: 'case', party: 'opener', userId: 'patient', from: 'person'},
});
