import type {Context} from '../../core/context';
import {logFailure} from '../../core/log';
import type {Connection} from './links';

/** A passing outage is waited out. An account that is already out of our reach must not keep anyone from leaving it. */
const unlessOutOfReach = (connection: Connection) => (failure: unknown) => {
  if (!connection.failure && Object(failure).problem !== 'accessLost') {
    throw failure;
  }
  logFailure(`calendarLinks/${connection.therapistId}`, failure);
  return false;
};

/** Left behind, they would no longer follow a cancellation. False when the account has no calendar of ours. */
async function removeUpcomingEvents(
  {calendar, now}: Context,
  {refreshToken, externalCalendarId}: Connection,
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
  connection: Connection,
): Promise<void> {
  await removeUpcomingEvents(context, connection).catch(
    unlessOutOfReach(connection),
  );
  await context.calendar.revoke(connection.refreshToken);
}

/**
 * Leaves the linked account if a new token is another account's, which it is when only
 * the old token can see our calendar. Revoking the same account's would end the new token too.
 */
export async function leaveFormerAccount(
  context: Context,
  former: Connection,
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
