import {describeAccess} from '../../support/rules';

// Support reads these through calls, and no client touches them.
describeAccess({path: 'jobRuns/sweepPayments', data: {succeededAt: 1}});
describeAccess({path: 'operatorMail/alerts', data: {troubles: ['mail']}});
describeAccess({path: 'weeklyTotals/2027-02-01', data: {stale: true}});
describeAccess({path: 'purgedSignUps/2027-02-01', data: {patient: 1}});
