import {where} from 'firebase/firestore';
import {
  ANY_PARTY,
  ANY_PATIENT,
  ANY_THERAPIST,
  PARTIES,
  asParty,
  describeAccess,
} from '../../support/rules';

for (const [path, readers] of [
  ['payments/booking', ANY_THERAPIST],
  ['patientPayments/booking', ANY_PATIENT],
]) {
  describeAccess({
    path,
    data: {...PARTIES, status: 'pending'},
    change: {status: 'succeeded'},
    filter: asParty,
    allow: {get: readers, list: readers},
  });
}

describeAccess({
  path: 'savedCards/patient',
  data: {customerRef: 'cus_own', card: null, consent: null},
  change: {customerRef: 'cus_another'},
  allow: {get: ANY_PATIENT},
});

describeAccess({
  path: 'carePlans/paysItself',
  data: {...PARTIES, autoPay: null},
  change: {autoPay: {version: 1, language: 'es', grantedAt: 1}},
  filter: asParty,
  allow: {get: ANY_PARTY, list: ANY_PARTY},
});

for (const path of ['earnings/therapist_2027-02_COP', 'payouts/transfer']) {
  describeAccess({
    path,
    data: {therapistId: 'therapist', currency: 'COP'},
    filter: () => [where('therapistId', '==', 'therapist')],
    allow: {get: ANY_THERAPIST, list: ANY_THERAPIST},
  });
}

for (const path of [
  'holds/therapist_1',
  'checkouts/patient',
  'bookingActivity/patient',
  'receiptSeries/2027',
  'payoutDetails/therapist',
  'payoutBatches/february',
]) {
  describeAccess({path, data: PARTIES, filter: asParty});
}
