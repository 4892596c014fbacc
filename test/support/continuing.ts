import {randomUUID} from 'node:crypto';
import {layOutPlan, startsOf} from '../../domain/plans/layout';
import {rescheduleBooking} from '../../functions/src/booking/reschedule';
import {
  proposeTime,
  withdrawProposal,
} from '../../functions/src/booking/proposals';
import {
  acceptPlan,
  endPlan,
  skipPlanHour,
} from '../../functions/src/plans/answers';
import {calendarOf} from '../../functions/src/scheduling/slots/planHours';
import {proposePlan} from '../../functions/src/plans/proposePlan';
import {readAvailability} from '../../functions/src/scheduling/slots/availability';

/** The steps of moving a session and of a care plan as the app takes them, against a world's handlers. */
export function continuingIn(world) {
  const moveWith =
    endpoint =>
    async (user, {bookingId}, to) => {
      const from = (await world.read(`bookings/${bookingId}`))?.startAt ?? 0;
      await world.call(endpoint, user, {bookingId, from, to});
    };

  const steps = {
    move: moveWith(rescheduleBooking),
    proposeTime: moveWith(proposeTime),
    withdraw: (therapist, {bookingId}) =>
      world.call(withdrawProposal, therapist, {bookingId}),

    /** What the therapist's form would send. */
    async draft(therapist, patient, firstAt, terms = {}) {
      const {sessions = 3, everyWeeks = 1, ...price} = terms;
      const hours = await readAvailability(world.context.db, therapist.id);
      const weeks = layOutPlan(
        calendarOf(hours, world.context.now()),
        {firstAt, everyWeeks, timezone: hours.offered.timezone},
        sessions,
      );
      return {
        planId: randomUUID(),
        patientId: patient.id,
        everyWeeks,
        starts: startsOf(weeks),
        priceMinor: hours.listing?.priceMinor,
        currency: hours.listing?.currency,
        ...price,
      };
    },
    async propose(therapist, ...rest) {
      const draft = await steps.draft(therapist, ...rest);
      await world.call(proposePlan, therapist, draft);
      return draft;
    },
    accept: (patient, {planId}) => world.call(acceptPlan, patient, {planId}),
    async agree(therapist, patient, ...rest) {
      const plan = await steps.propose(therapist, patient, ...rest);
      await steps.accept(patient, plan);
      return plan;
    },
    skip: (user, {planId}, at) => world.call(skipPlanHour, user, {planId, at}),
    end: (user, {planId}) => world.call(endPlan, user, {planId}),
    plan: ({planId}) => world.read(`carePlans/${planId}`),
  };
  return steps;
}
