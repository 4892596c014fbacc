import {MINUTE} from '../../domain/core/time';
import {hasEarned} from './moneyChecks';

/** What the schedules keep is exactly what plans and proposals promise, and nobody else has those hours. */
export function* checkReservations({bookings, carePlans, schedules, now}) {
  const kept = Object.assign({}, ...schedules.map(({reserved}) => reserved));
  const sessions = bookings.filter(({status}) => status === 'confirmed');
  const promised = [
    ...carePlans.flatMap(({id, therapistId, hours}) =>
      hours
        .filter(({state}) => state === 'reserved')
        .map(({at}) => ({id, therapistId, startAt: at})),
    ),
    ...sessions
      .filter(({proposal}) => proposal && !proposal.withdrawn)
      .map(session => ({...session, startAt: session.proposal.startAt})),
  ];
  if (Object.values(kept).flatMap(Object.keys).length !== promised.length) {
    yield 'The schedules keep another number of hours than was promised';
  }

  const live = promised.filter(({id, startAt}) => kept[id]?.[startAt] >= now);
  for (const hour of promised) {
    const {id, therapistId, startAt} = hour;
    const rival = [...sessions, ...live].find(
      other =>
        other.id !== id &&
        other.therapistId === therapistId &&
        Math.abs(other.startAt - startAt) < 50 * MINUTE,
    );
    if (!kept[id]?.[startAt]) {
      yield `An hour of ${id} is not in its schedule`;
    } else if (rival && live.includes(hour)) {
      yield `An hour kept for ${id} also went to ${rival.id}`;
    }
  }
}

/** Each paid hour of a plan has one booking, at the agreed price, and says what became of it. */
export function* checkPlans({bookings, carePlans, payments}) {
  const paymentOf = booking => payments.find(({id}) => id === booking.id);
  for (const plan of carePlans) {
    for (const {at, state, session} of plan.hours) {
      const paid = bookings.filter(booking => {
        const hour = paymentOf(booking).plan;
        // A charge that was refunded unconfirmed leaves an offer open.
        const tookIt = booking.plan || booking.holdExpiresAt === null;
        return hour?.id === plan.id && hour.at === at && tookIt;
      });
      const [booking] = paid;
      if (paid.length !== Number(session !== undefined)) {
        yield `An hour of ${plan.id} is ${state} with ${paid.length} bookings`;
      } else if (booking) {
        const payment = paymentOf(booking);
        const expected =
          payment.refund && !hasEarned(payment)
            ? 'skipped'
            : ({confirmed: 'paid', completed: 'done'}[booking.status] ??
              'missed');
        // An offer does not follow its session.
        const agrees =
          plan.sessions === 1
            ? plan.status === 'finished'
            : state === expected && session.startAt === booking.startAt;
        if (!agrees || booking.priceMinor !== plan.priceMinor) {
          yield `Booking ${booking.id} is ${booking.status}, and its hour of ${plan.id} is ${state}`;
        }
      }
    }
    const counted = plan.hours.filter(({state}) => state !== 'skipped');
    if (counted.length > plan.sessions) {
      yield `Plan ${plan.id} grew past its ${plan.sessions} sessions`;
    }
  }
}
