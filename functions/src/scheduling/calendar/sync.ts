import {syncCalendarCall} from '../../../../domain/scheduling/calendar/link';
import {calendarLinks} from '../../collections';
import type {Job} from '../../core/area';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {leftOfScan, scanResumably} from '../../core/paging';
import {refreshBusy} from './busy';
import {SYNC_MINUTES, reconcileEvents} from './events';
import {updateLink, withConnection} from './links';

export const syncTherapist = (context: Context, therapistId: string) =>
  withConnection(context, therapistId, async connection => {
    const account = await context.calendar.open(connection.refreshToken);
    await refreshBusy(context, connection, account);
    await reconcileEvents(context, connection, account);
    await updateLink(context, connection, {
      state: 'ok',
      failure: null,
      lastSyncAt: context.now(),
    });
  });

export const syncCalendar = handle(syncCalendarCall, async (context, {id}) => {
  await syncTherapist(context, id);
  return null;
});

export const syncCalendars: Job = {
  name: 'syncCalendars',
  schedule: `every ${SYNC_MINUTES} minutes`,
  backlog: ({db}) => leftOfScan(syncCalendars.name, calendarLinks(db)),
  run: context =>
    scanResumably(
      syncCalendars.name,
      calendarLinks(context.db),
      async ({id}) => {
        const failure = await syncTherapist(context, id);
        // The other problems are put to the therapist.
        if (failure && failure.problem === 'outage') {
          throw failure;
        }
      },
    ),
};
