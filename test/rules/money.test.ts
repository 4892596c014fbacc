import {where} from 'firebase/firestore';
import {PARTIES, asParty, describeAccess} from '../support/rules';

describeAccess({
  path: 'payments/booking',
  data: {...PARTIES, status: 'pending'},
  change: {status: 'succeeded'},
  filter: asParty,
  allow: {get: ['patient', 'therapist'], list: ['patient', 'therapist']},
});

for (const path of ['earnings/therapist_2027-02_COP', 'payouts/transfer']) {
  describeAccess({
    path,
    data: {therapistId: 'therapist', currency: 'COP'},
    filter: () => [where('therapistId', '==', 'therapist')],
    allow: {get: ['therapist'], list: ['therapist']},
  });
}

for (const path of [
  'holds/therapist_1',
  'checkouts/patient',
  'receiptSeries/2027',
  'payoutDetails/therapist',
  'payoutBatches/february',
]) {
  describeAccess({path, data: PARTIES, filter: asParty});
}
