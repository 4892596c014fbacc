import {z} from 'zod';
import {sealedFileSchema} from '../core/files/file';
import {filledFormSchema} from '../core/forms/form';
import {filedSchemas} from './intake/filed';
import {filedAnswerSchema} from './tasks/task';

/** The most characters in all of a note's answers together. */
export const NOTE_MAX = 20_000;

export const DIAGNOSIS_STATES = [
  'provisional',
  'confirmed',
  'resolved',
  'ruledOut',
  'mistaken',
] as const;

export const GOAL_STATES = [
  'active',
  'achieved',
  'paused',
  'dropped',
  'mistaken',
] as const;

const signatureSchema = z.object({
  name: z.string(),
  licenseNumber: z.string(),
  licenseCountry: z.string(),
});

export type Signature = z.infer<typeof signatureSchema>;

/** A question and its answer, in words. */
const lineSchema = z.object({
  id: z.string(),
  label: z.string(),
  text: z.string(),
});

export type Line = z.infer<typeof lineSchema>;

const noteSchema = filledFormSchema.extend({
  kind: z.literal('note'),
  bookingId: z.string().nullable(),
  /** When that session ends, so that a note written late does not pass for the latest. */
  sessionEnd: z.number().optional(),
  /** Oldest first, each with what the answers that it changed said until then. */
  edits: z.array(z.object({at: z.number(), before: z.array(lineSchema)})),
  /** Set from the first time that it saved by itself until its author saves it. */
  autosavedSince: z.number().optional(),
  signature: signatureSchema.optional(),
});

const signed = z.object({signature: signatureSchema});

/** Each change to a diagnosis or a goal is an entry of its own, with the same `subjectId`. */
const subject = signed.extend({subjectId: z.string(), text: z.string()});

const firstVersionSchema = z.strictObject({
  text: z.string(),
  bookingId: z.string().nullable(),
});

/** Version 1's note is unsigned free text, in a form that has no words of its own. */
function fromFirstVersion(content: unknown) {
  const old =
    'kind' in Object(content) ? null : firstVersionSchema.safeParse(content);
  return old?.data
    ? {
        kind: 'note',
        form: {id: 'free', title: '', questions: [{id: 'text', text: ''}]},
        answers: {text: old.data.text},
        bookingId: old.data.bookingId,
        edits: [],
      }
    : content;
}

export const entrySchema = z.preprocess(
  fromFirstVersion,
  z.discriminatedUnion('kind', [
    noteSchema,
    signed.extend({
      kind: z.literal('addendum'),
      entryId: z.string(),
      /** Of that entry, which gets another id if it was still queued when another phone changed it. */
      revision: z.string().nullish(),
      text: z.string(),
      /** It stays out of a patient's copy. */
      private: z.boolean().optional(),
    }),
    subject.extend({
      kind: z.literal('diagnosis'),
      code: z.string(),
      state: z.enum(DIAGNOSIS_STATES),
    }),
    subject.extend({kind: z.literal('goal'), state: z.enum(GOAL_STATES)}),
    /** The therapist's own copy of a message's file. */
    z.object({
      kind: z.literal('file'),
      file: sealedFileSchema,
      sentBy: z.enum(['patient', 'therapist']),
      sentAt: z.number(),
    }),
    ...filedSchemas,
    filedAnswerSchema,
  ]),
);

type AnyContent = z.infer<typeof entrySchema>;

export type EntryKind = AnyContent['kind'];

export type EntryContent<Kind extends EntryKind = EntryKind> = AnyContent & {
  kind: Kind;
};

export type Note = EntryContent<'note'>;

/** An opened item of a record. Every list of them runs from newest to oldest. */
export interface Entry<Kind extends EntryKind = EntryKind> {
  id: string;
  /** When it was first written. */
  at: number;
  revisions: string[];
  state: 'queued' | 'refused' | 'undeleted' | 'sent';
  copyOf?: string;
  /** The server's time of its signature or filing. Absent until the server has told it. */
  lockedAt?: number;
  content: EntryContent<Kind>;
}

export const ofKind = <Kind extends EntryKind>(
  entries: Entry[],
  ...kinds: Kind[]
) =>
  entries.filter((entry): entry is Entry<Kind> =>
    kinds.some(kind => kind === entry.content.kind),
  );

export const signatureOf = (content: EntryContent): Signature | undefined =>
  'signature' in content ? content.signature : undefined;

/** Only an unsigned note can be changed or deleted. */
export const isFinal = (content: EntryContent): boolean =>
  content.kind !== 'note' || content.signature !== undefined;

/** It was signed on this phone, and the server has yet to take it. */
export const awaitsServer = ({content, state}: Entry): boolean =>
  !!signatureOf(content) && ['queued', 'refused'].includes(state);
