import type {Firestore} from 'firebase-admin/firestore';
import {SESSION_STATUSES} from '../../../../domain/booking/booking';
import {
  hasHadEnoughMeetings,
  type FirstMeetingRefusal,
} from '../../../../domain/booking/firstMeeting';
import type {Parties} from '../../../../domain/messages/thread';
import {bookings} from '../../collections';
import {readThread} from '../../core/blocking';
import type {Context} from '../../core/context';
import type {AvailabilitySnapshot} from './availability';

/** A therapist who takes no new patients still takes everyone with whom they have a thread. */
export const takesPatient = async (
  db: Firestore,
  {offered, schedule}: AvailabilitySnapshot,
  patientId: string,
): Promise<boolean> =>
  !offered?.notTakingNew ||
  (await readThread(db, {therapistId: schedule.id, patientId})) !== undefined;

/** Why a pair cannot have a first meeting, or null. One that was called off or never connected can be booked again. */
export async function refusalOfFirstMeeting(
  {db, now}: Context,
  {therapistId, patientId}: Parties,
): Promise<FirstMeetingRefusal | null> {
  const own = bookings(db).where('patientId', '==', patientId);
  const [together, meetings] = await Promise.all([
    own
      .where('therapistId', '==', therapistId)
      .where(
        'status',
        'in',
        SESSION_STATUSES.filter(status => status !== 'refunded'),
      )
      .select()
      .limit(1)
      .get(),
    own.where('firstMeeting', '==', true).get(),
  ]);
  if (!together.empty) {
    return 'firstMeetingUsed';
  }
  return hasHadEnoughMeetings(
    meetings.docs.map(meeting => meeting.data()),
    now(),
  )
    ? 'tooManyFirstMeetings'
    : null;
}
