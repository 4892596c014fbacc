import {z} from 'zod';
import {TURN_MAX} from '../../assistant/chat';
import {idSchema} from '../../core/id';
import {defineCall, type Call} from '../../core/serverCall';
import {typedText} from '../../core/text';
import {caseTextSchema} from './caseMessage';
import type {OwnCase, OwnCasePage} from './ownCase';
import {
  PATIENT_REASONS,
  PROBLEM_REASONS,
  QUESTION_REASONS,
  REPLY_REASONS,
} from './supportCase';

export const MOST_OPEN_QUESTIONS = 3;
/** In all, since many networks together could otherwise bury the cases about money. */
export const MOST_OPEN_FROM_VISITORS = 100;
export const MOST_CASES_LISTED = 500;

/** Whoever is suspended or has closed their account may need the team most. */
const ANY_ACCOUNT = {
  roles: ['patient', 'therapist'],
  whileSuspended: true,
  whileClosed: true,
} as const;

const message = {
  /** Chosen by the phone with the draft, so that a retry stores nothing twice. */
  messageId: idSchema,
  text: caseTextSchema,
};

export const reportProblemCall = defineCall<{caseId: string}>()({
  name: 'reportProblem',
  roles: ['patient', 'therapist'],
  whileSuspended: true,
  input: z.strictObject({
    ...message,
    bookingId: idSchema,
    reason: z.enum(PROBLEM_REASONS),
  }),
  hourlyLimit: 20,
});

export const askTeamCall = defineCall<{caseId: string}>()({
  name: 'askTeam',
  ...ANY_ACCOUNT,
  input: z.strictObject({
    ...message,
    reason: z.enum(QUESTION_REASONS),
    followsId: idSchema.optional(),
  }),
  hourlyLimit: 20,
});

export const answerCaseCall = defineCall<OwnCasePage>()({
  name: 'answerCase',
  ...ANY_ACCOUNT,
  input: z.strictObject({...message, caseId: idSchema}),
  hourlyLimit: 60,
});

/** Newest first. */
export const listOwnCasesCall = defineCall<OwnCase[]>()({
  name: 'listOwnCases',
  ...ANY_ACCOUNT,
  input: z.strictObject({count: z.int().min(1).max(MOST_CASES_LISTED)}),
});

/** Reading a case marks it as seen. */
export const readOwnCaseCall = defineCall<OwnCasePage>()({
  name: 'readOwnCase',
  ...ANY_ACCOUNT,
  input: z.strictObject({caseId: idSchema}),
});

/**
 * The same call for someone who is signed out. A random secret, which only
 * their phone keeps, stands for them. It takes no address, so it can neither
 * mail a stranger nor pass for an account. Their cases do not follow them into
 * an account, and are lost with the app's data.
 */
const forVisitors = <Shape extends z.ZodRawShape, Output>(
  {name, input}: Call<z.ZodObject<Shape, z.core.$strict>, Output>,
  hourlyLimit: number,
) =>
  defineCall<Output>()({
    name: `${name}AsVisitor`,
    roles: 'visitor',
    input: input.extend({secret: z.string().regex(/^[0-9a-f]{64}$/)}),
    hourlyLimit,
  });

export const askTeamAsVisitorCall = forVisitors(askTeamCall, 10);
export const answerCaseAsVisitorCall = forVisitors(answerCaseCall, 40);
export const listOwnCasesAsVisitorCall = forVisitors(listOwnCasesCall, 600);
export const readOwnCaseAsVisitorCall = forVisitors(readOwnCaseCall, 600);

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
