import {DAY, localDate} from '../../domain/core/time';
import {keptOf, returnedOf} from '../../domain/payments/payment';
import {giveBack} from '../../functions/src/payments/charges/giveBack';
import {finishTimeOff} from '../../functions/src/plans/settleTimeOff';
import {ownBookIn} from '../support/ownBook';
import {any, slotOf} from './picks';

const ZONE = 'America/Bogota';
const HOURS_AHEAD = [2, 3, 4, 25, 50];

function pairAndSlot(stage, {picks: [who, whom, when]}) {
  const therapist = any(stage.scene.therapists, whom);
  const startAt = slotOf(stage, therapist, any(HOURS_AHEAD, when));
  return {patient: any(stage.scene.patients, who), therapist, startAt};
}

export function giveBackSome({world, scene}, payment, isWhole) {
  const {bookingId, therapistId} = payment;
  const amountMinor = Math.ceil(keptOf(payment) / (isWhole ? 1 : 3));
  const returnedMinor = returnedOf(payment);
  scene.givenBack.push(`${bookingId} ${returnedMinor + amountMinor}`);
  return world.call(
    giveBack,
    {id: therapistId},
    {bookingId, amountMinor, returnedMinor},
  );
}

export const OWN_BOOK = {
  firstMeeting: [
    6,
    async (stage, choices) => {
      const {patient, therapist, startAt} = pairAndSlot(stage, choices);
      const held = await ownBookIn(stage.world).holdMeeting(
        patient,
        therapist,
        startAt,
      );
      stage.scene.holds.push(held);
      stage.scene.sessions.push(held);
      await stage.pay.confirm(held);
    },
  ],
  // The operations on plans then pay for it or end it.
  offerSession: [
    4,
    async (stage, choices) => {
      const {patient, therapist, startAt} = pairAndSlot(stage, choices);
      const price = choices.coin ? {priceMinor: 0} : therapist.planPrice;
      const offer = await ownBookIn(stage.world).offer(
        therapist,
        patient,
        startAt,
        price,
      );
      stage.scene.plans.push({...offer, starts: [startAt], patient, therapist});
    },
  ],
  giveBack: [
    5,
    async (stage, {picks: [pick], coin}) => {
      const payment = any(
        (await stage.world.list('payments')).filter(
          one => one.share && keptOf(one) > 0,
        ),
        pick,
      );
      return payment && giveBackSome(stage, payment, coin);
    },
  ],
  takeTimeOff: [
    2,
    ({world, scene}, {picks: [who, when], coin}) => {
      const date = localDate(
        world.clock.now + any([1, 2, 9], when) * DAY,
        ZONE,
      );
      return ownBookIn(world).takeOff(any(scene.therapists, who), {
        from: date,
        to: date,
        sessions: coin ? 'propose' : 'cancel',
      });
    },
  ],
  finishTimeOff: [1, ({world}) => finishTimeOff.run(world.context)],
  backToWork: [
    1,
    ({world, scene}, {picks: [who]}) =>
      ownBookIn(world).setHours(any(scene.therapists, who), {exceptions: []}),
  ],
};

export function* checkFirstMeetings({bookings}) {
  const had = bookings.filter(
    ({firstMeeting, status}) => firstMeeting && status !== 'refunded',
  );
  for (const {id, patientId, therapistId, priceMinor, durationMin} of had) {
    if (priceMinor !== 0 || durationMin !== 20) {
      yield `First meeting ${id} costs ${priceMinor} for ${durationMin} minutes`;
    }
    if (
      had.some(
        other =>
          other.id < id &&
          other.patientId === patientId &&
          other.therapistId === therapistId,
      )
    ) {
      yield `First meeting ${id} is its pair's second`;
    }
  }
}

/** Nothing is left on a day off but a session that its therapist has asked to move. */
export function* checkTimeOff({therapists, bookings, now}) {
  for (const {id, hours, schedule = {}} of therapists) {
    const isOff = at =>
      at > now &&
      hours.exceptions.some(({date}) => date === localDate(at, ZONE));
    const starts = [
      ...bookings
        .filter(
          ({therapistId, status, proposal}) =>
            therapistId === id && status === 'confirmed' && !proposal,
        )
        .map(({startAt}) => startAt),
      ...Object.values(schedule.reserved ?? {})
        .flatMap(Object.entries)
        .flatMap(([start, expiresAt]) =>
          expiresAt >= now ? Number(start) : [],
        ),
    ];
    if (schedule.timeOff || starts.some(isOff)) {
      yield `The time off of ${id} is not settled`;
    }
  }
}
