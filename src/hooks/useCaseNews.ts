import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {AppState} from 'react-native';
import {MINUTE} from '../../domain/core/time';
import {MOST_READ_AT_ONCE} from '../../domain/notices/notice';
import {useLocked} from './useLocked';
import {useOptionalUser} from './useUser';
import {useNoticesQuery} from '../store/notices';

/**
 * Asks for cases again when their screen comes back into view, and when a notice
 * tells of one. A visitor and a closed account get no notices, so with `polls`
 * they ask once a minute.
 */
export function useCaseNews(
  {refetch, isFetching}: {refetch(): unknown; isFetching: boolean},
  {polls = false} = {},
) {
  const user = useOptionalUser();
  const getsNotices = Boolean(user && !user.deletedAt);
  const locked = useLocked();
  const inView = useIsFocused() && !locked;
  const {data: unread = []} = useNoticesQuery(
    {unreadOnly: true, count: MOST_READ_AT_ONCE},
    {skip: !getsNotices},
  );
  const newest = Math.max(
    0,
    ...unread.map(({params, createdAt}) =>
      'caseId' in params ? createdAt : 0,
    ),
  );
  const seen = useRef({inView: true, newest});
  const ask = useEffectEvent(refetch);

  useEffect(() => {
    // A request that is under way may have left before the news, and would swallow another.
    if (isFetching && inView) {
      return;
    }
    const before = seen.current;
    seen.current = {inView, newest: Math.max(newest, before.newest)};
    if (inView && (!before.inView || newest > before.newest)) {
      ask();
    }
  }, [inView, newest, isFetching]);

  useEffect(() => {
    if (polls && inView && !getsNotices) {
      const timer = setInterval(
        () => AppState.currentState === 'active' && ask(),
        MINUTE,
      );
      return () => clearInterval(timer);
    }
  }, [polls, inView, getsNotices]);
}
