import type {z} from 'zod';
import type {User} from '../../../domain/account/user';
import {proposalTimesOf} from '../../../domain/booking/limits';
import {
  canKeepTime,
  lastAnswerAt,
  openProposal,
} from '../../../domain/booking/proposal';
import {
  askToKeepTimeCall,
  proposeTimeCall,
  withdrawProposalCall,
} from '../../../domain/booking/reschedule';
import {Refusal} from '../../../domain/refusal';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {refreshBusyIfStale} from '../scheduling/calendar/busy';
import {writeReservations} from '../scheduling/slots/takeInterval';
import {enforceProposalLimit} from './limits';
import {newTimesFor, readOwnSession, requireReschedulable} from './reschedule';

/** The session keeps its slot, and the proposed slot is reserved as well. */
export const proposeTimeAs = (
  context: Context,
  therapist: Pick<User, 'id'>,
  {bookingId, from, to: startAt}: z.output<typeof proposeTimeCall.input>,
): Promise<null> =>
  retryOnConflict(async () => {
    const session = await readOwnSession(context, therapist.id, bookingId);
    const {ref, precondition, booking, side} = session;
    if (openProposal(booking, context.now())?.startAt === startAt) {
      return null;
    }
    requireReschedulable(session, from, context.now());
    const availability = await refreshBusyIfStale(
      context,
      session.availability,
    );
    await enforceProposalLimit(context, booking);
    const at = context.now();
    if (!newTimesFor(booking, side, availability, at).includes(startAt)) {
      throw new Refusal('slotTaken');
    }

    const expiresAt = Math.min(startAt, lastAnswerAt(from));
    const proposal = {startAt, at, expiresAt, withdrawn: false};
    const proposedAt = [...proposalTimesOf(booking), at];
    const batch = context.db
      .batch()
      .update(ref, {proposal, proposedAt}, precondition);
    writeReservations(batch, availability.schedule, {
      [bookingId]: {[startAt]: expiresAt},
    });
    await batch.commit();
    return null;
  });

export const proposeTime = handle(proposeTimeCall, proposeTimeAs);

export const withdrawProposalAs = (
  context: Context,
  therapist: Pick<User, 'id'>,
  {bookingId}: z.output<typeof withdrawProposalCall.input>,
): Promise<null> =>
  retryOnConflict(async () => {
    const {ref, precondition, booking, availability} = await readOwnSession(
      context,
      therapist.id,
      bookingId,
    );
    if (!booking.proposal || booking.status !== 'confirmed') {
      throw new Refusal('sessionChanged');
    }
    const proposal = {
      withdrawnAt: context.now(),
      ...booking.proposal,
      withdrawn: true,
    };
    const batch = context.db.batch().update(ref, {proposal}, precondition);
    writeReservations(batch, availability.schedule, {[bookingId]: {}});
    await batch.commit();
    return null;
  });

export const withdrawProposal = handle(
  withdrawProposalCall,
  withdrawProposalAs,
);

/** Asking again changes nothing, so each proposal rings its therapist once. */
export const askToKeepTime = handle(
  askToKeepTimeCall,
  (context, patient, {bookingId}) =>
    retryOnConflict(async () => {
      const {ref, precondition, booking} = await readOwnSession(
        context,
        patient.id,
        bookingId,
      );
      if (!booking.proposal || !canKeepTime(booking, context.now())) {
        throw new Refusal('sessionChanged');
      }
      const proposal = {keepAskedAt: context.now(), ...booking.proposal};
      await ref.update({proposal}, precondition);
      return null;
    }),
);
