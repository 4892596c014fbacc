import type {User} from '../../account/user';
import type {Booking, Side} from '../../booking/booking';
import type {PayoutStatus} from '../../payments/earnings/bankAccount';
import type {Payout} from '../../payments/earnings/payout';
import type {Payment} from '../../payments/payment';
import type {Interval} from '../../scheduling/intervals';
import type {ReadMessage} from '../cases/caseMessage';
import type {CaseParty, SupportCase} from '../cases/supportCase';
import type {Cause} from './cause';

/** All that staff are told of an account. */
export interface PersonFacts extends Pick<
  User,
  'id' | 'displayName' | 'email' | 'country' | 'language' | 'createdAt'
> {
  role: Side;
  accountStatus: 'active' | 'suspended' | 'closed';
}

/** Who is on one side of a case. A flagged reply is about the model, so its patient goes `unnamed`. */
export type Participant = PersonFacts | 'visitor' | 'unnamed' | 'purged';

export const isPerson = (who?: Participant | null): who is PersonFacts =>
  typeof who === 'object' && who !== null;

/** A case as a list shows it, which is without any of its text. */
export interface CaseRow extends Pick<
  SupportCase,
  | 'id'
  | 'kind'
  | 'reason'
  | 'status'
  | 'createdAt'
  | 'closedAt'
  | 'takenBy'
  | 'result'
> {
  opener: Pick<PersonFacts, 'displayName'> | Exclude<Participant, PersonFacts>;
  bookingId: string | null;
  awaitsStaff: boolean;
  /** The person has written in since staff last did. */
  hasAnswer: boolean;
  cause: Cause | null;
}

export interface SessionOverview {
  /** Until the session ends, its times are those so far. */
  booking: Booking;
  payment: Payment | null;
  /** Each stretch in the room, for as long as the check-ins are kept. */
  visits: Record<Side, Interval[]>;
  /** Purged with nothing owed, so that nobody is left to pay. */
  therapistGone: boolean;
}

/** A therapist's transfers, without the account that they went to. */
export interface TransferFacts {
  transfers: Omit<Payout, 'encryptedAccount'>[];
  accountProblem: PayoutStatus['problem'];
}

export interface CaseSide {
  who: Participant;
  /** Whether they know of the case. */
  isTold: boolean;
  canWrite: boolean;
  messages: ReadMessage[];
}

/** A case with all that staff may know to decide it. A text is null when no server key opens it. */
export interface CaseFile extends CaseRow, Pick<SupportCase, 'decidedBy'> {
  text: string | null;
  /** Why it was decided as it was. */
  note: string | null;
  sides: {opener: CaseSide} & Partial<Record<CaseParty, CaseSide>>;
  session: SessionOverview | null;
  payouts: TransferFacts | null;
  /** Either person's other cases, the latest first. */
  otherCases: CaseRow[];
}

export const messageCountOf = ({
  conversations = {},
}: Pick<SupportCase, 'conversations'>): number =>
  Object.values(conversations).reduce((sum, {count}) => sum + count, 0);

export const caseMessagesIn = ({sides}: CaseFile): ReadMessage[] =>
  Object.values(sides).flatMap(({messages}) => messages);

/** What can change in a row while its case is on screen. */
export const caseStateOf = (row: CaseRow): string =>
  [
    row.status,
    row.reason,
    row.takenBy?.id,
    row.awaitsStaff,
    row.hasAnswer,
    row.cause,
  ].join();
