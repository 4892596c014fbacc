import {SESSION_MINUTES, sessionEndOf} from '../../../domain/booking/booking';
import {FIRST_MEETING_MINUTES} from '../../../domain/booking/firstMeeting';
import {openProposal} from '../../../domain/booking/proposal';
import {
  areBothThere,
  outcomeAtEnd,
  outcomeSoFar,
} from '../../../domain/call/visits';
import {MINUTE} from '../../../domain/core/time';
import {MOST_COUNTED} from '../../../domain/support/health/status';
import {bookings} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';
import {readCheckIns, visitsTo} from './checkIns';
import {endSession} from './endSession';

/**
 * Leaves a session open while a proposed time awaits an answer, or while a call
 * that began late may still last long enough.
 */
async function endByAttendance(context: Context, id: string) {
  const now = context.now();
  const log = await readCheckIns(context.db, id);
  await endSession(context, id, booking => {
    const visits = visitsTo(booking, log.data());
    const outcome = outcomeAtEnd(booking, visits);
    return booking.status === 'confirmed' &&
      sessionEndOf(booking) <= now &&
      !openProposal(booking, now) &&
      (outcome.attendance.met || !areBothThere(visits, now))
      ? outcome
      : null;
  });
}

/** For a therapist who cannot go on. A session that attendance has not decided is left to be cancelled. */
export const endSessionUnderWay = (context: Context, therapistId: string) =>
  forEachDocument(
    bookings(context.db)
      .where('therapistId', '==', therapistId)
      .where('status', '==', 'confirmed')
      .where('startAt', '<=', context.now())
      .orderBy('startAt'),
    async ({id}) => {
      const log = await readCheckIns(context.db, id);
      await endSession(context, id, booking =>
        booking.status === 'confirmed'
          ? outcomeSoFar(booking, visitsTo(booking, log.data()))
          : null,
      );
    },
  );

const startedAgo = ({db, now}: Context, minutes: number) =>
  bookings(db)
    .where('status', '==', 'confirmed')
    .where('startAt', '<=', now() - minutes * MINUTE)
    .orderBy('startAt');

/** A session whose proposed time awaits an answer waits for its patient, and not for the job. */
async function countUnjudged(context: Context) {
  const now = context.now();
  const [over, proposed] = await Promise.all([
    countAll(startedAgo(context, SESSION_MINUTES)),
    bookings(context.db)
      .where('status', '==', 'confirmed')
      .where('proposal.withdrawn', '==', false)
      .get(),
  ]);
  const awaitingAnswer = proposed.docs
    .map(booking => booking.data())
    .filter(({startAt}) => startAt <= now - SESSION_MINUTES * MINUTE)
    .filter(booking => openProposal(booking, now));
  return over < MOST_COUNTED ? Math.max(0, over - awaitingAnswer.length) : over;
}

export const onBookingEnd: Job = {
  name: 'onBookingEnd',
  schedule: 'every 2 minutes',
  backlog: countUnjudged,
  run: context =>
    forEachDocument(
      startedAgo(context, FIRST_MEETING_MINUTES),
      async booking =>
        sessionEndOf(booking.data()) > context.now() ||
        endByAttendance(context, booking.id),
    ),
};
