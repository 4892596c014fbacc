import {randomUUID} from 'node:crypto';
import {returnedOf} from '../../domain/payments/payment';
import {keyOfStep} from '../../domain/plans/timeOffSteps';
import {createHold} from '../../functions/src/booking/holds';
import {giveBack} from '../../functions/src/payments/charges/giveBack';
import {confirmBooking} from '../../functions/src/payments/charges/pay';
import {offerSession} from '../../functions/src/plans/proposePlan';
import {previewTimeOff, takeTimeOff} from '../../functions/src/plans/timeOff';
import {listSlots} from '../../functions/src/scheduling/slots/listSlots';

/** First meetings, offers, giving back and time off as the app does them, against a world's handlers. */
export function ownBookIn(world) {
  const steps = {
    bookable: (user, {id}) => world.call(listSlots, user, {therapistId: id}),
    setHours: ({id}, change) =>
      world.context.db.doc(`availability/${id}`).update(change),

    async holdMeeting(patient, {id: therapistId}, startAt) {
      const slot = {therapistId, startAt, firstMeeting: true};
      return {...(await world.call(createHold, patient, slot)), patient};
    },
    async meet(patient, ...slot) {
      const held = await steps.holdMeeting(patient, ...slot);
      await world.call(confirmBooking, patient, {bookingId: held.bookingId});
      return held;
    },

    async offer(therapist, patient, startAt, price = {}) {
      const {priceMinor = 0, currency = 'COP'} =
        (await world.read(`therapistListings/${therapist.id}`)) ?? {};
      const offer = {
        planId: randomUUID(),
        patientId: patient.id,
        startAt,
        priceMinor,
        currency,
        ...price,
      };
      await world.call(offerSession, therapist, offer);
      return offer;
    },

    async giveBack(therapist, {bookingId}, amountMinor) {
      const returnedMinor = returnedOf(
        await world.read(`payments/${bookingId}`),
      );
      await world.call(giveBack, therapist, {
        bookingId,
        amountMinor,
        returnedMinor,
      });
    },

    preview: async (therapist, {from, to, sessions}) =>
      (await world.call(previewTimeOff, therapist, {from, to, sessions})).steps,
    async takeOff(therapist, request, shown?) {
      const seen = (shown ?? (await steps.preview(therapist, request))).map(
        keyOfStep,
      );
      await world.call(takeTimeOff, therapist, {note: '', ...request, seen});
    },
  };
  return steps;
}
