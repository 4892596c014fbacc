import {recordOfReversals} from '../../domain/payments/reversals';
import {shareAfter} from '../../domain/payments/earnings/ledger';
import {
  changePayment,
  readPayment,
} from '../../functions/src/payments/charges/changePayment';
import {retryOnConflict} from '../../functions/src/core/conflicts';
import {openPatient} from '../support/sealed';
import {test} from './camera';
import {heldSession} from './history';

/** A past session, with a part of its money gone back at the processor. */
async function reversedSession(server, {part, share, ...reversal}) {
  const {db} = server.context;
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  const id = await heldSession(server, patient, therapist, 1);
  await retryOnConflict(async () => {
    const read = await readPayment(db, id);
    const amountMinor = read.payment.amountMinor * part;
    const record = recordOfReversals(read.payment, [
      {...reversal, amountMinor},
    ]);
    await changePayment(db, read, {
      ...record,
      ...shareAfter({...read.payment, ...record, share}),
    }).commit();
  });
  return {patient, therapist};
}

for (const [state, reversal, toPatient, toTherapist] of [
  [
    'disputed',
    {kind: 'dispute', state: 'pending', part: 1, share: 'owed'},
    ['En disputa', 'Tu banco está revisando'],
    /^En disputa$/,
  ],
  [
    'partly-refunded',
    {kind: 'otherRefund', state: 'succeeded', part: 0.5, share: 'paid'},
    ['Reembolso parcial', '60.000'],
    'se descuenta de la próxima',
  ],
]) {
  test(`a ${state} payment`, async ({newPhone, server}) => {
    const {patient, therapist} = await reversedSession(server, reversal);
    const [tag, note] = toPatient;
    const hers = await newPhone(patient);
    await hers.tap(/^Pagos/);
    await hers.shoot(state, tag);
    await hers.tap(new RegExp(tag));
    await hers.shoot(state, note);

    const theirs = await newPhone(therapist);
    await openPatient(theirs, patient);
    await theirs.radio('Sesiones').click();
    await theirs.tap(/Realizada/);
    await theirs.shoot(`${state}-share`, toTherapist);
  });
}
