import {FieldValue} from 'firebase-admin/firestore';
import {
  CALENDAR_SCOPES,
  connectCalendarCall,
  disconnectCalendarCall,
} from '../../../domain/calendar/link';
import {Refusal} from '../../../domain/refusal';
import type {Context} from '../core/context';
import {encrypt} from '../core/encryption';
import {handle} from '../core/endpoint';
import {logFailure} from '../core/log';
import {refreshDirectoryRow} from '../directory/publish';
import {CalendarFailure} from '../gateways/calendar';
import {schedules} from '../scheduling/hours';
import {
  calendarLinks,
  calendarTokens,
  readConnection,
  type Connection,
} from './links';
import {syncTherapist} from './sync';

function refuse(failure: unknown): never {
  if (!(failure instanceof CalendarFailure)) {
    throw failure;
  }
  throw new Refusal(
    failure.problem === 'outage' ? 'calendarUnreachable' : 'calendarNotGranted',
  );
}

/** Left behind, they would no longer follow a cancellation. */
async function removeUpcomingEvents(
  {calendar, now}: Context,
  {refreshToken, externalCalendarId}: Connection,
): Promise<void> {
  if (externalCalendarId) {
    const account = await calendar.open(refreshToken);
    const events = await account.listEvents(externalCalendarId, now());
    for (const {id} of events ?? []) {
      await account.deleteEvent(externalCalendarId, id);
    }
  }
}

/**
 * Clears and revokes the linked account if a new token is another account's, which it is
 * when only the old token can see our calendar. Revoking the same account's would end the new token too.
 */
async function leaveFormerAccount(
  context: Context,
  former: Connection,
  refreshToken: string,
): Promise<void> {
  const {calendar, now} = context;
  const {externalCalendarId} = former;
  if (!externalCalendarId) {
    return;
  }
  const seesCalendar = async (token: string) =>
    (await (
      await calendar.open(token)
    ).listEvents(externalCalendarId, now())) !== null;
  try {
    if (
      !(await seesCalendar(refreshToken)) &&
      (await seesCalendar(former.refreshToken))
    ) {
      await removeUpcomingEvents(context, former);
      await calendar.revoke(former.refreshToken);
    }
  } catch (failure) {
    // An account that is already out of our reach must not keep anyone from leaving it.
    if (!former.failure && Object(failure).problem !== 'accessLost') {
      refuse(failure);
    }
    logFailure('leaveFormerAccount', failure);
  }
}

export const connectCalendar = handle(
  connectCalendarCall,
  async (context, {id}, {serverAuthCode}) => {
    const {db, settings, calendar} = context;
    const {refreshToken, scopes} = await calendar
      .redeem(serverAuthCode)
      .catch(refuse);
    if (!CALENDAR_SCOPES.every(scope => scopes.includes(scope))) {
      throw new Refusal('calendarScopesMissing');
    }
    if (!refreshToken) {
      throw new Refusal('calendarNotGranted');
    }
    const former = await readConnection(context, id);
    if (former) {
      await leaveFormerAccount(context, former, refreshToken);
    }
    await db.runTransaction(async transaction => {
      const token = await transaction.get(calendarTokens(db).doc(id));
      const link = await transaction.get(calendarLinks(db).doc(id));
      const schedule = await transaction.get(schedules(db).doc(id));
      transaction.set(token.ref, {
        encrypted: encrypt(settings, token.ref.path, Buffer.from(refreshToken)),
      });
      transaction.set(link.ref, {
        therapistId: id,
        externalCalendarId: token.data()?.formerCalendarId ?? null,
        refreshTokenRef: token.ref.path,
        lastSyncAt: null,
        ...link.data(),
        state: 'ok',
        failure: null,
      });
      transaction.set(schedule.ref, {
        taken: [],
        external: {busy: [], checkedAt: 0},
        ...schedule.data(),
      });
    });
    await syncTherapist(context, id);
    return null;
  },
);

/** The token is forgotten only once Google has revoked it. */
export async function unlinkCalendar(
  context: Context,
  therapistId: string,
): Promise<void> {
  const {db, calendar} = context;
  const connection = await readConnection(context, therapistId);
  if (!connection) {
    return;
  }
  await removeUpcomingEvents(context, connection).catch(failure =>
    logFailure('removeUpcomingEvents', failure),
  );
  await calendar.revoke(connection.refreshToken).catch(refuse);
  await db
    .batch()
    .set(calendarTokens(db).doc(therapistId), {
      formerCalendarId: connection.externalCalendarId,
    })
    .delete(calendarLinks(db).doc(therapistId))
    .update(schedules(db).doc(therapistId), {external: FieldValue.delete()})
    .commit();
  await refreshDirectoryRow(context, therapistId);
}

export const disconnectCalendar = handle(
  disconnectCalendarCall,
  async (context, {id}) => {
    await unlinkCalendar(context, id);
    return null;
  },
);
