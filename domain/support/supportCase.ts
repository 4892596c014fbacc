import {z} from 'zod';
import {TURN_MAX} from '../assistant/chat';
import {idSchema} from '../core/id';
import {defineCall} from '../core/serverCall';
import {typedText} from '../core/text';

export const REPLY_REASONS = [
  'harmful',
  'offensive',
  'untrue',
  'other',
] as const;
export const PATIENT_REASONS = [
  'harassment',
  'threats',
  'falseIdentity',
  'spam',
  'other',
] as const;
export type ReplyReason = (typeof REPLY_REASONS)[number];
export type PatientReason = (typeof PATIENT_REASONS)[number];

/** What a case is about. `aboutId` is the other person in it, who is never told. */
export type CaseSubject =
  | {kind: 'flaggedReply'; reason: ReplyReason; aboutId: null}
  | {kind: 'reportedPatient'; reason: PatientReason; aboutId: string};

/** `supportCases/{id}`: something that one of the operator's people has to look at. */
export type SupportCase = CaseSubject & {
  id: string;
  /** Who opened it. */
  userId: string;
  status: 'open' | 'closed';
  createdAt: number;
  closedAt: number | null;
};

export const flagReplyCall = defineCall()({
  name: 'flagReply',
  roles: ['patient'],
  input: z.strictObject({
    replyId: idSchema,
    reason: z.enum(REPLY_REASONS),
    /** Empty unless the patient chose to send it. */
    text: z.string().max(2 * TURN_MAX),
  }),
  hourlyLimit: 30,
});

export const REPORT_MAX = 1000;

export const reportPatientCall = defineCall()({
  name: 'reportPatient',
  roles: ['therapist'],
  whileSuspended: true,
  input: z.strictObject({
    /** Chosen by the phone, so that a retry opens no second case. */
    reportId: idSchema,
    patientId: idSchema,
    reason: z.enum(PATIENT_REASONS),
    text: typedText().max(REPORT_MAX),
  }),
  hourlyLimit: 30,
});
