import {z} from 'zod';
import {packsInto} from '../../core/packing';
import {isBlank, lengthOf, tidyLine} from '../../core/text';
import {sealedFileSchema} from '../../core/files/file';
import {questionSchema} from '../../core/forms/form';
import {readQuestions} from '../../core/forms/ownQuestions';
import {PACKED_BYTES} from './task';

export const LIBRARY_KINDS = ['instruction', 'file', 'worksheet'] as const;

/** In characters. */
export const TASK_LIMITS = {title: 80, text: 2000};

/** An item of `taskLibrary`: something of the therapist's own that they can assign to anyone. */
export const libraryItemSchema = z.object({
  kind: z.enum(LIBRARY_KINDS),
  title: z.string(),
  text: z.string(),
  /** Only a worksheet has any. */
  questions: z.array(questionSchema),
  file: sealedFileSchema.optional(),
});

export type LibraryItem = z.infer<typeof libraryItemSchema>;

/** In packed bytes, left in a task for its dates and a short note. */
const ROOM_TO_ASSIGN = 400;

export type ItemProblem =
  'file' | 'title' | 'text' | 'noQuestions' | 'questions' | 'size';

function problemWith(item: LibraryItem): ItemProblem | undefined {
  const {kind, title, text, questions, file} = item;
  if (kind === 'file' && !file) {
    return 'file';
  }
  if (isBlank(title) || lengthOf(title) > TASK_LIMITS.title) {
    return 'title';
  }
  if (lengthOf(text) > TASK_LIMITS.text) {
    return 'text';
  }
  if (kind === 'worksheet' && questions.length === 0) {
    return 'noQuestions';
  }
  if (!readQuestions(questions).isValid) {
    return 'questions';
  }
  return packsInto(item, PACKED_BYTES.task - ROOM_TO_ASSIGN)
    ? undefined
    : 'size';
}

/** Turns what a therapist typed into what is kept, without whatever belongs to another kind. */
export function readLibraryItem({
  kind,
  title,
  text,
  questions,
  file,
}: LibraryItem) {
  const item: LibraryItem = {
    kind,
    title: tidyLine(title),
    text: text.trim(),
    questions: kind === 'worksheet' ? readQuestions(questions).questions : [],
    ...(kind === 'file' && file && {file}),
  };
  return {item, problem: problemWith(item)};
}
