import {useMemo} from 'react';
import {arrangeInbox} from '../../../../domain/messages/inbox';
import {useObservable} from '../../../hooks/useObservable';
import {useThreads} from '../../../hooks/useThreads';
import {useVault} from '../../../hooks/useVault';
import {justSentOf} from '../../../services/messages/lastMessage';

/** The viewer's threads in the inbox's order, which counts what waits in the queue. */
export function useInbox() {
  const vault = useVault();
  const {threads, query, isWhole} = useThreads();
  const changes = useObservable(vault.queue.changes);
  const justSent = useObservable(justSentOf(vault));

  const inbox = useMemo(() => {
    const written = {...justSent};
    for (const {list, at} of changes) {
      if (list.collection === 'messages') {
        written[list.threadId] = Math.max(at, written[list.threadId] ?? 0);
      }
    }
    return arrangeInbox(threads, id => written[id]);
  }, [threads, changes, justSent]);

  return {...inbox, query, isWhole};
}
