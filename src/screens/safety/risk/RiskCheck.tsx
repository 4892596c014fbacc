import {useEffect} from 'react';
import {unreadAt} from '../../../../domain/messages/reading';
import {useKeys} from '../../../hooks/useKeys';
import {useNow} from '../../../hooks/useNow';
import {useOnline} from '../../../hooks/useOnline';
import {useThreads} from '../../../hooks/useThreads';
import {useRisk} from './useRisk';

const LATEST_THREADS = 20;

/** Has a therapist's phone check what is new in their unread and latest threads. What fails is tried again each minute. */
export function RiskCheck() {
  const {check} = useRisk();
  const {threads, isWhole} = useThreads();
  const online = useOnline();
  const keys = useKeys();
  const now = useNow();

  useEffect(() => {
    if (online && isWhole) {
      check(
        threads.filter(
          (thread, at) =>
            at < LATEST_THREADS || unreadAt(thread, thread.therapistId),
        ),
        now,
      );
    }
  }, [check, threads, isWhole, online, keys, now]);

  return null;
}
