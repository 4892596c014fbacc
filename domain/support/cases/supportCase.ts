import type {Currency} from '../../core/money';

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

export const PROBLEM_REASONS = [
  'callFailed',
  'otherAbsent',
  'cutShort',
  'wronglyAbsent',
  'conduct',
  'wrongCharge',
  'refundMissing',
  'notPaid',
  'other',
] as const;
export type ProblemReason = (typeof PROBLEM_REASONS)[number];

export const QUESTION_REASONS = [
  'paying',
  'cancelling',
  'call',
  'privacy',
  'access',
  'other',
] as const;
export type QuestionReason = (typeof QUESTION_REASONS)[number];

/**
 * What a case is about. `aboutId` is the other person in it, who knows nothing
 * of it until staff ask them. A case with a `bookingId` holds that session's
 * share while it is open.
 */
export type CaseSubject =
  | {kind: 'problem'; reason: ProblemReason; aboutId: string; bookingId: string}
  | {
      kind: 'question';
      reason: QuestionReason;
      aboutId: null;
      /** The writer's closed case that this one carries on. */
      followsId?: string;
    }
  | {kind: 'flaggedReply'; reason: ReplyReason; aboutId: null}
  | {kind: 'reportedPatient'; reason: PatientReason; aboutId: string}
  | SystemSubject;

/** The server opens these by itself, and staff a `review` of a session or an `outreach` to an account. */
export type SystemSubject =
  | {
      kind: 'failedRefund' | 'dispute' | 'review';
      reason: null;
      aboutId: string;
      bookingId: string;
    }
  | {kind: 'bouncedTransfer'; reason: null; aboutId: null; payoutId: string}
  | {kind: 'outreach'; reason: null; aboutId: null};

export type CaseKind = CaseSubject['kind'];

/** Whether staff learn whose case it is. A flagged reply can repeat what its patient told the assistant. */
const IS_NAMED: Record<CaseKind, boolean> = {
  problem: true,
  question: true,
  flaggedReply: false,
  reportedPatient: true,
  failedRefund: true,
  dispute: true,
  review: true,
  bouncedTransfer: true,
  outreach: true,
};

export const NAMED_KINDS = (Object.keys(IS_NAMED) as CaseKind[]).filter(
  kind => IS_NAMED[kind],
);

export const isAnonymous = ({kind}: Pick<CaseSubject, 'kind'>): boolean =>
  !IS_NAMED[kind];

/** Staff talk with each party apart, and neither sees the other's words. */
export const CASE_PARTIES = ['opener', 'other'] as const;
export type CaseParty = (typeof CASE_PARTIES)[number];

export type Author = 'person' | 'staff';

/** One party's messages with staff, in summary. The opening text is not one of them. */
export interface ConversationSummary {
  count: number;
  startedAt: number;
  lastAt: number;
  lastFrom: Author;
}

/** How a case ends when no money moves. One that is `resolved` was put right in another way, or by itself. */
export const PLAIN_OUTCOMES = ['answered', 'declined', 'resolved'] as const;
export type PlainOutcome = (typeof PLAIN_OUTCOMES)[number];

export type CaseResult =
  | {outcome: PlainOutcome}
  | {
      outcome: 'remedied';
      currency: Currency;
      /** To the patient's card. */
      refundMinor: number;
      /** To the therapist, at the operator's cost. */
      coverMinor: number;
      retryRefund: boolean;
    };

/** `supportCases/{id}`: something that one of the operator's people has to look at. */
export type SupportCase = CaseSubject & {
  id: string;
  /** Who opened it, or whose money a system case concerns. Null for a visitor. */
  userId: string | null;
  status: 'open' | 'closed';
  createdAt: number;
  closedAt: number | null;
  takenBy?: {id: string; name: string; at: number} | null;
  conversations?: Partial<Record<CaseParty, ConversationSummary>>;
  /** What would have opened another case like it, had this one not been open. */
  laterOccasions?: string[];
  /** The parties whose account has been purged since. */
  purged?: CaseParty[];
  /** The accounts, or the visitor, who find it among their own cases. */
  shownTo?: string[];
  /** When staff last wrote to a party or decided, until that party has seen it. */
  unreadAt?: Partial<Record<CaseParty, number | null>>;
  result?: CaseResult;
  /** Null in a case that an operator's command closed, before there was a desk. */
  decidedBy?: {id: string; name: string} | null;
};

/** How long a visitor's case is kept once it is closed. */
export const VISITOR_CASE_DAYS = 30;

export const personOf = (
  {userId, aboutId}: SupportCase,
  party: CaseParty,
): string | null => (party === 'opener' ? userId : aboutId);

/** Whether that party knows of the case. A visitor always does. */
export function isShownTo(found: SupportCase, party: CaseParty): boolean {
  const id = personOf(found, party);
  return id ? Boolean(found.shownTo?.includes(id)) : party === 'opener';
}

/** A reported patient is never told, and a purged account reads nothing. */
export const canWriteTo = (found: SupportCase, party: CaseParty): boolean =>
  !found.purged?.includes(party) &&
  (party === 'opener' ||
    (found.aboutId !== null && found.kind !== 'reportedPatient'));

export const concernsMoney = (subject: CaseSubject): boolean =>
  'bookingId' in subject || 'payoutId' in subject;

export const bookingIdOf = (subject: CaseSubject): string | null =>
  'bookingId' in subject ? subject.bookingId : null;

export const isSystemCase = ({reason}: Pick<CaseSubject, 'reason'>): boolean =>
  reason === null;

/** Whether the last word in any conversation, or the opening, is still unanswered. */
export const awaitsStaff = ({status, conversations = {}}: SupportCase) =>
  status === 'open' &&
  (Object.keys(conversations).length === 0 ||
    Object.values(conversations).some(({lastFrom}) => lastFrom === 'person'));
