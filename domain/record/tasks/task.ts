import {z} from 'zod';
import {languageSchema, type Language} from '../../core/language';
import {dateSchema} from '../../core/time';
import {sealedFileSchema} from '../../core/files/file';
import {filledFormSchema, formSchema, type Form} from '../../core/forms/form';

const TASK_KINDS = ['instruction', 'file', 'worksheet', 'scale'] as const;

export type TaskKind = (typeof TASK_KINDS)[number];

/** The other two are a title and a text, and ask only how it went. */
export const hasOwnForm = (kind: TaskKind): boolean =>
  kind === 'worksheet' || kind === 'scale';

export const REPEATS = [
  'once',
  'daily',
  'weekly',
  'everyTwoWeeks',
  'everyFourWeeks',
] as const;

export type Repeat = (typeof REPEATS)[number];

/** The one size of each envelope, in packed bytes. An answer holds its form, and a filed copy its answer. */
export const PACKED_BYTES = {task: 4000, answer: 7000, filed: 8500};

export const MOST_TIMES = 7;

/** In calendar dates, so that no zone and no clock change can move a week. */
const scheduleSchema = z.object({
  repeat: z.enum(REPEATS),
  /** How many answers a round asks for. A daily task asks for one a day. */
  times: z.int().min(1).max(MOST_TIMES),
  startsOn: dateSchema,
  /** The last day, which for a task done once is when it is due. */
  endsOn: dateSchema,
});

export type TaskSchedule = z.infer<typeof scheduleSchema>;

const wordingSchema = z.object({language: languageSchema, form: formSchema});

/** What is to be done, whoever does it and whenever. */
const exerciseSchema = z.object({
  kind: z.enum(TASK_KINDS),
  /** The whole form, in each language that it has. An instruction is its form's `text`. */
  wordings: z.tuple([wordingSchema], wordingSchema),
  file: sealedFileSchema.optional(),
});

export type Exercise = z.infer<typeof exerciseSchema>;

const taskSchema = exerciseSchema.extend({
  /** The same in every version of a task. */
  taskId: z.string(),
  /** The therapist's own words to this patient, beside a form. */
  note: z.string().optional(),
  schedule: scheduleSchema,
});

export type Task = z.infer<typeof taskSchema>;

/** An item of `tasks`. None ever changes: a change is a later version, and an end is an item too. */
export const taskItemSchema = z.union([
  taskSchema,
  z.object({kind: z.literal('end'), taskId: z.string()}),
]);

export type TaskItem = z.infer<typeof taskItemSchema>;

const answeredSchema = filledFormSchema.extend({
  taskId: z.string(),
  taskKind: z.enum(TASK_KINDS),
  /** The patient's own date when they sent it, which decides its round however late it arrives. */
  doneOn: dateSchema,
  /** That same moment by their phone, which places a scale's total. */
  doneAt: z.number().optional(),
});

/** An item of `taskAnswers`. */
export const taskAnswerSchema = answeredSchema.extend({
  /** The item of `tasks` that was answered. */
  versionId: z.string(),
});

export type TaskAnswer = z.infer<typeof taskAnswerSchema>;

/** The record's copy of an answer. */
export const filedAnswerSchema = answeredSchema.extend({
  kind: z.literal('answer'),
  /** The server's time of the answer. */
  sentAt: z.number(),
});

export type FiledAnswer = z.infer<typeof filedAnswerSchema>;

/** The form in a reader's language, or else in the one that it was assigned in. */
export const formIn = ({wordings}: Exercise, language: Language): Form =>
  (wordings.find(one => one.language === language) ?? wordings[0]).form;
