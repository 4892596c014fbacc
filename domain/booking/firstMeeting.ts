import {DAY, HOUR} from '../core/time';
import {SESSION_MINUTES, type Booking} from './booking';

export const FIRST_MEETING_MINUTES = 20;

/** For one patient, across therapists. */
export const MOST_FIRST_MEETINGS = 3;
export const FIRST_MEETING_DAYS = 90;

/** Called off any later, the slot is unlikely to find someone else. */
const FAIR_NOTICE = 2 * HOUR;

export type FirstMeetingRefusal = 'firstMeetingUsed' | 'tooManyFirstMeetings';

export const durationOf = ({firstMeeting}: {firstMeeting?: boolean}): number =>
  firstMeeting ? FIRST_MEETING_MINUTES : SESSION_MINUTES;

const tookItsSlot = ({status, startAt, cancellation, proposal}: Booking) =>
  cancellation
    ? cancellation.by === 'patient' &&
      !proposal &&
      cancellation.at > startAt - FAIR_NOTICE
    : status !== 'held' && status !== 'refunded';

/** Whether a patient with these first meetings has reached their limit. */
export const hasHadEnoughMeetings = (own: Booking[], now: number): boolean =>
  own.filter(
    meeting =>
      meeting.startAt > now - FIRST_MEETING_DAYS * DAY && tookItsSlot(meeting),
  ).length >= MOST_FIRST_MEETINGS;
