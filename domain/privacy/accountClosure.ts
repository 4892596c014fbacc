import {z} from 'zod';
import {idSchema} from '../core/id';
import type {Currency} from '../core/money';
import {defineCall} from '../core/serverCall';
import {DAY} from '../core/time';

export const RESTORE_DAYS = 30;

/** From this instant a closed account cannot be restored, and may be purged. */
export const purgeTimeOf = (deletedAt: number): number =>
  deletedAt + RESTORE_DAYS * DAY;

interface SessionToCancel {
  id: string;
  startAt: number;
  withName: string;
  priceMinor: number;
  currency: Currency;
  refunded: boolean;
}

/** What closing the account now would do, and what stands in its way. */
export interface AccountClosureTerms {
  sessions: SessionToCancel[];
  owed: {currency: Currency; amountMinor: number}[];
  /** Money is owed and there is no working account to send it to. */
  needsPayoutAccount: boolean;
  /** A clinical note is newer than the last export. */
  needsExport: boolean;
  purgeAt: number;
}

export const forfeitedIn = ({sessions}: AccountClosureTerms): string[] =>
  sessions.filter(({refunded}) => !refunded).map(({id}) => id);

export const quoteAccountClosureCall = defineCall<AccountClosureTerms>()({
  // The path that released apps call.
  name: 'quoteClosing',
  roles: ['patient', 'therapist'],
  whileSuspended: true,
  input: z.strictObject({}),
});

export const closeAccountCall = defineCall()({
  name: 'closeAccount',
  roles: ['patient', 'therapist'],
  whileSuspended: true,
  input: z.strictObject({
    /** The sessions that the person agreed to lose unrefunded. If there is another, nothing is closed. */
    forfeited: z.array(idSchema).max(100),
  }),
  hourlyLimit: 20,
});

export const restoreAccountCall = defineCall()({
  name: 'restoreAccount',
  roles: ['patient', 'therapist'],
  whileSuspended: true,
  input: z.strictObject({}),
  hourlyLimit: 20,
  whileClosed: true,
});
