import type {DocumentData, DocumentReference} from 'firebase-admin/firestore';
import {sideOf} from '../../../domain/booking/booking';
import {isAwaited} from '../../../domain/call/imHere';
import {roomRefusal} from '../../../domain/call/room';
import {
  hasTherapistLeft,
  isOpen,
  threadIdOf,
} from '../../../domain/messages/thread';
import type {Notice, ProfileKind} from '../../../domain/notices/notice';
import {isAmong, noticesOfPlan} from '../../../domain/notices/planNotices';
import {isOutdated, isSuperseded} from '../../../domain/notices/reminders';
import type {CarePlan} from '../../../domain/plans/plan';
import {newsOf} from '../../../domain/support/cases/ownCase';
import type {TherapistProfile} from '../../../domain/verification/profile';
import {readCheckIns, visitsTo} from '../booking/checkIns';
import {
  bookings,
  carePlans,
  payments,
  profiles,
  supportCases,
  threads,
  users,
} from '../collections';
import type {Context} from '../core/context';
import {readDocument} from '../core/readDocument';
import {readWorkingAccount} from '../payments/earnings/payees';
import {
  readAvailability,
  unbookedSlots,
} from '../scheduling/slots/availability';
import {isFull} from '../scheduling/slots/checkAvailability';
import {takesPatient} from '../scheduling/slots/newPatients';
import {readUpTo} from './messages';

export async function readPlanNotices({db, now}: Context, plan: CarePlan) {
  const patient = (await readDocument(users(db).doc(plan.patientId))).data();
  return noticesOfPlan(plan, (patient ?? plan).timezone, now());
}

async function holds<Shape extends DocumentData>(
  reference: DocumentReference<Shape, Shape>,
  test: (stored: Shape) => boolean | Promise<boolean>,
) {
  const stored = (await readDocument(reference)).data();
  return stored !== undefined && test(stored);
}

/** `revision` is the one that was decided on, so the decision itself made the next. */
const decisionStands = (
  kind: ProfileKind,
  revision: number,
  profile: Partial<TherapistProfile>,
) =>
  profile.revision === revision + 1 ||
  {
    profileApproved:
      profile.status === 'approved' &&
      !profile.rejectReason &&
      !profile.waitingSince,
    profileRejected: Boolean(profile.rejectReason),
    profileSuspended: profile.status === 'suspended',
    profileReinstated: profile.status === 'approved',
  }[kind];

/**
 * False once a later event has overtaken a notice, or what it asks for is done.
 * It reads the present state, so it needs no trigger to have run.
 */
export async function isStillTrue(
  context: Context,
  notice: Notice,
): Promise<boolean> {
  const {db, now} = context;
  const {kind, params, userId} = notice;

  switch (kind) {
    case 'cancelled':
    case 'paymentReviewed':
    case 'summaryShared':
      return true;
    case 'booked':
    case 'confirmedLate':
    case 'moved':
    case 'timeProposed':
    case 'keepAsked':
    case 'timeKept':
    case 'reminderDay':
    case 'reminderSoon':
      return holds(
        bookings(db).doc(params.bookingId),
        booking =>
          !isOutdated(notice, now()) && !isSuperseded(notice, booking, now()),
      );
    case 'awaited':
      return holds(bookings(db).doc(params.bookingId), async booking => {
        const side = sideOf(booking, userId);
        const log = await readCheckIns(db, booking.id);
        const visits = visitsTo(booking, log.data());
        return (
          !!side &&
          !roomRefusal(booking, now()) &&
          isAwaited(side, visits, notice.createdAt, now())
        );
      });
    case 'refunded':
    case 'refundFailed':
      return holds(
        payments(db).doc(params.bookingId),
        ({refund}) =>
          (refund?.status === 'succeeded') === (kind === 'refunded'),
      );
    case 'sessionOffered':
    case 'offerLapsed':
    case 'planProposed':
    case 'planAccepted':
    case 'planLapsed':
    case 'planEnded':
    case 'planSkipped':
    case 'planLastSkipped':
    case 'planPaymentDue':
    case 'planChargeComing':
    case 'planChargeFailed':
    case 'planChargeNeedsApproval':
    case 'planHourReleased':
    case 'planClockChange':
      return holds(carePlans(db).doc(params.planId), async plan =>
        isAmong(await readPlanNotices(context, plan), notice),
      );
    case 'profileApproved':
    case 'profileRejected':
    case 'profileSuspended':
    case 'profileReinstated':
      return holds(profiles(db).doc(userId), profile =>
        decisionStands(kind, params.revision, profile),
      );
    case 'payoutBounced':
    case 'payoutAccountNeeded':
      return !(await readWorkingAccount(context, userId));
    case 'caseAsked':
    case 'caseReplied':
    case 'caseClosed':
      return holds(supportCases(db).doc(params.caseId), found =>
        newsOf(found).some(
          news => news.userId === userId && news.kind === kind,
        ),
      );
    case 'lowAvailability': {
      const availability = await readAvailability(db, userId);
      return !!availability.listing && isFull(availability, now());
    }
    case 'hourOpened': {
      const availability = await readAvailability(db, params.therapistId);
      return (
        !!availability.listing &&
        unbookedSlots(availability, now()).length > 0 &&
        takesPatient(db, availability, userId)
      );
    }
    case 'message':
      return notice.createdAt > (await readUpTo(db, params.threadId, userId));
    case 'tasksChanged':
    case 'taskReminder':
      return holds(
        threads(db).doc(threadIdOf({...params, patientId: userId})),
        isOpen,
      );
    case 'invitationAccepted':
      return holds(
        threads(db).doc(threadIdOf({...params, therapistId: userId})),
        isOpen,
      );
    case 'therapistUnavailable':
      return holds(threads(db).doc(params.threadId), hasTherapistLeft);
  }
}
