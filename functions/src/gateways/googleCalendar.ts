import type {calendar_v3} from '@googleapis/calendar';
import {SECOND} from '../../../domain/core/time';
import {
  CalendarFailure,
  type CalendarAccount,
  type CalendarGateway,
} from '../core/gateways';
import type {Settings} from '../core/settings';
import {fail, nullOn, retryConfig} from './googleFailures';

const TIMEOUT = 25 * SECOND;
const LARGEST_PAGE = 2500;

const iso = (instant: number) => new Date(instant).toISOString();

const accountOn = (google: calendar_v3.Calendar): CalendarAccount => ({
  async listBusy(range) {
    const {data} = await google.freebusy
      .query({
        requestBody: {
          timeMin: iso(range.start),
          timeMax: iso(range.end),
          items: [{id: 'primary'}],
        },
      })
      .catch(fail);
    const {busy, errors} = data.calendars?.primary ?? {};
    // A 200 can carry the calendar's own errors beside an empty list.
    if (!busy || errors?.length) {
      throw new CalendarFailure('outage', {
        type: errors?.[0]?.reason ?? undefined,
      });
    }
    return busy.map(({start, end}) => ({
      start: Date.parse(start ?? ''),
      end: Date.parse(end ?? ''),
    }));
  },

  async createCalendar(summary) {
    // A second try could make a second calendar.
    const {data} = await google.calendars
      .insert({requestBody: {summary}}, {retryConfig: {retry: 0}})
      .catch(fail);
    return data.id ?? fail({});
  },

  async deleteCalendar(calendarId) {
    await google.calendars.delete({calendarId}).catch(nullOn(404, 410));
  },

  async listEvents(calendarId, from) {
    const events: calendar_v3.Schema$Event[] = [];
    let pageToken: string | undefined;
    do {
      const page = await google.events
        .list({
          calendarId,
          timeMin: iso(from),
          privateExtendedProperty: ['writer=amaina'],
          maxResults: LARGEST_PAGE,
          pageToken,
        })
        .catch(nullOn(404, 410));
      if (!page) {
        return null;
      }
      events.push(...(page.data.items ?? []));
      pageToken = page.data.nextPageToken ?? undefined;
    } while (pageToken);
    return events.map(({id, start, end}) => ({
      id: id ?? '',
      start: Date.parse(start?.dateTime ?? ''),
      end: Date.parse(end?.dateTime ?? ''),
    }));
  },

  async putEvent(calendarId, {id, start, end}, summary) {
    const requestBody = {
      id,
      summary,
      // A deleted event keeps its id, and this brings it back.
      status: 'confirmed',
      start: {dateTime: iso(start)},
      end: {dateTime: iso(end)},
      extendedProperties: {private: {writer: 'amaina'}},
    };
    const inserted = await google.events
      .insert({calendarId, requestBody})
      .catch(nullOn(409));
    if (!inserted) {
      await google.events
        .update({calendarId, eventId: id, requestBody})
        .catch(fail);
    }
  },

  async deleteEvent(calendarId, eventId) {
    await google.events.delete({calendarId, eventId}).catch(nullOn(404, 410));
  },
});

export function googleCalendar(settings: Settings): CalendarGateway {
  const sdk = () => import('@googleapis/calendar');
  const oauthClient = async (timeoutMs = TIMEOUT) =>
    new (await sdk()).auth.OAuth2({
      clientId: settings.GOOGLE_WEB_CLIENT_ID,
      clientSecret: settings.GOOGLE_CLIENT_SECRET,
      endpoints: {
        oauth2TokenUrl: settings.GOOGLE_TOKEN_URL,
        oauth2RevokeUrl: settings.GOOGLE_REVOKE_URL,
      },
      transporterOptions: {
        fetchImplementation: fetch,
        signal: AbortSignal.timeout(timeoutMs),
      },
    });

  return {
    async redeem(serverAuthCode) {
      const oauth = await oauthClient();
      const {tokens} = await oauth.getToken(serverAuthCode).catch(fail);
      return {
        refreshToken: tokens.refresh_token ?? null,
        scopes: tokens.scope?.split(' ') ?? [],
      };
    },

    async revoke(refreshToken) {
      const oauth = await oauthClient();
      // 400 is the answer for a token that is already dead.
      await oauth.revokeToken(refreshToken).catch(nullOn(400));
    },

    async open(refreshToken, timeoutMs) {
      const auth = await oauthClient(timeoutMs);
      auth.setCredentials({refresh_token: refreshToken});
      return accountOn(
        (await sdk()).calendar({
          version: 'v3',
          rootUrl: settings.GOOGLE_CALENDAR_URL,
          auth,
          retryConfig,
        }),
      );
    },
  };
}
