import {HOLD_MINUTES} from '../../../../domain/booking/checkout';
import {DAY, MINUTE} from '../../../../domain/core/time';
import {threadIdOf} from '../../../../domain/messages/thread';
import {Refusal} from '../../../../domain/refusal';
import {
  waitForHourCall,
  WAITING_DAYS,
} from '../../../../domain/scheduling/waitingList';
import {waitingList} from '../../collections';
import type {Job} from '../../core/area';
import {countAll} from '../../core/backlog';
import {ignoreConflict} from '../../core/conflicts';
import {requireUnblocked} from '../../core/blocking';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {forEachDocument} from '../../core/paging';
import {
  freeSlots,
  readAvailability,
  type AvailabilitySnapshot,
} from './availability';
import {takesPatient} from './newPatients';

const hasFreeSlot = (
  availability: AvailabilitySnapshot,
  now: number,
): boolean =>
  availability.listing !== undefined && freeSlots(availability, now).length > 0;

const canBook = async (
  {db, now}: Context,
  availability: AvailabilitySnapshot,
  patientId: string,
) =>
  hasFreeSlot(availability, now()) && takesPatient(db, availability, patientId);

/** Everyone who can book is told at once and leaves the list. The hour goes to whoever books first. */
export async function notifyWaitingList(
  {db, push, now}: Context,
  availability: AvailabilitySnapshot,
): Promise<void> {
  const therapistId = availability.schedule.id;
  if (!hasFreeSlot(availability, now())) {
    return;
  }
  await forEachDocument(
    waitingList(db).where('therapistId', '==', therapistId),
    async entry => {
      const {patientId, createdAt} = entry.data();
      if (!(await takesPatient(db, availability, patientId))) {
        return;
      }
      // Due from here on, so that the sweep finishes what a failure leaves.
      await entry.ref.update({dueAt: now()}).catch(ignoreConflict);
      await push.send({
        userId: patientId,
        kind: 'hourOpened',
        params: {therapistId},
        occasion: `${therapistId}_${createdAt}`,
        createdAt: now(),
      });
      await entry.ref.delete();
    },
  );
}

export const waitForHour = handle(
  waitForHourCall,
  async (context, {id: patientId}, {therapistId, waiting}) => {
    const {db, now} = context;
    const entry = waitingList(db).doc(threadIdOf({therapistId, patientId}));
    if (!waiting) {
      await entry.delete();
      return null;
    }
    const [availability] = await Promise.all([
      readAvailability(db, therapistId),
      requireUnblocked(db, {therapistId, patientId}),
    ]);
    if (!availability.listing) {
      throw new Refusal('therapistUnavailable');
    }
    if (await canBook(context, availability, patientId)) {
      throw new Refusal('hoursAreOpen');
    }
    await entry.set({
      patientId,
      therapistId,
      createdAt: now(),
      dueAt: now() + (HOLD_MINUTES + 1) * MINUTE,
    });
    return null;
  },
);

const dueEntries = ({db, now}: Context) =>
  waitingList(db).where('dueAt', '<=', now()).orderBy('dueAt');

/**
 * An expiring hold frees a slot with no write, so nothing notifies the list.
 * Each entry is therefore checked once when any hold would have expired, and
 * once more to remove it.
 */
export const sweepWaitingList: Job = {
  name: 'sweepWaitingList',
  schedule: 'every 5 minutes',
  backlog: context => countAll(dueEntries(context)),
  run: context =>
    forEachDocument(dueEntries(context), async entry => {
      const {therapistId, patientId, createdAt} = entry.data();
      const availability = await readAvailability(context.db, therapistId);
      const expiresAt = createdAt + WAITING_DAYS * DAY;
      if (await canBook(context, availability, patientId)) {
        await notifyWaitingList(context, availability);
      } else if (context.now() < expiresAt) {
        await entry.ref.update({dueAt: expiresAt}).catch(ignoreConflict);
      } else {
        await entry.ref.delete();
      }
    }),
};
