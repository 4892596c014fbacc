import type {z} from 'zod';
import {threadIdOf, type Parties} from '../messages/thread';
import {
  authorFieldOf,
  sealedCollection,
  type SEALED_COLLECTIONS,
  type SealedName,
  type SealedNameWith,
} from './collections';

/** What picks one list out of a collection, by the collection's path. */
interface Scopes {
  account: unknown;
  patient: {patientId: string};
  share: Parties & {peerId: string};
  thread: {threadId: string; peerId: string};
}

type ListOf<Name extends SealedName> = {
  [One in Name]: {
    collection: One;
  } & Scopes[(typeof SEALED_COLLECTIONS)[One]['path']];
}[Name];

type ListAt<Path extends keyof Scopes> = ListOf<SealedNameWith<{path: Path}>>;

export type SealedList = ListOf<SealedName>;

/** A list that only its author reads. */
export type OwnList = ListAt<'account' | 'patient'>;

/** A list that two people read. */
type PairList = ListAt<'share' | 'thread'>;

/** What a patient gives one therapist: a single item, with their thread's id. */
export type SharedList = ListAt<'share'>;

export type ContentOf<List extends {collection: SealedName}> = z.infer<
  (typeof SEALED_COLLECTIONS)[List['collection']]['schema']
>;

export const isAt = <Path extends keyof Scopes>(
  path: Path,
  list: SealedList,
): list is SealedList & ListAt<Path> =>
  sealedCollection(list.collection).path === path;

export const isShared = (list: SealedList): list is SharedList =>
  isAt('share', list);

export const isPairList = (list: SealedList): list is PairList =>
  sealedCollection(list.collection).key === 'pair';

/** The list that one of two people has in a collection. A list of the account's own needs neither. */
export function listIn<Name extends SealedName>(
  collection: Name,
  {patientId, therapistId}: Parties,
  userId: string,
): SealedList & {collection: Name} {
  const peerId = userId === patientId ? therapistId : patientId;
  const scopes = {
    account: {},
    patient: {patientId},
    share: {patientId, therapistId, peerId},
    thread: {threadId: threadIdOf({patientId, therapistId}), peerId},
  } satisfies Scopes;
  return {
    collection,
    ...scopes[sealedCollection(collection).path],
  } as SealedList & {collection: Name};
}

export const JOURNAL = {collection: 'journalEntries'} as const;

export const SAFETY_PLAN = {collection: 'safetyPlans'} as const;

export const NOTE_TEMPLATES = {collection: 'noteTemplates'} as const;

export const TASK_LIBRARY = {collection: 'taskLibrary'} as const;

export const notesOn = (patientId: string) =>
  ({collection: 'clinicalNotes', patientId}) as const;

export const messagesOf = (thread: Parties, userId: string) =>
  listIn('messages', thread, userId);

/** The fields, outside the envelope, that say whose an item is. */
export const ownerFields = (
  list: SealedList,
  authorId: string,
): Record<string, string> => ({
  ...(isShared(list) && {therapistId: list.therapistId}),
  [authorFieldOf(list.collection)]: authorId,
  ...('patientId' in list && {patientId: list.patientId}),
});

export const pathOf = (list: SealedList): string =>
  isAt('thread', list)
    ? `threads/${list.threadId}/${list.collection}`
    : list.collection;

/** Tells a list from all the account's others. */
export function nameOf(list: SealedList): string {
  if (isShared(list)) {
    return `${list.collection}/${list.peerId}`;
  }
  return isAt('patient', list)
    ? `${list.collection}/${list.patientId}`
    : pathOf(list);
}
