import {
  disconnectCalendarCall,
  syncCalendarCall,
} from '../../domain/scheduling/calendar/link';
import {
  connectCalendar,
  watchCalendarLink,
} from '../services/scheduling/calendar';
import {api, fromServer, fromService} from './api';
import {live} from './live';

export const {
  useCalendarLinkQuery,
  useConnectCalendarMutation,
  useSyncCalendarMutation,
  useDisconnectCalendarMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    calendarLink: build.query(live(watchCalendarLink)),
    connectCalendar: build.mutation(fromService(connectCalendar)),
    syncCalendar: build.mutation(fromServer(syncCalendarCall)),
    disconnectCalendar: build.mutation(fromServer(disconnectCalendarCall)),
  }),
});
