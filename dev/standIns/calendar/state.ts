import {startOfDate} from '../../../domain/core/time';

type Moment = {dateTime: string} | {date: string};

/** An event in Google's own shape. */
export interface GoogleEvent {
  id: string;
  summary?: string;
  status?: 'confirmed' | 'cancelled';
  /** `transparent` is what Google's screens call Free. */
  transparency?: 'opaque' | 'transparent';
  start: Moment;
  end: Moment;
  extendedProperties?: {private?: Record<string, string>};
}

export interface GoogleCalendar {
  /** An account's main calendar has its e-mail address as id. */
  id: string;
  owner: string;
  summary: string;
  timeZone: string;
  events: GoogleEvent[];
}

/** One consent. Its code works once, and its tokens until the account's access is revoked. */
export interface Grant {
  email: string;
  scopes: string[];
  code: string | null;
  refreshToken: string;
  accessToken: string;
}

export interface CalendarState {
  grants: Grant[];
  calendars: GoogleCalendar[];
}

export function intervalOf({start, end}: GoogleEvent, timeZone: string) {
  const instantOf = (moment: Moment) =>
    'date' in moment
      ? startOfDate(moment.date, timeZone)
      : Date.parse(moment.dateTime);
  return {start: instantOf(start), end: instantOf(end)};
}

export const liveEvents = ({events}: GoogleCalendar): GoogleEvent[] =>
  events.filter(({status}) => status !== 'cancelled');

export function mainCalendar(
  state: CalendarState,
  email: string,
): GoogleCalendar {
  let main = state.calendars.find(({id}) => id === email);
  if (!main) {
    main = {
      id: email,
      owner: email,
      summary: email,
      timeZone: 'America/Bogota',
      events: [],
    };
    state.calendars.push(main);
  }
  return main;
}

export function revokeAccess(state: CalendarState, email: string): void {
  state.grants = state.grants.filter(grant => grant.email !== email);
}
