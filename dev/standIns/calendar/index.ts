import {Router, json} from 'express';
import {randomUUID} from 'node:crypto';
import {CALENDAR_SCOPES} from '../../../domain/scheduling/calendar/link';
import type {StandInOptions} from '../core/standIn';
import {apiRoutes} from './api';
import {oauthRoutes} from './oauth';
import {
  liveEvents,
  mainCalendar,
  revokeAccess,
  type CalendarState,
  type GoogleEvent,
} from './state';

/** Google Calendar and its OAuth server. `/google/accounts` is what a person would do on Google's own screens. */
export function calendarStandIn({broken}: StandInOptions) {
  const state: CalendarState = {grants: [], calendars: []};

  /** Gives a server auth code. */
  function consent(email: string, scopes = CALENDAR_SCOPES): string {
    const code = randomUUID();
    state.grants.push({
      email,
      scopes,
      code,
      refreshToken: randomUUID(),
      accessToken: randomUUID(),
    });
    return code;
  }
  const addEvent = (email: string, event: Omit<GoogleEvent, 'id'>) =>
    mainCalendar(state, email).events.push({...event, id: randomUUID()});
  const eventsOf = (email: string) =>
    state.calendars.filter(({owner}) => owner === email).flatMap(liveEvents);

  const routes = Router()
    .post(
      '/google/accounts/:email/consent',
      json(),
      ({params, body}, response) =>
        response.json({code: consent(params.email, body.scopes)}),
    )
    .post(
      '/google/accounts/:email/events',
      json(),
      ({params, body}, response) => {
        addEvent(params.email, body);
        response.json({});
      },
    )
    .delete('/google/accounts/:email/consent', ({params}, response) => {
      revokeAccess(state, params.email);
      response.json({});
    })
    .get('/google/accounts/:email/events', ({params}, response) =>
      response.json(eventsOf(params.email)),
    )
    .use(['/google/oauth', '/calendar/v3'], (_request, response, next) => {
      if (broken.has('calendarRevoked')) {
        state.grants = [];
      }
      if (broken.has('calendarDown')) {
        response.sendStatus(503);
      } else if (!broken.has('calendarSilent')) {
        next();
      }
    })
    .use('/google/oauth', oauthRoutes(state))
    .use('/calendar/v3', apiRoutes(state, broken));

  return {
    state,
    routes,
    faults: {
      calendarDown: 'Google Calendar is down',
      calendarSilent: 'Google Calendar never answers',
      calendarRevoked: 'Google revokes calendar access',
      calendarApiOff: 'The project has the Calendar API turned off',
      calendarRateLimited: 'Google Calendar limits every other request',
      calendarUnreadable: 'Google cannot read a calendar’s busy time',
    },
    consent,
    addEvent,
    eventsOf,
    revoke: (email: string) => revokeAccess(state, email),
  };
}
