import type {Side} from '../../booking/booking';
import type {ReadMessage} from './caseMessage';
import {
  CASE_PARTIES,
  isShownTo,
  isSystemCase,
  personOf,
  type CaseKind,
  type CaseParty,
  type CaseResult,
  type CaseSubject,
  type SupportCase,
} from './supportCase';

/** A case as one of its parties sees it. */
export interface OwnCase {
  id: string;
  /** `asked` for the other party, who learns neither what was reported nor why. */
  kind: CaseKind | 'asked';
  reason: CaseSubject['reason'];
  /** Whose turn it is, or that it is over. */
  stage: 'withStaff' | 'withPerson' | 'closed';
  startedAt: number;
  closedAt: number | null;
  unread: boolean;
  result: CaseResult | null;
  session: {bookingId: string; startAt: number; withName: string} | null;
}

export type OwnMessage = Pick<ReadMessage, 'id' | 'from' | 'sentAt' | 'text'>;

export interface OwnCasePage extends OwnCase {
  messages: OwnMessage[];
}

/** Null for anyone who has not been told of the case. */
export function partyOf(
  found: SupportCase,
  readerId: string,
): CaseParty | null {
  if (!found.shownTo?.includes(readerId)) {
    return null;
  }
  return found.aboutId === readerId ? 'other' : 'opener';
}

/** What a therapist is paid is not the patient's to know, nor is the other party told who was right. */
export function resultFor(
  {result}: SupportCase,
  party: CaseParty,
  side: Side | null,
): CaseResult | null {
  if (result?.outcome !== 'remedied') {
    return party === 'other' ? null : (result ?? null);
  }
  if (side === 'therapist') {
    return result;
  }
  if (result.refundMinor > 0 || result.retryRefund) {
    return {...result, coverMinor: 0};
  }
  return party === 'other' ? null : {outcome: 'resolved'};
}

export function ownCaseOf(
  found: SupportCase,
  party: CaseParty,
  side: Side | null,
): Omit<OwnCase, 'session'> {
  const conversation = found.conversations?.[party];
  const isOpener = party === 'opener';
  const turn = conversation?.lastFrom === 'staff' ? 'withPerson' : 'withStaff';
  return {
    id: found.id,
    kind: isOpener ? found.kind : 'asked',
    reason: isOpener ? found.reason : null,
    stage: found.status === 'closed' ? 'closed' : turn,
    startedAt: (!isOpener && conversation?.startedAt) || found.createdAt,
    closedAt: found.closedAt,
    unread: Boolean(found.unreadAt?.[party]),
    result: resultFor(found, party, side),
  };
}

function noticeKindOf(found: SupportCase, party: CaseParty) {
  if (found.status === 'closed') {
    return 'caseClosed';
  }
  const staffBegan = party === 'other' || isSystemCase(found);
  return staffBegan && found.conversations?.[party]?.count === 1
    ? 'caseAsked'
    : 'caseReplied';
}

/** What each account in a case has yet to see. */
export const newsOf = (found: SupportCase) =>
  CASE_PARTIES.flatMap(party => {
    const userId = personOf(found, party);
    const createdAt = found.unreadAt?.[party];
    return userId && createdAt && isShownTo(found, party)
      ? [{userId, kind: noticeKindOf(found, party), createdAt} as const]
      : [];
  });
