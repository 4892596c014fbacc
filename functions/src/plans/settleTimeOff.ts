import {FieldValue} from 'firebase-admin/firestore';
import {DAY} from '../../../domain/core/time';
import type {Calendar} from '../../../domain/plans/layout';
import {OPEN_STATUSES} from '../../../domain/plans/plan';
import {
  changesSomething,
  timeOffSteps,
  type TimeOffStep,
} from '../../../domain/plans/timeOffSteps';
import {Refusal, type RefusalCode} from '../../../domain/refusal';
import type {TimeOff} from '../../../domain/scheduling/schedule';
import {cancellationBy} from '../booking/cancel';
import {endSession} from '../booking/endSession';
import {proposeTimeAs, withdrawProposalAs} from '../booking/proposals';
import {bookings, carePlans, schedules} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import {conflict, refreshUntilCurrent} from '../core/conflicts';
import type {Context} from '../core/context';
import {tryAll} from '../core/failures';
import {forEachDocument} from '../core/paging';
import {settlePayment} from '../payments/charges/settlePayment';
import {readAvailability} from '../scheduling/slots/availability';
import {calendarOf} from '../scheduling/slots/planHours';
import {endPlanAs, skipPlanHourAs} from './answers';

/** Someone changed the session or plan first, so the steps are worked out again. */
const OVERTAKEN: RefusalCode[] = [
  'sessionChanged',
  'slotTaken',
  'planHourGone',
  'planHourPaid',
];

const CANNOT_PROPOSE: RefusalCode[] = [
  'tooManyProposals',
  'tooManyProposalsOfSession',
];

export async function readTimeOffSteps(
  {db}: Context,
  therapistId: string,
  timeOff: TimeOff,
  calendar: Calendar,
): Promise<TimeOffStep[]> {
  // Plans first: an hour that is paid for between the two reads then shows in both, and not in neither.
  const planned = await carePlans(db)
    .where('therapistId', '==', therapistId)
    .where('status', 'in', OPEN_STATUSES)
    .get();
  const booked = await bookings(db)
    .where('therapistId', '==', therapistId)
    .where('status', 'in', ['held', 'confirmed'])
    // A proposed time stays open until a day after its session.
    .where('startAt', '>', calendar.now - DAY)
    .get();
  const own = {
    bookings: booked.docs.map(booking => booking.data()),
    plans: planned.docs.map(plan => plan.data()),
  };
  return timeOffSteps(timeOff, own, calendar);
}

/** Does what the therapist would have done by hand, but spends none of their hourly limits on calls. */
async function take(
  context: Context,
  therapistId: string,
  step: TimeOffStep,
): Promise<unknown> {
  const {id, startAt} = step;
  const therapist = {id: therapistId};
  switch (step.action) {
    case 'release':
      if (
        (await settlePayment(context, id, {release: true}))?.status ===
        'pending'
      ) {
        throw new Refusal('paymentInProgress');
      }
      return null;
    case 'awaitAnswer':
      return null;
    case 'cancel':
      return endSession(context, id, booking =>
        booking.status === 'confirmed' && booking.startAt === startAt
          ? cancellationBy('therapist', booking, context.now())
          : null,
      );
    case 'propose': {
      const {from, to} = step;
      const action = from === startAt ? 'cancel' : 'withdrawTime';
      return proposeTimeAs(context, therapist, {bookingId: id, from, to}).catch(
        failure =>
          CANNOT_PROPOSE.includes(failure.code)
            ? take(context, therapistId, {...step, action})
            : Promise.reject(failure),
      );
    }
    case 'withdrawTime':
      return withdrawProposalAs(context, therapist, {bookingId: id});
    case 'skip':
      return skipPlanHourAs(context, therapist, {planId: id, at: startAt});
    case 'withdrawOffer':
    case 'withdrawPlan':
      return endPlanAs(context, therapist, {planId: id});
  }
}

/** Takes the steps of a therapist's stored time off until none is left, and then forgets it. */
export const settleTimeOff = (
  context: Context,
  therapistId: string,
): Promise<void> =>
  refreshUntilCurrent(async () => {
    const availability = await readAvailability(context.db, therapistId);
    const {schedule} = availability;
    const timeOff = schedule.data()?.timeOff;
    if (!timeOff) {
      return false;
    }
    const calendar = calendarOf(availability, context.now());
    const steps = calendar
      ? await readTimeOffSteps(context, therapistId, timeOff, calendar)
      : [];
    if (!steps.some(changesSomething)) {
      await schedule.ref.update(
        {timeOff: FieldValue.delete()},
        {lastUpdateTime: schedule.updateTime},
      );
      return false;
    }
    // Proposals go first, before a made-up plan hour can take one of their times.
    const isLater = ({action}: TimeOffStep) => Number(action !== 'propose');
    await tryAll(
      ...steps
        .sort((a, b) => isLater(a) - isLater(b))
        .map(step => () => take(context, therapistId, step)),
    ).catch(failure =>
      Promise.reject(OVERTAKEN.includes(failure.code) ? conflict() : failure),
    );
    return true;
  });

const unfinishedTimeOff = ({db}: Context) =>
  schedules(db).orderBy('timeOff.start');

export const finishTimeOff: Job = {
  name: 'finishTimeOff',
  schedule: 'every 5 minutes',
  backlog: context => countAll(unfinishedTimeOff(context)),
  run: context =>
    forEachDocument(unfinishedTimeOff(context).select('timeOff'), ({id}) =>
      settleTimeOff(context, id),
    ),
};
