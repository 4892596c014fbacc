import {describeAccess, projectPerFile} from '../../support/rules';

projectPerFile();

describeAccess({
  path: 'caseMessages/message',
  data: {caseId: 'case', party: 'opener', userId: 'patient', from: 'person'},
});
