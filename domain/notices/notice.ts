import {z} from 'zod';
import type {SessionTime} from '../booking/booking';
import {defineCall} from '../core/serverCall';
import {instantSchema} from '../core/time';

export type ReminderKind = 'reminderDay' | 'reminderSoon';

type SessionKind =
  | ReminderKind
  | 'booked'
  | 'confirmedLate'
  | 'moved'
  | 'timeProposed'
  | 'keepAsked'
  | 'timeKept'
  | 'awaited'
  | 'cancelled'
  | 'paymentReviewed'
  | 'refunded'
  | 'refundFailed';

export type PlanKind =
  | 'sessionOffered'
  | 'offerLapsed'
  | 'planProposed'
  | 'planAccepted'
  | 'planLapsed'
  | 'planEnded'
  | 'planSkipped'
  | 'planLastSkipped'
  | 'planPaymentDue'
  | 'planChargeComing'
  | 'planChargeFailed'
  | 'planChargeNeedsApproval'
  | 'planHourReleased'
  | 'planClockChange';

export type ProfileKind =
  | 'profileApproved'
  | 'profileRejected'
  | 'profileSuspended'
  | 'profileReinstated';

export const CASE_NOTICE_KINDS = [
  'caseAsked',
  'caseReplied',
  'caseClosed',
] as const;

/** A notice names what happened, and is worded later, in its reader's language and zone. */
export type NoticeContent =
  | {kind: SessionKind; params: {bookingId: string} & SessionTime}
  | {
      kind: PlanKind;
      params: {planId: string; startAt: number; chargeAt?: number};
    }
  | {kind: (typeof CASE_NOTICE_KINDS)[number]; params: {caseId: string}}
  /** Only the patient's phone makes a `taskReminder`. */
  | {kind: 'tasksChanged' | 'taskReminder'; params: {therapistId: string}}
  | {kind: 'hourOpened'; params: {therapistId: string}}
  | {kind: ProfileKind; params: {revision: number}}
  | {kind: 'payoutBounced' | 'payoutAccountNeeded'; params: {batch: string}}
  | {kind: 'invitationAccepted'; params: {patientId: string}}
  | {kind: 'message'; params: {threadId: string}}
  | {kind: 'therapistUnavailable'; params: {threadId: string}}
  | {kind: 'summaryShared'; params: {patientId: string}}
  | {kind: 'lowAvailability'; params: {days: number}};

export type NoticeKind = NoticeContent['kind'];

/** `notifications/{id}` */
export type Notice = NoticeContent & {
  id: string;
  userId: string;
  createdAt: number;
  read: boolean;
};

export interface NoticeKey {
  userId: string;
  kind: NoticeKind;
  /** What it is about, such as a date or a booking's id. A person gets each kind once for an occasion. */
  occasion: string;
}

export const noticeIdOf = ({userId, kind, occasion}: NoticeKey): string =>
  `${userId}_${kind}_${occasion}`;

export const MOST_READ_AT_ONCE = 50;

export const readNoticesCall = defineCall()({
  name: 'readNotices',
  roles: ['patient', 'therapist'],
  whileSuspended: true,
  input: z.strictObject({
    // Longer than other ids, since a notice's is made of up to three of them.
    ids: z
      .array(z.string().regex(/^[A-Za-z0-9][\w-]{0,499}$/))
      .max(MOST_READ_AT_ONCE),
  }),
});

export const readAllNoticesCall = defineCall()({
  name: 'readAllNotices',
  roles: ['patient', 'therapist'],
  whileSuspended: true,
  /** The newest notice that the person saw. One that has come since stays unread. */
  input: z.strictObject({upTo: instantSchema}),
});
