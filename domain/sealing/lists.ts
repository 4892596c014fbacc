import {z} from 'zod';
import {otherParty} from '../booking/booking';
import {journalEntrySchema} from '../journal';
import type {Thread} from '../thread';

export const MESSAGE_MAX = 4000;
export const NOTE_MAX = 20_000;

/** What each kind of envelope holds. Content of another shape counts as unreadable. */
export const CONTENT_SCHEMAS = {
  journalEntries: journalEntrySchema,
  clinicalNotes: z.object({text: z.string(), bookingId: z.string().nullable()}),
  messages: z.object({text: z.string()}),
  assistantMessages: z.object({
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    crisisFlag: z.boolean(),
  }),
};

/** A list that only its author reads. */
export type OwnList =
  | {collection: 'journalEntries'}
  | {collection: 'assistantMessages'}
  | {collection: 'clinicalNotes'; patientId: string};

export type SealedList =
  OwnList | {collection: 'messages'; threadId: string; peerId: string};

export type ContentOf<List extends SealedList> = z.infer<
  (typeof CONTENT_SCHEMAS)[List['collection']]
>;

export const JOURNAL = {collection: 'journalEntries'} as const;

export const notesOn = (patientId: string) =>
  ({collection: 'clinicalNotes', patientId}) as const;

export const messagesOf = (thread: Thread, userId: string) =>
  ({
    collection: 'messages',
    threadId: thread.id,
    peerId: otherParty(thread, userId).id,
  }) as const;

export const pathOf = (list: SealedList): string =>
  list.collection === 'messages'
    ? `threads/${list.threadId}/messages`
    : list.collection;

export const nameOf = (list: SealedList): string =>
  list.collection === 'clinicalNotes'
    ? `clinicalNotes/${list.patientId}`
    : pathOf(list);

/** Code points, so that no limit falls between the two halves of an emoji. */
export const lengthOf = (text: string): number => [...text].length;
