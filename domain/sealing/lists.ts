import {z} from 'zod';
import {otherParty} from '../booking/booking';
import {journalEntrySchema} from '../journal/entry';
import {safetyPlanSchema} from '../safety/plan';
import {emergencyDetailsSchema, moodSummarySchema} from '../safety/sharing';
import type {Thread} from '../messages/thread';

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
    /** Names the consent that it was written under. */
    grantedAt: z.number().optional(),
    /** In the server's answer, the id of the message that was sent for it. */
    replyTo: z.string().optional(),
  }),
  safetyPlans: safetyPlanSchema,
  emergencyDetails: emergencyDetailsSchema,
  moodSummaries: moodSummarySchema,
};

/** A list that only its author reads. */
export type OwnList =
  | {collection: 'journalEntries'}
  | {collection: 'assistantMessages'}
  | {collection: 'safetyPlans'}
  | {collection: 'clinicalNotes'; patientId: string};

type Parties = Pick<Thread, 'patientId' | 'therapistId'>;

/** What a patient gives one therapist: a single item, with their thread's id. */
export interface SharedList extends Parties {
  collection: 'emergencyDetails' | 'moodSummaries';
  peerId: string;
}

export type SealedList =
  | OwnList
  | SharedList
  | {collection: 'messages'; threadId: string; peerId: string};

export type ContentOf<List extends SealedList> = z.infer<
  (typeof CONTENT_SCHEMAS)[List['collection']]
>;

export const JOURNAL = {collection: 'journalEntries'} as const;

export const SAFETY_PLAN = {collection: 'safetyPlans'} as const;

export const notesOn = (patientId: string) =>
  ({collection: 'clinicalNotes', patientId}) as const;

export const messagesOf = (thread: Thread, userId: string) =>
  ({
    collection: 'messages',
    threadId: thread.id,
    peerId: otherParty(thread, userId).id,
  }) as const;

export const sharedBetween = <Name extends SharedList['collection']>(
  collection: Name,
  {patientId, therapistId}: Parties,
  userId: string,
) => ({
  collection,
  patientId,
  therapistId,
  peerId: userId === patientId ? therapistId : patientId,
});

export const isShared = (list: SealedList): list is SharedList =>
  'therapistId' in list;

/** The fields, outside the envelope, that say whose an item is. */
export function ownerFields(list: OwnList | SharedList, userId: string) {
  if (isShared(list)) {
    return {therapistId: list.therapistId, patientId: list.patientId};
  }
  return list.collection === 'clinicalNotes'
    ? {therapistId: userId, patientId: list.patientId}
    : {patientId: userId};
}

export const pathOf = (list: SealedList): string =>
  list.collection === 'messages'
    ? `threads/${list.threadId}/messages`
    : list.collection;

export function nameOf(list: SealedList): string {
  if (isShared(list)) {
    return `${list.collection}/${list.peerId}`;
  }
  return list.collection === 'clinicalNotes'
    ? `clinicalNotes/${list.patientId}`
    : pathOf(list);
}

/** Code points, so that no limit falls between the two halves of an emoji. */
export const lengthOf = (text: string): number => [...text].length;
