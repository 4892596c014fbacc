import {PARTIES, describeAccess} from '../../support/rules';

describeAccess({
  path: 'checkIns/booking',
  data: {...PARTIES, roomName: 'booking', visits: []},
});
