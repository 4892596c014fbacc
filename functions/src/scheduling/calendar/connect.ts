import {FieldValue} from 'firebase-admin/firestore';
import {Refusal} from '../../../../domain/refusal';
import {
  CALENDAR_SCOPES,
  connectCalendarCall,
  disconnectCalendarCall,
  type Disconnection,
} from '../../../../domain/scheduling/calendar/link';
import {calendarLinks, calendarTokens, schedules} from '../../collections';
import type {Context} from '../../core/context';
import {encrypt} from '../../core/encryption';
import {handle} from '../../core/endpoint';
import {CalendarFailure} from '../../core/gateways';
import {logFailure} from '../../core/log';
import {publishAvailability} from '../slots/publish';
import {leaveAccount, leaveFormerAccount} from './leave';
import {hasToken, readConnection} from './links';
import {syncTherapist} from './sync';

function refuse(failure: unknown): never {
  if (!(failure instanceof CalendarFailure)) {
    throw failure;
  }
  logFailure('calendar', failure);
  throw new Refusal(
    failure.problem === 'outage' ? 'calendarUnreachable' : 'calendarNotGranted',
  );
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
    if (former && hasToken(former)) {
      await leaveFormerAccount(context, former, refreshToken).catch(refuse);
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
): Promise<Disconnection> {
  const {db} = context;
  const connection = await readConnection(context, therapistId);
  if (!connection) {
    return {eventsLeft: false};
  }
  const disconnection = hasToken(connection)
    ? await leaveAccount(context, connection).catch(refuse)
    : {eventsLeft: true};
  await db
    .batch()
    .set(calendarTokens(db).doc(therapistId), {
      formerCalendarId: connection.externalCalendarId,
    })
    .delete(calendarLinks(db).doc(therapistId))
    .update(schedules(db).doc(therapistId), {external: FieldValue.delete()})
    .commit();
  await publishAvailability(context, therapistId);
  return disconnection;
}

export const disconnectCalendar = handle(
  disconnectCalendarCall,
  (context, {id}) => unlinkCalendar(context, id),
);
