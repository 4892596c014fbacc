import type {Timestamp, Transaction} from 'firebase-admin/firestore';
import type {CalendarLink} from '../../../../domain/scheduling/calendar/link';
import {calendarLinks, calendarTokens} from '../../collections';
import type {Context} from '../../core/context';
import {decrypt} from '../../core/encryption';
import {unlessDamaged} from '../../core/failures';
import {CalendarFailure} from '../../core/gateways';
import {logFailure} from '../../core/log';

export interface CalendarConnection extends CalendarLink {
  refreshToken: string;
  /** Changes when the therapist reconnects or disconnects. */
  version: Timestamp;
}

/** It has no token if that is damaged, or no key in `SERVER_KEY` opens it. */
type StoredConnection = Omit<CalendarConnection, 'refreshToken'> & {
  refreshToken?: string;
};

export const hasToken = (
  stored: StoredConnection,
): stored is CalendarConnection => stored.refreshToken !== undefined;

export async function readConnection(
  {db, settings}: Context,
  therapistId: string,
): Promise<StoredConnection | null> {
  const token = await calendarTokens(db).doc(therapistId).get();
  const encrypted = token.data()?.encrypted;
  if (!encrypted || !token.updateTime) {
    return null;
  }
  const link = (await calendarLinks(db).doc(therapistId).get()).data();
  const {path} = token.ref;
  const [refreshToken] = unlessDamaged(path, () =>
    decrypt(settings, path, encrypted).toString(),
  );
  return link ? {...link, refreshToken, version: token.updateTime} : null;
}

/**
 * Skips the write if the therapist has disconnected or reconnected since the
 * work began.
 */
export const writeIfStillConnected = (
  {db}: Context,
  {therapistId, version}: StoredConnection,
  write: (transaction: Transaction) => unknown,
): Promise<void> =>
  db.runTransaction(async transaction => {
    const token = await transaction.get(calendarTokens(db).doc(therapistId));
    if (token.updateTime?.isEqual(version)) {
      await write(transaction);
    }
  });

export const updateLink = (
  context: Context,
  connection: StoredConnection,
  change: Partial<CalendarLink>,
): Promise<void> =>
  writeIfStillConnected(context, connection, transaction =>
    transaction.update(
      calendarLinks(context.db).doc(connection.therapistId),
      change,
    ),
  );

/** False when another sync gave the link a calendar first. */
export async function adoptCalendar(
  context: Context,
  connection: CalendarConnection,
  externalCalendarId: string,
): Promise<boolean> {
  const link = calendarLinks(context.db).doc(connection.therapistId);
  await writeIfStillConnected(context, connection, async transaction => {
    const present = (await transaction.get(link)).data();
    if (present?.externalCalendarId === connection.externalCalendarId) {
      transaction.update(link, {externalCalendarId});
    }
  });
  return (await link.get()).data()?.externalCalendarId === externalCalendarId;
}

/** Works on a therapist's calendar, if they have one that we can reach. Google's failure becomes the link's state and is returned, so that it stops nothing else. */
export async function withConnection(
  context: Context,
  therapistId: string,
  work: (connection: CalendarConnection) => Promise<void>,
): Promise<CalendarFailure | void> {
  const connection = await readConnection(context, therapistId);
  if (!connection || connection.failure?.problem === 'accessLost') {
    return;
  }
  try {
    if (!hasToken(connection)) {
      // An outage, since it ends by itself if the operator restores a key.
      throw new CalendarFailure('outage', {type: 'undecryptable'});
    }
    await work(connection);
  } catch (failure) {
    if (!(failure instanceof CalendarFailure)) {
      throw failure;
    }
    logFailure(`calendarLinks/${therapistId}`, failure);
    await updateLink(context, connection, {
      state: 'error',
      failure: {problem: failure.problem, at: context.now()},
    });
    return failure;
  }
}
