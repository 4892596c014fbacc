import {lengthOf, typedText} from '../../core/text';
import type {Author, CaseParty} from './supportCase';

export const CASE_TEXT_MAX = 2000;

/** Past this many messages in one conversation, only staff can add to it. */
export const MOST_MESSAGES = 60;

export const caseTextSchema = typedText()
  .min(1, 'help.textMissing')
  .refine(text => lengthOf(text) <= CASE_TEXT_MAX, 'help.textTooLong');

/** `caseMessages/{id}`, which also holds its text, encrypted. */
export interface CaseMessage {
  id: string;
  caseId: string;
  party: CaseParty;
  /** Whose conversation it is in, whoever wrote it. Null for a visitor's. */
  userId: string | null;
  from: Author;
  staff: {id: string; name: string} | null;
  /** Its place in the conversation, from 1. */
  position: number;
  sentAt: number;
}

/** `text` is null when no server key opens it. */
export type ReadMessage = CaseMessage & {text: string | null};
