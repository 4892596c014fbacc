import type {CalendarProblem} from '../../../domain/scheduling/calendar/link';
import type {Interval} from '../../../domain/scheduling/intervals';

export interface CalendarEvent extends Interval {
  id: string;
}

/** The only way in which a calendar's methods fail. It holds nothing of the request, which carries a token. */
export class CalendarFailure extends Error {
  readonly problem: CalendarProblem;
  /** The HTTP status, for the log. */
  readonly code?: number;

  constructor(problem: CalendarProblem, code?: number) {
    super(problem);
    this.name = 'CalendarFailure';
    this.problem = problem;
    this.code = code;
  }
}

export interface CalendarAccount {
  /** The busy time of the account's main calendar. */
  listBusy(range: Interval): Promise<Interval[]>;
  createCalendar(title: string): Promise<string>;
  deleteCalendar(calendarId: string): Promise<void>;
  /** The events that we wrote and that end after `from`. Null when the account has no such calendar. */
  listEvents(calendarId: string, from: number): Promise<CalendarEvent[] | null>;
  /** These two can be repeated. */
  putEvent(
    calendarId: string,
    event: CalendarEvent,
    title: string,
  ): Promise<void>;
  deleteEvent(calendarId: string, eventId: string): Promise<void>;
}

export interface CalendarGateway {
  redeem(
    serverAuthCode: string,
  ): Promise<{refreshToken: string | null; scopes: string[]}>;
  revoke(refreshToken: string): Promise<void>;
  /** All work on the account must end within `patience` milliseconds. */
  open(refreshToken: string, patience?: number): Promise<CalendarAccount>;
}
