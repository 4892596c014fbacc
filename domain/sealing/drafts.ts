import {isBlank} from '../core/text';
import {filesWithin} from '../core/files/file';

/** What an editor keeps while someone types. */
export interface EditorDraft<Fields = object> {
  fields: Fields;
  /** Absent for a new item. */
  itemId?: string;
  /** The revision and place of the item when the editing began. */
  base: string | null;
  at?: number;
  /** Other items whose content is in the fields, and which a save therefore deletes. */
  absorbed: {itemId: string; base: string | null}[];
  /** Absent in version 1. */
  editedAt?: number;
}

/** Fields that an editor starts with, or that one tap sets. Alone they are no writing. */
const CONTEXT = ['date', 'mood', 'bookingId', 'template', 'country', 'kind'];

function isEmpty(value: unknown): boolean {
  if (typeof value === 'string') {
    return isBlank(value);
  }
  return typeof value === 'object'
    ? Object.values(value ?? {}).every(isEmpty)
    : typeof value !== 'number';
}

/** Whether a draft of any kind holds nothing worth keeping. */
export function isEmptyDraft(draft: unknown): boolean {
  // A stepped form keeps its step beside its `answers`.
  const {fields, answers = draft}: Partial<EditorDraft> & {answers?: unknown} =
    Object(draft);
  const isUnwritten = fields
    ? Object.entries(fields).every(
        ([name, value]) => CONTEXT.includes(name) || isEmpty(value),
      )
    : isEmpty(answers);
  return isUnwritten && filesWithin(draft).length === 0;
}
