import {FieldValue} from 'firebase-admin/firestore';
import type {WriteBatch} from 'firebase-admin/firestore';
import {Refusal} from '../../../../domain/refusal';
import {
  MOST_MESSAGES,
  type CaseMessage,
  type ReadMessage,
} from '../../../../domain/support/cases/caseMessage';
import {
  canWriteTo,
  personOf,
  type CaseParty,
  type ConversationSummary,
} from '../../../../domain/support/cases/supportCase';
import {caseMessages} from '../../collections';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {
  decryptText,
  encryptText,
  idFrom,
  requireCase,
  type CaseSnapshot,
} from './storedCase';

export interface NewMessage extends Pick<CaseMessage, 'party' | 'staff'> {
  /** Chosen by the phone. The same id and text are stored once. */
  messageId: string;
  text: string;
}

const referenceTo = ({db}: Context, caseId: string, message: NewMessage) =>
  caseMessages(db).doc(
    idFrom(caseId, message.party, message.messageId, message.text),
  );

export const hasMessage = async (
  context: Context,
  caseId: string,
  message: NewMessage,
): Promise<boolean> =>
  (await referenceTo(context, caseId, message).get()).exists;

/** Adds the message to a batch, and returns what must change in its case with it. */
export function writeMessage(
  context: Context,
  batch: WriteBatch,
  {found}: CaseSnapshot,
  message: NewMessage,
) {
  const {party, staff, text} = message;
  const userId = personOf(found, party);
  if (!canWriteTo(found, party)) {
    throw new Refusal('notFound');
  }
  const sentAt = context.now();
  const before = found.conversations?.[party];
  const conversation: ConversationSummary = {
    count: (before?.count ?? 0) + 1,
    startedAt: before?.startedAt ?? sentAt,
    lastAt: sentAt,
    lastFrom: staff ? 'staff' : 'person',
  };
  if (!staff && conversation.count > MOST_MESSAGES) {
    throw new Refusal('caseFull');
  }
  const reference = referenceTo(context, found.id, message);
  batch.create(reference, {
    id: reference.id,
    caseId: found.id,
    party,
    userId,
    from: conversation.lastFrom,
    staff: staff && {id: staff.id, name: staff.name},
    position: conversation.count,
    sentAt,
    encryptedText: encryptText(context, reference, text),
  });
  return {
    [`conversations.${party}`]: conversation,
    ...(staff && {[`unreadAt.${party}`]: sentAt}),
    ...(userId && {shownTo: FieldValue.arrayUnion(userId)}),
  };
}

/**
 * Adds a message to one of an open case's conversations. The first from staff
 * to the `other` party is what tells them of the case. `alsoWrite` runs only
 * for a message that is new, and its writes commit with it.
 */
export const addMessage = (
  context: Context,
  caseId: string,
  message: NewMessage,
  alsoWrite?: (batch: WriteBatch, snapshot: CaseSnapshot) => unknown,
): Promise<void> =>
  retryOnConflict(async () => {
    const snapshot = await requireCase(context, caseId);
    if (await hasMessage(context, caseId, message)) {
      return;
    }
    if (snapshot.found.status === 'closed') {
      throw new Refusal('caseClosed');
    }
    const batch = context.db.batch();
    const changes = writeMessage(context, batch, snapshot, message);
    batch.update(snapshot.ref, changes, snapshot.unchanged);
    await alsoWrite?.(batch, snapshot);
    await batch.commit();
  });

/** Oldest first. */
export async function readConversation(
  context: Context,
  caseId: string,
  party: CaseParty,
): Promise<ReadMessage[]> {
  const {docs} = await caseMessages(context.db)
    .where('caseId', '==', caseId)
    .where('party', '==', party)
    .get();
  return docs
    .map(stored => {
      const {encryptedText, ...message} = stored.data();
      return {
        ...message,
        text: decryptText(context, stored.ref, encryptedText),
      };
    })
    .sort((one, other) => one.position - other.position);
}
