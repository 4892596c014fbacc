import type {Firestore} from 'firebase/firestore';
import {isBlank} from '../../../domain/core/text';
import {SECOND} from '../../../domain/core/time';
import {findOpenCasesCall} from '../../../domain/support/desk/calls';
import {answerWithin} from '../core/answerWithin';
import {callServer, signedInId} from '../core/backend';
import type {Services} from '../core/services';
import {openPhoneStorage} from './phoneStorage';

/** An agent's replies and decisions, each under `{caseId}/{form}`. */
export const DESK_DRAFTS = 'deskDrafts';
/** A verifier's reasons, each under its therapist's id. */
export const REVIEW_DRAFTS = 'reviewDrafts';

export type StaffFolder = typeof DESK_DRAFTS | typeof REVIEW_DRAFTS;

/** The fields of a form that hold words. Its other fields are kept with them. */
export type StaffDraft = Partial<Record<'text' | 'reason' | 'reply', string>>;

/** Signing out waits no longer to learn which cases have closed. */
const ANSWER_WAIT = 5 * SECOND;

const hasWords = ({text, reason, reply}: StaffDraft) =>
  [text, reason, reply].some(words => words && !isBlank(words));

function openStaffDrafts(
  services: Services,
  staffId: string,
  folder: StaffFolder,
) {
  const {backend} = services;
  const {db} = backend;
  const isOpen = () => backend.db === db && signedInId(backend) === staffId;
  const {openDrafts} = openPhoneStorage(services, staffId, isOpen);
  return {staffId, folder, ...openDrafts(folder, hasWords)};
}

// Staff have no vault. Signing out replaces the database, and so ends these too.
const opened = new WeakMap<Firestore, ReturnType<typeof openStaffDrafts>>();

/** What a member of staff has typed and not sent. */
export function staffDraftsOf(
  services: Services,
  staffId: string,
  folder: StaffFolder,
) {
  const {db} = services.backend;
  const known = opened.get(db);
  const own =
    known?.staffId === staffId && known.folder === folder
      ? known
      : openStaffDrafts(services, staffId, folder);
  opened.set(db, own);
  return own;
}

/** Of the desk's stored drafts, those whose case nobody has closed. All of them, if the server cannot say. */
export async function sendableDeskDrafts(
  {backend}: Services,
  paths: string[],
): Promise<string[]> {
  if (paths.length === 0) {
    return paths;
  }
  const caseIdIn = (path: string) => path.split('/')[1] ?? '';
  const caseIds = [...new Set(paths.map(caseIdIn))];
  const open = await answerWithin(
    ANSWER_WAIT,
    callServer(backend, findOpenCasesCall, {caseIds}),
    caseIds,
  );
  return paths.filter(path => open.includes(caseIdIn(path)));
}
