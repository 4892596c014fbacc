import {isDeepStrictEqual} from 'node:util';
import type {z} from 'zod';
import type {Price} from '../../../domain/core/money';
import {DAY} from '../../../domain/core/time';
import {priceRange} from '../../../domain/directory/price';
import {isOpen, threadIdOf, type Thread} from '../../../domain/messages/thread';
import {
  ANSWER_DAYS,
  MOST_OPEN_PLANS,
  MOST_PLANS_A_WEEK,
  MOST_PLANS_OF_PAIR,
  offerSessionCall,
  proposePlanCall,
} from '../../../domain/plans/calls';
import {layOutPlan, startsOf} from '../../../domain/plans/layout';
import {offerExpiry, offerSlots} from '../../../domain/plans/offer';
import {isOffer, payBy, type CarePlan} from '../../../domain/plans/plan';
import {Refusal} from '../../../domain/refusal';
import type {Rhythm} from '../../../domain/scheduling/recurrence';
import {requireInMarket} from '../account/market';
import {carePlans, threads} from '../collections';
import {openPlansWith} from '../collections/queries';
import {stamped} from '../collections/stamped';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {readDocument} from '../core/readDocument';
import {refreshBusyIfStale} from '../scheduling/calendar/busy';
import {
  readAvailability,
  type AvailabilitySnapshot,
} from '../scheduling/slots/availability';
import {calendarOf, writePlan} from '../scheduling/slots/planHours';
import {writeReservations} from '../scheduling/slots/takeInterval';

const isFairPrice = ({priceMinor, currency}: Price, listed: Price) =>
  currency === listed.currency &&
  priceMinor <= listed.priceMinor &&
  (priceMinor === 0 || priceMinor >= priceRange(currency).least);

/** The rhythm that gives exactly these starts in the therapist's present calendar. */
function rhythmOf(
  availability: AvailabilitySnapshot,
  starts: number[],
  everyWeeks: Rhythm['everyWeeks'],
  now: number,
): Rhythm {
  const calendar = calendarOf(availability, now);
  const [firstAt = 0] = starts;
  if (calendar && firstAt > now) {
    const rhythm = {firstAt, everyWeeks, timezone: calendar.offered.timezone};
    const sessions = starts.length;
    const fits = isOffer({sessions})
      ? offerSlots(calendar).includes(firstAt)
      : isDeepStrictEqual(
          startsOf(layOutPlan(calendar, rhythm, sessions)),
          starts,
        );
    if (fits) {
      return rhythm;
    }
  }
  throw new Refusal('planHoursChanged');
}

/** Refuses unless the thread can take one more proposal, and counts it there. */
function withProposal(thread: Thread, now: number) {
  if (!isOpen(thread)) {
    throw new Refusal('planNeedsThread');
  }
  if (thread.archived) {
    throw new Refusal('planPatientArchived');
  }
  const recent = thread.plansProposedAt?.filter(at => at > now - 7 * DAY) ?? [];
  if (recent.length >= MOST_PLANS_A_WEEK) {
    throw new Refusal('tooManyPlanProposals');
  }
  return {plansProposedAt: [...recent, now]};
}

/**
 * Reserves the slots at once, so that they are still free when the patient
 * accepts. It also writes the thread, so it conflicts with a concurrent closing
 * or archiving.
 */
const propose = (
  context: Context,
  therapistId: string,
  input: z.infer<typeof proposePlanCall.input>,
) =>
  retryOnConflict(async () => {
    const {db, now} = context;
    const {planId, patientId, everyWeeks, starts, ...price} = input;
    const threadId = threadIdOf({therapistId, patientId});
    const [known, stored, storedThread] = await Promise.all([
      readAvailability(db, therapistId),
      readDocument(carePlans(db).doc(planId)),
      readDocument(threads(db).doc(threadId)),
    ]);
    const thread = storedThread.data();
    const sent = stored.data();
    if (!thread || (sent?.threadId ?? threadId) !== threadId) {
      throw new Refusal('notFound');
    }
    if (sent) {
      const isRetry = isDeepStrictEqual(
        [sent.firstAt, sent.sessions, sent.everyWeeks, sent.priceMinor],
        [starts[0], starts.length, everyWeeks, price.priceMinor],
      );
      if (!isRetry) {
        throw new Refusal('planAlreadySent');
      }
      return null;
    }
    const counted = withProposal(thread, now());
    if (!known.listing) {
      throw new Refusal('notAllowed');
    }
    requireInMarket(context, known.listing);
    if (!isFairPrice(price, known.listing)) {
      throw new Refusal('planPriceChanged');
    }

    const availability = await refreshBusyIfStale(context, known);
    const rhythm = rhythmOf(availability, starts, everyWeeks, now());
    if (
      Object.keys(availability.schedule.data()?.reserved ?? {}).length >=
        MOST_OPEN_PLANS ||
      (await openPlansWith(db, 'threadId', threadId)).size >= MOST_PLANS_OF_PAIR
    ) {
      throw new Refusal('tooManyPlans');
    }
    const plan: CarePlan = {
      ...rhythm,
      ...price,
      id: planId,
      threadId,
      patientId,
      patientName: thread.patientName,
      therapistId,
      therapistName: known.listing.name,
      status: 'proposed',
      sessions: starts.length,
      hours: starts.map(at => ({at, state: 'reserved'})),
      createdAt: now(),
      expiresAt: isOffer({sessions: starts.length})
        ? offerExpiry(rhythm.firstAt, now())
        : Math.min(now() + ANSWER_DAYS * DAY, payBy(rhythm.firstAt)),
      acceptedAt: null,
      endedBy: null,
      dueAt: null,
    };
    const batch = db.batch().update(storedThread.ref, stamped(counted), {
      lastUpdateTime: storedThread.updateTime,
    });
    const reserved = writePlan(batch, stored, plan, now());
    writeReservations(batch, availability.schedule, reserved);
    await batch.commit();
    return null;
  });

export const proposePlan = handle(proposePlanCall, (context, {id}, input) =>
  propose(context, id, input),
);

export const offerSession = handle(
  offerSessionCall,
  (context, {id}, {startAt, ...offer}) =>
    propose(context, id, {...offer, everyWeeks: 1, starts: [startAt]}),
);
