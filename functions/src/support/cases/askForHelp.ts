import type {z} from 'zod';
import {otherParty, sideOf} from '../../../../domain/booking/booking';
import {Refusal} from '../../../../domain/refusal';
import {
  askTeamAsVisitorCall,
  askTeamCall,
  MOST_OPEN_FROM_VISITORS,
  MOST_OPEN_QUESTIONS,
  reportProblemCall,
} from '../../../../domain/support/cases/calls';
import {partyOf} from '../../../../domain/support/cases/ownCase';
import {
  canReport,
  reportableUntil,
} from '../../../../domain/support/cases/problem';
import type {CaseSubject} from '../../../../domain/support/cases/supportCase';
import {bookings, supportCases} from '../../collections';
import {conflict, retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {addMessage, hasMessage, type NewMessage} from './messages';
import {caseIdOf, draftCase} from './openCase';
import {accountReader, visitorReader, type Reader} from './reader';
import {decryptText, findCase, type CaseSnapshot} from './storedCase';

/** A person's cases about one thing follow one another, each once the last is closed. */
const MOST_ABOUT_ONE_THING = 3;

interface Request extends Pick<NewMessage, 'messageId' | 'text'> {
  subject: CaseSubject;
  /** What it is about: a session, or the draft of a question. */
  topic: string;
  /** Throws if no new case may be opened. */
  checkOpening(): unknown;
}

const alreadyHolds = async (
  context: Context,
  {found, ref}: CaseSnapshot,
  message: NewMessage,
) =>
  decryptText(context, ref, found.encryptedText) === message.text ||
  hasMessage(context, found.id, message);

/** Words that were sent before are stored once, and further words join the case that is still open. */
const openOrAdd = (
  context: Context,
  reader: Reader,
  {subject, topic, messageId, text, checkOpening}: Request,
) =>
  retryOnConflict(async () => {
    const {userId} = reader;
    const message: NewMessage = {party: 'opener', staff: null, messageId, text};
    for (let turn = 0; turn < MOST_ABOUT_ONE_THING; turn++) {
      const occasion = [reader.id, topic, turn].join('/');
      const caseId = caseIdOf(userId, subject.kind, occasion);
      const earlier = await findCase(context, caseId);
      if (!earlier) {
        await checkOpening();
        const opening = {userId, readerId: reader.id, occasion, subject, text};
        await (await draftCase(context, opening)).commit();
        return {caseId};
      }
      if (await alreadyHolds(context, earlier, message)) {
        return {caseId};
      }
      if (earlier.found.status === 'open') {
        await addMessage(context, caseId, message).catch(failure => {
          throw failure.code === 'caseClosed' ? conflict() : failure;
        });
        return {caseId};
      }
    }
    throw new Refusal('reportedTooOften');
  });

export const reportProblem = handle(
  reportProblemCall,
  async (context, user, {bookingId, reason, ...message}) => {
    const booking = (await bookings(context.db).doc(bookingId).get()).data();
    const side = booking && sideOf(booking, user.id);
    if (!booking || !side) {
      throw new Refusal('notFound');
    }
    const aboutId = otherParty(booking, user.id).id;
    return openOrAdd(context, accountReader(user), {
      ...message,
      subject: {kind: 'problem', reason, aboutId, bookingId},
      topic: bookingId,
      checkOpening() {
        const now = context.now();
        if (!canReport(booking, side, now)) {
          throw new Refusal(
            now > reportableUntil(booking)
              ? 'tooLateToReport'
              : 'sessionChanged',
          );
        }
      },
    });
  },
);

async function checkRoomForVisitor({db}: Context) {
  const open = await supportCases(db)
    .where('userId', '==', null)
    .where('status', '==', 'open')
    .count()
    .get();
  if (open.data().count >= MOST_OPEN_FROM_VISITORS) {
    throw new Refusal('tooManyVisitors');
  }
}

async function ask(
  context: Context,
  reader: Reader,
  {reason, followsId, messageId, text}: z.output<typeof askTeamCall.input>,
) {
  // The earlier case may be gone by now, which must not stop the message.
  const earlier = followsId && (await findCase(context, followsId));
  const follows = earlier && partyOf(earlier.found, reader.id);
  return openOrAdd(context, reader, {
    messageId,
    text,
    subject: {
      kind: 'question',
      reason,
      aboutId: null,
      ...(follows && {followsId}),
    },
    topic: messageId,
    async checkOpening() {
      const {size} = await supportCases(context.db)
        .where('shownTo', 'array-contains', reader.id)
        .where('kind', '==', 'question')
        .where('status', '==', 'open')
        .limit(MOST_OPEN_QUESTIONS)
        .get();
      if (size === MOST_OPEN_QUESTIONS) {
        throw new Refusal('tooManyCases');
      }
      if (reader.userId === null) {
        await checkRoomForVisitor(context);
      }
    },
  });
}

export const askTeam = handle(askTeamCall, (context, user, input) =>
  ask(context, accountReader(user), input),
);

export const askTeamAsVisitor = handle(
  askTeamAsVisitorCall,
  (context, _visitor, input) =>
    ask(context, visitorReader(input.secret), input),
);
