import {z} from 'zod';
import {sealedFileSchema} from '../files/file';
import {questionSchema} from '../forms/form';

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
