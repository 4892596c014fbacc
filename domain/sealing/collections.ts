import {z} from 'zod';
import type {Side} from '../booking/booking';
import {sealedFileSchema} from '../core/files/file';
import {SUBMISSION_MAX, submissionSchema} from '../record/intake/submission';
import {ENTRY_MAX, journalEntrySchema} from '../journal/entry';
import {entrySchema, isFinal} from '../record/entry';
import {ownTemplateSchema} from '../record/templates';
import {safetyPlanSchema} from '../safety/plan';
import {emergencyDetailsSchema, moodSummarySchema} from '../safety/sharing';
import {libraryItemSchema} from '../record/tasks/library';
import {
  PACKED_BYTES,
  taskAnswerSchema,
  taskItemSchema,
} from '../record/tasks/task';

export const MESSAGE_MAX = 4000;

/** Where the items are, who writes them, and so which key seals them. */
type Home =
  /** `{collection}/{id}`: one list for the author, or one for each of their patients. */
  | {path: 'account'; author: Side; key: 'owner'}
  | {path: 'patient'; author: 'therapist'; key: 'owner'}
  /** `{collection}/{threadId}`: a single item, which lasts while the thread is open. */
  | {path: 'share'; author: 'patient'; key: 'pair'}
  /** `threads/{threadId}/{collection}/{id}`: each item is its sender's. */
  | {path: 'thread'; author: Side | 'either'; key: 'pair'};

type SealedCollection = Home & {
  /** What an envelope holds. Content of another shape counts as unreadable. */
  schema: z.ZodType;
  /** The most characters of content that the collection's rule accepts. */
  characters: number;
  conflict:
    /** An edit of a revision that another phone has replaced becomes a second item. */
    | 'keepBoth'
    | 'latestWins'
    /** An item is never edited, and can be deleted. */
    | 'deleteOnly'
    /** An item never changes, and is placed at the server's time. */
    | 'immutable';
  /** Whether the server locks an item with this content. The rules then refuse any change or deletion. */
  locks?(content: never): boolean;
  /** The bytes that this content is packed to, where its length alone would tell what it is. */
  packedTo?(content: never): number | undefined;
  /** One of its owner's items can be edited or deleted while it carries a `file`, and then lets go of that. */
  dropsFiles?: true;
  /** Older items are fetched as they are scrolled to, rather than in the background. */
  historyOnDemand?: true;
};

/** Every sealed collection. The queue, the sync, the export, the purge and the rules' tests all run from this table. */
export const SEALED_COLLECTIONS = {
  journalEntries: {
    schema: journalEntrySchema,
    characters: ENTRY_MAX,
    path: 'account',
    author: 'patient',
    key: 'owner',
    conflict: 'keepBoth',
  },
  assistantMessages: {
    schema: z.object({
      role: z.enum(['user', 'assistant']),
      text: z.string(),
      crisisFlag: z.boolean(),
      /** Names the consent that it was written under. */
      grantedAt: z.number().optional(),
      /** In the server's answer, the id of the message that was sent for it. */
      replyTo: z.string().optional(),
    }),
    characters: 5000,
    path: 'account',
    author: 'patient',
    key: 'owner',
    conflict: 'deleteOnly',
    historyOnDemand: true,
  },
  safetyPlans: {
    schema: safetyPlanSchema,
    characters: 5000,
    path: 'account',
    author: 'patient',
    key: 'owner',
    conflict: 'keepBoth',
  },
  clinicalNotes: {
    schema: entrySchema,
    characters: 60_000,
    path: 'patient',
    author: 'therapist',
    key: 'owner',
    conflict: 'keepBoth',
    locks: isFinal,
    packedTo: ({kind}: {kind: string}) =>
      kind === 'answer' ? PACKED_BYTES.filed : undefined,
  },
  noteTemplates: {
    schema: ownTemplateSchema,
    characters: 20_000,
    path: 'account',
    author: 'therapist',
    key: 'owner',
    conflict: 'keepBoth',
  },
  emergencyDetails: {
    schema: emergencyDetailsSchema,
    characters: 500,
    path: 'share',
    author: 'patient',
    key: 'pair',
    conflict: 'latestWins',
  },
  moodSummaries: {
    schema: moodSummarySchema,
    characters: 500,
    path: 'share',
    author: 'patient',
    key: 'pair',
    conflict: 'latestWins',
  },
  messages: {
    schema: z.object({text: z.string(), file: sealedFileSchema.optional()}),
    characters: MESSAGE_MAX,
    path: 'thread',
    author: 'either',
    key: 'pair',
    conflict: 'immutable',
    historyOnDemand: true,
  },
  submissions: {
    schema: submissionSchema,
    characters: SUBMISSION_MAX,
    path: 'thread',
    author: 'either',
    key: 'pair',
    conflict: 'immutable',
  },
  tasks: {
    schema: taskItemSchema,
    characters: PACKED_BYTES.task,
    path: 'thread',
    author: 'therapist',
    key: 'pair',
    conflict: 'immutable',
    packedTo: () => PACKED_BYTES.task,
  },
  taskAnswers: {
    schema: taskAnswerSchema,
    characters: PACKED_BYTES.answer,
    path: 'thread',
    author: 'patient',
    key: 'pair',
    conflict: 'immutable',
    packedTo: () => PACKED_BYTES.answer,
  },
  taskLibrary: {
    schema: libraryItemSchema,
    dropsFiles: true,
    characters: PACKED_BYTES.task,
    path: 'account',
    author: 'therapist',
    key: 'owner',
    conflict: 'keepBoth',
    packedTo: () => PACKED_BYTES.task,
  },
} as const satisfies Record<string, SealedCollection>;

type Table = typeof SEALED_COLLECTIONS;

export type SealedName = keyof Table;

/** The names of the collections whose rows have these fields. */
export type SealedNameWith<Fields> = {
  [Name in SealedName]: Table[Name] extends Fields ? Name : never;
}[SealedName];

export const sealedCollection = (name: SealedName): SealedCollection =>
  SEALED_COLLECTIONS[name];

export const isSealed = (name: string): name is SealedName =>
  name in SEALED_COLLECTIONS;

export const sealedNames = (
  test: (collection: SealedCollection) => unknown = () => true,
): SealedName[] =>
  Object.keys(SEALED_COLLECTIONS)
    .filter(isSealed)
    .filter(name => test(sealedCollection(name)));

export const SHARES = sealedNames(
  ({path}) => path === 'share',
) as SealedNameWith<{path: 'share'}>[];

export function locksItem(name: SealedName, content: unknown): boolean {
  const {locks, schema} = sealedCollection(name);
  const read = locks && schema.safeParse(content).data;
  return Boolean(read && locks?.(read as never));
}

export const blockOf = (name: SealedName, content: unknown) =>
  sealedCollection(name).packedTo?.(content as never);

/** The field with the id of a document's author. */
export function authorFieldOf(name: SealedName) {
  const collection = sealedCollection(name);
  return collection.path === 'thread'
    ? 'senderId'
    : (`${collection.author}Id` as const);
}

/** The field with the server's time of a document's last write. */
export const timeFieldOf = (name: SealedName) =>
  sealedCollection(name).conflict === 'immutable' ? 'sentAt' : 'changedAt';
