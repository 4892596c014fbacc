import type {Disconnection} from '../../../../domain/scheduling/calendar/link';
import type {Context} from '../../core/context';
import {CalendarFailure} from '../../core/gateways';
import {logFailure} from '../../core/log';
import type {CalendarConnection} from './links';

/**
 * Rethrows a new outage, so that the therapist tries again. Lost access or a
 * lasting failure is only logged, so that it never blocks disconnecting.
 */
const unlessOutOfReach =
  (connection: CalendarConnection) => (failure: unknown) => {
    const lasts =
      failure instanceof CalendarFailure && failure.problem !== 'outage';
    if (!connection.failure && !lasts) {
      throw failure;
    }
    logFailure(`calendarLinks/${connection.therapistId}`, failure);
    return false;
  };

/**
 * Events left behind would go stale. Returns false when the account has no
 * calendar of ours.
 */
async function removeUpcomingEvents(
  {calendar, now}: Context,
  {refreshToken, externalCalendarId}: CalendarConnection,
): Promise<boolean> {
  if (!externalCalendarId) {
    return false;
  }
  const account = await calendar.open(refreshToken);
  const events = await account.listEvents(externalCalendarId, now());
  for (const {id} of events ?? []) {
    await account.deleteEvent(externalCalendarId, id);
  }
  return events !== null;
}

export async function leaveAccount(
  context: Context,
  connection: CalendarConnection,
): Promise<Disconnection> {
  const isCleared = await removeUpcomingEvents(context, connection).then(
    () => true,
    unlessOutOfReach(connection),
  );
  await context.calendar.revoke(connection.refreshToken);
  return {eventsLeft: !isCleared};
}

/**
 * Disconnects the former Google account if the new token belongs to a different
 * one, which shows in that only the old token can see our calendar. For the
 * same account, revoking the old token would revoke the new one too.
 */
export async function leaveFormerAccount(
  context: Context,
  former: CalendarConnection,
  newToken: string,
): Promise<void> {
  const {calendar, now} = context;
  const {externalCalendarId: calendarId} = former;
  const account = await calendar.open(newToken);
  if (
    calendarId &&
    !(await account.listEvents(calendarId, now())) &&
    (await removeUpcomingEvents(context, former).catch(
      unlessOutOfReach(former),
    ))
  ) {
    await calendar.revoke(former.refreshToken);
  }
}
