import {z} from 'zod';
import {idSchema} from '../../core/id';
import {defineCall} from '../../core/serverCall';
import {typedText} from '../../core/text';
import {remedySchema} from '../../payments/earnings/remedy';
import {CASE_TEXT_MAX, caseTextSchema} from '../cases/caseMessage';
import {CASE_PARTIES, PLAIN_OUTCOMES} from '../cases/supportCase';
import type {CaseFile, CaseRow} from './caseFile';

export const CASE_LISTS = ['open', 'mine', 'closed'] as const;
export type CaseListName = (typeof CASE_LISTS)[number];

export const belongsIn = (
  list: CaseListName,
  {status, takenBy}: CaseRow,
  agentId: string,
): boolean =>
  list === 'mine'
    ? status === 'open' && takenBy?.id === agentId
    : status === list;

const cursorSchema = z.strictObject({at: z.int().min(0), id: idSchema});
export type CaseCursor = z.infer<typeof cursorSchema>;

export interface QueueTotals {
  open: number;
  mine: number;
  oldestAt: number | null;
}

export interface CasePage {
  rows: CaseRow[];
  next: CaseCursor | null;
  /** On the first page only. */
  totals: QueueTotals | null;
}

/** Open cases come oldest first, and closed ones latest first. */
export const listCasesCall = defineCall<CasePage>()({
  name: 'listCases',
  roles: ['support'],
  input: z.strictObject({
    list: z.enum(CASE_LISTS),
    after: cursorSchema.nullable(),
  }),
});

/** Which of these cases can still be written in. It shows nothing of them, so it is not on the record. */
export const findOpenCasesCall = defineCall<string[]>()({
  name: 'findOpenCases',
  roles: ['support'],
  input: z.strictObject({caseIds: z.array(idSchema).min(1).max(200)}),
});

const caseInput = z.strictObject({caseId: idSchema});

/** Asked for and not listened to, so that each reading is on the record. */
export const readCaseCall = defineCall<CaseFile>()({
  name: 'readCase',
  roles: ['support'],
  input: caseInput,
  hourlyLimit: 600,
});

export const takeCaseCall = defineCall()({
  name: 'takeCase',
  roles: ['support'],
  input: caseInput.extend({
    /** Who was seen to have it, so that nobody takes a case over unawares. */
    holderId: idSchema.nullable(),
  }),
});

export const giveCaseBackCall = defineCall()({
  name: 'giveCaseBack',
  roles: ['support'],
  input: caseInput,
});

/** Why staff write. The audit log keeps this, and never the text. */
export const REPLY_PURPOSES = ['answer', 'ask', 'inform'] as const;
export type ReplyPurpose = (typeof REPLY_PURPOSES)[number];

export const replyToCaseCall = defineCall()({
  name: 'replyToCase',
  roles: ['support'],
  input: caseInput.extend({
    /** Chosen by the phone, so that a retry sends no second message. */
    messageId: idSchema,
    party: z.enum(CASE_PARTIES),
    purpose: z.enum(REPLY_PURPOSES),
    text: caseTextSchema,
  }),
  hourlyLimit: 300,
});

export const decideCaseCall = defineCall()({
  name: 'decideCase',
  roles: ['support'],
  input: caseInput.extend({
    /** The result, unless the remedy moves money. */
    outcome: z.enum(PLAIN_OUTCOMES),
    remedy: remedySchema.strict().optional(),
    /** For staff alone. */
    reason: typedText()
      .min(1, 'decision.reasonMissing')
      .max(CASE_TEXT_MAX, 'help.textTooLong'),
    /** A last message to the opener, or none. */
    reply: typedText().max(CASE_TEXT_MAX, 'help.textTooLong'),
    /** How many messages were seen, so that no decision passes over a new one. */
    seenMessages: z.int().min(0),
  }),
  hourlyLimit: 120,
});

/** Opens a case about a session, or else one in which to write to the person. */
export const startCaseCall = defineCall<{caseId: string}>()({
  name: 'startCase',
  roles: ['support'],
  input: z.strictObject({
    /** Chosen by the phone, so that a retry opens no second case. */
    requestId: idSchema,
    personId: idSchema,
    bookingId: idSchema.optional(),
  }),
  hourlyLimit: 60,
});
