import {z} from 'zod';
import {idSchema} from '../core/id';
import {defineCall} from '../core/serverCall';
import {typedText} from '../core/text';
import {
  credentialsOf,
  type ProfileStatus,
  type SubmittedProfile,
  type TherapistProfile,
} from './profile';
import type {Report, ResolvedReports} from './report';

const VERDICTS = ['approve', 'reject', 'suspend', 'reinstate'] as const;
export type ReviewVerdict = (typeof VERDICTS)[number];

export const needsReason = (verdict: ReviewVerdict): boolean =>
  verdict === 'reject' || verdict === 'suspend';

export function verdictsFor({
  status,
  waitingSince,
}: TherapistProfile): ReviewVerdict[] {
  const open = {
    approve: waitingSince !== null,
    reject: waitingSince !== null,
    suspend: status === 'approved',
    reinstate: status === 'suspended',
  };
  return VERDICTS.filter(verdict => open[verdict]);
}

/** Deciding on a change of credentials neither unlists a therapist nor lifts a suspension. */
export function afterVerdict(
  profile: TherapistProfile,
  verdict: ReviewVerdict,
  reason: string,
): TherapistProfile {
  const {approved, submitted, status} = profile;
  const changes: Record<ReviewVerdict, Partial<TherapistProfile>> = {
    approve: {
      status: approved ? status : 'approved',
      approved: submitted && credentialsOf(submitted),
      waitingSince: null,
    },
    reject: {
      status: approved ? status : 'rejected',
      rejectReason: reason,
      waitingSince: null,
    },
    suspend: {status: 'suspended', suspendReason: reason},
    reinstate: {status: 'approved', suspendReason: null},
  };
  return {...profile, ...changes[verdict], revision: profile.revision + 1};
}

export interface PastDecision {
  verdict: ReviewVerdict;
  revision: number;
  reason: string;
  verifierName: string;
  at: number;
}

export interface Review {
  profile: TherapistProfile & {submitted: SubmittedProfile};
  /** Other accounts that claim this licence. Only a warning, since two regions can issue the same digits. */
  sameLicense: {id: string; name: string; status: ProfileStatus}[];
  /** The latest first. */
  decisions: PastDecision[];
  /** The oldest first. */
  reports: Report[];
  pastReports: ResolvedReports[];
}

/** A snapshot and not a listener, so that nothing changes under the verifier's eyes. */
export const openReviewCall = defineCall<Review>()({
  name: 'openReview',
  roles: ['verifier'],
  input: z.strictObject({therapistId: idSchema}),
});

export const decideProfileCall = defineCall()({
  name: 'decideProfile',
  roles: ['verifier'],
  input: z
    .strictObject({
      therapistId: idSchema,
      /** The revision that the verifier was shown. */
      revision: z.int().min(0),
      verdict: z.enum(VERDICTS),
      reason: typedText().max(500, 'review.reasonTooLong'),
    })
    .refine(({verdict, reason}) => reason !== '' || !needsReason(verdict), {
      path: ['reason'],
      error: 'review.reasonMissing',
    }),
  hourlyLimit: 300,
});
