import {z} from 'zod';
import {emailSchema} from '../../account/email';
import type {Booking, Side} from '../../booking/booking';
import {bookingInput} from '../../booking/checkout';
import {defineCall} from '../../core/serverCall';
import {typedLine} from '../../core/text';
import {readReceiptNumber} from '../../payments/receiptNumber';
import type {
  CaseRow,
  Participant,
  PersonFacts,
  SessionOverview,
  TransferFacts,
} from './caseFile';

export type Search = {by: 'email' | 'receipt'; value: string};

/** Null for anything but a whole address or a receipt's number: staff cannot browse people. */
export function readSearch(typed: string): Search | null {
  const by = typed.normalize('NFKC').includes('@') ? 'email' : 'receipt';
  const value =
    by === 'email'
      ? emailSchema.safeParse(typed).data
      : readReceiptNumber(typed);
  return value ? {by, value} : null;
}

export const MOST_SESSIONS_FOUND = 20;

export interface FoundPerson {
  person: PersonFacts;
  /** The latest first. */
  sessions: Booking[];
  payouts: TransferFacts | null;
  cases: CaseRow[];
}

export interface FoundSession {
  session: SessionOverview;
  people: Record<Side, Participant>;
  cases: CaseRow[];
}

const LOOK_UPS_AN_HOUR = 120;

export const lookUpCall = defineCall<FoundPerson | FoundSession | null>()({
  name: 'lookUp',
  roles: ['support'],
  input: z.strictObject({
    search: typedLine('lookUp.invalid')
      .min(1, {error: 'lookUp.missing', abort: true})
      .refine(typed => readSearch(typed) !== null, 'lookUp.invalid'),
  }),
  hourlyLimit: LOOK_UPS_AN_HOUR,
});

/** One of the sessions that a look-up listed. */
export const lookUpSessionCall = defineCall<FoundSession>()({
  name: 'lookUpSession',
  roles: ['support'],
  input: bookingInput,
  hourlyLimit: LOOK_UPS_AN_HOUR,
});
