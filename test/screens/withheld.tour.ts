import {sampleEnding} from '../../dev/samples/attendance';
import {HOUR} from '../../domain/core/time';
import {endSession} from '../../functions/src/booking/endSession';
import {retryOnConflict} from '../../functions/src/core/conflicts';
import {sendOwedRefund} from '../../functions/src/payments/charges/settlePayment';
import {
  releaseShare,
  withholdShare,
} from '../../functions/src/payments/earnings/casePayments';
import {test} from './camera';

test('withheld and covered earnings', async ({newPhone, server}) => {
  const {context} = server;
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  async function heldHoursAgo(hours) {
    const at = (Math.floor(Date.now() / HOUR) - hours) * HOUR;
    const {id} = await server.session(patient, therapist, at);
    await endSession(context, id, () => sampleEnding(at));
    return id;
  }
  const commit = (addTo, paymentId, remedy?) =>
    retryOnConflict(async () => {
      const batch = context.db.batch();
      await addTo(context, batch, {caseId: paymentId, paymentId, remedy});
      await batch.commit();
    });

  await commit(withholdShare, await heldHoursAgo(100));
  await commit(withholdShare, await heldHoursAgo(26));
  const covered = await heldHoursAgo(30);
  await commit(releaseShare, covered, {
    refundMinor: 12_000_000,
    coverMinor: 10_200_000,
    retryRefund: false,
    returnedMinor: 0,
  });
  await sendOwedRefund(context, covered);
  await heldHoursAgo(2);
  await heldHoursAgo(90);

  const phone = await newPhone(therapist);
  await phone.tap('Ingresos');
  await phone.shoot('withheld', 'Se libera al decidir el caso.');
  await phone.tap('Ver las 4 sesiones');
  await phone.tap(/En revisión.*no antes del/s);
  await phone.shoot('under-review', 'mientras revisamos un caso sobre');
  await phone.back();
  await phone.tap(/En espera/);
  await phone.shoot('covered', 'por si alguien avisa de un problema');
});
