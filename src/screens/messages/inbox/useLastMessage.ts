import {useEffect, useMemo} from 'react';
import {
  isLastMessage,
  type InboxEntry,
} from '../../../../domain/messages/inbox';
import {withChanges} from '../../../../domain/sealing/changes';
import {messagesOf} from '../../../../domain/sealing/lists';
import {useLocked} from '../../../hooks/useLocked';
import {useObservable} from '../../../hooks/useObservable';
import {useSameList} from '../../../hooks/useSealedList';
import {useVault} from '../../../hooks/useVault';
import type {KeptMessage} from '../../../services/messages/keptMessages';
import {openLastMessage} from '../../../services/messages/lastMessage';
import {changesTo} from '../../../services/sealing/lists';

/** A thread's last message, if the phone has it. Nothing is opened for an empty thread, or shown behind the lock. */
export function useLastMessage({thread, at}: InboxEntry) {
  const vault = useVault();
  const {userId, queue} = vault;
  const list = useSameList(messagesOf(thread, userId));
  const mayOpen = !useLocked() && at !== undefined;
  const last = useMemo(() => openLastMessage(vault, list), [vault, list]);
  useEffect(() => (mayOpen ? last.start() : undefined), [last, mayOpen]);

  const kept = useObservable(last.state);
  const changes = changesTo(list, useObservable(queue.changes));
  const sent = kept && isLastMessage(kept, thread, userId) ? [kept] : [];
  const [newest] = withChanges(sent, changes, userId) as KeptMessage[];
  // An old refused message does not stand in for a later one that is still to come.
  const isOvertaken =
    newest?.state === 'refused' &&
    thread.lastSenderId !== undefined &&
    newest.at < thread.lastMessageAt;

  return {
    message: mayOpen && !isOvertaken ? newest : undefined,
    isOpening: mayOpen && kept === undefined,
    hasRefused: changes.some(({refused}) => refused),
    hasQueued: changes.some(({refused}) => !refused),
  };
}
