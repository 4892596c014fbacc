import {z} from 'zod';
import {idSchema} from '../core/id';
import {defineCall} from '../core/serverCall';
import {instantSchema} from '../core/time';
import {collectionsWith} from './inventory';

const exportedUnder = (parent?: string) =>
  collectionsWith(decision => decision.export && decision.parent === parent);

export const EXPORT_SECTIONS = exportedUnder();
export const THREAD_SECTIONS = exportedUnder('threads');

export type ExportedDocument = {id: string} & Record<string, unknown>;

/** One page of the caller's documents. What is sealed stays sealed. */
export const readExportPageCall = defineCall<{
  documents: ExportedDocument[];
  next: string | null;
}>()({
  name: 'readExportPage',
  roles: ['patient', 'therapist'],
  whileSuspended: true,
  input: z.strictObject({
    source: z.union([
      z.strictObject({section: z.enum(EXPORT_SECTIONS)}),
      z.strictObject({section: z.enum(THREAD_SECTIONS), threadId: idSchema}),
    ]),
    after: z
      .string()
      // Any id that Firestore allows, since a phone chooses some of them.
      .regex(/^(?!\.\.?$|__.*__$)[^/]{1,1500}$/)
      .nullable(),
  }),
  hourlyLimit: 10_000,
});

/** Sent once the file has left through the share sheet. */
export const recordExportCall = defineCall()({
  name: 'recordExport',
  roles: ['patient', 'therapist'],
  whileSuspended: true,
  input: z.strictObject({
    /** The latest `updatedAt` among the clinical notes in the file. */
    notesUpTo: z.int().min(0),
  }),
  hourlyLimit: 30,
});

const INSTANT_FIELD = /^(at|from|start|end)$|(At|UpTo|Since)$/;

/** Indented, and with dates in place of epoch milliseconds, so that a person can read it too. */
export const exportText = (data: object): string =>
  JSON.stringify(
    data,
    (field, value) =>
      INSTANT_FIELD.test(field) && instantSchema.safeParse(value).success
        ? new Date(value).toISOString()
        : value,
    2,
  );
