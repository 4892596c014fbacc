import type {IncomingHttpHeaders} from 'node:http';
import {z} from 'zod';
import type {Turn} from '../../../domain/assistant/chat';
import type {NoticeContent, NoticeKey} from '../../../domain/notices/notice';
import type {Payment} from '../../../domain/payments/payment';
import type {Reversal} from '../../../domain/payments/reversals';
import type {CardSummary} from '../../../domain/payments/savedCard';
import type {CalendarProblem} from '../../../domain/scheduling/calendar/link';
import type {Interval} from '../../../domain/scheduling/intervals';

export interface Charge {
  ref: string;
  /** Lets the phone pay this one charge, straight at the processor. */
  clientSecret: string;
  /**
   * `open` is waiting for a card, for 3-D Secure or for the bank. With
   * `needsApproval` the bank declined because nobody could answer 3-D Secure.
   */
  state:
    | 'open'
    | 'declined'
    | 'needsApproval'
    | 'authorised'
    | 'captured'
    | 'cancelled';
  /** False in the processor's test mode, where no money moves. */
  livemode: boolean;
}

/** Saved cards are kept under the processor's record of a customer. Deleting and detaching can be repeated. */
interface SavedCardGateway {
  addCustomer(): Promise<string>;
  /** Their cards go with them. */
  deleteCustomer(customerRef: string): Promise<void>;
  /** A secret with which the phone saves one card, with no charge. */
  openSetup(customerRef: string): Promise<string>;
  /** Newest first. Null if the processor has no such customer. */
  listCards(customerRef: string): Promise<CardSummary[] | null>;
  detachCard(cardRef: string): Promise<void>;
  /** Says for whom, if anyone, the card that pays a charge is saved. False if it cannot be. */
  saveCardOf(ref: string, customerRef: string | undefined): Promise<boolean>;
  /** Sends a saved card to the bank, whose answer is in the charge's state. False if it cannot be used. */
  authorise(
    ref: string,
    card: {customerRef: string; cardRef: string; holderAbsent: boolean},
  ): Promise<boolean>;
}

/**
 * The card processor. Capturing, cancelling and refunding do nothing if the
 * charge is no longer in a state that allows them, so read its state again
 * afterwards.
 */
export interface PaymentGateway extends SavedCardGateway {
  /** The card is only authorised until `capture`. */
  open(
    payment: Pick<Payment, 'id' | 'amountMinor' | 'currency'>,
  ): Promise<Charge>;
  read(ref: string): Promise<Charge>;
  /** Tells a test charge even with the live key. It throws if the processor knows no such charge. */
  isLive(ref: string): Promise<boolean>;
  capture(ref: string): Promise<void>;
  cancel(ref: string): Promise<void>;
  /** Refunds `amountMinor`, or all that is left of the charge. Requests with the same key make one refund. */
  refund(
    ref: string,
    request: {paymentId: string; key: string; amountMinor?: number},
  ): Promise<void>;
  /** Every refund and dispute of the charge, whoever started it. */
  readReversals(ref: string): Promise<Reversal[]>;
  /** The payment that a webhook is about, if it is one of ours. It refuses a wrong or old signature. */
  paymentIdOfWebhook(request: {
    rawBody: Buffer;
    headers: IncomingHttpHeaders;
  }): Promise<string | undefined>;
}

export interface CalendarEvent extends Interval {
  id: string;
}

/** The only way in which a calendar's methods fail. It holds nothing of the request, which carries a token. */
export class CalendarFailure extends Error {
  readonly problem: CalendarProblem;
  /** The service's own word for it. */
  readonly type?: string;
  readonly status?: number;
  readonly param?: string;

  constructor(
    problem: CalendarProblem,
    facts: Pick<CalendarFailure, 'type' | 'status' | 'param'> = {},
  ) {
    super(problem);
    this.name = 'CalendarFailure';
    this.problem = problem;
    Object.assign(this, facts);
  }
}

export interface CalendarAccount {
  /** The busy time of the account's main calendar. */
  listBusy(range: Interval): Promise<Interval[]>;
  createCalendar(title: string): Promise<string>;
  deleteCalendar(calendarId: string): Promise<void>;
  /** The events that we wrote and that end after `from`. Null when the account has no such calendar. */
  listEvents(calendarId: string, from: number): Promise<CalendarEvent[] | null>;
  /** These two can be repeated. */
  putEvent(
    calendarId: string,
    event: CalendarEvent,
    title: string,
  ): Promise<void>;
  deleteEvent(calendarId: string, eventId: string): Promise<void>;
}

export interface CalendarGateway {
  redeem(
    serverAuthCode: string,
  ): Promise<{refreshToken: string | null; scopes: string[]}>;
  revoke(refreshToken: string): Promise<void>;
  /** All work on the account must end within `timeoutMs`. */
  open(refreshToken: string, timeoutMs?: number): Promise<CalendarAccount>;
}

/** Plain text only, so that a name in it can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  send(mail: Mail): Promise<void>;
}

export interface ModelRequest<Answer> {
  name: string;
  instructions: string;
  turns: Turn[];
  answer: z.ZodType<Answer>;
  timeoutMs: number;
}

export interface ModelGateway {
  /** Throws unless an answer of the right shape comes in time. */
  ask<Answer>(question: ModelRequest<Answer>): Promise<Answer>;
}

type Push = NoticeContent &
  NoticeKey & {
    createdAt: number;
    /**
     * Set for the person's own action: the notice is listed, and raises no
     * alert.
     */
    read?: boolean;
    neverMail?: boolean;
    /**
     * A later notice for the same occasion replaces this one, and alerts again.
     */
    renews?: boolean;
  };

export interface PushGateway {
  send(push: Push): Promise<void>;
}
