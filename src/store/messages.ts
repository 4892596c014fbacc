import {closeThreadCall, reopenThreadCall} from '../../domain/messages/calls';
import {watchOwnThread} from '../services/messages/ownThread';
import {watchReadMarkers} from '../services/messages/readMarkers';
import {api} from './api';
import {live} from './live';
import {fromServerOrSeen} from './lostReply';

export const {
  useReadMarkersQuery,
  useCloseThreadMutation,
  useReopenThreadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    readMarkers: build.query(live(watchReadMarkers)),
    closeThread: build.mutation(
      fromServerOrSeen(
        closeThreadCall,
        watchOwnThread,
        thread => thread?.endedAt,
      ),
    ),
    reopenThread: build.mutation(
      fromServerOrSeen(
        reopenThreadCall,
        watchOwnThread,
        thread => thread && !thread.endedAt,
      ),
    ),
  }),
});
