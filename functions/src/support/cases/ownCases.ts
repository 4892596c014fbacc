import type {z} from 'zod';
import {otherParty} from '../../../../domain/booking/booking';
import {
  answerCaseAsVisitorCall,
  answerCaseCall,
  listOwnCasesAsVisitorCall,
  listOwnCasesCall,
  readOwnCaseAsVisitorCall,
  readOwnCaseCall,
} from '../../../../domain/support/cases/calls';
import {
  ownCaseOf,
  partyOf,
  type OwnCase,
  type OwnCasePage,
  type OwnMessage,
} from '../../../../domain/support/cases/ownCase';
import {
  bookingIdOf,
  type CaseParty,
  type SupportCase,
} from '../../../../domain/support/cases/supportCase';
import {bookings, supportCases} from '../../collections';
import {ignoreConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {readDocument} from '../../core/readDocument';
import {addMessage, readConversation} from './messages';
import {
  accountReader,
  requireOwnCase,
  visitorReader,
  type Reader,
} from './reader';
import {decryptText} from './storedCase';

async function describe(
  {db}: Context,
  reader: Reader,
  found: SupportCase,
  party: CaseParty,
): Promise<OwnCase> {
  const bookingId = bookingIdOf(found);
  const booking =
    bookingId && (await readDocument(bookings(db).doc(bookingId))).data();
  return {
    ...ownCaseOf(found, party, reader.side),
    session: booking
      ? {
          bookingId,
          startAt: booking.startAt,
          withName: otherParty(booking, reader.id).name,
        }
      : null,
  };
}

async function list(context: Context, reader: Reader, count: number) {
  const {docs} = await supportCases(context.db)
    .where('shownTo', 'array-contains', reader.id)
    .orderBy('createdAt', 'desc')
    .limit(count)
    .get();
  return Promise.all(
    docs.flatMap(stored => {
      const party = partyOf(stored.data(), reader.id);
      return party ? [describe(context, reader, stored.data(), party)] : [];
    }),
  );
}

async function read(
  context: Context,
  reader: Reader,
  caseId: string,
): Promise<OwnCasePage> {
  const {found, ref, unchanged, party} = await requireOwnCase(
    context,
    reader,
    caseId,
  );
  const [own, conversation] = await Promise.all([
    describe(context, reader, found, party),
    readConversation(context, caseId, party),
  ]);
  if (own.unread) {
    // Whatever staff added meanwhile stays unread.
    await ref
      .update({[`unreadAt.${party}`]: null}, unchanged)
      .catch(ignoreConflict);
  }
  const opening: OwnMessage = {
    id: caseId,
    from: 'person',
    sentAt: found.createdAt,
    text:
      party === 'opener' ? decryptText(context, ref, found.encryptedText) : '',
  };
  const messages = [opening, ...conversation]
    .filter(({text}) => text !== '')
    .map(({id, from, sentAt, text}) => ({id, from, sentAt, text}));
  return {...own, messages};
}

async function answer(
  context: Context,
  reader: Reader,
  {caseId, messageId, text}: z.output<typeof answerCaseCall.input>,
) {
  const {party} = await requireOwnCase(context, reader, caseId);
  await addMessage(context, caseId, {party, staff: null, messageId, text});
  return read(context, reader, caseId);
}

export const listOwnCases = handle(listOwnCasesCall, (context, user, {count}) =>
  list(context, accountReader(user), count),
);

export const readOwnCase = handle(readOwnCaseCall, (context, user, {caseId}) =>
  read(context, accountReader(user), caseId),
);

export const answerCase = handle(answerCaseCall, (context, user, input) =>
  answer(context, accountReader(user), input),
);

export const listOwnCasesAsVisitor = handle(
  listOwnCasesAsVisitorCall,
  (context, _visitor, {secret, count}) =>
    list(context, visitorReader(secret), count),
);

export const readOwnCaseAsVisitor = handle(
  readOwnCaseAsVisitorCall,
  (context, _visitor, {secret, caseId}) =>
    read(context, visitorReader(secret), caseId),
);

export const answerCaseAsVisitor = handle(
  answerCaseAsVisitorCall,
  (context, _visitor, input) =>
    answer(context, visitorReader(input.secret), input),
);
