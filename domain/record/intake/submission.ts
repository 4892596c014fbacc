import {z} from 'zod';
import {languageSchema, type Language} from '../../core/language';
import {DAY} from '../../core/time';
import {filledFormSchema, type FilledForm} from '../../core/forms/form';
import {isOpen, type Thread} from '../../messages/thread';
import {EDITION, type IntakeOffer} from './offer';

/** Room for every answer at its longest, and less than a record's entry has, so that the copy fits too. */
export const SUBMISSION_MAX = 55_000;

/** How long a patient is still asked after a session, and an unread arrival is news. */
const RECENT = 30 * DAY;

export const isRecent = (at: number, now: number): boolean => now - at < RECENT;

const answeredSchema = filledFormSchema.extend({
  /** What the form was built from. */
  source: z.object({
    edition: z.literal(EDITION),
    version: z.int().min(0),
    language: languageSchema,
  }),
});

/** What one of a thread's two people sends for the record. */
export const submissionSchema = z.discriminatedUnion('kind', [
  answeredSchema.extend({kind: z.literal('intake')}),
  answeredSchema.extend({kind: z.literal('consent')}),
  z.object({kind: z.literal('withdrawal')}),
  /** The therapist's word that they filled the intake in together. */
  z.object({kind: z.literal('intakeTaken')}),
]);

export type Submission = z.infer<typeof submissionSchema>;

export type Answered = Extract<Submission, FilledForm>;

export const submissionOf = (
  kind: Answered['kind'],
  filled: FilledForm,
  {version}: IntakeOffer,
  language: Language,
): Answered => ({
  kind,
  ...filled,
  source: {edition: EDITION, version, language},
});

/** Whether the patient's Home asks for what is missing: care is about to begin, or is under way. */
export const asksForIntake = (thread: Thread, now: number): boolean =>
  isOpen(thread) &&
  !thread.archived &&
  (thread.nextSessionAt !== null ||
    (thread.lastSessionAt === null
      ? thread.invited === true
      : isRecent(thread.lastSessionAt, now)));

/** A filed entry that the therapist's Home points to. */
export interface Arrival {
  /** `risk` is an intake that may speak of one, and `answerRisk` an answer to a task that does. */
  kind: 'intake' | 'risk' | 'answerRisk' | 'withdrawal';
  entryId: string;
  sentAt: number;
  read?: boolean;
}

/** An ordinary intake also stops being news once the two have met since. */
export const isNews = (
  {kind, sentAt, read}: Arrival,
  {lastSessionAt}: Thread,
  now: number,
): boolean =>
  !read &&
  isRecent(sentAt, now) &&
  (kind !== 'intake' || sentAt > (lastSessionAt ?? 0));
