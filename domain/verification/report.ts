import {z} from 'zod';
import {idSchema} from '../core/id';
import {defineCall} from '../core/serverCall';

/** A report has no free text, because a verifier must never see what happens in therapy. */
export const REPORT_REASONS = [
  'falseCredentials',
  'misconduct',
  'discrimination',
  'confidentiality',
  'outsidePayment',
  'missedSessions',
  'misleadingProfile',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

/** An open report as a verifier sees it, which is without its author. */
export interface Report {
  id: string;
  therapistId: string;
  therapistName: string;
  reason: ReportReason;
  /** False when its author has only seen the profile. */
  fromOwnPatient: boolean;
  createdAt: number;
}

export interface ResolvedReports {
  outcome: 'dismissed' | 'suspended';
  reasons: ReportReason[];
  verifierName: string;
  at: number;
}

/** The most that are shown, or resolved, at once. The rest follow as those are resolved. */
export const MOST_REPORTS = 100;

export const reportProfileCall = defineCall()({
  name: 'reportProfile',
  roles: ['patient'],
  input: z.strictObject({
    therapistId: idSchema,
    reason: z.enum(REPORT_REASONS),
  }),
  hourlyLimit: 10,
});

export const listReportsCall = defineCall<Report[]>()({
  name: 'listReports',
  roles: ['verifier'],
  input: z.strictObject({}),
});

export const dismissReportsCall = defineCall()({
  name: 'dismissReports',
  roles: ['verifier'],
  input: z.strictObject({
    therapistId: idSchema,
    /** Those that the verifier was shown. One that has come since stays open. */
    ids: z.array(idSchema).min(1).max(MOST_REPORTS),
  }),
  hourlyLimit: 300,
});
