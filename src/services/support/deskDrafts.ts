import type {Firestore} from 'firebase/firestore';
import {isBlank} from '../../../domain/core/text';
import {signedInId} from '../core/backend';
import type {Services} from '../core/services';
import {openPhoneStorage} from './phoneStorage';

export const DESK_DRAFTS = 'deskDrafts';

/** The fields of a form that hold words. Its other fields are kept with them. */
export type DeskDraft = Partial<Record<'text' | 'reason' | 'reply', string>>;

const hasWords = ({text, reason, reply}: DeskDraft) =>
  [text, reason, reply].some(words => words && !isBlank(words));

function openDeskDrafts(services: Services, agentId: string) {
  const {backend} = services;
  const {db} = backend;
  const isOpen = () => backend.db === db && signedInId(backend) === agentId;
  const {openDrafts} = openPhoneStorage(services, agentId, isOpen);
  return {agentId, ...openDrafts(DESK_DRAFTS, hasWords)};
}

// Staff have no vault. Signing out replaces the database, and so ends these too.
const opened = new WeakMap<Firestore, ReturnType<typeof openDeskDrafts>>();

/** An agent's unsent replies and decisions. */
export function deskDraftsOf(services: Services, agentId: string) {
  const {db} = services.backend;
  const known = opened.get(db);
  const desk =
    known?.agentId === agentId ? known : openDeskDrafts(services, agentId);
  opened.set(db, desk);
  return desk;
}
