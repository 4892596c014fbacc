import {PARTIES, describeAccess, projectPerFile} from '../../support/rules';

projectPerFile();

describeAccess({
  path: 'checkIns/booking',
  data: {...PARTIES, roomName: 'booking', visits: []},
});
