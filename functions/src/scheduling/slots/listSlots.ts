import {DAY, localDate} from '../../../../domain/core/time';
import {isOpen} from '../../../../domain/messages/thread';
import {Refusal} from '../../../../domain/refusal';
import {
  nextAway,
  type Availability,
} from '../../../../domain/scheduling/availability';
import {listBusyTimeCall} from '../../../../domain/scheduling/busyTime';
import {mergeIntervals} from '../../../../domain/scheduling/intervals';
import {busyAt} from '../../../../domain/scheduling/schedule';
import {
  BOOKABLE_DAYS,
  listSlotsAsVisitorCall,
  listSlotsCall,
  type Bookable,
} from '../../../../domain/scheduling/slots';
import {schedules} from '../../collections';
import {readThread} from '../../core/blocking';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {freeSlots, readAvailability} from './availability';
import {refusalOfFirstMeeting} from './newPatients';

function awaySoon(hours: Availability, now: number) {
  const away = nextAway(hours, now);
  return away &&
    away.from <= localDate(now + BOOKABLE_DAYS * DAY, hours.timezone)
    ? away
    : undefined;
}

/** A therapist sees their own slots before approval, to preview their profile. */
async function readBookable(
  context: Context,
  caller: {id: string} | null,
  {therapistId}: {therapistId: string},
): Promise<Bookable> {
  const {db, now} = context;
  const pair = caller && {therapistId, patientId: caller.id};
  const [availability, thread] = await Promise.all([
    readAvailability(db, therapistId),
    pair && readThread(db, pair),
  ]);
  if (!availability.listing && caller?.id !== therapistId) {
    throw new Refusal('therapistUnavailable');
  }
  const {offered} = availability;
  if (offered?.notTakingNew && !thread) {
    return {slots: [], notTakingNew: true};
  }
  const away = offered && awaySoon(offered, now());
  const firstMeeting =
    offered?.firstMeeting &&
    !thread?.sessionsCompleted &&
    !(pair && (await refusalOfFirstMeeting(context, pair)));
  return {
    slots: freeSlots(availability, now()),
    ...(firstMeeting && {firstMeeting}),
    ...(away && {
      away: thread && isOpen(thread) ? away : {...away, note: ''},
    }),
  };
}

export const listSlots = handle(listSlotsCall, readBookable);

export const listSlotsAsVisitor = handle(listSlotsAsVisitorCall, readBookable);

export const listBusyTime = handle(
  listBusyTimeCall,
  async ({db, now}, {id}) => {
    const schedule = (await schedules(db).doc(id).get()).data();
    return {
      busy: mergeIntervals(busyAt(schedule, now())),
      calendar: schedule?.external?.busy ?? [],
    };
  },
);
