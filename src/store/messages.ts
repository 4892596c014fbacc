import {closeThreadCall, reopenThreadCall} from '../../domain/messages/calls';
import {
  markRead,
  watchThread,
  watchThreads,
  watchReadMarkers,
  watchUnread,
} from '../services/messages/threads';
import {api, fromServer, fromService} from './api';
import {live} from './live';

export const {
  useThreadsQuery,
  useUnreadThreadsQuery,
  useThreadQuery,
  useReadMarkersQuery,
  useMarkThreadReadMutation,
  useCloseThreadMutation,
  useReopenThreadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    threads: build.query(live(watchThreads)),
    unreadThreads: build.query(live(watchUnread)),
    thread: build.query(live(watchThread)),
    readMarkers: build.query(live(watchReadMarkers)),
    markThreadRead: build.mutation(fromService(markRead)),
    closeThread: build.mutation(fromServer(closeThreadCall)),
    reopenThread: build.mutation(fromServer(reopenThreadCall)),
  }),
});
