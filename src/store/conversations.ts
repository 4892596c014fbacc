import {
  markRead,
  watchConversation,
  watchConversations,
  watchReadMarkers,
  watchUnread,
} from '../services/messages/conversations';
import {api, fromService} from './api';
import {live} from './live';

export const {
  useConversationsQuery,
  useUnreadConversationsQuery,
  useConversationQuery,
  useReadMarkersQuery,
  useMarkThreadReadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    conversations: build.query(live(watchConversations)),
    unreadConversations: build.query(live(watchUnread)),
    conversation: build.query(live(watchConversation)),
    readMarkers: build.query(live(watchReadMarkers)),
    markThreadRead: build.mutation(fromService(markRead)),
  }),
});
