import {answerChallenge, presentCard} from '../../dev/standIns/cards/testCards';
import {signedWebhook} from '../../dev/standIns/cards/webhooks';
import {
  cancelBooking,
  quoteCancellation,
} from '../../functions/src/booking/cancel';
import {createHold} from '../../functions/src/booking/holds';
import {sweepPayments} from '../../functions/src/payments/charges/sweepPayments';
import {
  confirmBooking,
  startPayment,
} from '../../functions/src/payments/charges/pay';
import {paymentWebhook} from '../../functions/src/payments/charges/webhook';
import {listSlots} from '../../functions/src/scheduling/slots/listSlots';

export const BANK_ACCOUNT = {
  country: 'CO',
  holder: 'Sara Quintero',
  taxId: '1020304050',
  bank: 'Bancolombia',
  kind: 'savings',
  number: '03112345678',
};

/** The steps of a checkout as the app takes them, against a world's handlers. */
export function payingIn(world) {
  const processor = () => world.context.settings.STRIPE_API_URL;
  const steps = {
    async hold(patient, therapist, startAt, plan) {
      const hold = await world.call(createHold, patient, {
        therapistId: therapist.id,
        startAt,
        ...(plan && {planId: plan.planId}),
      });
      return {...hold, patient};
    },
    async start({patient, bookingId}, card?) {
      return (await world.call(startPayment, patient, {bookingId, card}))
        .clientSecret;
    },
    present: (secret, card = 'accepted') =>
      presentCard(processor(), secret, card),
    challenge: (secret, approved) =>
      answerChallenge(processor(), secret, approved),
    confirm: ({patient, bookingId}) =>
      world.call(confirmBooking, patient, {bookingId}),

    /** Stops where the card sheet closes. */
    async authorise(patient, therapist, startAt, card, plan) {
      const hold = await steps.hold(patient, therapist, startAt, plan);
      const secret = await steps.start(hold);
      if (secret) {
        await steps.present(secret, card);
      }
      return hold;
    },
    async book(...slot) {
      const hold = await steps.authorise(...slot);
      await steps.confirm(hold);
      return hold;
    },
    async cancel(user, {bookingId}) {
      const quote = await world.call(quoteCancellation, user, {bookingId});
      await world.call(cancelBooking, user, {bookingId, ...quote});
      return quote.refundMinor;
    },

    sweep: () => sweepPayments.run(world.context),
    deliver: event => paymentWebhook.run(world.context, signedWebhook(event)),
    deliverWebhooks: () =>
      Promise.all(world.standIns.cards.outbox.map(steps.deliver)),

    booking: ({bookingId}) => world.read(`bookings/${bookingId}`),
    payment: ({bookingId}) => world.read(`payments/${bookingId}`),
    intents: () => Object.values(world.standIns.cards.state.intents),
    refunds: () => world.standIns.cards.state.refunds,
    async isFree(therapist, startAt) {
      const {slots} = await world.call(listSlots, therapist, {
        therapistId: therapist.id,
      });
      return slots.includes(startAt);
    },
  };
  return steps;
}
