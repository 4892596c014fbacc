import {Router, json, type Response} from 'express';
import {randomUUID} from 'node:crypto';
import {mergeIntervals} from '../../../domain/scheduling/intervals';
import {
  intervalOf,
  liveEvents,
  mainCalendar,
  type CalendarState,
  type GoogleCalendar,
} from './state';

const refuse = (response: Response, code: number, reason: string) =>
  response
    .status(code)
    .json({error: {code, message: reason, errors: [{reason}]}});

const calendarOf = (response: Response): GoogleCalendar =>
  response.locals.calendar;

const findEvent = (response: Response, eventId: string) =>
  calendarOf(response).events.find(({id}) => id === eventId);

const eventRoutes = Router()
  .get('/', ({query}, response) => {
    const calendar = calendarOf(response);
    const [key, value] = String(query.privateExtendedProperty ?? '').split('=');
    response.json({
      items: liveEvents(calendar).filter(
        event =>
          intervalOf(event, calendar.timeZone).end >
            Date.parse(String(query.timeMin)) &&
          (!key || event.extendedProperties?.private?.[key] === value),
      ),
    });
  })
  .post('/', ({body}, response) => {
    if (!/^[a-v0-9]{5,1024}$/.test(body.id)) {
      return refuse(response, 400, 'invalid');
    }
    if (findEvent(response, body.id)) {
      return refuse(response, 409, 'duplicate');
    }
    calendarOf(response).events.push(body);
    return response.json(body);
  })
  .put('/:eventId', ({params, body}, response) => {
    const event = findEvent(response, params.eventId);
    return event
      ? response.json(Object.assign(event, body))
      : refuse(response, 404, 'notFound');
  })
  .delete('/:eventId', ({params}, response) => {
    const event = findEvent(response, params.eventId);
    if (!event) {
      return refuse(response, 404, 'notFound');
    }
    if (event.status === 'cancelled') {
      return refuse(response, 410, 'deleted');
    }
    event.status = 'cancelled';
    return response.sendStatus(204);
  });

/** The part of Calendar API v3 that our two scopes open. */
export function apiRoutes(state: CalendarState, broken: Set<string>): Router {
  let requests = 0;

  return Router()
    .use(json(), ({headers}, response, next) => {
      const grant = state.grants.find(
        ({accessToken}) => headers.authorization === `Bearer ${accessToken}`,
      );
      if (!grant) {
        return refuse(response, 401, 'authError');
      }
      if (broken.has('calendarApiOff')) {
        return refuse(response, 403, 'accessNotConfigured');
      }
      if (broken.has('calendarRateLimited') && requests++ % 2 === 0) {
        return refuse(
          response,
          requests % 4 === 1 ? 403 : 429,
          'rateLimitExceeded',
        );
      }
      response.locals.email = grant.email;
      return next();
    })
    .post('/freeBusy', ({body}, response) => {
      const main = mainCalendar(state, response.locals.email);
      const busy = mergeIntervals(
        liveEvents(main)
          .filter(({transparency}) => transparency !== 'transparent')
          .map(event => intervalOf(event, main.timeZone))
          .map(({start, end}) => ({
            start: Math.max(start, Date.parse(body.timeMin)),
            end: Math.min(end, Date.parse(body.timeMax)),
          })),
      ).map(({start, end}) => ({start: new Date(start), end: new Date(end)}));
      response.json({
        calendars: {
          primary: broken.has('calendarUnreadable')
            ? {busy: [], errors: [{domain: 'global', reason: 'internalError'}]}
            : {busy},
        },
      });
    })
    .post('/calendars', ({body: {summary}}, response) => {
      const id = `${randomUUID()}@group.calendar.google.com`;
      const owner = response.locals.email;
      state.calendars.push({id, owner, summary, timeZone: 'UTC', events: []});
      response.json({id, summary});
    })
    .use('/calendars/:calendarId', ({params}, response, next) => {
      const {email} = response.locals;
      response.locals.calendar = state.calendars.find(
        ({id, owner}) =>
          id === params.calendarId && owner === email && id !== email,
      );
      return response.locals.calendar
        ? next()
        : refuse(response, 404, 'notFound');
    })
    .delete('/calendars/:calendarId', (_, response) => {
      state.calendars.splice(state.calendars.indexOf(calendarOf(response)), 1);
      response.sendStatus(204);
    })
    .use('/calendars/:calendarId/events', eventRoutes);
}
