import {z} from 'zod';
import {defineCall} from '../../core/serverCall';

/** Enough to see when someone is busy and to keep a calendar of our own, and not to read an event. */
export const CALENDAR_SCOPES = [
  'https://www.googleapis.com/auth/calendar.freebusy',
  'https://www.googleapis.com/auth/calendar.app.created',
];

/**
 * Lost access lasts until the therapist reconnects. A refusal lasts until they,
 * their account's administrator or the operator lifts it, and an outage passes
 * by itself: those two end with the next sync that works.
 */
export type CalendarProblem = 'accessLost' | 'refused' | 'outage';

/** `calendarLinks/{therapistId}` */
export interface CalendarLink {
  therapistId: string;
  /** The calendar that sessions are written to. Null until the first sync makes it. */
  externalCalendarId: string | null;
  /** The path of the document that holds the encrypted token. */
  refreshTokenRef: string;
  lastSyncAt: number | null;
  state: 'ok' | 'error';
  failure: {problem: CalendarProblem; at: number} | null;
}

export const connectCalendarCall = defineCall()({
  name: 'connectCalendar',
  roles: ['therapist'],
  whileSuspended: true,
  input: z.strictObject({serverAuthCode: z.string().min(1).max(2048)}),
  hourlyLimit: 20,
});

export const syncCalendarCall = defineCall()({
  name: 'syncCalendar',
  roles: ['therapist'],
  whileSuspended: true,
  input: z.strictObject({}),
  hourlyLimit: 60,
});

export interface Disconnection {
  /** Google did not let us remove the upcoming sessions. */
  eventsLeft: boolean;
}

export const disconnectCalendarCall = defineCall<Disconnection>()({
  name: 'disconnectCalendar',
  roles: ['therapist'],
  whileSuspended: true,
  input: z.strictObject({}),
  hourlyLimit: 20,
});
