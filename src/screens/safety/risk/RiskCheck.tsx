import {useEffect} from 'react';
import type {Thread} from '../../../../domain/messages/thread';
import {useUnreadThreadsQuery} from '../../../store/messages';
import {useKeys} from '../../../hooks/useKeys';
import {useOnline} from '../../../hooks/useOnline';
import {useNow} from '../../../hooks/useNow';
import {useRisk} from './useRisk';

/** Has a therapist's phone check what is new in their unread and latest threads. What fails is tried again each minute. */
export function RiskCheck({latest}: {latest: Thread[]}) {
  const {check} = useRisk();
  const unread = useUnreadThreadsQuery('therapist').data;
  const online = useOnline();
  const keys = useKeys();
  const now = useNow();

  useEffect(() => {
    if (online && unread) {
      check([...latest, ...unread], now);
    }
  }, [check, latest, unread, online, keys, now]);

  return null;
}
