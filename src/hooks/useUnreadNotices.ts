import {MOST_READ_AT_ONCE} from '../../domain/notices/notice';
import {useNoticesQuery} from '../store/notices';

export const useUnreadNotices = () =>
  useNoticesQuery({unreadOnly: true, count: MOST_READ_AT_ONCE}).data;
