import {readAllNoticesCall, readNoticesCall} from '../../domain/notices/notice';
import {
  saveNoticePreferences,
  watchNoticePreferences,
  watchNotices,
} from '../services/notices/notices';
import {api, fromServer, fromService} from './api';
import {live} from './live';

export const {
  useNoticesQuery,
  useReadNoticesMutation,
  useReadAllNoticesMutation,
  useNoticePreferencesQuery,
  useSaveNoticePreferencesMutation,
  useNoticePermissionQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    notices: build.query(live(watchNotices)),
    readNotices: build.mutation(fromServer(readNoticesCall)),
    readAllNotices: build.mutation(fromServer(readAllNoticesCall)),
    noticePreferences: build.query(live(watchNoticePreferences)),
    saveNoticePreferences: build.mutation(fromService(saveNoticePreferences)),
    noticePermission: build.query({
      ...fromService(({push}) => push.permission()),
      keepUnusedDataFor: 0,
    }),
  }),
});
